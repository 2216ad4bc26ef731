export const onboardingRoutes = {};
