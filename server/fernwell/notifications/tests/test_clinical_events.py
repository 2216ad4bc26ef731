"""Notifications as the apps above this one cause them."""

import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.messaging.tests.factories import create_message
from fernwell.notifications.tasks import email_unacknowledged_notifications
from fernwell.patients.tests.factories import PatientFactory
from fernwell.prescriptions.services.medications import stop_medication
from fernwell.prescriptions.tests.factories import MedicationFactory, RefillRequestFactory
from fernwell.scheduling.tasks import send_due_reminders
from fernwell.scheduling.tests.factories import AppointmentFactory

pytestmark = pytest.mark.django_db

PRIVATE_WORDS = ["maya", "reyes", "okafor", "sertraline", "lithium", "mmol", "panic", "harm"]
CLINICAL_EVENT_COUNT = 5


@pytest.fixture
def clinician():
    return ClinicianFactory(name="Amara Okafor")


@pytest.fixture
def patient(clinician):
    return PatientFactory(clinician=clinician, profile__legal_name="Maya Reyes")


@pytest.fixture
def clinical_events(patient, clinician):
    client = create_client(clinician.user)
    medication = MedicationFactory(patient=patient, name="Sertraline")
    refill = RefillRequestFactory(medication=medication)
    lab_result = {"test": "Lithium level", "value": "1.9", "unit": "mmol/L", "flag": "high"}
    answer = {
        "attemptId": uuid.uuid4(),
        "kind": "weekly",
        "answer": 1,
        "answeredAt": timezone.now(),
    }

    client.post(f"/patients/{patient.id}/labs", {**lab_result, "collectedAt": "2020-01-05"})
    client.patch(f"/refills/{refill.id}", {"status": "denied", "reason": "Stop sertraline."})
    stop_medication(medication=medication, clinician=clinician)
    create_message(patient=patient, sender=clinician.user, body="How are the panic attacks?")
    create_client(patient).post("/self-harm-answers", answer)


def find_private_words(texts):
    return [word for word in PRIVATE_WORDS if word in str(texts).lower()]


@pytest.mark.usefixtures("clinical_events")
def test_notifications_hold_no_health_data(patient, clinician):
    notifications = [
        notification
        for user in (patient, clinician.user)
        for notification in create_client(user).get("/notifications").json()["results"]
    ]

    assert len(notifications) == CLINICAL_EVENT_COUNT
    assert find_private_words(notifications) == []


@pytest.mark.usefixtures("clinical_events")
def test_emails_hold_no_health_data(time_machine, mailoutbox):
    time_machine.move_to(timezone.now() + timedelta(minutes=5))

    email_unacknowledged_notifications()

    assert len(mailoutbox) == CLINICAL_EVENT_COUNT
    assert find_private_words([(email.subject, email.body) for email in mailoutbox]) == []


def test_visit_cancelled_on_another_device_is_never_announced(
    patient, clinician, time_machine, mailoutbox
):
    start = timezone.now() + timedelta(days=3)
    appointment = AppointmentFactory(
        patient=patient,
        clinician=clinician,
        start=start,
        next_reminder_at=start - timedelta(days=1),
    )
    create_client(patient).post(f"/appointments/{appointment.id}/cancel")

    for minutes_before in (24 * 60, 23 * 60, 15, 5, -5):
        time_machine.move_to(start - timedelta(minutes=minutes_before))
        send_due_reminders()
        email_unacknowledged_notifications()

    assert not patient.notifications.exists()
    assert [email for email in mailoutbox if patient.email in email.to] == []


def test_reminder_is_not_emailed_once_its_visit_is_cancelled(
    patient, clinician, time_machine, mailoutbox
):
    now = timezone.now()
    appointment = AppointmentFactory(
        patient=patient, clinician=clinician, start=now + timedelta(days=1), next_reminder_at=now
    )
    send_due_reminders()
    create_client(clinician.user).post(f"/appointments/{appointment.id}/cancel", {"note": "Ill."})
    time_machine.move_to(now + timedelta(minutes=6))

    email_unacknowledged_notifications()

    assert patient.notifications.count() == 2
    assert [email.subject for email in mailoutbox] == ["A visit was cancelled"]
