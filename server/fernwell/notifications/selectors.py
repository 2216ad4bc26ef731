from django.db.models import QuerySet
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.notifications.kinds import PREFERENCE_BY_KIND, NotificationKind
from fernwell.notifications.models import Notification, NotificationPreferences


def get_notifications(*, user: User) -> QuerySet[Notification]:
    return user.notifications.filter(is_withdrawn=False)


def get_unread_notifications(*, user: User) -> QuerySet[Notification]:
    return get_notifications(user=user).filter(read_at=None)


def get_notifications_due_for_email() -> QuerySet[Notification]:
    due_notifications = Notification.objects.filter(email_due_at__lte=timezone.now())
    return due_notifications.select_related("user").order_by("email_due_at")


def get_preferences(*, user: User) -> NotificationPreferences:
    stored_preferences = NotificationPreferences.objects.filter(user=user).first()
    return stored_preferences or NotificationPreferences(user=user)


def is_kind_enabled(*, user: User, kind: NotificationKind) -> bool:
    preference = PREFERENCE_BY_KIND.get(kind)
    return preference is None or getattr(get_preferences(user=user), preference)
