from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from django.db.models import Prefetch, QuerySet
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.check_ins.models import DoseLog, DoseTime
from fernwell.core.local_time import get_today
from fernwell.prescriptions.models import Medication
from fernwell.prescriptions.selectors import get_active_medications

ADHERENCE_DAY_COUNT = 28


@dataclass(frozen=True)
class Adherence:
    medication: Medication
    logged_count: int
    scheduled_count: int


def get_first_loggable_date(*, patient: User) -> date:
    """Return yesterday, because a bedtime dose is often taken after midnight."""
    return get_today(time_zone=patient.time_zone) - timedelta(days=1)


def get_dose_times(*, patient: User) -> QuerySet[DoseTime]:
    return DoseTime.objects.filter(
        medication__in=get_active_medications(patient=patient), removed_at=None
    ).select_related("medication__patient")


def get_dose_schedule(*, patient: User) -> QuerySet[Medication]:
    """Return the active medications with their current dose times and still editable logs."""
    logs = DoseLog.objects.filter(date__gte=get_first_loggable_date(patient=patient))
    return get_active_medications(patient=patient).prefetch_related(
        Prefetch("dose_times", DoseTime.objects.filter(removed_at=None).order_by("time")),
        Prefetch("dose_times__logs", logs),
    )


def get_adherence(*, patient: User) -> list[Adherence]:
    """Count the recent doses of each active medication that had any scheduled."""
    today = get_today(time_zone=patient.time_zone)
    dates = [today - timedelta(days=offset) for offset in range(ADHERENCE_DAY_COUNT)]
    medications = get_active_medications(patient=patient).prefetch_related(
        Prefetch("dose_times__logs", DoseLog.objects.filter(date__in=dates))
    )
    counts = [
        _count_doses(medication=medication, dates=dates, time_zone=ZoneInfo(patient.time_zone))
        for medication in medications
    ]
    return [adherence for adherence in counts if adherence.scheduled_count > 0]


def _count_doses(*, medication: Medication, dates: list[date], time_zone: ZoneInfo) -> Adherence:
    """A dose counts as scheduled if it was logged, or fell due while its dose time existed."""
    logged_count = scheduled_count = 0
    for dose_time in medication.dose_times.all():
        start, end = dose_time.created_at, dose_time.removed_at or timezone.now()
        due_dates = {
            day for day in dates if start <= datetime.combine(day, dose_time.time, time_zone) <= end
        }
        logged_dates = {log.date for log in dose_time.logs.all()}
        logged_count += len(logged_dates)
        scheduled_count += len(due_dates | logged_dates)
    return Adherence(medication, logged_count=logged_count, scheduled_count=scheduled_count)
