from celery import shared_task

from fernwell.notifications.emails import send_due_email
from fernwell.notifications.selectors import get_notifications_due_for_email

MAX_EMAILS_PER_SWEEP = 500


@shared_task
def email_unacknowledged_notifications() -> None:
    """A failure ends the sweep. The row that failed is postponed, so it blocks no other."""
    for notification in get_notifications_due_for_email()[:MAX_EMAILS_PER_SWEEP]:
        send_due_email(notification=notification)
