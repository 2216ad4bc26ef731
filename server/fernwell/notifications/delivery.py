"""Delivers notifications to each device once, in order, from a cursor that it acknowledges."""

from dataclasses import dataclass

from django.db import transaction
from django.db.models import Max, QuerySet
from django.utils import timezone

from fernwell.accounts.models import DeviceSession, User
from fernwell.accounts.services.users import lock_user
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.models import DeliveryCursor, Notification
from fernwell.notifications.selectors import get_unread_notifications

BATCH_SIZE = 50


@dataclass(frozen=True)
class DeliveryBatch:
    results: list[Notification]
    cursor: int
    has_more: bool


def sync_notifications(*, device_session: DeviceSession) -> DeliveryBatch:
    """Return the oldest notifications that device_session has not acknowledged."""
    _assign_sequences(device_session.user)
    cursor = _get_cursor(device_session)
    pending = list(_get_notifications_after(device_session, cursor)[: BATCH_SIZE + 1])
    results = pending[:BATCH_SIZE]
    return DeliveryBatch(
        results=results,
        cursor=max((result.sequence for result in results if result.sequence), default=cursor),
        has_more=len(pending) > BATCH_SIZE,
    )


@transaction.atomic
def acknowledge_notifications(
    *, device_session: DeviceSession, cursor: int, is_displayed: bool
) -> None:
    """Advance the device to cursor. Without is_displayed, the email fallback still applies."""
    previous_cursor = _get_cursor(device_session)
    cursor = min(cursor, _get_last_sequence(device_session.user))
    if cursor <= previous_cursor:
        return
    if is_displayed:
        pending = _get_notifications_after(device_session, previous_cursor)
        displayed = pending.filter(sequence__lte=cursor)
        # A safety alert is emailed even if a phone has shown it.
        displayed.exclude(kind=NotificationKind.SAFETY_ALERT).update(email_due_at=None)
    DeliveryCursor.objects.update_or_create(
        device_session=device_session, defaults={"sequence": cursor}
    )


def _assign_sequences(user: User) -> None:
    """Number the committed rows of user that have no sequence yet.

    A number taken at insertion could commit after a higher one and fall behind a cursor. A number
    taken here cannot, and the transactions that notify need no lock.
    """
    unnumbered = user.notifications.filter(sequence=None).order_by("created_at", "id")
    if not unnumbered.exists():
        return
    with transaction.atomic():
        lock_user(user=user)
        notifications = list(unnumbered.select_for_update(skip_locked=True))
        for sequence, notification in enumerate(notifications, _get_last_sequence(user) + 1):
            notification.sequence = sequence
        Notification.objects.bulk_update(notifications, ["sequence"], batch_size=500)


def _get_last_sequence(user: User) -> int:
    return user.notifications.aggregate(last=Max("sequence", default=0))["last"]


def _get_cursor(device_session: DeviceSession) -> int:
    cursor = DeliveryCursor.objects.filter(device_session=device_session).first()
    return cursor.sequence if cursor else 0


def _get_notifications_after(device_session: DeviceSession, cursor: int) -> QuerySet[Notification]:
    return (
        get_unread_notifications(user=device_session.user)
        .filter(sequence__gt=cursor, created_at__gte=device_session.created_at)
        .exclude(visit_start__lte=timezone.now())
        .order_by("sequence")
    )
