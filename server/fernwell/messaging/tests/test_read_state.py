from fernwell.accounts.tests.clients import create_client
from fernwell.messaging.services import reply_as_staff
from fernwell.messaging.tests.factories import create_message
from fernwell.notifications.selectors import get_unread_notifications


def get_unread_count(user):
    return create_client(user).get("/threads/unread-count").json()["count"]


def read_thread(*, user, last_message):
    path = f"/threads/{last_message.thread_id}/read"
    create_client(user).post(path, {"lastMessageId": last_message.id})


def test_unread_count_has_only_messages_from_the_other_side(patient, clinician):
    create_message(patient=patient)
    create_message(patient=patient)
    create_message(patient=patient, sender=clinician.user)

    assert (get_unread_count(clinician.user), get_unread_count(patient)) == (2, 1)


def test_sender_sees_that_a_message_was_read(patient, clinician):
    read_thread(user=clinician.user, last_message=create_message(patient=patient))

    [message] = create_client(patient).get(f"/threads/{patient.id}/messages").json()["results"]

    assert message["readAt"] is not None


def test_sender_cannot_mark_their_own_message_read(patient):
    message = create_message(patient=patient)

    read_thread(user=patient, last_message=message)

    message.refresh_from_db()
    assert (message.read_at, message.is_unread_by_clinician) == (None, True)


def test_message_newer_than_the_last_one_seen_stays_unread(patient, clinician):
    seen_message = create_message(patient=patient, sender=clinician.user)
    create_message(patient=patient, sender=clinician.user)

    read_thread(user=patient, last_message=seen_message)

    assert get_unread_count(patient) == 1


def test_reading_a_thread_marks_its_notifications_read(patient, clinician):
    read_thread(user=clinician.user, last_message=create_message(patient=patient))

    assert not get_unread_notifications(user=clinician.user).exists()


def test_staff_reply_leaves_the_question_unread_for_the_clinician(patient, clinician, staff_member):
    question = create_message(patient=patient)

    reply_as_staff(patient=patient, actor=staff_member, body="Passed on.", idempotency_key="first")

    question.refresh_from_db()
    assert question.read_at is not None
    assert get_unread_count(clinician.user) == 1
