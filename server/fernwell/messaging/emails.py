from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.urls import reverse

from fernwell.messaging.models import Thread


def send_unassigned_thread_email(*, thread: Thread) -> None:
    """Tell staff that a patient without a clinician awaits a reply. It omits name and text."""
    url = settings.PUBLIC_URL + reverse("admin:messaging_thread_detail", args=[thread.pk])
    send_mail(
        subject="A Fernwell message needs a reply from staff",
        message=render_to_string("messaging/unassigned_thread_email.txt", {"url": url}),
        from_email=None,
        recipient_list=[settings.PRACTICE_EMAIL],
    )
