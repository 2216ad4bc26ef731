"""The demo clinicians' weekly hours and time off."""

from datetime import timedelta
from itertools import cycle

from django.utils import timezone

from fernwell.clinicians.models import Clinician
from fernwell.core.local_time import convert_to_utc
from fernwell.scheduling.models import VisitType
from fernwell.scheduling.services.availability import add_time_off, set_weekly_hours
from seed.people import get_demo_clinician

EVALUATION, FOLLOW_UP = VisitType.EVALUATION, VisitType.FOLLOW_UP

# Each entry is (ISO weekdays, start hour, end hour, visit type).
Week = list[tuple[list[int], int, int, VisitType]]

DEMO_CLINICIAN_WEEK: Week = [
    ([1], 9, 12, EVALUATION),
    ([1], 13, 17, FOLLOW_UP),
    ([2], 9, 11, FOLLOW_UP),
    ([2], 11, 12, EVALUATION),
    ([2], 13, 15, FOLLOW_UP),
    ([4], 14, 19, FOLLOW_UP),
    ([5], 9, 13, EVALUATION),
]
OTHER_WEEKS: list[Week] = [
    [([1, 2, 3, 4], 16, 19, EVALUATION), ([1, 2, 3, 4], 12, 15, FOLLOW_UP)],
    [([3, 4, 5], 9, 14, EVALUATION), ([3, 4, 5], 15, 17, FOLLOW_UP)],
    [([2, 4, 6], 8, 12, EVALUATION), ([2, 4], 13, 17, FOLLOW_UP)],
    [([1, 3, 5], 10, 15, EVALUATION), ([2, 4], 9, 15, FOLLOW_UP)],
    [([1, 2, 3], 18, 21, EVALUATION), ([1, 2, 3], 14, 18, FOLLOW_UP)],
    [([6, 7], 9, 14, EVALUATION), ([4, 5], 10, 16, FOLLOW_UP)],
    [([1, 2, 3, 4, 5], 7, 9, EVALUATION), ([1, 2, 3, 4, 5], 9, 12, FOLLOW_UP)],
    [([2, 3], 13, 17, EVALUATION), ([1, 5], 8, 13, FOLLOW_UP)],
    [([4, 5, 6], 11, 15, EVALUATION), ([4, 5], 16, 20, FOLLOW_UP)],
    [([1, 4], 8, 12, EVALUATION), ([2, 3], 11, 17, FOLLOW_UP)],
    [([3, 7], 15, 20, EVALUATION), ([1, 2], 15, 20, FOLLOW_UP)],
]


def seed_hours() -> None:
    demo_clinician = get_demo_clinician()
    save_week(demo_clinician, DEMO_CLINICIAN_WEEK)
    other_clinicians = Clinician.objects.exclude(id=demo_clinician.id).order_by("created_at")
    for clinician, week in zip(other_clinicians, cycle(OTHER_WEEKS)):
        save_week(clinician, week)

    first_day_off = timezone.localdate() + timedelta(days=45)
    time_zone = demo_clinician.user.time_zone
    add_time_off(
        clinician=demo_clinician,
        start=convert_to_utc(day=first_day_off, time_zone=time_zone),
        end=convert_to_utc(day=first_day_off + timedelta(days=5), time_zone=time_zone),
    )


def save_week(clinician: Clinician, week: Week) -> None:
    blocks = [
        {
            "weekday": weekday,
            "start_minute": start_hour * 60,
            "end_minute": end_hour * 60,
            "visit_type": visit_type,
        }
        for weekdays, start_hour, end_hour, visit_type in week
        for weekday in weekdays
    ]
    set_weekly_hours(clinician=clinician, blocks=blocks)
