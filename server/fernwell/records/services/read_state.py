from django.db import transaction
from django.utils import timezone

from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.notifications.services import mark_notifications_read
from fernwell.records.models import Document, LabResult, VisitNote


@transaction.atomic
def mark_record_read(*, record: Document | LabResult | VisitNote, topic: Topic) -> None:
    """Record that the patient opened record, and refresh topic on their other devices."""
    if not record.is_unread:
        return
    record.read_at = timezone.now()
    record.save(update_fields=["read_at"])
    mark_notifications_read(user=record.patient, target_id=record.pk)
    publish_changes(user_ids=[record.patient_id], topics=[topic])
