export const visitRoutes = { patient: [], clinician: [] };
