from contextlib import AbstractContextManager
from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin
from django.http import FileResponse, HttpRequest
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path

from fernwell.accounts.models import User
from fernwell.core.images import build_photo_response
from fernwell.patients.models import Insurance
from fernwell.patients.selectors import get_pending_insurance
from fernwell.patients.services.insurance import CardSide, reject_insurance, verify_insurance
from fernwell.staff_console.base.actions import ActionForm
from fernwell.staff_console.base.lists import Tab
from fernwell.staff_console.base.records import PatientRecordAdmin
from fernwell.staff_console.fields import MultilineField
from fernwell.staff_console.formats import format_instant, render_pill
from fernwell.staff_console.services.insurance import lock_reviewed_insurance

INSURANCE_STATUS_PILLS: dict[str, str] = {
    Insurance.Verification.PENDING: render_pill("To verify", "info"),
    Insurance.Verification.VERIFIED: render_pill("Verified", "success"),
    Insurance.Verification.REJECTED: render_pill("Rejected", "danger"),
}


class ReviewForm(ActionForm):
    record: Insurance

    updated_at = forms.DateTimeField(widget=forms.HiddenInput)

    def get_initial(self) -> dict[str, Any]:
        return {"updated_at": self.record.updated_at.isoformat()}

    def lock_insurance(self) -> AbstractContextManager[Insurance]:
        updated_at = self.cleaned_data["updated_at"]
        return lock_reviewed_insurance(insurance=self.record, updated_at=updated_at)


class VerifyForm(ReviewForm):
    slug = "verify"
    title = "Verify"
    description = "Check these details with the payer first. The patient is told."
    submit_label = "Mark as verified"
    is_primary = True

    def is_available(self) -> bool:
        return self.record.verified != Insurance.Verification.VERIFIED

    def perform_action(self, *, actor: User) -> str:
        with self.lock_insurance() as insurance:
            verify_insurance(insurance=insurance, actor=actor)
        return "Insurance verified. The patient has been told."


class RejectForm(ReviewForm):
    slug = "reject"
    title = "Reject"
    description = "The patient can’t book until they update their insurance. Booked visits stay."
    submit_label = "Reject insurance"
    is_destructive = True

    reason = MultilineField(
        max_length=500,
        help_text="The patient reads this, so say what to fix.",
    )

    def is_available(self) -> bool:
        return self.record.verified != Insurance.Verification.REJECTED

    def perform_action(self, *, actor: User) -> str:
        with self.lock_insurance() as insurance:
            reject_insurance(insurance=insurance, actor=actor, reason=self.cleaned_data["reason"])
        return "Insurance rejected. The patient has been asked to update it."


class InsuranceAdmin(PatientRecordAdmin):
    title = "Insurance"
    description = "Patients can book while you verify their insurance."
    icon = "card"
    tabs = {
        "pending": Tab("To verify", get_pending_insurance, "No insurance is waiting."),
        "all": Tab(
            "All", lambda: Insurance.objects.order_by("-updated_at"), "No insurance on file yet."
        ),
    }
    list_display = ["format_patient", "format_payer", "format_updated_at", "render_status"]
    related_fields = ("payer", "patient__profile")
    action_forms = [VerifyForm, RejectForm]
    detail_template = "staff_console/insurance.html"
    read_action = "insurance.read"

    def get_urls(self) -> list[URLPattern]:
        photo_view = self.admin_site.admin_view(self.show_card_photo)
        return [
            path("<uuid:record_id>/card-front/", photo_view, {"side": "card_front"}),
            path("<uuid:record_id>/card-back/", photo_view, {"side": "card_back"}),
            *super().get_urls(),
        ]

    def show_card_photo(
        self, request: HttpRequest, record_id: UUID, side: CardSide
    ) -> FileResponse:
        insurance = get_object_or_404(Insurance, id=record_id)
        response = build_photo_response(getattr(insurance, side))
        self.audit_read(request, insurance, action="insurance_card.read")
        return response

    def get_record_context(self, request: HttpRequest, record: Insurance) -> dict[str, Any]:
        return {
            "title": "Insurance",
            "status": self.render_status(record),
            "facts": {
                "Payer": self.format_payer(record),
                "Member ID": record.member_id,
                "Group number": record.group_number,
                "Last changed": self.format_updated_at(record),
                "Rejected because": record.rejection_reason,
            },
            "card_photos": {"front": record.card_front, "back": record.card_back},
        }

    @admin.display(description="Payer")
    def format_payer(self, insurance: Insurance) -> str:
        suffix = "" if insurance.payer else " (not one of our payers)"
        return insurance.payer_name + suffix

    @admin.display(description="Last changed")
    def format_updated_at(self, insurance: Insurance) -> str:
        return format_instant(insurance.updated_at)

    @admin.display(description="Status")
    def render_status(self, insurance: Insurance) -> str:
        return INSURANCE_STATUS_PILLS[insurance.verified]
