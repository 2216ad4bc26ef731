from datetime import date
from typing import Any

from django import forms
from django.db.models import QuerySet
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.scheduling.models import Appointment, Slot
from fernwell.scheduling.selectors import get_next_visit_type, get_open_slots, get_slots
from fernwell.scheduling.services.booking import book_appointment, reschedule_appointment
from fernwell.scheduling.services.cancellation import cancel_appointment
from fernwell.staff_console.base.actions import ActionForm
from fernwell.staff_console.fields import MultilineField
from fernwell.staff_console.formats import format_instant

MAX_OFFERED_SLOTS = 18


class SlotForm(ActionForm):
    """Offers the clinician's next open slots, from the day in the `from` query parameter."""

    record: Appointment

    card_template = "staff_console/includes/slot_action.html"
    is_primary = True

    slot = forms.ModelChoiceField(
        get_slots(),
        error_messages={
            "required": "Choose a time.",
            "invalid_choice": "That time is no longer offered. Choose another.",
        },
    )

    def get_visit_type(self) -> str:
        return self.record.type

    def get_first_day(self) -> date:
        try:
            return forms.DateField().clean(self.query.get("from"))
        except forms.ValidationError:
            return timezone.localdate()

    def get_offered_slots(self) -> QuerySet[Slot]:
        slots = get_open_slots(patient=self.record.patient, visit_type=self.get_visit_type())
        slots = slots.filter(clinician=self.record.clinician, start__date__gte=self.get_first_day())
        return slots[:MAX_OFFERED_SLOTS]


class MoveForm(SlotForm):
    slug = "move"
    title = "Move"
    description = "You can move a visit inside 24 hours. The patient and the clinician are told."
    submit_label = "Move visit"

    previous_slot_id = forms.UUIDField(widget=forms.HiddenInput)

    def get_initial(self) -> dict[str, Any]:
        return {"previous_slot_id": self.record.slot_id}

    def is_available(self) -> bool:
        return self.record.status == Appointment.Status.SCHEDULED

    def perform_action(self, *, actor: User) -> str:
        visit = reschedule_appointment(appointment=self.record, actor=actor, **self.cleaned_data)
        return f"Visit moved to {format_instant(visit.start)}."


class RebookForm(SlotForm):
    slug = "rebook"
    title = "Book a new visit"
    description = "Agree on the time with the patient first. They and the clinician are told."
    submit_label = "Book visit"

    def get_visit_type(self) -> str:
        return get_next_visit_type(patient=self.record.patient)

    def is_available(self) -> bool:
        patient = self.record.patient
        return (
            self.record.status in (Appointment.Status.CANCELLED, Appointment.Status.NO_SHOW)
            and patient.is_active
            and patient.profile.assigned_clinician_id in (None, self.record.clinician_id)
            and not patient.appointments.filter(
                status__in=Appointment.UPCOMING_STATUSES, created_at__gt=self.record.created_at
            ).exists()
        )

    def perform_action(self, *, actor: User) -> str:
        visit = book_appointment(patient=self.record.patient, actor=actor, **self.cleaned_data)
        return f"New visit booked for {format_instant(visit.start)}."


class CancelForm(ActionForm):
    record: Appointment

    slug = "cancel"
    title = "Cancel"
    description = "You can cancel inside 24 hours. The patient and the clinician are told."
    submit_label = "Cancel visit"
    is_destructive = True

    note = MultilineField(
        max_length=500, required=False, help_text="The patient and the clinician both read this."
    )

    def is_available(self) -> bool:
        return self.record.status == Appointment.Status.SCHEDULED

    def perform_action(self, *, actor: User) -> str:
        cancel_appointment(appointment=self.record, actor=actor, note=self.cleaned_data["note"])
        return "Visit cancelled. The patient and the clinician have been told."
