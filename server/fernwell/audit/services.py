from uuid import UUID

from fernwell.accounts.models import User
from fernwell.audit.models import AuditEvent


def record_audit_event(
    *, actor: User | None, action: str, patient_id: UUID | None, target_id: UUID | None = None
) -> None:
    """Append one row. action is "noun.verb", such as "chart.read"; actor is None for a job."""
    AuditEvent.objects.create(
        actor_id=actor.id if actor else None,
        action=action,
        patient_id=patient_id,
        target_id=target_id,
    )
