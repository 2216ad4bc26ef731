"""Side effects of a write to a patient's data: audit row, live update and notification."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from fernwell.accounts.models import User
from fernwell.audit.services import record_audit_event
from fernwell.clinicians.models import Clinician
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.notifications.services import notify_user, withdraw_notifications
from fernwell.patients.selectors import get_coverage_mismatch


def record_patient_change(
    *, actor: User, patient: User, action: str, target_id: UUID, topics: Iterable[Topic]
) -> None:
    """Audit a write, and refresh the open screens of patient and their assigned clinician."""
    record_audit_event(actor=actor, action=action, patient_id=patient.id, target_id=target_id)
    clinicians = Clinician.objects.filter(patient_profiles__user=patient)
    publish_changes(
        user_ids=[patient.id, *clinicians.values_list("user_id", flat=True)],
        topics=[*topics, Topic.PATIENTS],
    )


@contextmanager
def watch_coverage(*, patient: User) -> Iterator[None]:
    """Notify patient if the enclosed write makes their state or payer unfit for their clinician."""
    previous_mismatch = get_coverage_mismatch(patient=patient)
    yield
    mismatch = get_coverage_mismatch(patient=patient)
    if mismatch == previous_mismatch:
        return
    withdraw_notifications(target_id=patient.id, kinds=[NotificationKind.COVERAGE_MISMATCH])
    if mismatch is not None:
        notify_user(user=patient, kind=NotificationKind.COVERAGE_MISMATCH, target_id=patient.id)
