export const notificationRoutes = { patient: [], clinician: [] };
