export const onboardingRoutes = { patient: [], clinician: [] };
