"""The lock on a patient's User row serializes changes to their alerts, new ones included."""

from datetime import datetime

from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.accounts.services.users import lock_user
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
    """Open an alert, unless one of attempt_id already covers answer.

    An alert covers an equal or lower answer that was given before its acknowledgement. Its own
    answer never changes, so nobody can acknowledge an answer that they were not shown.
    """
    # A wrong phone clock must never cause a refusal, so answered_at is clamped instead.
    answered_at = max(patient.created_at, min(answered_at, timezone.now()))
    lock_user(user=patient)
    covering_alert = (
        patient.safety_alerts.filter(attempt_id=attempt_id, answer__gte=answer)
        .exclude(acknowledged_at__lt=answered_at)
        .first()
    )
    if covering_alert is not None:
        return covering_alert

    alert = patient.safety_alerts.create(
        attempt_id=attempt_id, kind=kind, answer=answer, answered_at=answered_at
    )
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
    """Close alert, and the open alerts for lower answers on its form, as a clinician or staff.

    A repeat with the same actor and note succeeds.
    """
    note = note.strip()
    if not note:
        raise AcknowledgementNoteRequiredError("note must not be blank.")

    patient = alert.patient
    lock_user(user=patient)
    alert.refresh_from_db()
    if alert.acknowledged_by_id == actor.id and alert.note == note:
        return alert
    if alert.acknowledged_at is not None:
        raise AlertAlreadyAcknowledgedError(f"alert_id={alert.id} is already acknowledged.")

    patient.safety_alerts.filter(
        attempt_id=alert.attempt_id, answer__lte=alert.answer, acknowledged_at=None
    ).update(acknowledged_at=timezone.now(), acknowledged_by=actor, note=note)
    record_patient_change(
        actor=actor,
        action="safety_alert.acknowledge",
        patient=patient,
        target_id=alert.id,
        topics=[Topic.SAFETY_ALERTS],
    )
    alert.refresh_from_db()
    return alert
