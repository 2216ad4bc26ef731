import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.messaging.models import MAX_BODY_LENGTH, Message
from fernwell.messaging.selectors import get_threads_awaiting_reply
from fernwell.messaging.services import reply_as_staff, send_message
from fernwell.messaging.tests.factories import create_message
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.models import Notification
from fernwell.patients.tests.factories import PatientFactory

pytestmark = pytest.mark.django_db


def post_message(*, patient, sender=None, body="Hello"):
    return create_client(sender or patient).post(
        f"/threads/{patient.id}/messages", {"body": body, "idempotencyKey": "first"}
    )


def test_message_keeps_its_text_unchanged(patient):
    body = "¿Siobhán’s dose <b>& mine</b>?\nSecond line 🙂"

    assert post_message(patient=patient, body=body).json()["body"] == body


def test_patient_message_notifies_the_clinician(patient, clinician):
    post_message(patient=patient)

    notification = Notification.objects.get(kind=NotificationKind.MESSAGE_RECEIVED)
    assert (notification.user, notification.target_id) == (clinician.user, patient.id)


def test_clinician_message_notifies_the_patient(patient, clinician):
    post_message(patient=patient, sender=clinician.user)

    assert Notification.objects.get(kind=NotificationKind.MESSAGE_RECEIVED).user == patient


def test_clinician_message_names_its_sender(patient, clinician):
    message = post_message(patient=patient, sender=clinician.user).json()

    assert message["clinician"]["shortName"] == clinician.short_name


def test_retry_returns_the_first_message(patient):
    first_response = post_message(patient=patient)

    assert post_message(patient=patient).json() == first_response.json()


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_store_one_message_and_notification(patient):
    def send_first_message():
        return send_message(patient=patient, actor=patient, body="Hello", idempotency_key="first")

    outcomes = run_concurrently([send_first_message] * 5)

    assert outcomes == [Message.objects.get()] * 5
    assert Notification.objects.count() == 1


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [(" \n", "blank"), ("a" * (MAX_BODY_LENGTH + 1), "max_length")],
    ids=["blank", "too long"],
)
def test_invalid_body_is_refused_with_its_cause(patient, body, expected_code):
    assert post_message(patient=patient, body=body).json()["fields"] == {"body": [expected_code]}


def test_message_to_a_deleted_account_is_refused(clinician):
    patient = PatientFactory(clinician=clinician, is_active=False)

    assert post_message(patient=patient, sender=clinician.user).json()["code"] == "thread_closed"


def test_message_from_a_patient_without_profile_or_clinician_reaches_staff():
    patient = UserFactory()

    post_message(patient=patient)

    assert get_threads_awaiting_reply().get().patient == patient


def test_unanswered_messages_without_a_clinician_email_staff_once(
    django_capture_on_commit_callbacks, mailoutbox, settings
):
    patient = PatientFactory()

    with django_capture_on_commit_callbacks(execute=True):
        create_message(patient=patient)
        create_message(patient=patient)

    assert [email.to for email in mailoutbox] == [[settings.PRACTICE_EMAIL]]


def test_message_to_a_clinician_does_not_email_staff(
    patient, django_capture_on_commit_callbacks, mailoutbox
):
    with django_capture_on_commit_callbacks(execute=True):
        create_message(patient=patient)

    assert mailoutbox == []


def test_message_needs_a_profile_or_a_verified_email():
    patient = UserFactory(is_email_verified=False)

    assert post_message(patient=patient).json()["code"] == "sender_unidentified"


def test_staff_reply_reaches_the_patient(patient, staff_member):
    reply_as_staff(patient=patient, actor=staff_member, body="Done.", idempotency_key="first")

    [message] = create_client(patient).get(f"/threads/{patient.id}/messages").json()["results"]

    assert (message["body"], message["senderRole"], message["clinician"]) == (
        "Done.",
        "staff",
        None,
    )


def test_thread_awaits_a_reply_since_its_oldest_unanswered_message(patient):
    first_message = create_message(patient=patient)
    create_message(patient=patient)

    assert get_threads_awaiting_reply().get().awaiting_reply_since == first_message.created_at


def test_answered_thread_awaits_no_reply(patient, clinician):
    create_message(patient=patient)

    create_message(patient=patient, sender=clinician.user)

    assert not get_threads_awaiting_reply().exists()


def test_resolved_thread_awaits_no_reply(patient, clinician):
    create_message(patient=patient, body="Thank you!")

    create_client(clinician.user).post(f"/threads/{patient.id}/resolve")

    assert not get_threads_awaiting_reply().exists()
