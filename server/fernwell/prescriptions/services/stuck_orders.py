"""Staff actions that resolve an order whose delivery failed or is unknown."""

from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.prescriptions.errors import OrderNotResolvableError
from fernwell.prescriptions.models import RefillRequest
from fernwell.prescriptions.selectors import ATTEMPT_TIMEOUT
from fernwell.prescriptions.services.changes import record_prescription_change
from fernwell.prescriptions.services.dispatch import record_order_sent
from fernwell.prescriptions.services.locks import lock_refill_request
from fernwell.prescriptions.services.transitions import deny_with_cause


@transaction.atomic
def mark_order_sent(*, order: RefillRequest, actor: User) -> None:
    record_order_sent(order=_lock_unresolved_order(order), actor=actor)


@transaction.atomic
def void_order(*, order: RefillRequest, actor: User) -> None:
    """Deny order and restore the refill that it used, so that the patient can ask again."""
    order = _lock_unresolved_order(order)
    order.attempt_started_at = None
    order.save(update_fields=["attempt_started_at"])
    if order.status == RefillRequest.Status.DENIED:
        # The medication was stopped or changed after the attempt, and the patient knows that.
        record_prescription_change(
            action="refill.void", actor=actor, patient=order.patient, target_id=order.id
        )
        return
    _restore_refill(order)
    deny_with_cause(refill_request=order, cause=RefillRequest.DenialCause.ORDER_VOIDED, actor=actor)


def _lock_unresolved_order(order: RefillRequest) -> RefillRequest:
    order = lock_refill_request(refill_request=order)
    if order.attempt_started_at is None:
        if order.status != RefillRequest.Status.APPROVED:
            raise OrderNotResolvableError(f"order_id={order.id} has status={order.status}.")
    elif timezone.now() < order.attempt_started_at + ATTEMPT_TIMEOUT:
        raise OrderNotResolvableError(f"order_id={order.id} has an attempt in progress.")
    return order


def _restore_refill(order: RefillRequest) -> None:
    medication = order.medication
    is_renewed_since = medication.changes.filter(created_at__gt=order.decided_at).exists()
    if not order.is_new_prescription and not is_renewed_since:
        medication.refills_left += 1
        medication.save(update_fields=["refills_left"])
