from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fernwell.audit.services import record_audit_event
from fernwell.check_ins.emails import send_escalation_email
from fernwell.check_ins.models import SafetyAlert
from fernwell.check_ins.selectors.safety_alerts import get_alerts_to_escalate
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.notifications.services import notify_user
from fernwell.patients.selectors import find_assigned_clinician


@transaction.atomic
def notify_assigned_clinician(*, alert: SafetyAlert) -> None:
    """Notify the patient's current clinician, if there is one, once per alert."""
    clinician = find_assigned_clinician(patient_id=alert.patient_id)
    if clinician is None:
        return
    alert.notified_clinician = clinician
    alert.save(update_fields=["notified_clinician"])
    notify_user(
        user=clinician.user,
        kind=NotificationKind.SAFETY_ALERT,
        target_id=alert.id,
        deduplication_key=str(alert.id),
    )
    publish_changes(user_ids=[clinician.user_id], topics=[Topic.SAFETY_ALERTS])


@transaction.atomic
def escalate_safety_alert(*, alert_id: UUID) -> None:
    """Email staff if alert_id is still due for escalation. A failed send leaves it due."""
    due_alerts = get_alerts_to_escalate().select_for_update(of=["self"], skip_locked=True)
    alert = due_alerts.filter(id=alert_id).first()
    if alert is None:
        return

    send_escalation_email(alert=alert)
    alert.escalated_at = timezone.now()
    alert.save(update_fields=["escalated_at"])
    record_audit_event(
        actor=None, action="safety_alert.escalate", patient_id=alert.patient_id, target_id=alert.id
    )
