from uuid import UUID

from django.db.models import (
    Exists,
    F,
    Func,
    OuterRef,
    Q,
    QuerySet,
    TextChoices,
)

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.core.search import build_name_filter, normalize_text
from fernwell.patients.models import Assessment, Insurance, PatientProfile, Pharmacy


class OnboardingStep(TextChoices):
    ASSESSMENT = "assessment"
    DETAILS = "details"
    INSURANCE = "insurance"
    MATCHES = "matches"
    COMPLETE = "complete"


class CoverageMismatch(TextChoices):
    STATE = "state"
    PAYER = "payer"


def get_onboarding_step(*, patient: User) -> OnboardingStep:
    """Return the first step that patient has not finished."""
    progress = User.objects.values(
        "assessment__status", "profile", "insurance", "profile__assigned_clinician"
    ).get(id=patient.id)
    if progress["assessment__status"] != Assessment.Status.SUBMITTED:
        return OnboardingStep.ASSESSMENT
    if progress["profile"] is None:
        return OnboardingStep.DETAILS
    if progress["insurance"] is None:
        return OnboardingStep.INSURANCE
    if progress["profile__assigned_clinician"] is None:
        return OnboardingStep.MATCHES
    return OnboardingStep.COMPLETE


def get_mismatched_profiles() -> QuerySet[PatientProfile]:
    """Return the active patients whose state or payer does not fit their assigned clinician."""
    patient_state = Func(OuterRef("state"), template="ARRAY[%(expressions)s]")
    fitting_clinician = Clinician.objects.filter(
        id=OuterRef("assigned_clinician"),
        licensed_states__contains=patient_state,
        payers=OuterRef("user__insurance__payer"),
    )
    return PatientProfile.objects.select_related("assigned_clinician").filter(
        ~Exists(fitting_clinician), assigned_clinician__isnull=False, user__is_active=True
    )


def get_coverage_mismatch(*, patient: User) -> CoverageMismatch | None:
    """Return what no longer fits the patient's assigned clinician. The state takes precedence."""
    profiles = get_mismatched_profiles().filter(user=patient)
    row = profiles.values_list("state", "assigned_clinician__licensed_states").first()
    if row is None:
        return None
    state, licensed_states = row
    return CoverageMismatch.PAYER if state in licensed_states else CoverageMismatch.STATE


def get_pending_insurance() -> QuerySet[Insurance]:
    """Return the insurance that staff have yet to review, oldest first."""
    return (
        Insurance.objects.filter(verified=Insurance.Verification.PENDING, patient__is_active=True)
        .select_related("payer", "patient__profile")
        .order_by("updated_at")
    )


def get_assigned_patients(*, clinician: Clinician) -> QuerySet[User]:
    return User.objects.filter(profile__assigned_clinician=clinician).select_related("profile")


def search_assigned_patients(*, clinician: Clinician, search: str) -> QuerySet[User]:
    name_filter = build_name_filter(field_path="profile__legal_name", search=search)
    return (
        get_assigned_patients(clinician=clinician)
        .filter(name_filter)
        .annotate(search_name=normalize_text(F("profile__legal_name")))
    )


def get_pharmacies(*, patient: User) -> QuerySet[Pharmacy]:
    """Return the patient's current pharmacies with `is_preferred`, the preferred one first."""
    is_preferred = Exists(PatientProfile.objects.filter(preferred_pharmacy=OuterRef("id")))
    return (
        Pharmacy.objects.filter(patient=patient, removed_at=None)
        .annotate(is_preferred=is_preferred)
        .order_by("-is_preferred", "created_at")
    )


def build_access_filter(*, user: User) -> Q:
    """Match a patient's own rows, or the rows of a clinician's assigned patients."""
    if user.role == User.Role.CLINICIAN:
        return Q(patient__profile__assigned_clinician__user=user)
    return Q(patient=user)


def find_assigned_clinician(*, patient_id: UUID) -> Clinician | None:
    clinicians = Clinician.objects.select_related("user")
    return clinicians.filter(patient_profiles__user_id=patient_id).first()
