from datetime import date
from zoneinfo import ZoneInfo

from django.utils import timezone


def calculate_age(*, dob: date, time_zone: str) -> int:
    """Return the completed years on today's date in time_zone. Negative for a future dob."""
    today = timezone.localdate(timezone=ZoneInfo(time_zone))
    is_before_birthday = (today.month, today.day) < (dob.month, dob.day)
    return today.year - dob.year - (1 if is_before_birthday else 0)
