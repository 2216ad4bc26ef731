from django import forms

from fernwell.accounts.models import User
from fernwell.prescriptions.models import RefillRequest
from fernwell.prescriptions.selectors import get_stuck_orders
from fernwell.prescriptions.services.stuck_orders import mark_order_sent, void_order
from fernwell.staff_console.base.actions import ActionForm


def is_stuck(order: RefillRequest) -> bool:
    return get_stuck_orders().filter(id=order.id).exists()


def is_withdrawn(order: RefillRequest) -> bool:
    """Whether the medication of a stuck order was changed or stopped after the send attempt."""
    return order.status == RefillRequest.Status.DENIED and is_stuck(order)


class StuckOrderForm(ActionForm):
    def is_available(self) -> bool:
        return is_stuck(self.record) and not is_withdrawn(self.record)

    def clean(self) -> None:
        if is_withdrawn(self.record):
            raise forms.ValidationError(
                "This medication was changed or stopped while you had the page open."
            )


class MarkSentForm(StuckOrderForm):
    slug = "mark-sent"
    title = "The pharmacy has it"
    description = "The patient is told that their refill was sent."
    submit_label = "Mark as sent"
    is_primary = True

    def perform_action(self, *, actor: User) -> str:
        mark_order_sent(order=self.record, actor=actor)
        return "Order marked as sent."


class VoidForm(StuckOrderForm):
    slug = "void"
    title = "It never arrived"
    description = "The patient is told, keeps the refill, and can request it again."
    submit_label = "Void order"
    is_destructive = True

    def perform_action(self, *, actor: User) -> str:
        void_order(order=self.record, actor=actor)
        return "Order voided."


class WithdrawnOrderForm(ActionForm):
    def is_available(self) -> bool:
        return is_withdrawn(self.record)


class ConfirmUnfilledForm(WithdrawnOrderForm):
    slug = "confirm-unfilled"
    title = "The pharmacy won’t fill it"
    description = "They’ve cancelled it, or never had it. The patient knows about the change."
    submit_label = "Close order"
    is_primary = True

    def perform_action(self, *, actor: User) -> str:
        void_order(order=self.record, actor=actor)
        return "Order closed."


class ConfirmFilledForm(WithdrawnOrderForm):
    slug = "confirm-filled"
    title = "It was already filled"
    description = (
        "Tell the clinician first, because the patient may have medication that they shouldn’t "
        "take. The patient is told that their refill was sent."
    )
    submit_label = "Mark as sent"
    is_destructive = True

    is_clinician_informed = forms.BooleanField(label="I’ve told the clinician")

    def perform_action(self, *, actor: User) -> str:
        mark_order_sent(order=self.record, actor=actor)
        return "Order marked as sent."
