from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from fernwell.prescriptions.models import RefillRequest
from fernwell.prescriptions.selectors import get_overdue_refill_requests, get_stuck_orders
from fernwell.staff_console.base.lists import Tab
from fernwell.staff_console.base.records import PatientRecordAdmin
from fernwell.staff_console.formats import format_instant, render_phone_link, render_pill
from fernwell.staff_console.pages.refill_actions import (
    ConfirmFilledForm,
    ConfirmUnfilledForm,
    MarkSentForm,
    VoidForm,
    is_stuck,
    is_withdrawn,
)

DECIDED_STATUS_PILLS: dict[str, str] = {
    RefillRequest.Status.APPROVED: render_pill("Not sent yet", "warning"),
    RefillRequest.Status.DENIED: render_pill("Denied", "neutral"),
    RefillRequest.Status.NEEDS_VISIT: render_pill("Needs a visit", "neutral"),
    RefillRequest.Status.SENT: render_pill("Sent", "success"),
}


class RefillRequestAdmin(PatientRecordAdmin):
    title = "Refills"
    description = "Orders that may not have reached the pharmacy, and requests without a decision."
    icon = "send"
    tabs = {
        "stuck": Tab("Stuck orders", get_stuck_orders, "No order is stuck."),
        "overdue": Tab(
            "Over two days old", get_overdue_refill_requests, "No request has waited that long."
        ),
    }
    list_display = ["format_patient", "format_clinician", "format_created_at", "render_status"]
    related_fields = ("patient__profile__assigned_clinician",)
    action_forms = [MarkSentForm, VoidForm, ConfirmUnfilledForm, ConfirmFilledForm]
    read_action = "refill.read"

    def get_record_context(self, request: HttpRequest, record: RefillRequest) -> dict[str, Any]:
        return {
            "title": "Refill request" if record.is_pending else "Refill order",
            "status": self.render_status(record),
            "notice": _describe_next_step(record),
            "facts": {
                "Medication": f"{record.medication.name} {record.dose}",
                "Quantity": record.quantity,
                "Pharmacy": f"{record.pharmacy_name}\n{record.pharmacy_address}",
                "Pharmacy’s phone": render_phone_link(record.pharmacy_phone),
                "Requested": self.format_created_at(record),
                "Decided": record.decided_at and format_instant(record.decided_at),
                "Decided by": record.decided_by,
                "Sent": record.sent_at and format_instant(record.sent_at),
            },
        }

    @admin.display(description="Requested")
    def format_created_at(self, refill: RefillRequest) -> str:
        return format_instant(refill.created_at)

    @admin.display(description="Status")
    def render_status(self, refill: RefillRequest) -> str:
        if refill.is_pending:
            return render_pill("With the clinician", "info")
        if refill.attempt_started_at is not None:
            return render_pill("Delivery unknown", "warning")
        if refill.denial_cause == RefillRequest.DenialCause.ORDER_VOIDED:
            return render_pill("Voided", "neutral")
        return DECIDED_STATUS_PILLS[refill.status]


def _describe_next_step(refill: RefillRequest) -> str:
    if refill.is_pending:
        return (
            "Only the patient’s clinician can decide this request. "
            "Remind them, or transfer the patient if they’re away."
        )
    if is_withdrawn(refill):
        return (
            "The clinician changed or stopped this medication after the order went out. "
            "Call the pharmacy and tell them not to fill it."
        )
    return "Call the pharmacy and ask whether they have this order." if is_stuck(refill) else ""
