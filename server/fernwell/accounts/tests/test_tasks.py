from datetime import timedelta

import pytest
from django.utils import timezone

from fernwell.accounts.models import DeviceSession, EmailCode
from fernwell.accounts.tasks import purge_expired_credentials
from fernwell.accounts.tests.api_requests import request_code
from fernwell.accounts.tests.factories import DeviceSessionFactory

pytestmark = pytest.mark.django_db


def test_purge_removes_only_expired_codes(time_machine):
    time_machine.move_to("2030-01-07T09:00:00Z", tick=False)
    request_code(email="expired@example.com")
    time_machine.shift(timedelta(minutes=10))
    request_code(email="current@example.com")

    purge_expired_credentials()

    assert EmailCode.objects.get().email == "current@example.com"


def test_purge_removes_only_sessions_unused_for_ninety_days():
    DeviceSessionFactory(last_used_at=timezone.now() - timedelta(days=90))
    current_session = DeviceSessionFactory(last_used_at=timezone.now() - timedelta(days=89))

    purge_expired_credentials()

    assert DeviceSession.objects.get() == current_session
