import datetime
from dataclasses import dataclass

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, Q, QuerySet, Subquery

from fernwell.accounts.models import User
from fernwell.check_ins.models import CheckIn, CheckInKind, MoodEntry, Questionnaire
from fernwell.core.local_time import convert_to_utc, get_today
from fernwell.scheduling.models import Appointment

CHECK_IN_INTERVAL = datetime.timedelta(days=7)


@dataclass(frozen=True)
class CheckInStatus:
    date: datetime.date
    mood: int | None
    due: list[CheckInKind]
    next_weekly_date: datetime.date


def get_check_in_status(*, patient: User) -> CheckInStatus:
    """Return today's mood and what is due, in one query."""
    today = get_today(time_zone=patient.time_zone)
    recent_check_ins = CheckIn.objects.filter(patient=patient, date__gt=today - CHECK_IN_INTERVAL)
    recent_weekly_check_ins = recent_check_ins.filter(kind=CheckInKind.WEEKLY).order_by("-date")
    visits_within_interval = Appointment.objects.filter(
        patient=patient,
        status=Appointment.Status.SCHEDULED,
        start__lt=convert_to_utc(day=today + CHECK_IN_INTERVAL, time_zone=patient.time_zone),
    )
    row = User.objects.values(
        mood=Subquery(MoodEntry.objects.filter(patient=patient, date=today).values("mood")),
        last_weekly_date=Subquery(recent_weekly_check_ins.values("date")[:1]),
        recent_kinds=ArraySubquery(recent_check_ins.values("kind")),
        instruments=ArraySubquery(Questionnaire.objects.values("instrument")),
        has_visit=Exists(visits_within_interval),
    ).get(id=patient.id)

    offered_kinds = {CheckInKind.WEEKLY, *(row["instruments"] if row["has_visit"] else [])}
    due_kinds = offered_kinds - set(row["recent_kinds"])
    last_weekly_date = row["last_weekly_date"]
    return CheckInStatus(
        date=today,
        mood=row["mood"],
        due=[kind for kind in CheckInKind if kind in due_kinds],
        next_weekly_date=last_weekly_date + CHECK_IN_INTERVAL if last_weekly_date else today,
    )


def get_check_ins(*, patient: User) -> QuerySet[CheckIn]:
    return CheckIn.objects.filter(patient=patient).order_by("-created_at")


def get_questionnaires(*, language: str) -> QuerySet[Questionnaire]:
    """Return one row per imported instrument, in language where it exists."""
    return (
        Questionnaire.objects.alias(is_in_language=Q(language=language))
        .order_by("instrument", "-is_in_language", "language")
        .distinct("instrument")
    )
