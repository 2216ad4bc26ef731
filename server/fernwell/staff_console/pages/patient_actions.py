from typing import Any

from django import forms
from django.http import HttpResponse

from fernwell.account_data.services import delete_account, export_record
from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.clinicians.selectors import get_licensed_clinicians
from fernwell.core.pdf.responses import build_pdf_response
from fernwell.patients.models import PatientProfile
from fernwell.scheduling.services.transfers import transfer_patient
from fernwell.staff_console.base.actions import ActionForm
from fernwell.staff_console.pages.messages import ReplyForm


class TransferForm(ActionForm):
    record: PatientProfile

    slug = "transfer"
    title = "Transfer to another clinician"
    description = (
        "The chart, open refills, alerts and messages go to the new clinician, and the current "
        "one loses access. Booked visits are cancelled, and the patient is told."
    )
    submit_label = "Transfer patient"

    clinician = forms.ModelChoiceField(
        Clinician.objects.none(),
        label="New clinician",
        empty_label="Choose a clinician",
        help_text="Only clinicians licensed in the patient’s state are listed.",
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        field: Any = self.fields["clinician"]
        field.label_from_instance = self.describe_clinician
        field.queryset = (
            get_licensed_clinicians(state=self.record.state)
            .exclude(patient_profiles=self.record)
            .prefetch_related("payers")
            .order_by("name")
        )
        if not field.queryset.exists():
            field.help_text = (
                f"No other clinician is licensed in {self.record.get_state_display()}. "
                "Add the license or a new clinician under Clinicians first."
            )

    def describe_clinician(self, clinician: Clinician) -> str:
        insurance = getattr(self.record.user, "insurance", None)
        if insurance and insurance.payer not in clinician.payers.all():
            return f"{clinician} (doesn’t take {insurance.payer_name})"
        return (
            str(clinician) if clinician.accepting_new else f"{clinician} (not taking new patients)"
        )

    def is_available(self) -> bool:
        return self.record.user.is_active

    def perform_action(self, *, actor: User) -> str:
        clinician = self.cleaned_data["clinician"]
        transfer_patient(patient=self.record.user, clinician=clinician, actor=actor)
        return f"{self.record} is now with {clinician}."


class MessageForm(ReplyForm):
    slug = "message"
    title = "Send a message"
    is_primary = False

    def get_patient(self) -> User:
        return self.record.user


class PatientRequestForm(ActionForm):
    """An action that a patient without the app requests by phone or email."""

    record: PatientProfile

    is_identity_confirmed = forms.BooleanField(label="I’ve confirmed that the patient asked")


class ExportForm(PatientRequestForm):
    slug = "export"
    title = "Copy of their record"
    description = "For a patient who can’t download it in the app. The download is logged."
    submit_label = "Download PDF"

    def perform_action(self, *, actor: User) -> HttpResponse:
        content = export_record(patient=self.record.user, actor=actor)
        return build_pdf_response(content=content, file_name="Fernwell record.pdf")


class DeleteAccountForm(PatientRequestForm):
    slug = "delete-account"
    title = "Delete their account"
    description = (
        "Their email and password are erased and their visits are cancelled. "
        "The medical record is kept. This can’t be undone."
    )
    submit_label = "Delete account"
    is_destructive = True

    def is_available(self) -> bool:
        return self.record.user.is_active

    def perform_action(self, *, actor: User) -> str:
        delete_account(patient=self.record.user, actor=actor)
        return "Account deleted. The medical record is kept."
