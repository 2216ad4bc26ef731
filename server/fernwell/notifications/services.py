from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.notifications.emails import send_due_email
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.notifications.models import Notification, NotificationPreferences
from fernwell.notifications.selectors import get_unread_notifications, is_kind_enabled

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
    is_urgent = kind == NotificationKind.SAFETY_ALERT
    notification = Notification(
        user=user,
        kind=kind,
        target_id=target_id,
        deduplication_key=deduplication_key,
        visit_start=visit_start,
        email_due_at=timezone.now() if is_urgent else timezone.now() + EMAIL_DELAY,
    )
    Notification.objects.bulk_create([notification], ignore_conflicts=True)
    publish_changes(user_ids=[user.id], topics=[Topic.NOTIFICATIONS])
    if is_urgent:
        # Sent by this process, so that it needs neither Redis nor a worker.
        transaction.on_commit(lambda: send_due_email(notification=notification), robust=True)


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


def mark_notifications_read(
    *,
    user: User,
    target_id: UUID | None = None,
    kinds: Iterable[NotificationKind] = NotificationKind,
) -> None:
    """Mark user's notifications read, which cancels their emails. No target_id means all."""
    notifications = get_unread_notifications(user=user).filter(kind__in=list(kinds))
    if target_id is not None:
        notifications = notifications.filter(target_id=target_id)
    if notifications.update(read_at=timezone.now(), email_due_at=None):
        publish_changes(user_ids=[user.id], topics=[Topic.NOTIFICATIONS])


def update_preferences(*, user: User, changes: dict[str, bool]) -> NotificationPreferences:
    preferences, _ = NotificationPreferences.objects.update_or_create(user=user, defaults=changes)
    publish_changes(user_ids=[user.id], topics=[Topic.ACCOUNT])
    return preferences
