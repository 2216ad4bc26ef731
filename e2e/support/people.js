/** Creates a clinician and a patient who is assigned to them. */
async function createAssignedPatient(arrange, patientFields, clinicianFields) {
  const clinician = await arrange('people.create_clinician', clinicianFields);
  const patient = await arrange('people.create_patient', {
    clinicianId: clinician.id,
    ...patientFields,
  });
  return { clinician, patient };
}

module.exports = { createAssignedPatient };
