from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone


def convert_to_utc(*, day: date, minute: int = 0, time_zone: str) -> datetime:
    """Return the instant at which a clock in time_zone shows minute after midnight on day."""
    local_midnight = datetime.combine(day, time.min, tzinfo=ZoneInfo(time_zone))
    return (local_midnight + timedelta(minutes=minute)).astimezone(UTC)


def get_local_date(*, instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_today(*, time_zone: str) -> date:
    return get_local_date(instant=timezone.now(), time_zone=time_zone)
