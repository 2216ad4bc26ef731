from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.check_ins.models import CheckInKind
from fernwell.check_ins.tests.factories import (
    CheckInFactory,
    DoseLogFactory,
    DoseTimeFactory,
    MoodEntryFactory,
    SafetyAlertFactory,
    build_answers,
)
from fernwell.core.local_time import get_today
from seed.people import get_demo_patient

# One group a week and one digit a day, ending yesterday. A dash is a day without an entry.
MAYA_MOODS = "2212-22 2122222 23-2233 3222333 3322-33 3333443 33444-4 4433444 4445544"
MAYA_WEEKLY_ANSWERS = [
    [2, 3, 2, 2, 1, 2, 0],
    [2, 2, 2, 2, 0, 2, 0],
    [2, 2, 2, 2, 0, 2, 0],
    [1, 2, 2, 1, 2, 1, 0],
    [1, 2, 2, 1, 1, 1, 0],
    [1, 1, 2, 1, 1, 1, 0],
    [0, 1, 1, 1, 0, 1, 0],
    [0, 1, 1, 0, 0, 0, 0],
]


def seed_check_ins() -> None:
    seed_maya()
    seed_jordan()


def seed_maya() -> None:
    maya = get_demo_patient("maya")
    for days_ago, mood in enumerate(reversed(MAYA_MOODS.replace(" ", "")), start=1):
        if mood != "-":
            MoodEntryFactory(patient=maya, date=get_past_date(maya, days_ago), mood=int(mood))
    for weeks_ago, answers in enumerate(reversed(MAYA_WEEKLY_ANSWERS), start=1):
        add_check_in(maya, CheckInKind.WEEKLY, answers, days_ago=7 * weeks_ago)
    add_scores(maya, CheckInKind.PHQ9, {56: 17, 42: 16, 30: 13, 18: 10, 7: 8})
    add_scores(maya, CheckInKind.GAD7, {56: 14, 42: 14, 30: 11, 18: 9, 7: 7})
    add_doses(maya, "Sertraline", time(8, 0), missed_days_ago={9, 23, 37, 51})
    add_doses(maya, "Trazodone", time(22, 0), missed_days_ago={5, 12, 13})


def seed_jordan() -> None:
    jordan = get_demo_patient("jordan")
    add_scores(jordan, CheckInKind.PHQ9, {28: 13, 14: 12})
    add_doses(jordan, "Fluoxetine", time(9, 0), missed_days_ago={0, 1, 2, 4, 7, 8, 15})
    answered_at = timezone.now() - timedelta(minutes=25)
    check_in = CheckInFactory(
        patient=jordan, answers=[2, 3, 2, 2, 1, 2, 2, 1, 1], created_at=answered_at
    )
    SafetyAlertFactory(
        patient=jordan,
        attempt_id=check_in.attempt_id,
        answered_at=answered_at,
        created_at=answered_at,
    )


def add_scores(patient: User, kind: str, scores_by_days_ago: dict[int, int]) -> None:
    for days_ago, score in scores_by_days_ago.items():
        add_check_in(patient, kind, build_answers(kind=kind, total=score), days_ago=days_ago)


def add_check_in(patient: User, kind: str, answers: list[int], *, days_ago: int) -> None:
    CheckInFactory(
        patient=patient,
        kind=kind,
        answers=answers,
        date=get_past_date(patient, days_ago),
        created_at=timezone.now() - timedelta(days=days_ago),
    )


def add_doses(patient: User, name: str, clock_time: time, *, missed_days_ago: set[int]) -> None:
    medication = patient.medications.get(name=name)
    dose_time = DoseTimeFactory(
        medication=medication, time=clock_time, created_at=medication.created_at
    )
    for days_ago in range((timezone.now() - medication.created_at).days + 1):
        day = get_past_date(patient, days_ago)
        due_at = datetime.combine(day, clock_time, ZoneInfo(patient.time_zone))
        taken_at = due_at + timedelta(minutes=5)
        if days_ago not in missed_days_ago and taken_at <= timezone.now():
            DoseLogFactory(dose_time=dose_time, date=day, created_at=taken_at)


def get_past_date(patient: User, days_ago: int) -> date:
    return get_today(time_zone=patient.time_zone) - timedelta(days=days_ago)
