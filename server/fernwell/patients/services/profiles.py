from datetime import date

from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.accounts.services.users import update_user
from fernwell.notifications.live_updates import Topic
from fernwell.patients.models import TELEHEALTH_CONSENT_VERSION, PatientProfile
from fernwell.patients.services.changes import record_patient_change, watch_coverage


@transaction.atomic
def save_profile(
    *, patient: User, legal_name: str, dob: date, state: str, phone: str, time_zone: str
) -> PatientProfile:
    """Save the details of a consenting patient. Consent to one version keeps its first time."""
    details = {"legal_name": legal_name, "dob": dob, "state": state, "phone": phone}
    consent = {"consent_version": TELEHEALTH_CONSENT_VERSION, "consented_at": timezone.now()}
    has_current_consent = PatientProfile.objects.filter(
        user=patient, consent_version=TELEHEALTH_CONSENT_VERSION
    ).exists()

    update_user(user=patient, time_zone=time_zone)
    with watch_coverage(patient=patient):
        profile, _ = PatientProfile.objects.update_or_create(
            user=patient, defaults=details if has_current_consent else details | consent
        )
    record_patient_change(
        actor=patient,
        patient=patient,
        action="profile.save",
        target_id=profile.id,
        topics=[Topic.PROFILE, Topic.MATCHES],
    )
    return profile


@transaction.atomic
def record_health_history(
    *,
    profile: PatientProfile,
    actor: User,
    allergies: str | None,
    current_medications: str | None = None,
) -> PatientProfile:
    """Save each answer that is not None. An empty string records that there is nothing."""
    if allergies is not None:
        profile.allergies = allergies
        profile.save(update_fields=["allergies"])
    if current_medications is not None:
        profile.current_medications = current_medications
        profile.save(update_fields=["current_medications"])
    record_patient_change(
        actor=actor,
        patient=profile.user,
        action="health_history.save",
        target_id=profile.id,
        # The refill queue shows allergies.
        topics=[Topic.PROFILE, Topic.REFILLS],
    )
    return profile
