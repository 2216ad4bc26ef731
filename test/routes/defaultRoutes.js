import { buildTokens } from '../factories/session';
import { accountRoutes } from './accountRoutes';
import { appointmentRoutes } from './appointmentRoutes';
import { checkInRoutes } from './checkInRoutes';
import { homeRoutes } from './homeRoutes';
import { notificationRoutes } from './notificationRoutes';
import { onboardingRoutes } from './onboardingRoutes';
import { recordRoutes } from './recordRoutes';
import { refillRoutes } from './refillRoutes';
import { visitRoutes } from './visitRoutes';

/** Maps an OpenAPI operation, such as "GET /labs/{labId}", to a body or `request => body`. */
export const defaultRoutes = {
  'POST /auth/refresh': () => buildTokens(),
  'POST /auth/logout': null,
  'GET /practice': {
    phone: '+15185550142',
    email: 'care@fernwell.example',
    portalUrl: 'https://portal.fernwell.example',
  },
  ...accountRoutes,
  ...appointmentRoutes,
  ...checkInRoutes,
  ...homeRoutes,
  ...notificationRoutes,
  ...onboardingRoutes,
  ...recordRoutes,
  ...refillRoutes,
  ...visitRoutes,
};
