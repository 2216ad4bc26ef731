from uuid import UUID

from fernwell.patients.errors import OnboardingIncompleteError
from fernwell.patients.models import PatientProfile


def lock_profile(*, patient_id: UUID) -> PatientProfile:
    """Serialize changes to one patient's visits, clinician, posted records and pharmacies."""
    try:
        return PatientProfile.objects.select_for_update(no_key=True).get(user_id=patient_id)
    except PatientProfile.DoesNotExist:
        raise OnboardingIncompleteError(f"patient_id={patient_id} has no profile.") from None
