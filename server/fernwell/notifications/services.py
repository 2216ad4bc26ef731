from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.notifications.models import Notification
from fernwell.notifications.selectors import is_kind_enabled

EMAIL_DELAY = timedelta(minutes=5)


def notify_user(
    *,
    user: User,
    kind: NotificationKind,
    target_id: UUID,
    deduplication_key: str = "",
    visit_start: datetime | None = None,
) -> None:
    """Store a notification in the caller's transaction, unless user has muted kind.

    A repeat of a non-empty deduplication_key for the same user and kind does nothing.
    """
    if not user.is_active or not is_kind_enabled(user=user, kind=kind):
        return
    notification = Notification(
        user=user,
        kind=kind,
        target_id=target_id,
        deduplication_key=deduplication_key,
        visit_start=visit_start,
        email_due_at=timezone.now() + EMAIL_DELAY,
    )
    Notification.objects.bulk_create([notification], ignore_conflicts=True)
    publish_changes(user_ids=[user.id], topics=[Topic.NOTIFICATIONS])


def send_visit_reminder(
    *, user: User, kind: NotificationKind, appointment_id: UUID, start: datetime
) -> None:
    """Notify user once per appointment_id and start. kind is one of VISIT_REMINDER_KINDS."""
    notify_user(
        user=user,
        kind=kind,
        target_id=appointment_id,
        deduplication_key=f"{appointment_id}:{start.timestamp()}",
        visit_start=start,
    )


def withdraw_notifications(*, target_id: UUID, kinds: Iterable[NotificationKind]) -> None:
    """Stop listing, pushing and emailing notifications that are no longer true."""
    notifications = Notification.objects.filter(target_id=target_id, kind__in=kinds)
    if user_ids := set(notifications.values_list("user_id", flat=True)):
        # Clearing the key lets a visit that moves back to the same time be announced again.
        notifications.update(is_withdrawn=True, email_due_at=None, deduplication_key="")
        publish_changes(user_ids=user_ids, topics=[Topic.NOTIFICATIONS])
