import { buildPage } from '../factories/buildPage';
import {
  buildChart,
  buildDocument,
  buildDraftNote,
  buildLabResult,
  buildPlan,
  buildSignedNote,
} from '../factories/records';

export const recordRoutes = {
  'GET /plan': buildPlan(),
  'GET /records/unread-counts': { visits: 0, labs: 0, documents: 0 },
  'GET /visit-summaries': buildPage(),
  'GET /visit-summaries/{appointmentId}': buildSignedNote(),
  'POST /visit-summaries/{appointmentId}/read': null,
  'GET /labs': buildPage(),
  'GET /labs/{labResultId}': buildLabResult({ earlierResults: [] }),
  'POST /labs/{labResultId}/read': null,
  'POST /labs/{labResultId}/retract': buildLabResult(),
  'GET /documents': buildPage(),
  'GET /documents/{documentId}': buildDocument(),
  'POST /documents/{documentId}/read': null,
  'POST /documents/{documentId}/retract': buildDocument(),
  'GET /appointments/{appointmentId}/note': buildDraftNote(),
  'PUT /appointments/{appointmentId}/note': ({ body }) =>
    buildDraftNote({ ...body, revision: body.revision + 1 }),
  'POST /appointments/{appointmentId}/note/sign': ({ body }) =>
    buildSignedNote({ ...body, revision: body.revision + 1 }),
  'POST /appointments/{appointmentId}/note/addenda': ({ body }) => body,
  'GET /patients/{patientId}/chart': buildChart(),
  'PUT /patients/{patientId}/plan': buildPlan(),
  'PUT /patients/{patientId}/allergies': ({ body }) => body,
  'GET /patients/{patientId}/notes': buildPage(),
  'GET /patients/{patientId}/labs': buildPage(),
  'POST /patients/{patientId}/labs': buildLabResult(),
  'GET /patients/{patientId}/documents': buildPage(),
  'POST /patients/{patientId}/documents': buildDocument(),
  'GET /patients/{patientId}/education': [],
  'POST /patients/{patientId}/education': buildDocument(),
};
