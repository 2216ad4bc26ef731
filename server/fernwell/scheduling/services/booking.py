from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.notifications.kinds import NotificationKind
from fernwell.patients.services.locks import lock_profile
from fernwell.scheduling import rules
from fernwell.scheduling.errors import AppointmentChangedError, OtherClinicianAssignedError
from fernwell.scheduling.models import VISIT_DURATION_MINUTES, Appointment, Slot
from fernwell.scheduling.selectors import get_next_visit_type, get_scheduled_appointments
from fernwell.scheduling.services.assignment import assign_clinician
from fernwell.scheduling.services.changes import (
    record_appointment_change,
    withdraw_outdated_notifications,
)
from fernwell.scheduling.services.locks import lock_appointment
from fernwell.scheduling.services.slots import claim_slot, vacate_slot
from fernwell.scheduling.timing import get_next_reminder_time


@transaction.atomic
def book_appointment(*, slot: Slot, patient: User, actor: User) -> Appointment:
    """Book slot for patient. Repeating a successful call returns the same appointment."""
    patient.profile = lock_profile(patient_id=patient.id)
    scheduled_appointments = list(get_scheduled_appointments(patient=patient))
    for appointment in scheduled_appointments:
        if appointment.slot_id == slot.id:
            return appointment

    rules.require_bookable_clinician(profile=patient.profile, clinician=slot.clinician)
    rules.require_no_scheduled_evaluation(scheduled_appointments=scheduled_appointments)
    rules.require_visit_type(slot=slot, visit_type=get_next_visit_type(patient=patient))

    claim_slot(slot=slot, patient=patient)
    appointment = Appointment.objects.create(
        patient=patient,
        clinician=slot.clinician,
        slot=slot,
        type=slot.visit_type,
        start=slot.start,
        duration_min=VISIT_DURATION_MINUTES[slot.visit_type],
        next_reminder_at=get_next_reminder_time(start=slot.start, now=timezone.now()),
    )
    if patient.profile.assigned_clinician_id is None:
        assign_clinician(profile=patient.profile, clinician=slot.clinician)
    record_appointment_change(
        appointment=appointment,
        actor=actor,
        action="appointment.book",
        kind=NotificationKind.VISIT_BOOKED,
    )
    return appointment


@transaction.atomic
def reschedule_appointment(
    *, appointment: Appointment, slot: Slot, previous_slot_id: UUID, actor: User
) -> Appointment:
    """Move appointment from previous_slot_id to slot. Repeating a successful call succeeds."""
    appointment = lock_appointment(appointment=appointment)
    rules.require_scheduled(appointment=appointment)
    previous_slot = appointment.slot
    if previous_slot == slot:
        return appointment
    if previous_slot is None or previous_slot.id != previous_slot_id:
        raise AppointmentChangedError(
            f"appointment_id={appointment.id} is not in previous_slot_id={previous_slot_id}."
        )
    rules.require_changeable(appointment=appointment, actor=actor)
    if slot.clinician_id != appointment.clinician_id:
        raise OtherClinicianAssignedError(f"slot_id={slot.id} belongs to another clinician.")
    rules.require_visit_type(slot=slot, visit_type=appointment.type)

    claim_slot(slot=slot, patient=appointment.patient)
    appointment.slot = slot
    appointment.start = slot.start
    appointment.next_reminder_at = get_next_reminder_time(start=slot.start, now=timezone.now())
    # A waiting patient stays in the call if the new time can already be joined.
    if not appointment.is_joinable(now=timezone.now()):
        appointment.patient_joined_at = None
    appointment.earlier_opening_start = None
    appointment.save()
    vacate_slot(slot=previous_slot, patient=appointment.patient)

    withdraw_outdated_notifications(appointment=appointment)
    record_appointment_change(
        appointment=appointment,
        actor=actor,
        action="appointment.reschedule",
        kind=NotificationKind.VISIT_RESCHEDULED,
    )
    return appointment
