import { accountRoutes } from './accountRoutes';
import { appointmentRoutes } from './appointmentRoutes';
import { checkInRoutes } from './checkInRoutes';
import { notificationRoutes } from './notificationRoutes';
import { onboardingRoutes } from './onboardingRoutes';
import { recordRoutes } from './recordRoutes';
import { refillRoutes } from './refillRoutes';
import { visitRoutes } from './visitRoutes';

const AREAS = [
  accountRoutes,
  appointmentRoutes,
  checkInRoutes,
  notificationRoutes,
  onboardingRoutes,
  recordRoutes,
  refillRoutes,
  visitRoutes,
];

/** Returns the stack routes of `audience`: "signedOut", "patient" or "clinician". */
export function getRoutes(audience) {
  return AREAS.flatMap(area => area[audience] ?? []);
}
