from uuid import UUID

from fernwell.clinicians.models import Clinician


def find_assigned_clinician(*, patient_id: UUID) -> Clinician | None:
    clinicians = Clinician.objects.select_related("user")
    return clinicians.filter(patient_profiles__user_id=patient_id).first()
