from fernwell.accounts.models import User
from fernwell.prescriptions.models import Medication
from fernwell.prescriptions.tests.factories import (
    MedicationChangeFactory,
    MedicationFactory,
    RefillRequestFactory,
    add_preferred_pharmacy,
)


def create_pharmacy(*, patient_id, **fields):
    """Create the patient's preferred pharmacy."""
    return {"id": add_preferred_pharmacy(User.objects.get(id=patient_id), **fields).id}


def create_medication(*, patient_id, **fields):
    medication = MedicationFactory(patient=User.objects.get(id=patient_id), **fields)
    MedicationChangeFactory(medication=medication)
    return {"id": medication.id}


def create_refill_request(*, medication_id, **fields):
    medication = Medication.objects.get(id=medication_id)
    patient = medication.patient
    pharmacy = patient.profile.preferred_pharmacy or add_preferred_pharmacy(patient)
    return {"id": RefillRequestFactory(medication=medication, pharmacy=pharmacy, **fields).id}
