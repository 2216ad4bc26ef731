import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.audit.models import AuditEvent
from fernwell.calls.models import VisitLocation
from fernwell.check_ins.errors import AcknowledgementNoteRequiredError
from fernwell.check_ins.models import SafetyAlert
from fernwell.check_ins.services.safety_alerts import acknowledge_safety_alert
from fernwell.check_ins.tests.factories import CheckInFactory, SafetyAlertFactory
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.core.tests.responses import get_error
from fernwell.scheduling.tests.factories import AppointmentFactory

ATTEMPT = {"attemptId": uuid.uuid4(), "kind": "weekly"}


@pytest.fixture
def alert(patient):
    return SafetyAlertFactory(patient=patient)


def send_answer(client, answer=1, answered_at=None):
    body = {**ATTEMPT, "answer": answer, "answeredAt": answered_at or timezone.now()}
    return client.post("/self-harm-answers", body)


def list_open_answers(client):
    return [alert["answer"] for alert in client.get("/safety-alerts").json()]


def test_answer_opens_alert_without_finished_form(patient, patient_client, clinician_client):
    send_answer(patient_client)

    alerts = clinician_client.get("/safety-alerts").json()

    assert [alert["patient"]["id"] for alert in alerts] == [str(patient.id)]


def test_answer_and_its_form_open_one_alert(patient_client):
    send_answer(patient_client)

    patient_client.post("/check-ins", {**ATTEMPT, "answers": [0, 0, 0, 0, 0, 0, 1]})

    assert SafetyAlert.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_open_one_alert(patient):
    responses = run_concurrently([lambda: send_answer(create_client(patient))] * 4)

    assert [response.status_code for response in responses] == [204] * 4
    assert SafetyAlert.objects.count() == 1


@pytest.mark.parametrize("answers", [(1, 3), (3, 1)])
def test_open_list_has_highest_answer_of_form(patient_client, clinician_client, answers):
    for answer in answers:
        send_answer(patient_client, answer)

    assert list_open_answers(clinician_client) == [3]


def test_acknowledgement_leaves_unseen_higher_answer_open(patient_client, clinician_client):
    send_answer(patient_client, 1)
    [shown_alert] = clinician_client.get("/safety-alerts").json()
    send_answer(patient_client, 3)

    clinician_client.post(f"/safety-alerts/{shown_alert['id']}/acknowledge", {"note": "Low risk."})

    assert list_open_answers(clinician_client) == [3]


def test_acknowledgement_closes_lower_answers_of_form(clinician, patient_client, clinician_client):
    send_answer(patient_client, 1)
    send_answer(patient_client, 3)
    alert = SafetyAlert.objects.get(answer=3)

    acknowledge_safety_alert(alert=alert, actor=clinician.user, note="Called.")

    assert list_open_answers(clinician_client) == []


def test_same_answer_selected_after_acknowledgement_opens_new_alert(
    clinician, patient_client, clinician_client, time_machine
):
    send_answer(patient_client, 3)
    acknowledge_safety_alert(alert=SafetyAlert.objects.get(), actor=clinician.user, note="Called.")
    time_machine.shift(timedelta(minutes=10))

    send_answer(patient_client, 3)

    assert list_open_answers(clinician_client) == [3]


def test_retry_after_acknowledgement_opens_no_alert(
    clinician, patient_client, clinician_client, time_machine
):
    answered_at = timezone.now()
    send_answer(patient_client, answered_at=answered_at)
    time_machine.shift(timedelta(minutes=10))
    acknowledge_safety_alert(alert=SafetyAlert.objects.get(), actor=clinician.user, note="Called.")

    send_answer(patient_client, answered_at=answered_at)

    assert list_open_answers(clinician_client) == []


def test_higher_answer_after_acknowledgement_opens_new_alert(clinician, patient_client):
    send_answer(patient_client, 1)
    acknowledge_safety_alert(alert=SafetyAlert.objects.get(), actor=clinician.user, note="Called.")

    send_answer(patient_client, 2)

    assert SafetyAlert.objects.get(acknowledged_at=None).answer == 2


def test_queued_answer_keeps_its_time(patient, time_machine):
    answered_at = timezone.now()
    time_machine.shift(timedelta(hours=2))

    send_answer(create_client(patient), answered_at=answered_at)

    assert SafetyAlert.objects.get().answered_at == answered_at


def test_future_answer_time_is_clamped(patient_client):
    send_answer(patient_client, answered_at=timezone.now() + timedelta(days=1))

    assert SafetyAlert.objects.get().answered_at == timezone.now()


def test_alert_shows_answer_that_was_finally_submitted(alert, clinician_client):
    CheckInFactory(patient=alert.patient, attempt_id=alert.attempt_id, answers=[0] * 9)

    details = clinician_client.get(f"/safety-alerts/{alert.id}").json()

    assert (details["answer"], details["submittedAnswer"]) == (1, 0)


def test_alert_shows_emergency_contact_of_latest_visit(alert, clinician_client):
    VisitLocation.objects.create(
        appointment=AppointmentFactory(patient=alert.patient),
        emergency_contact_name="Ana Reyes",
        emergency_contact_phone="+15185550100",
    )

    details = clinician_client.get(f"/safety-alerts/{alert.id}").json()

    assert details["emergencyContact"] == {"name": "Ana Reyes", "phone": "+15185550100"}


def test_reading_alert_is_audited(alert, clinician_client):
    clinician_client.get(f"/safety-alerts/{alert.id}")

    assert AuditEvent.objects.get(target_id=alert.id).action == "safety_alert.read"


def test_acknowledged_alert_leaves_open_list(alert, clinician_client):
    clinician_client.post(f"/safety-alerts/{alert.id}/acknowledge", {"note": "Called."})

    assert clinician_client.get("/safety-alerts").json() == []


def test_acknowledgement_requires_note(alert, clinician):
    with pytest.raises(AcknowledgementNoteRequiredError):
        acknowledge_safety_alert(alert=alert, actor=clinician.user, note=" \n")


def test_repeated_acknowledgement_succeeds(alert, clinician, clinician_client):
    acknowledge_safety_alert(alert=alert, actor=clinician.user, note="Called.")

    response = clinician_client.post(f"/safety-alerts/{alert.id}/acknowledge", {"note": "Called."})

    assert response.json()["acknowledgedBy"] == clinician.display_name


def test_acknowledgement_after_staff_is_conflict(alert, clinician_client):
    acknowledge_safety_alert(alert=alert, actor=UserFactory(role="staff"), note="Reached.")

    response = clinician_client.post(f"/safety-alerts/{alert.id}/acknowledge", {"note": "Called."})

    assert get_error(response) == (409, "alert_already_acknowledged")


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/acknowledge")])
def test_other_clinician_gets_404(alert, method, suffix):
    client = create_client(ClinicianFactory().user)

    assert client.generic(method, f"/safety-alerts/{alert.id}{suffix}").status_code == 404


def test_patient_cannot_list_alerts(patient_client):
    assert patient_client.get("/safety-alerts").status_code == 403
