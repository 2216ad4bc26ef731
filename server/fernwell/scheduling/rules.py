"""Checks that raise a domain error when a booking or a change is not allowed."""

from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.clinicians.selectors import get_in_network_clinicians
from fernwell.patients.errors import OnboardingIncompleteError
from fernwell.patients.models import Insurance, PatientProfile
from fernwell.scheduling import errors
from fernwell.scheduling.models import Appointment, Slot, VisitType


def require_bookable_clinician(*, profile: PatientProfile, clinician: Clinician) -> None:
    try:
        insurance = Insurance.objects.get(patient_id=profile.user_id)
    except Insurance.DoesNotExist:
        raise OnboardingIncompleteError(f"patient_id={profile.user_id} has no insurance.") from None
    if insurance.verified == Insurance.Verification.REJECTED:
        raise errors.InsuranceRejectedError(f"insurance_id={insurance.id} is rejected.")

    if profile.assigned_clinician_id == clinician.id:
        return
    if profile.assigned_clinician_id is not None:
        raise errors.OtherClinicianAssignedError(
            f"patient_id={profile.user_id} is not assigned to clinician_id={clinician.id}."
        )
    clinicians = get_in_network_clinicians(state=profile.state, payer_id=insurance.payer_id)
    if not clinicians.filter(id=clinician.id, accepting_new=True).exists():
        raise errors.ClinicianUnavailableError(
            f"clinician_id={clinician.id} does not accept patient_id={profile.user_id}."
        )


def require_visit_type(*, slot: Slot, visit_type: str) -> None:
    if slot.visit_type != visit_type:
        raise errors.WrongVisitTypeError(
            f"slot_id={slot.id} has visit_type={slot.visit_type}; expected {visit_type}."
        )


def require_no_scheduled_evaluation(*, scheduled_appointments: list[Appointment]) -> None:
    for appointment in scheduled_appointments:
        if appointment.type == VisitType.EVALUATION:
            raise errors.EvaluationAlreadyScheduledError(
                f"appointment_id={appointment.id} is an evaluation that has not started."
            )


def require_scheduled(*, appointment: Appointment) -> None:
    if appointment.status != Appointment.Status.SCHEDULED:
        raise errors.AppointmentChangedError(
            f"appointment_id={appointment.id} has status={appointment.status}."
        )


def require_changeable(*, appointment: Appointment, actor: User) -> None:
    """Clinicians and staff are exempt from the change deadline."""
    require_scheduled(appointment=appointment)
    if actor.role == User.Role.PATIENT and timezone.now() > appointment.change_deadline:
        raise errors.ChangeDeadlinePassedError(
            f"change_deadline={appointment.change_deadline.isoformat()} has passed."
        )
