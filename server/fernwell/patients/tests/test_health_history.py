import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.audit.models import AuditEvent
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory

pytestmark = pytest.mark.django_db


def put_allergies(clinician, patient):
    path = f"/patients/{patient.id}/allergies"
    return create_client(clinician.user).put(path, {"allergies": "Penicillin"})


def test_history_starts_as_not_recorded():
    history = create_client(PatientFactory()).get("/health-history").json()

    assert history == {"allergies": None, "currentMedications": None}


def test_empty_answer_records_that_there_is_nothing():
    client = create_client(PatientFactory())
    history = {"allergies": "", "currentMedications": "Vitamin D"}

    client.put("/health-history", history)

    assert client.get("/health-history").json() == history


def test_null_does_not_erase_recorded_allergies():
    client = create_client(PatientFactory(profile__allergies="Penicillin"))

    response = client.put("/health-history", {"allergies": None, "currentMedications": ""})

    assert response.json()["allergies"] == "Penicillin"


def test_patient_sees_allergies_that_their_clinician_recorded():
    clinician = ClinicianFactory()
    patient = PatientFactory(clinician=clinician)

    put_allergies(clinician, patient)

    assert create_client(patient).get("/health-history").json()["allergies"] == "Penicillin"


def test_clinicians_edit_is_audited():
    clinician = ClinicianFactory()

    put_allergies(clinician, PatientFactory(clinician=clinician))

    assert AuditEvent.objects.get(action="health_history.save").actor_id == clinician.user_id


def test_unrelated_clinician_cannot_record_allergies():
    patient = PatientFactory(clinician=ClinicianFactory())

    assert put_allergies(ClinicianFactory(), patient).status_code == 404
