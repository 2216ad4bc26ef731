from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from fernwell.core.models import BaseModel

DEFAULT_TIME_ZONE = "America/New_York"


class User(BaseModel, AbstractBaseUser):
    class Role(models.TextChoices):
        PATIENT = "patient"
        CLINICIAN = "clinician"
        STAFF = "staff"

    role = models.CharField(max_length=16, choices=Role)
    email = models.EmailField(unique=True)
    is_email_verified = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True)
    language = models.CharField(max_length=8, choices=settings.LANGUAGES, default="en")
    time_zone = models.CharField(max_length=64, default=DEFAULT_TIME_ZONE)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "email"

    class Meta:
        indexes = [
            models.Index(
                name="inactive_users", fields=["role"], condition=models.Q(is_active=False)
            ),
        ]
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lowercase", condition=models.Q(email=Lower("email"))
            ),
        ]

    @property
    def has_password(self) -> bool:
        return bool(self.password) and self.has_usable_password()

    @property
    def can_use_api(self) -> bool:
        """Staff sign in to the console only, where a second factor is required."""
        return self.is_active and self.role != User.Role.STAFF


class DeviceSession(BaseModel):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    device_name = models.CharField(max_length=100, blank=True)
    last_used_at = models.DateTimeField(default=timezone.now, db_index=True)
    refresh_generation = models.PositiveIntegerField(
        default=0, help_text="The highest generation of refresh token that has been used."
    )


class EmailCode(BaseModel):
    """The newest one-time code that was sent to an address."""

    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()
