export const appointmentRoutes = { patient: [], clinician: [] };
