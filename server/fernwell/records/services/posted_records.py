"""Publication and retraction of lab results and documents."""

from dataclasses import dataclass

from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.live_updates import Topic
from fernwell.notifications.services import notify_user, withdraw_notifications
from fernwell.patients.services.changes import record_patient_change
from fernwell.patients.services.locks import lock_profile
from fernwell.records.models import Document, LabResult


@dataclass(frozen=True)
class RecordType:
    audit_noun: str
    topic: Topic
    notification_kind: NotificationKind


RECORD_TYPES = {
    LabResult: RecordType("lab_result", Topic.LABS, NotificationKind.LAB_RESULT_POSTED),
    Document: RecordType("document", Topic.DOCUMENTS, NotificationKind.DOCUMENT_POSTED),
}


def publish_record(*, record: LabResult | Document) -> None:
    """Audit a new record and notify its patient."""
    record_type = RECORD_TYPES[type(record)]
    record_patient_change(
        actor=record.clinician.user,
        patient=record.patient,
        action=f"{record_type.audit_noun}.post",
        target_id=record.id,
        topics=[record_type.topic],
    )
    notify_user(user=record.patient, kind=record_type.notification_kind, target_id=record.id)


@transaction.atomic
def retract_record(*, record: LabResult | Document, actor: User, reason: str) -> None:
    """Hide the record's content from its patient and tell them why. The first reason stands."""
    lock_profile(patient_id=record.patient_id)
    record.refresh_from_db()
    if record.retracted_at:
        return
    record.retracted_at = timezone.now()
    record.retraction_reason = reason
    record.save(update_fields=["retracted_at", "retraction_reason"])

    record_type = RECORD_TYPES[type(record)]
    record_patient_change(
        actor=actor,
        patient=record.patient,
        action=f"{record_type.audit_noun}.retract",
        target_id=record.id,
        topics=[record_type.topic],
    )
    withdraw_notifications(target_id=record.id, kinds=[record_type.notification_kind])
    notify_user(
        user=record.patient, kind=NotificationKind.RECORD_RETRACTED, target_id=record.patient_id
    )
