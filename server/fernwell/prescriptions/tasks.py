from uuid import UUID

from celery import shared_task

from fernwell.prescriptions.selectors import get_dispatchable_orders
from fernwell.prescriptions.services.dispatch import email_order

# The next sweep queues the order again, so attempts never accumulate during a mail outage.
RETRY_EXPIRY_SECONDS = 60


@shared_task
def dispatch_order(order_id: UUID) -> None:
    if order := get_dispatchable_orders().filter(id=order_id).first():
        email_order(order=order)


@shared_task
def dispatch_pending_orders() -> None:
    """Retry each order that failed, or that could not be queued when it was approved."""
    for order_id in get_dispatchable_orders().order_by("decided_at").values_list("id", flat=True):
        dispatch_order.apply_async((order_id,), expires=RETRY_EXPIRY_SECONDS)
