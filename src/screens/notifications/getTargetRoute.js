const NOT_AVAILABLE = { name: 'NotAvailable' };

const buildTabRoute = (screen, params) => ({
  name: 'Tabs',
  params: { screen, params },
});

/**
 * Returns the `{ name, params }` of the screen that shows a notification's target to `user`.
 * A screen that loads its target by id reports another user's target itself, from the 404.
 */
export function getTargetRoute({ type, id }, user) {
  const routes = {
    appointment: { name: 'AppointmentDetail', params: { id } },
    visit: { name: 'VisitRoom', params: { id } },
    refill: { name: 'RefillDetail', params: { id } },
    ...(user.role === 'patient'
      ? getPatientRoutes(id, user)
      : getClinicianRoutes(id)),
  };
  return Object.hasOwn(routes, type) ? routes[type] : NOT_AVAILABLE;
}

function getPatientRoutes(id, user) {
  const accountRoutes = {
    insurance: { name: 'Insurance', params: { isEditing: true } },
    messages: { name: 'Messages' },
    patient: buildTabRoute('Home'),
    plan: { name: 'Plan' },
    records: buildTabRoute('Records'),
  };
  return {
    'check-in': buildTabRoute('CheckIn', { isDoseReminder: true }),
    document: { name: 'Document', params: { id } },
    'earlier-opening': { name: 'Reschedule', params: { id } },
    lab: { name: 'LabResult', params: { id } },
    medication: { name: 'MedicationInfo', params: { id } },
    'visit-summary': { name: 'VisitSummary', params: { id } },
    ...(id === user.id && accountRoutes),
  };
}

function getClinicianRoutes(id) {
  return {
    alert: { name: 'SafetyAlert', params: { id } },
    messages: { name: 'Messages', params: { patientId: id } },
    patient: { name: 'Chart', params: { patientId: id } },
  };
}
