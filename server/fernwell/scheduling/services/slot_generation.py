from collections.abc import Iterator
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fernwell.clinicians.models import Clinician
from fernwell.core.local_time import convert_to_utc, get_local_date
from fernwell.scheduling.models import VISIT_DURATION_MINUTES, Slot, WeeklyHours
from fernwell.scheduling.selectors import get_current_time_off
from fernwell.scheduling.services.earlier_openings import withdraw_earlier_opening_alerts
from fernwell.scheduling.services.locks import lock_clinician
from fernwell.scheduling.timing import BOOKING_HORIZON

MAX_SLOT_DURATION = timedelta(minutes=max(VISIT_DURATION_MINUTES.values()))


class SlotInterval(NamedTuple):
    visit_type: str
    start: datetime
    end: datetime

    def overlaps(self, start: datetime, end: datetime) -> bool:
        return self.start < end and start < self.end


@transaction.atomic
def regenerate_slots(
    *, clinician_id: UUID, start: datetime | None = None, end: datetime | None = None
) -> None:
    """Make the slots that overlap start to end match the clinician's hours and time off.

    The default period is the booking horizon. A booked slot is never changed.
    """
    clinician = lock_clinician(clinician_id=clinician_id)
    start = start or timezone.now()
    end = end or start + BOOKING_HORIZON

    expected_intervals = set(_generate_intervals(clinician, start, end))
    # The lower bound on start is implied, but without it the index scan reads every past slot.
    slots = Slot.objects.filter(
        clinician=clinician, start__gt=start - MAX_SLOT_DURATION, start__lt=end, end__gt=start
    )
    rows = slots.values_list("id", "visit_type", "start", "end", named=True)
    slot_ids = {SlotInterval(row.visit_type, row.start, row.end): row.id for row in rows}

    obsolete_intervals = slot_ids.keys() - expected_intervals
    _delete_unbooked_slots([slot_ids[interval] for interval in obsolete_intervals])
    withdraw_earlier_opening_alerts(
        clinician_id=clinician_id, slot_starts=[interval.start for interval in obsolete_intervals]
    )
    missing_intervals = expected_intervals - slot_ids.keys()
    # The exclusion constraint skips each new slot that would overlap a booked one.
    Slot.objects.bulk_create(
        [Slot(clinician=clinician, **interval._asdict()) for interval in sorted(missing_intervals)],
        ignore_conflicts=True,
    )


def purge_past_slots(*, clinician_id: UUID) -> None:
    past_slots = Slot.objects.filter(clinician_id=clinician_id, end__lte=timezone.now())
    past_slots.exclude(status=Slot.Status.BOOKED).delete()


def _delete_unbooked_slots(slot_ids: list[UUID]) -> None:
    # delete() removes rows by id, so without the lock it could remove a slot booked meanwhile.
    slots = Slot.objects.filter(id__in=slot_ids).exclude(status=Slot.Status.BOOKED)
    locked_ids = list(slots.order_by("id").select_for_update().values_list("id", flat=True))
    Slot.objects.filter(id__in=locked_ids).only("id").delete()


def _generate_intervals(
    clinician: Clinician, start: datetime, end: datetime
) -> Iterator[SlotInterval]:
    if not clinician.user.is_active:
        return
    time_off = list(get_current_time_off(clinician=clinician))
    for interval in _expand_weekly_hours(clinician, start, end):
        is_time_off = any(interval.overlaps(period.start, period.end) for period in time_off)
        if interval.overlaps(start, end) and not is_time_off:
            yield interval


def _expand_weekly_hours(
    clinician: Clinician, start: datetime, end: datetime
) -> Iterator[SlotInterval]:
    time_zone = clinician.user.time_zone
    first_day = get_local_date(instant=start, time_zone=time_zone)
    last_day = get_local_date(instant=end, time_zone=time_zone)
    days = [first_day + timedelta(days=index) for index in range((last_day - first_day).days + 1)]
    for hours in clinician.weekly_hours.all():
        for day in days:
            if day.isoweekday() == hours.weekday:
                yield from _split_hours(hours, day, time_zone)


def _split_hours(hours: WeeklyHours, day: date, time_zone: str) -> Iterator[SlotInterval]:
    # Stepping in UTC keeps every slot at its full duration across a daylight-saving change.
    duration = timedelta(minutes=VISIT_DURATION_MINUTES[hours.visit_type])
    start = convert_to_utc(day=day, minute=hours.start_minute, time_zone=time_zone)
    end = convert_to_utc(day=day, minute=hours.end_minute, time_zone=time_zone)
    while start + duration <= end:
        yield SlotInterval(hours.visit_type, start, start + duration)
        start += duration
