from datetime import datetime
from itertools import pairwise
from typing import Any

from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.scheduling.errors import HoursOverlapError
from fernwell.scheduling.models import TimeOff, WeeklyHours
from fernwell.scheduling.services.locks import lock_clinician
from fernwell.scheduling.services.slot_generation import regenerate_slots
from fernwell.scheduling.timing import BOOKING_HORIZON


@transaction.atomic
def set_weekly_hours(*, clinician: Clinician, blocks: list[dict[str, Any]]) -> None:
    """Replace clinician's hours. A block has weekday, start_minute, end_minute and visit_type."""
    weekly_hours = sorted(
        (WeeklyHours(clinician=clinician, **block) for block in blocks),
        key=lambda hours: (hours.weekday, hours.start_minute),
    )
    for earlier, later in pairwise(weekly_hours):
        if earlier.weekday == later.weekday and later.start_minute < earlier.end_minute:
            raise HoursOverlapError(
                f"Two blocks overlap at weekday={later.weekday}, minute={later.start_minute}."
            )

    lock_clinician(clinician_id=clinician.id)
    clinician.weekly_hours.all().delete()
    WeeklyHours.objects.bulk_create(weekly_hours)
    _apply_availability(clinician)


@transaction.atomic
def add_time_off(*, clinician: Clinician, start: datetime, end: datetime) -> TimeOff:
    """Close the open slots from start to end. Repeating the call returns the same row."""
    lock_clinician(clinician_id=clinician.id)
    time_off, _ = TimeOff.objects.get_or_create(clinician=clinician, start=start, end=end)
    _apply_time_off(time_off)
    return time_off


@transaction.atomic
def remove_time_off(*, time_off: TimeOff) -> None:
    time_off.delete()
    _apply_time_off(time_off)


def handle_account_update(*, user: User, field_names: set[str], **_signal_arguments: Any) -> None:
    """Keep a clinician's slots in their time zone. Receives the account_updated signal."""
    if "time_zone" in field_names:
        for clinician in Clinician.objects.filter(user=user):
            _apply_availability(clinician)


def _apply_time_off(time_off: TimeOff) -> None:
    now = timezone.now()
    start, end = max(time_off.start, now), min(time_off.end, now + BOOKING_HORIZON)
    _apply_availability(time_off.clinician, start, end)


def _apply_availability(
    clinician: Clinician, start: datetime | None = None, end: datetime | None = None
) -> None:
    regenerate_slots(clinician_id=clinician.id, start=start, end=end)
    publish_changes(user_ids=[clinician.user_id], topics=[Topic.AVAILABILITY, Topic.SLOTS])
