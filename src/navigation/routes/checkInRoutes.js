export const checkInRoutes = { patient: [], clinician: [] };
