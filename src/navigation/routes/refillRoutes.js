export const refillRoutes = { patient: [], clinician: [] };
