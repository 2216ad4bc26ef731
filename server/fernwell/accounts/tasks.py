from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from fernwell.accounts.models import DeviceSession, EmailCode


@shared_task
def purge_expired_credentials() -> None:
    now = timezone.now()
    EmailCode.objects.filter(expires_at__lte=now).delete()
    DeviceSession.objects.filter(last_used_at__lte=now - RefreshToken.lifetime).delete()
