"""Each function takes the patient, their assigned clinician or a staff member as `actor`."""

from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.audit.services import record_audit_event
from fernwell.messaging.emails import send_unassigned_thread_email
from fernwell.messaging.errors import SenderUnidentifiedError, ThreadClosedError
from fernwell.messaging.models import Message, Thread
from fernwell.messaging.selectors import get_messages
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.notifications.services import mark_notifications_read, notify_user
from fernwell.patients.selectors import find_assigned_clinician


@transaction.atomic
def send_message(*, patient: User, actor: User, body: str, idempotency_key: str) -> Message:
    """Add to the thread of patient. A repeated idempotency_key returns the first message."""
    if not patient.is_active:
        raise ThreadClosedError(f"patient_id={patient.id} has deleted their account.")
    # The owner of the address can still take over such an account, and would inherit its thread.
    if not patient.is_email_verified and not hasattr(patient, "profile"):
        raise SenderUnidentifiedError(f"patient_id={patient.id} has no profile or verified email.")

    # The lock also makes created_at follow commit order within the thread.
    thread, _ = Thread.objects.select_for_update().get_or_create(patient=patient)
    is_from_patient = actor == patient
    message, is_created = thread.messages.get_or_create(
        sender=actor,
        idempotency_key=idempotency_key,
        defaults={"body": body, "is_unread_by_clinician": is_from_patient},
    )
    if not is_created:
        return message

    is_first_unanswered = is_from_patient and thread.awaiting_reply_since is None
    thread.last_message = message
    thread.last_message_at = message.created_at
    if not is_from_patient:
        thread.awaiting_reply_since = None
    elif is_first_unanswered:
        thread.awaiting_reply_since = message.created_at
    thread.save()

    record_audit_event(
        actor=actor, action="message.send", patient_id=patient.id, target_id=message.id
    )
    recipient = _find_clinician_user(patient) if is_from_patient else patient
    if recipient is not None:
        notify_user(user=recipient, kind=NotificationKind.MESSAGE_RECEIVED, target_id=patient.id)
    elif is_first_unanswered:
        transaction.on_commit(lambda: send_unassigned_thread_email(thread=thread), robust=True)
    _publish_thread_change(patient)
    return message


@transaction.atomic
def reply_as_staff(*, patient: User, actor: User, body: str, idempotency_key: str) -> Message:
    """Send a message as the care team, which also marks the patient's messages read."""
    message = send_message(patient=patient, actor=actor, body=body, idempotency_key=idempotency_key)
    mark_messages_read(patient=patient, actor=actor, last_message=message)
    return message


@transaction.atomic
def mark_messages_read(*, patient: User, actor: User, last_message: Message) -> None:
    """Mark the other side's messages read, up to last_message, the newest that actor has seen."""
    thread = Thread.objects.select_for_update().get(patient=patient)
    seen = get_messages(patient=patient).filter(created_at__lte=last_message.created_at)
    received = seen.exclude(sender=patient) if actor == patient else seen.filter(sender=patient)

    row_count = received.filter(read_at=None).update(read_at=timezone.now())
    if actor != patient and _find_clinician_user(patient) in (actor, None):
        unread_by_clinician = received.filter(is_unread_by_clinician=True)
        row_count += unread_by_clinician.update(is_unread_by_clinician=False)
    if row_count:
        _publish_thread_change(patient)
    if thread.last_message_id == last_message.id:
        mark_notifications_read(
            user=actor, target_id=patient.id, kinds=[NotificationKind.MESSAGE_RECEIVED]
        )


@transaction.atomic
def resolve_thread(*, patient: User, actor: User) -> None:
    """Record that the patient's last message, such as a thank-you, needs no reply."""
    awaiting_thread = Thread.objects.filter(patient=patient).exclude(awaiting_reply_since=None)
    if awaiting_thread.update(awaiting_reply_since=None):
        record_audit_event(actor=actor, action="thread.resolve", patient_id=patient.id)
        _publish_thread_change(patient)


def _publish_thread_change(patient: User) -> None:
    clinician_user = _find_clinician_user(patient)
    user_ids = [patient.id, clinician_user.id if clinician_user else None]
    publish_changes(user_ids=user_ids, topics=[Topic.MESSAGES])


def _find_clinician_user(patient: User) -> User | None:
    clinician = find_assigned_clinician(patient_id=patient.id)
    return clinician.user if clinician else None
