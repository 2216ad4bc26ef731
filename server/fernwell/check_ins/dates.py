from datetime import date

from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.scheduling.local_time import get_local_date


def get_today(*, patient: User) -> date:
    return get_local_date(instant=timezone.now(), time_zone=patient.time_zone)
