from django.db import models

from fernwell.accounts.models import DeviceSession, User
from fernwell.core.models import BaseModel
from fernwell.notifications.kinds import NotificationKind


class Notification(BaseModel):
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    kind = models.CharField(max_length=32, choices=NotificationKind)
    target_id = models.UUIDField(db_index=True)
    deduplication_key = models.CharField(max_length=128, blank=True)
    visit_start = models.DateTimeField(null=True, help_text="The time that a reminder announces.")
    sequence = models.PositiveIntegerField(
        null=True, help_text="Position in the user's delivery order, assigned after commit."
    )
    is_withdrawn = models.BooleanField(default=False)
    read_at = models.DateTimeField(null=True)
    email_due_at = models.DateTimeField(null=True, help_text="Empty once no email is needed.")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="notification_unique_sequence", fields=["user", "sequence"]
            ),
            models.UniqueConstraint(
                name="notification_unique_deduplication_key",
                fields=["user", "kind", "deduplication_key"],
                condition=~models.Q(deduplication_key=""),
            ),
        ]
        indexes = [
            models.Index(name="notification_history", fields=["user", "-created_at", "-id"]),
            models.Index(
                name="notification_unread", fields=["user"], condition=models.Q(read_at=None)
            ),
            models.Index(
                name="notification_email_due",
                fields=["email_due_at"],
                condition=models.Q(email_due_at__isnull=False),
            ),
        ]

    @property
    def display_id(self) -> str:
        """The id on the phone. The app derives the same one for its local visit reminder."""
        if self.visit_start is None:
            return str(self.id)
        return f"{self.kind}:{self.target_id}:{int(self.visit_start.timestamp())}"


class DeliveryCursor(models.Model):
    """The highest Notification.sequence that one device has acknowledged."""

    device_session = models.OneToOneField(DeviceSession, on_delete=models.CASCADE, primary_key=True)
    sequence = models.PositiveIntegerField(default=0)


class NotificationPreferences(models.Model):
    """A user without a row has the defaults."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    reminders = models.BooleanField(default=True)
    refills = models.BooleanField(default=True)
    results = models.BooleanField(default=True)
    messages = models.BooleanField(default=True)
