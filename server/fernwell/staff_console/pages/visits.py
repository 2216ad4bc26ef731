from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone

from fernwell.dashboard.staff.selectors import get_unheld_visits
from fernwell.scheduling.models import Appointment
from fernwell.staff_console.base.lists import BoundedPaginator, DayFilter, Tab, TabFilter
from fernwell.staff_console.base.records import PatientRecordAdmin
from fernwell.staff_console.formats import format_instant, render_pill
from fernwell.staff_console.pages.visit_actions import CancelForm, MoveForm, RebookForm

Reason = Appointment.CancellationReason

STATUS_PILLS: dict[str, str] = {
    Appointment.Status.SCHEDULED: render_pill("Scheduled", "info"),
    Appointment.Status.IN_PROGRESS: render_pill("In progress", "success"),
    Appointment.Status.COMPLETED: render_pill("Completed", "success"),
    Appointment.Status.CANCELLED: render_pill("Cancelled", "neutral"),
    Appointment.Status.NO_SHOW: render_pill("Missed", "warning"),
}
CANCELLATION_DESCRIPTIONS: dict[str | None, str] = {
    Reason.PATIENT: "The patient cancelled.",
    Reason.CLINICIAN: "The clinician cancelled.",
    Reason.STAFF: "Staff cancelled.",
    Reason.NOT_HELD: "The visit never started, and the patient didn’t join.",
    Reason.TRANSFER: "The patient was transferred to another clinician.",
}


def _get_upcoming_visits() -> QuerySet[Appointment]:
    return Appointment.objects.filter(status__in=Appointment.UPCOMING_STATUSES).order_by("start")


def render_visit_status(visit: Appointment) -> str:
    if visit.cancellation_reason == Reason.NOT_HELD:
        return render_pill("Not held", "warning")
    return STATUS_PILLS[visit.status]


def _describe_cancellation(visit: Appointment) -> str:
    if visit.cancellation_reason == Reason.NOT_HELD and visit.patient_joined_at:
        return "The patient joined and waited, but the visit never started."
    return CANCELLATION_DESCRIPTIONS.get(visit.cancellation_reason, "")


class VisitDayFilter(DayFilter):
    field_name = "start"


class AppointmentAdmin(PatientRecordAdmin):
    title = "Visits"
    description = "Patients can’t move or cancel a visit inside 24 hours, but you can."
    icon = "calendar"
    tabs = {
        "upcoming": Tab("Upcoming", _get_upcoming_visits, "No visit is booked."),
        "not-held": Tab("Not held", get_unheld_visits, "Nobody is waiting for a new time."),
        "all": Tab("All", lambda: Appointment.objects.order_by("-start"), "No visits yet."),
    }
    list_display = ["format_patient", "format_start", "clinician", "type", "render_status"]
    list_filter = [TabFilter, VisitDayFilter]
    paginator = BoundedPaginator
    related_fields = ("patient__profile", "clinician")
    action_forms = [CancelForm, MoveForm, RebookForm]
    read_action = "appointment.read"

    def get_record_context(self, request: HttpRequest, record: Appointment) -> dict[str, Any]:
        staff_time = format_instant(record.start)
        with timezone.override(record.patient.time_zone):
            patient_time = format_instant(record.start)
        return {
            "title": f"{record.get_type_display()} visit",
            "status": render_visit_status(record),
            "facts": {
                "When": staff_time,
                "Patient’s local time": patient_time if patient_time != staff_time else "",
                "Length": f"{record.duration_min} minutes",
                "With": record.clinician,
                "What happened": _describe_cancellation(record),
                "Note": record.cancellation_note,
            },
        }

    @admin.display(description="When")
    def format_start(self, visit: Appointment) -> str:
        return format_instant(visit.start)

    @admin.display(description="Status")
    def render_status(self, visit: Appointment) -> str:
        return render_visit_status(visit)
