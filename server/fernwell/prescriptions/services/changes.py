"""The audit row, notification and live update that accompany each write."""

from uuid import UUID

from fernwell.accounts.models import User
from fernwell.audit.services import record_audit_event
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.notifications.services import notify_user


def record_prescription_change(
    *,
    action: str,
    actor: User | None,
    patient: User,
    target_id: UUID,
    patient_notification: NotificationKind | None = None,
) -> None:
    record_audit_event(actor=actor, action=action, patient_id=patient.id, target_id=target_id)
    if patient_notification:
        notify_user(user=patient, kind=patient_notification, target_id=target_id)
    clinician = patient.profile.assigned_clinician
    publish_changes(
        user_ids=[patient.id, clinician.user_id if clinician else None],
        topics=[Topic.MEDICATIONS, Topic.REFILLS],
    )
