from django.db import transaction

from fernwell.accounts.models import User
from fernwell.notifications.kinds import NotificationKind
from fernwell.scheduling.errors import CancellationNoteRequiredError
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.rules import require_changeable
from fernwell.scheduling.selectors import get_scheduled_appointments
from fernwell.scheduling.services.changes import record_appointment_change
from fernwell.scheduling.services.closing import close_appointment
from fernwell.scheduling.services.locks import lock_appointment
from fernwell.scheduling.services.slots import vacate_slot

Reason = Appointment.CancellationReason

REASON_BY_ROLE: dict[str, Reason] = {
    User.Role.PATIENT: Reason.PATIENT,
    User.Role.CLINICIAN: Reason.CLINICIAN,
    User.Role.STAFF: Reason.STAFF,
}


@transaction.atomic
def cancel_appointment(*, appointment: Appointment, actor: User, note: str = "") -> Appointment:
    """Cancel appointment, with a note that both participants see. Repeating the call succeeds."""
    appointment = lock_appointment(appointment=appointment)
    if appointment.status != Appointment.Status.CANCELLED:
        require_changeable(appointment=appointment, actor=actor)
        if actor.role == User.Role.CLINICIAN and not note:
            raise CancellationNoteRequiredError("note is required from a clinician.")
        apply_cancellation(
            appointment=appointment, actor=actor, reason=REASON_BY_ROLE[actor.role], note=note
        )
    return appointment


@transaction.atomic
def cancel_scheduled_appointments(
    *, patient: User, actor: User, reason: Reason = Reason.PATIENT
) -> None:
    """Cancel every scheduled visit of patient, whatever its change deadline."""
    for scheduled_appointment in get_scheduled_appointments(patient=patient):
        appointment = lock_appointment(appointment=scheduled_appointment)
        if appointment.status == Appointment.Status.SCHEDULED:
            apply_cancellation(appointment=appointment, actor=actor, reason=reason)


def apply_cancellation(
    *, appointment: Appointment, actor: User | None, reason: Reason, note: str = ""
) -> None:
    """Cancel a scheduled appointment that the caller has locked. No rule is checked."""
    appointment.cancellation_reason = reason
    appointment.cancellation_note = note
    close_appointment(appointment=appointment, status=Appointment.Status.CANCELLED)
    if appointment.slot is not None:
        vacate_slot(slot=appointment.slot, patient=appointment.patient)

    is_not_held = reason == Reason.NOT_HELD
    record_appointment_change(
        appointment=appointment,
        actor=actor,
        action="appointment.cancel",
        kind=NotificationKind.VISIT_NOT_HELD if is_not_held else NotificationKind.VISIT_CANCELLED,
    )
