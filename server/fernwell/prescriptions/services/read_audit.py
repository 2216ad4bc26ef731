from collections.abc import Iterable

from fernwell.accounts.models import User
from fernwell.audit.models import AuditEvent
from fernwell.prescriptions.models import RefillRequest


def audit_refill_reads(*, actor: User, refill_requests: Iterable[RefillRequest]) -> None:
    """Append an audit row for each request that is not actor's own, in one query."""
    AuditEvent.objects.bulk_create(
        AuditEvent(
            actor_id=actor.id,
            action="refill.read",
            patient_id=refill_request.patient_id,
            target_id=refill_request.id,
        )
        for refill_request in refill_requests
        if refill_request.patient_id != actor.id
    )
