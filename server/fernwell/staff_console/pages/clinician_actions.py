from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.scheduling.services.transfers import deactivate_clinician
from fernwell.staff_console.base.actions import ActionForm
from fernwell.staff_console.emails import send_invitation_email
from fernwell.staff_console.services.clinicians import reactivate_clinician, remove_clinician_photo


class InviteForm(ActionForm):
    record: Clinician

    slug = "invite"
    title = "Send the invitation again"
    description = "The email explains how to sign in to the app and set their hours."
    submit_label = "Send invitation"

    def is_available(self) -> bool:
        return self.record.user.is_active

    def perform_action(self, *, actor: User) -> str:
        send_invitation_email(clinician=self.record)
        return f"We emailed an invitation to {self.record.user.email}."


class DeactivateForm(ActionForm):
    record: Clinician

    slug = "deactivate"
    title = "Deactivate"
    description = (
        "They’re signed out everywhere and can’t be booked. Their notes stay in each chart. "
        "Transfer their patients first."
    )
    submit_label = "Deactivate clinician"
    is_destructive = True

    def is_available(self) -> bool:
        return self.record.user.is_active

    def perform_action(self, *, actor: User) -> str:
        deactivate_clinician(clinician=self.record, actor=actor)
        return f"{self.record} was deactivated."


class ReactivateForm(ActionForm):
    record: Clinician

    slug = "reactivate"
    title = "Reactivate"
    description = "They can sign in again, and their saved hours open for booking."
    submit_label = "Reactivate clinician"

    def is_available(self) -> bool:
        return not self.record.user.is_active

    def perform_action(self, *, actor: User) -> str:
        reactivate_clinician(clinician=self.record, actor=actor)
        return f"{self.record} is active again."


class RemovePhotoForm(ActionForm):
    record: Clinician

    slug = "remove-photo"
    title = "Remove the photo"
    description = "Patients see their initials instead."
    submit_label = "Remove photo"

    def is_available(self) -> bool:
        return bool(self.record.photo)

    def perform_action(self, *, actor: User) -> str:
        remove_clinician_photo(clinician=self.record, actor=actor)
        return "Photo removed."
