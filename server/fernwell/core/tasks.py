from celery import shared_task
from django.utils import timezone

from fernwell.core.models import RateLimitWindow


@shared_task
def purge_expired_rate_limits() -> None:
    RateLimitWindow.objects.filter(expires_at__lte=timezone.now()).delete()
