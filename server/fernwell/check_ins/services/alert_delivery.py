from uuid import UUID

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone

from fernwell.audit.services import record_audit_event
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

    console_path = reverse("admin:check_ins_safetyalert_detail", args=[alert.id])
    context = {
        "alert": alert,
        "url": settings.PUBLIC_URL + console_path,
        "has_clinician": find_assigned_clinician(patient_id=alert.patient_id) is not None,
    }
    send_mail(
        subject="Urgent: a Fernwell safety alert needs staff",
        message=render_to_string("check_ins/escalation_email.txt", context),
        from_email=None,
        recipient_list=[settings.SAFETY_ALERT_EMAIL],
    )
    alert.escalated_at = timezone.now()
    alert.save(update_fields=["escalated_at"])
    record_audit_event(
        actor=None, action="safety_alert.escalate", patient_id=alert.patient_id, target_id=alert.id
    )
