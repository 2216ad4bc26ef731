from datetime import datetime

from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.check_ins.errors import (
    AcknowledgementNoteRequiredError,
    AlertAlreadyAcknowledgedError,
)
from fernwell.check_ins.models import SafetyAlert
from fernwell.check_ins.services.alert_delivery import (
    escalate_safety_alert,
    notify_assigned_clinician,
)
from fernwell.notifications.live_updates import Topic
from fernwell.patients.services.changes import record_patient_change


@transaction.atomic
def raise_safety_alert(
    *, patient: User, attempt_id: str, kind: str, answer: int, answered_at: datetime
) -> SafetyAlert:
    """Open an alert for attempt_id, unless one exists with the same answer or a higher one.

    A higher answer updates an open alert, and opens a new one after an acknowledgement.
    """
    # The app sends the answer on selection and again with the form, possibly at the same time.
    User.objects.select_for_update(no_key=True).get(id=patient.id)
    alerts = SafetyAlert.objects.select_for_update().filter(patient=patient, attempt_id=attempt_id)
    alert = alerts.order_by("-answer").first()
    if alert is not None and alert.answer >= answer:
        return alert

    if alert is None or alert.acknowledged_at is not None:
        alert = SafetyAlert(patient=patient, attempt_id=attempt_id, kind=kind)
    alert.answer = answer
    # A wrong phone clock must never cause a refusal, so answered_at is clamped instead.
    alert.answered_at = max(patient.created_at, min(answered_at, timezone.now()))
    alert.save()

    record_patient_change(
        actor=patient,
        action="safety_alert.raise",
        patient=patient,
        target_id=alert.id,
        topics=[Topic.SAFETY_ALERTS],
    )
    notify_assigned_clinician(alert=alert)
    if alert.notified_clinician_id is None:
        transaction.on_commit(lambda: escalate_safety_alert(alert_id=alert.id), robust=True)
    return alert


@transaction.atomic
def acknowledge_safety_alert(*, alert: SafetyAlert, actor: User, note: str) -> SafetyAlert:
    """Close alert as its clinician or as staff. A repeat with the same actor and note succeeds."""
    note = note.strip()
    if not note:
        raise AcknowledgementNoteRequiredError("note must not be blank.")

    alert.refresh_from_db(from_queryset=SafetyAlert.objects.select_for_update())
    if alert.acknowledged_by_id == actor.id and alert.note == note:
        return alert
    if alert.acknowledged_at is not None:
        raise AlertAlreadyAcknowledgedError(f"alert_id={alert.id} is already acknowledged.")

    alert.acknowledged_at = timezone.now()
    alert.acknowledged_by = actor
    alert.note = note
    alert.save()
    record_patient_change(
        actor=actor,
        action="safety_alert.acknowledge",
        patient=alert.patient,
        target_id=alert.id,
        topics=[Topic.SAFETY_ALERTS],
    )
    return alert
