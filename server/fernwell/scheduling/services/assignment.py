from fernwell.clinicians.models import Clinician
from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.patients.models import PatientProfile
from fernwell.patients.services.changes import watch_coverage
from fernwell.scheduling.models import Appointment


def assign_clinician(*, profile: PatientProfile, clinician: Clinician | None) -> None:
    """Set or clear the assigned clinician. The caller holds the lock on profile."""
    affected_clinicians = filter(None, [profile.assigned_clinician, clinician])
    profile.assigned_clinician = clinician
    profile.save(update_fields=["assigned_clinician"])
    publish_changes(
        user_ids=[profile.user_id], topics=[Topic.PROFILE, Topic.MATCHES, Topic.MESSAGES]
    )
    publish_changes(
        user_ids=[affected.user_id for affected in affected_clinicians],
        topics=[Topic.PATIENTS, Topic.REFILLS, Topic.SAFETY_ALERTS, Topic.MESSAGES],
    )


def clear_unused_assignment(*, profile: PatientProfile) -> None:
    """Clear the assigned clinician unless the patient has ever completed a visit."""
    appointments = Appointment.objects.filter(patient_id=profile.user_id)
    if not appointments.filter(status=Appointment.Status.COMPLETED).exists():
        with watch_coverage(patient=profile.user):
            assign_clinician(profile=profile, clinician=None)
