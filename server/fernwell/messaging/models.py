from django.db import models

from fernwell.accounts.models import User
from fernwell.core.models import BaseModel

MAX_BODY_LENGTH = 4000


class Thread(models.Model):
    """A patient's messages with the care team. It names no clinician, so it follows transfers."""

    patient = models.OneToOneField(
        User, on_delete=models.PROTECT, primary_key=True, related_name="thread"
    )
    last_message = models.OneToOneField(
        "Message", null=True, on_delete=models.PROTECT, related_name="+"
    )
    last_message_at = models.DateTimeField(null=True)
    awaiting_reply_since = models.DateTimeField(
        null=True, db_index=True, help_text="When the oldest unanswered message was sent."
    )


class Message(BaseModel):
    thread = models.ForeignKey(
        Thread, on_delete=models.PROTECT, related_name="messages", db_index=False
    )
    sender = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    idempotency_key = models.CharField(max_length=64)
    body = models.TextField(max_length=MAX_BODY_LENGTH)
    read_at = models.DateTimeField(null=True, help_text="When the other side first read it.")
    is_unread_by_clinician = models.BooleanField(
        default=False, help_text="Stays set when staff read the message first."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="message_unique_idempotency_key",
                fields=["thread", "sender", "idempotency_key"],
            ),
        ]
        indexes = [
            models.Index(name="message_history", fields=["thread", "-created_at", "-id"]),
            models.Index(
                name="message_unread_by_clinician",
                fields=["thread"],
                condition=models.Q(is_unread_by_clinician=True),
            ),
        ]
