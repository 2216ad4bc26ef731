import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.audit.models import AuditEvent
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.messaging.tests.factories import create_message
from fernwell.patients.tests.factories import PatientFactory

SHARED_ROUTES = [("get", "/messages"), ("post", "/messages"), ("post", "/read")]
CLINICIAN_ROUTES = [("get", ""), ("post", "/resolve")]


@pytest.mark.parametrize(("method", "suffix"), SHARED_ROUTES)
def test_another_patient_gets_not_found(patient, method, suffix):
    send_request = getattr(create_client(PatientFactory()), method)

    assert send_request(f"/threads/{patient.id}{suffix}").status_code == 404


@pytest.mark.parametrize(("method", "suffix"), SHARED_ROUTES + CLINICIAN_ROUTES)
def test_unrelated_clinician_gets_not_found(patient, method, suffix):
    send_request = getattr(create_client(ClinicianFactory().user), method)

    assert send_request(f"/threads/{patient.id}{suffix}").status_code == 404


def test_patient_has_no_inbox(patient):
    assert create_client(patient).get("/threads").status_code == 403


def test_clinician_opens_a_thread_that_has_no_message(patient, clinician):
    thread = create_client(clinician.user).get(f"/threads/{patient.id}").json()

    assert (thread["patient"]["id"], thread["awaitingReplySince"]) == (str(patient.id), None)


def test_reading_by_a_clinician_is_audited(patient, clinician):
    create_message(patient=patient)

    create_client(clinician.user).get(f"/threads/{patient.id}/messages")

    event = AuditEvent.objects.get(action="thread.read")
    assert (event.actor_id, event.patient_id) == (clinician.user.id, patient.id)
