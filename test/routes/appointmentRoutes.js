import {
  addMinutes,
  buildAppointment,
  buildScheduleSummary,
} from '../factories/appointments';
import { buildTimeOff, buildWeeklyHours } from '../factories/availability';
import { buildPage } from '../factories/buildPage';

export const appointmentRoutes = {
  'GET /clinicians/{clinicianId}/slots': [],
  'GET /patients/{patientId}/slots': [],
  'POST /slots/{slotId}/hold': ({ pathParams }) => ({
    id: pathParams.slotId,
    holdExpires: addMinutes(5),
  }),
  'GET /appointments': buildPage(),
  'POST /appointments': buildAppointment(),
  'POST /patients/{patientId}/appointments': buildAppointment(),
  'GET /appointments/{appointmentId}': buildAppointment(),
  'POST /appointments/{appointmentId}/reschedule': buildAppointment(),
  'POST /appointments/{appointmentId}/cancel': buildAppointment({
    status: 'cancelled',
    cancellationReason: 'patient',
  }),
  'POST /appointments/{appointmentId}/end': buildAppointment({
    status: 'completed',
  }),
  'POST /appointments/{appointmentId}/no-show': buildAppointment({
    status: 'no_show',
  }),
  'PUT /appointments/{appointmentId}/earlier-opening': ({ body }) =>
    buildAppointment({ isEarlierOpeningAlertEnabled: body.isEnabled }),
  'GET /schedule': [],
  'GET /schedule/summary': buildScheduleSummary(),
  'GET /weekly-hours': buildWeeklyHours(),
  'PUT /weekly-hours': ({ body }) => buildWeeklyHours(body),
  'GET /time-off': [],
  'POST /time-off': ({ body }) => buildTimeOff(body),
  'DELETE /time-off/{timeOffId}': null,
};
