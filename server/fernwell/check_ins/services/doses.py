import datetime

from django.db import transaction
from django.utils import timezone

from fernwell.check_ins.errors import (
    DoseDateOutOfRangeError,
    DuplicateDoseTimeError,
    TooManyDoseTimesError,
)
from fernwell.check_ins.models import DoseLog, DoseTime
from fernwell.check_ins.selectors.doses import get_first_loggable_date
from fernwell.core.local_time import get_today
from fernwell.notifications.live_updates import Topic
from fernwell.patients.services.changes import record_patient_change
from fernwell.prescriptions.models import Medication
from fernwell.prescriptions.services.locks import lock_medication

MAX_DOSE_TIMES = 6


@transaction.atomic
def add_dose_time(*, medication: Medication, time: datetime.time) -> DoseTime:
    """Add a daily time, or return the existing one with the same time."""
    dose_times = _lock_dose_times(medication=medication)
    if time in dose_times:
        return dose_times[time]
    if len(dose_times) >= MAX_DOSE_TIMES:
        raise TooManyDoseTimesError(f"A medication has at most {MAX_DOSE_TIMES} dose times.")

    dose_time = DoseTime.objects.create(medication=medication, time=time)
    _record_dose_change(dose_time=dose_time, action="dose_time.add")
    return dose_time


@transaction.atomic
def change_dose_time(*, dose_time: DoseTime, time: datetime.time) -> DoseTime:
    """Move dose_time with its logs, so that a dose taken today does not become due again."""
    if _lock_dose_times(medication=dose_time.medication).get(time, dose_time) != dose_time:
        raise DuplicateDoseTimeError(f"The medication already has a dose at time={time}.")

    dose_time.time = time
    dose_time.save(update_fields=["time"])
    _record_dose_change(dose_time=dose_time, action="dose_time.change")
    return dose_time


@transaction.atomic
def remove_dose_time(*, dose_time: DoseTime) -> None:
    dose_time.removed_at = timezone.now()
    dose_time.save(update_fields=["removed_at"])
    _record_dose_change(dose_time=dose_time, action="dose_time.remove")


@transaction.atomic
def set_dose_taken(*, dose_time: DoseTime, date: datetime.date, is_taken: bool) -> None:
    """Log the dose that was due on date, or undo its log. date is today or yesterday."""
    patient = dose_time.medication.patient
    if (
        not get_first_loggable_date(patient=patient)
        <= date
        <= get_today(time_zone=patient.time_zone)
    ):
        raise DoseDateOutOfRangeError(f"date={date} is neither today nor yesterday.")

    if is_taken:
        DoseLog.objects.get_or_create(dose_time=dose_time, date=date)
    else:
        DoseLog.objects.filter(dose_time=dose_time, date=date).delete()
    _record_dose_change(dose_time=dose_time, action="dose.log" if is_taken else "dose.undo")


def _lock_dose_times(*, medication: Medication) -> dict[datetime.time, DoseTime]:
    """Lock medication until the transaction ends, and return its current dose times by time."""
    lock_medication(medication_id=medication.id)
    dose_times = DoseTime.objects.filter(medication=medication, removed_at=None)
    return {dose_time.time: dose_time for dose_time in dose_times}


def _record_dose_change(*, dose_time: DoseTime, action: str) -> None:
    patient = dose_time.medication.patient
    record_patient_change(
        actor=patient,
        action=action,
        patient=patient,
        target_id=dose_time.id,
        topics=[Topic.DOSES],
    )
