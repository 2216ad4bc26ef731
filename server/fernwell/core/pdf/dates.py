"""Formats dates for a PDF, in the active language."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from django.utils.formats import date_format


def format_date(day: date) -> str:
    return date_format(day, "DATE_FORMAT")


def format_local_date(instant: datetime, time_zone: str) -> str:
    return format_date(instant.astimezone(ZoneInfo(time_zone)))


def format_local_time(instant: datetime, time_zone: str) -> str:
    return date_format(instant.astimezone(ZoneInfo(time_zone)), "g:i A T")
