import { buildPage } from '../factories/buildPage';
import {
  buildCheckIn,
  buildCheckInStatus,
  buildProgress,
  buildSafetyAlert,
  buildTrends,
  getToday,
} from '../factories/checkIns';

const echoDoseTime = ({ body }) => ({ id: 'dose-time-1', time: body.time });

export const checkInRoutes = {
  'PUT /mood': ({ body }) => ({ date: getToday(), mood: body.mood }),
  'POST /check-ins': buildCheckIn(),
  'GET /check-ins/status': () => buildCheckInStatus(),
  'GET /questionnaires': [],
  'GET /trends': buildTrends(),
  'GET /patients/{patientId}/progress': buildProgress(),
  'GET /patients/{patientId}/check-ins': buildPage(),
  'POST /self-harm-answers': null,
  'GET /safety-alerts': [],
  'GET /safety-alerts/{alertId}': buildSafetyAlert(),
  'POST /safety-alerts/{alertId}/acknowledge': ({ body }) =>
    buildSafetyAlert({
      acknowledgedAt: new Date().toISOString(),
      note: body.note,
    }),
  'GET /dose-schedule': [],
  'POST /medications/{medicationId}/dose-times': echoDoseTime,
  'PUT /dose-times/{doseTimeId}': echoDoseTime,
  'DELETE /dose-times/{doseTimeId}': null,
  'PUT /dose-times/{doseTimeId}/log': null,
};
