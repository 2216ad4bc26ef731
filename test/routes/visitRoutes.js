import { buildVisitRoom } from '../factories/visits';

export const visitRoutes = {
  'GET /appointments/{appointmentId}/room': () => buildVisitRoom(),
  'GET /appointments/{appointmentId}/call': {
    callId: 'call-1',
    iceServers: [],
  },
  'PUT /appointments/{appointmentId}/location': ({ body }) => body,
};
