import { buildDevice } from '../factories/devices';
import { buildTokens, buildUser } from '../factories/session';

const buildSession = () => ({ ...buildTokens(), user: buildUser() });

export const accountRoutes = {
  'POST /auth/signup': buildSession,
  'POST /auth/login': buildSession,
  'POST /auth/code/request': null,
  'POST /auth/code/check': null,
  'POST /auth/code/verify': buildSession,
  'POST /auth/password/reset': buildSession,
  // The session ignores another id, so this default never replaces the user that a test chose.
  'GET /account': buildUser({ id: 'unrelated-user' }),
  'PATCH /account': ({ body }) => buildUser(body),
  'PUT /account/password': buildUser(),
  'POST /account/email/request': null,
  'POST /account/email/verify': ({ body }) => buildUser({ email: body.email }),
  'GET /account/devices': [buildDevice()],
  'DELETE /account/devices': null,
  'DELETE /account/devices/{deviceId}': null,
  'POST /account/delete': null,
};
