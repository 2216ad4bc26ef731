from datetime import date

from fernwell.core.local_time import get_today


def calculate_age(*, dob: date, time_zone: str) -> int:
    """Return the completed years on today's date in time_zone. Negative for a future dob."""
    today = get_today(time_zone=time_zone)
    is_before_birthday = (today.month, today.day) < (dob.month, dob.day)
    return today.year - dob.year - (1 if is_before_birthday else 0)
