from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.html import format_html

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.patients.models import PatientProfile
from fernwell.patients.selectors import get_coverage_mismatch, get_mismatched_profiles
from fernwell.staff_console.base.lists import Tab, TabFilter
from fernwell.staff_console.base.records import PatientRecordAdmin
from fernwell.staff_console.fields import format_time_zone
from fernwell.staff_console.formats import build_record_url, format_date, render_link
from fernwell.staff_console.pages.insurance import INSURANCE_STATUS_PILLS
from fernwell.staff_console.pages.patient_actions import (
    DeleteAccountForm,
    ExportForm,
    MessageForm,
    TransferForm,
)
from fernwell.staff_console.pages.visits import render_visit_status

RECENT_VISIT_COUNT = 8


def describe_mismatch(profile: PatientProfile) -> str:
    """profile is a row of get_mismatched_profiles."""
    clinician = profile.assigned_clinician
    if clinician and profile.state not in clinician.licensed_states:
        return f"{clinician} isn’t licensed in {profile.get_state_display()}"
    if not hasattr(profile.user, "insurance"):
        return "No insurance on file"
    return f"{clinician} doesn’t take {profile.user.insurance.payer_name}"


class ClinicianFilter(admin.SimpleListFilter):
    title = "Clinician"
    parameter_name = "clinician"
    template = "staff_console/includes/select_filter.html"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        clinicians = Clinician.objects.only("name", "credential").order_by("name")
        return [(str(clinician.id), clinician.display_name) for clinician in clinicians]

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        if self.value() not in dict(self.lookup_choices):
            return queryset
        return queryset.filter(assigned_clinician=self.value(), user__is_active=True)


class PatientAdmin(PatientRecordAdmin):
    title = "Patients"
    description = "Patients sign up in the app, and only they can change their details."
    icon = "people"
    tabs = {
        "all": Tab(
            "All", lambda: PatientProfile.objects.order_by("legal_name"), "No patients yet."
        ),
        "mismatched": Tab(
            "No longer fits",
            lambda: get_mismatched_profiles().order_by("legal_name"),
            "Every patient’s payer and state fit their clinician.",
        ),
    }
    list_display = ["format_patient", "format_dob", "state", "format_clinician"]
    list_filter = [TabFilter, ClinicianFilter]
    related_fields = ("user", "assigned_clinician")
    action_forms = [MessageForm, TransferForm, ExportForm, DeleteAccountForm]
    detail_template = "staff_console/patient.html"
    patient_field = "user"
    read_action = "profile.read"

    def get_record_context(self, request: HttpRequest, record: PatientProfile) -> dict[str, Any]:
        patient = record.user
        visits = patient.appointments.select_related("clinician").order_by("-start")
        thread = getattr(patient, "thread", None)
        return {
            "title": "Patient",
            "notice": get_coverage_mismatch(patient=patient) and f"{describe_mismatch(record)}.",
            "facts": {
                "Email": patient.email if patient.is_active else "",
                "Language": patient.get_language_display(),
                "Time zone": format_time_zone(patient.time_zone),
                "Insurance": _render_insurance(patient),
                "Pharmacy": record.preferred_pharmacy,
                "Messages": thread and render_link("Open conversation", build_record_url(thread)),
            },
            "visits": [
                (visit, render_visit_status(visit)) for visit in visits[:RECENT_VISIT_COUNT]
            ],
        }

    @admin.display(description="Date of birth")
    def format_dob(self, profile: PatientProfile) -> str:
        return format_date(profile.dob)


def _render_insurance(patient: User) -> str:
    if not hasattr(patient, "insurance"):
        return "None on file"
    link = render_link(patient.insurance.payer_name, build_record_url(patient.insurance))
    return format_html("{} {}", link, INSURANCE_STATUS_PILLS[patient.insurance.verified])
