from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac

from fernwell.core.errors import RateLimitedError
from fernwell.core.models import RateLimitWindow


@dataclass(frozen=True)
class RateLimit:
    """A fixed-window limit. A row lock makes it exact, which DRF's cache throttles are not."""

    name: str
    max_attempts: int
    window: timedelta
    error_class: type[RateLimitedError] = RateLimitedError

    @transaction.atomic
    def count_attempt(self, subject: str) -> None:
        """Count one attempt for subject, or raise error_class if none is left."""
        now = timezone.now()
        window, _ = RateLimitWindow.objects.select_for_update().get_or_create(
            key=self._build_key(subject), defaults={"expires_at": now + self.window}
        )
        if window.expires_at <= now:
            window.attempt_count = 0
            window.expires_at = now + self.window
        if window.attempt_count >= self.max_attempts:
            raise self.error_class(
                f"Rate limit {self.name} allows {self.max_attempts} attempts in {self.window}.",
                retry_after_seconds=ceil((window.expires_at - now).total_seconds()),
            )
        window.attempt_count += 1
        window.save()

    def reset_attempts(self, subject: str) -> None:
        RateLimitWindow.objects.filter(key=self._build_key(subject)).delete()

    def _build_key(self, subject: str) -> str:
        return f"{self.name}:{salted_hmac(self.name, subject, algorithm='sha256').hexdigest()}"
