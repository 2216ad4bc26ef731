from datetime import timedelta

import time_machine
from django.contrib.auth.hashers import make_password
from django.utils import timezone

from arrange import people
from fernwell.accounts.models import User
from fernwell.accounts.services.users import deactivate_user
from fernwell.accounts.tests.factories import DeviceSessionFactory


def create_patient(*, password, **fields):
    """Create a patient with a password and a clinician, so that the app opens on Home."""
    clinician_id = people.create_clinician()["id"]
    return people.create_patient(
        clinician_id=clinician_id, password=make_password(password), **fields
    )


def create_past_session(*, email, minutes_ago):
    with time_machine.travel(timezone.now() - timedelta(minutes=minutes_ago)):
        return people.create_session(email=email)


def create_device(*, user_id, name, days_ago):
    last_used_at = timezone.now() - timedelta(days=days_ago)
    DeviceSessionFactory(
        user=User.objects.get(id=user_id),
        device_name=name,
        created_at=last_used_at - timedelta(days=20),
        last_used_at=last_used_at,
    )


def deactivate_account(*, email):
    deactivate_user(user=User.objects.get(email=email))
