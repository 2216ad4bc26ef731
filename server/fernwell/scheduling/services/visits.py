"""The lifecycle of a visit, from the first join to its final status."""

from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.notifications.kinds import NotificationKind
from fernwell.scheduling.errors import NoShowTooEarlyError, PatientJoinedError, VisitNotStartedError
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.rules import require_scheduled
from fernwell.scheduling.services.cancellation import apply_cancellation
from fernwell.scheduling.services.changes import (
    record_appointment_change,
    withdraw_outdated_notifications,
)
from fernwell.scheduling.services.closing import close_appointment
from fernwell.scheduling.services.locks import lock_appointment

Status = Appointment.Status


@transaction.atomic
def record_patient_join(*, appointment: Appointment) -> Appointment:
    """Record the patient's first entry, which rules out a no-show."""
    appointment = lock_appointment(appointment=appointment)
    if appointment.status == Status.SCHEDULED and appointment.patient_joined_at is None:
        appointment.patient_joined_at = timezone.now()
        appointment.save(update_fields=["patient_joined_at"])
        record_appointment_change(
            appointment=appointment, actor=appointment.patient, action="visit.join"
        )
    return appointment


@transaction.atomic
def start_visit(*, appointment: Appointment) -> Appointment:
    """Record that both participants are present. Only a scheduled visit changes."""
    appointment = lock_appointment(appointment=appointment)
    if appointment.status == Status.SCHEDULED:
        appointment.status = Status.IN_PROGRESS
        appointment.save(update_fields=["status"])
        withdraw_outdated_notifications(appointment=appointment)
        record_appointment_change(appointment=appointment, actor=None, action="visit.start")
    return appointment


@transaction.atomic
def end_visit(
    *, appointment: Appointment, actor: User | None, is_held_by_phone: bool = False
) -> Appointment:
    """Complete a visit in progress, or a scheduled one that was held by phone."""
    appointment = lock_appointment(appointment=appointment)
    if appointment.status == Status.COMPLETED:
        return appointment
    if appointment.status != Status.IN_PROGRESS:
        require_scheduled(appointment=appointment)
        if not is_held_by_phone or timezone.now() < appointment.join_opens_at:
            raise VisitNotStartedError(f"appointment_id={appointment.id} has not started.")

    appointment.is_held_by_phone = is_held_by_phone
    close_appointment(appointment=appointment, status=Status.COMPLETED)
    record_appointment_change(appointment=appointment, actor=actor, action="visit.end")
    return appointment


@transaction.atomic
def mark_no_show(*, appointment: Appointment, actor: User) -> Appointment:
    appointment = lock_appointment(appointment=appointment)
    if appointment.status == Status.NO_SHOW:
        return appointment
    require_scheduled(appointment=appointment)
    opens_at = appointment.no_show_opens_at
    if opens_at is None:
        raise PatientJoinedError(f"The patient joined appointment_id={appointment.id}.")
    if timezone.now() < opens_at:
        raise NoShowTooEarlyError(f"no_show_opens_at={opens_at.isoformat()} is in the future.")

    close_appointment(appointment=appointment, status=Status.NO_SHOW)
    record_appointment_change(
        appointment=appointment,
        actor=actor,
        action="visit.mark_no_show",
        kind=NotificationKind.VISIT_MISSED,
    )
    return appointment


@transaction.atomic
def close_if_overdue(*, appointment: Appointment) -> None:
    """After the rejoin limit, complete a visit in progress and cancel one that never started."""
    appointment = lock_appointment(appointment=appointment)
    if timezone.now() < appointment.rejoin_closes_at:
        return
    if appointment.status == Status.IN_PROGRESS:
        end_visit(appointment=appointment, actor=None)
    elif appointment.status == Status.SCHEDULED:
        apply_cancellation(
            appointment=appointment, actor=None, reason=Appointment.CancellationReason.NOT_HELD
        )
