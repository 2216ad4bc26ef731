from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory
from fernwell.prescriptions.tests.factories import MedicationFactory
from fernwell.records.tests.factories import (
    DocumentFactory,
    LabResultFactory,
    TreatmentPlanFactory,
    VisitNoteFactory,
)
from fernwell.scheduling.tests.factories import AppointmentFactory


def create_active_patient():
    """Create a patient with a visit, a plan, a medication and one record of each kind."""
    clinician = ClinicianFactory(name="Amara Okafor")
    patient = PatientFactory(clinician=clinician)
    AppointmentFactory(patient=patient, clinician=clinician)
    VisitNoteFactory(
        appointment__patient=patient, appointment__clinician=clinician, body="Worry has eased."
    )
    TreatmentPlanFactory(patient=patient, goals=["Sleep through the night"])
    MedicationFactory(patient=patient, name="Sertraline")
    LabResultFactory(patient=patient, test="Vitamin D")
    DocumentFactory(patient=patient, title="Your first weeks on an SSRI")
    return {"email": patient.email}
