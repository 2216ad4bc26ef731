"""A patient who has any pharmacy has exactly one preferred pharmacy."""

from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.notifications.live_updates import Topic
from fernwell.patients.errors import TooManyPharmaciesError
from fernwell.patients.models import PatientProfile, Pharmacy
from fernwell.patients.selectors import get_pharmacies
from fernwell.patients.services.changes import record_patient_change
from fernwell.patients.services.locks import lock_profile

MAX_PHARMACY_COUNT = 20


@transaction.atomic
def add_pharmacy(*, patient: User, is_preferred: bool = False, **details: str) -> Pharmacy:
    profile = lock_profile(patient_id=patient.id)
    if get_pharmacies(patient=patient).count() >= MAX_PHARMACY_COUNT:
        raise TooManyPharmaciesError(f"The limit is {MAX_PHARMACY_COUNT} pharmacies.")
    pharmacy = Pharmacy.objects.create(patient=patient, **details)
    if is_preferred or profile.preferred_pharmacy_id is None:
        _set_preferred_pharmacy(profile, pharmacy)
    _record_change(pharmacy, "pharmacy.add")
    return pharmacy


@transaction.atomic
def update_pharmacy(*, pharmacy: Pharmacy, is_preferred: bool = False, **details: str) -> None:
    profile = lock_profile(patient_id=pharmacy.patient_id)
    # The filter is empty if another request removed the pharmacy before the lock was granted.
    current_pharmacy = Pharmacy.objects.filter(id=pharmacy.id, removed_at=None)
    current_pharmacy.update(**details)
    if is_preferred and current_pharmacy.exists():
        _set_preferred_pharmacy(profile, pharmacy)
    _record_change(pharmacy, "pharmacy.update")


@transaction.atomic
def remove_pharmacy(*, pharmacy: Pharmacy) -> None:
    profile = lock_profile(patient_id=pharmacy.patient_id)
    pharmacy.removed_at = timezone.now()
    pharmacy.save(update_fields=["removed_at"])
    if profile.preferred_pharmacy_id == pharmacy.id:
        _set_preferred_pharmacy(profile, get_pharmacies(patient=pharmacy.patient).first())
    _record_change(pharmacy, "pharmacy.remove")


def _set_preferred_pharmacy(profile: PatientProfile, pharmacy: Pharmacy | None) -> None:
    profile.preferred_pharmacy = pharmacy
    profile.save(update_fields=["preferred_pharmacy"])


def _record_change(pharmacy: Pharmacy, action: str) -> None:
    record_patient_change(
        actor=pharmacy.patient,
        patient=pharmacy.patient,
        action=action,
        target_id=pharmacy.id,
        topics=[Topic.PHARMACIES, Topic.PROFILE],
    )
