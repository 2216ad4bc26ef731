"""Staff actions that change who treats a patient."""

from django.db import transaction

from fernwell.accounts.models import User
from fernwell.accounts.services.users import deactivate_user
from fernwell.audit.services import record_audit_event
from fernwell.clinicians.models import Clinician
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.services import notify_user
from fernwell.patients.selectors import get_assigned_patients
from fernwell.patients.services.changes import watch_coverage
from fernwell.patients.services.locks import lock_profile
from fernwell.scheduling import errors
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.services.assignment import assign_clinician
from fernwell.scheduling.services.cancellation import cancel_scheduled_appointments
from fernwell.scheduling.services.locks import lock_clinician
from fernwell.scheduling.services.slot_generation import regenerate_slots


@transaction.atomic
def transfer_patient(*, patient: User, clinician: Clinician, actor: User) -> None:
    """Assign patient to clinician and cancel the visits scheduled with the previous one.

    The chart, refills, alerts and messages are scoped by the assignment, so they follow it.
    """
    profile = lock_profile(patient_id=patient.id)
    if profile.assigned_clinician_id == clinician.id:
        return
    for clinician_id in sorted(filter(None, [profile.assigned_clinician_id, clinician.id])):
        lock_clinician(clinician_id=clinician_id)
    clinician.refresh_from_db()
    if not clinician.user.is_active or profile.state not in clinician.licensed_states:
        raise errors.ClinicianUnavailableError(
            f"clinician_id={clinician.id} is inactive or not licensed in the patient's state."
        )
    if patient.appointments.filter(status=Appointment.Status.IN_PROGRESS).exists():
        raise errors.VisitInProgressError(f"patient_id={patient.id} has a visit in progress.")

    with watch_coverage(patient=patient):
        cancel_scheduled_appointments(
            patient=patient, actor=actor, reason=Appointment.CancellationReason.TRANSFER
        )
        assign_clinician(profile=profile, clinician=clinician)
    record_audit_event(
        actor=actor, action="patient.transfer", patient_id=patient.id, target_id=clinician.id
    )
    notify_user(user=patient, kind=NotificationKind.CLINICIAN_CHANGED, target_id=patient.id)
    notify_user(user=clinician.user, kind=NotificationKind.PATIENT_ASSIGNED, target_id=patient.id)


@transaction.atomic
def deactivate_clinician(*, clinician: Clinician, actor: User) -> None:
    """Sign clinician out and remove their open slots, or raise ClinicianHasPatientsError."""
    clinician = lock_clinician(clinician_id=clinician.id)
    deactivate_user(user=clinician.user)
    # Removing the slots waits for bookings in flight, so the check below sees their patients.
    regenerate_slots(clinician_id=clinician.id)
    if get_assigned_patients(clinician=clinician).filter(is_active=True).exists():
        raise errors.ClinicianHasPatientsError(
            f"clinician_id={clinician.id} has patients who must be transferred first."
        )
    record_audit_event(
        actor=actor, action="clinician.deactivate", patient_id=None, target_id=clinician.id
    )
