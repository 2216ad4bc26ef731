import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone, translation

from fernwell.notifications.content import render_content
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.models import Notification
from fernwell.notifications.selectors import get_notifications_due_for_email, is_kind_enabled

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=2)


def send_due_email(*, notification: Notification) -> None:
    """Email notification if it is still due. A failure raises, and is due after RETRY_DELAY."""
    # Postponing the row claims it, so concurrent sweeps send one email and hold no lock.
    due_notification = get_notifications_due_for_email().filter(id=notification.id)
    if not due_notification.update(email_due_at=timezone.now() + RETRY_DELAY):
        return

    if _should_send_email(notification):
        _send_email(notification)
    # One email covers every pending notification with the same text and link.
    Notification.objects.filter(
        user=notification.user, kind=notification.kind, target_id=notification.target_id
    ).exclude(email_due_at=None).update(email_due_at=None)


def _should_send_email(notification: Notification) -> bool:
    user = notification.user
    return (
        user.is_active
        and user.is_email_verified
        and (notification.visit_start is None or notification.visit_start > timezone.now())
        and is_kind_enabled(user=user, kind=NotificationKind(notification.kind))
    )


def _send_email(notification: Notification) -> None:
    content = render_content(notification)
    link_path = reverse("app-link", args=[content.target_type, notification.target_id])
    with translation.override(notification.user.language):
        text = render_to_string(
            "notifications/email.txt", {"content": content, "url": settings.PUBLIC_URL + link_path}
        )
    try:
        send_mail(content.title, text, from_email=None, recipient_list=[notification.user.email])
    except SMTPRecipientsRefused as error:
        is_temporary = any(status < 500 for status, _ in error.recipients.values())
        if is_temporary:
            raise
        logger.warning("The recipient of notification_id=%s was refused.", notification.id)
