export const recordRoutes = { patient: [], clinician: [] };
