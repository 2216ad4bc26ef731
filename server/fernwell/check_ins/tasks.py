import logging

from celery import shared_task

from fernwell.check_ins.selectors.safety_alerts import get_alerts_to_escalate, get_reassigned_alerts
from fernwell.check_ins.services.alert_delivery import (
    escalate_safety_alert,
    notify_assigned_clinician,
)

logger = logging.getLogger(__name__)


@shared_task
def escalate_safety_alerts() -> None:
    """Email staff about unattended alerts, and notify each newly assigned clinician."""
    for alert_id in get_alerts_to_escalate().values_list("id", flat=True):
        try:
            escalate_safety_alert(alert_id=alert_id)
        except Exception:
            # The oldest alert is first in every run, so its failure must not block the others.
            logger.exception("Could not escalate alert_id=%s; the next run retries.", alert_id)

    for alert in get_reassigned_alerts():
        notify_assigned_clinician(alert=alert)
