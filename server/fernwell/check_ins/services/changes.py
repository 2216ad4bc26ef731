from uuid import UUID

from fernwell.accounts.models import User
from fernwell.audit.services import record_audit_event
from fernwell.check_ins.selectors.care_team import find_assigned_clinician
from fernwell.notifications.live_updates import Topic, publish_changes


def report_change(
    *, actor: User | None, action: str, patient_id: UUID, target_id: UUID, topic: Topic
) -> None:
    """Audit a write, and refresh topic on the screens of the patient and their clinician."""
    record_audit_event(actor=actor, action=action, patient_id=patient_id, target_id=target_id)
    clinician = find_assigned_clinician(patient_id=patient_id)
    publish_changes(user_ids=[patient_id, clinician.user_id if clinician else None], topics=[topic])
