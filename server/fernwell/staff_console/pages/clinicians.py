from typing import Any

from django.contrib import admin, messages
from django.db import transaction
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize

from fernwell.clinicians.models import Clinician, Specialty, SpokenLanguage
from fernwell.clinicians.serializers import ClinicianSummarySerializer
from fernwell.clinicians.services import create_clinician, set_clinician_photo
from fernwell.clinicians.states import US_STATES
from fernwell.patients.models import PatientProfile
from fernwell.patients.selectors import get_assigned_patients
from fernwell.staff_console.base.lists import Tab
from fernwell.staff_console.base.records import RecordAdmin
from fernwell.staff_console.base.requests import get_actor
from fernwell.staff_console.emails import send_invitation_email
from fernwell.staff_console.errors import InvitationNotSentError
from fernwell.staff_console.fields import format_time_zone
from fernwell.staff_console.formats import (
    build_list_url,
    build_record_url,
    render_link,
    render_pill,
)
from fernwell.staff_console.pages.clinician_actions import (
    DeactivateForm,
    InviteForm,
    ReactivateForm,
    RemovePhotoForm,
)
from fernwell.staff_console.pages.clinician_form import ClinicianForm, NewClinicianForm
from fernwell.staff_console.refusals import describe_refusal
from fernwell.staff_console.services.clinicians import update_clinician


class ClinicianAdmin(RecordAdmin):
    title = "Clinicians"
    description = "Patients are matched with clinicians who fit their state and payer."
    icon = "badge"
    add_label = "Add clinician"
    tabs = {
        "active": Tab(
            "Active",
            lambda: Clinician.objects.filter(user__is_active=True),
            "Add your first clinician, so that patients can book.",
        ),
        "deactivated": Tab(
            "Deactivated",
            lambda: Clinician.objects.filter(user__is_active=False),
            "Nobody has been deactivated.",
        ),
    }
    write_views = ("add", "change")
    list_display = ["format_name", "format_email", "format_states", "render_status"]
    ordering = ["name"]
    related_fields = ("user",)
    search_fields = ["name__unaccent", "user__email"]
    search_help_text = "Name or email"
    action_forms = [InviteForm, ReactivateForm, RemovePhotoForm, DeactivateForm]
    detail_template = "staff_console/clinician.html"

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any
    ) -> Any:
        form = ClinicianForm if obj else NewClinicianForm
        return super().get_form(request, obj, change, form=form, **kwargs)

    def get_fieldsets(self, request: HttpRequest, obj: Any = None) -> Any:
        account_rows = [("name", "family_name"), ("credential", "npi"), ("email",)]
        if not obj:
            account_rows.append(("time_zone", "language"))
        return [
            ("Account", {"fields": account_rows}),
            (
                "Profile",
                {"fields": [("gender", "photo_upload"), "bio", "specialties", "languages"]},
            ),
            ("Who can book", {"fields": ["accepting_new", "payers", "licensed_states"]}),
        ]

    def save_form(self, request: HttpRequest, form: Any, change: bool) -> Clinician:
        details = dict(form.cleaned_data)
        upload = details.pop("photo_upload")
        if change:
            clinician = form.instance
            update_clinician(clinician=clinician, actor=get_actor(request), **details)
        else:
            clinician = create_clinician(actor=get_actor(request), **details)
        if upload:
            set_clinician_photo(clinician=clinician, upload=upload)
        return clinician

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        """The services in save_form have saved the row."""

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        """The services in save_form have saved the payers."""

    def response_add(
        self, request: HttpRequest, obj: Any, post_url_continue: Any = None
    ) -> HttpResponse:
        transaction.on_commit(lambda: _invite_new_clinician(request, obj))
        return redirect(build_record_url(obj))

    def response_change(self, request: HttpRequest, obj: Any) -> HttpResponse:
        messages.success(request, "Changes saved.")
        return redirect(build_record_url(obj))

    def get_record_context(self, request: HttpRequest, record: Clinician) -> dict[str, Any]:
        return {
            "title": record.display_name,
            "status": self.render_status(record),
            "notice": _describe_next_step(record),
            "photo_url": ClinicianSummarySerializer(record).data["photo_url"],
            "facts": {
                "Email": render_link(record.user.email, f"mailto:{record.user.email}"),
                "NPI": record.npi,
                "Time zone": format_time_zone(record.user.time_zone),
                "Licensed in": ", ".join(
                    sorted(US_STATES[code] for code in record.licensed_states)
                ),
                "In network with": ", ".join(map(str, record.payers.order_by("name"))),
                "Specialties": ", ".join(str(Specialty(name).label) for name in record.specialties),
                "Languages": ", ".join(
                    str(SpokenLanguage(code).label) for code in record.languages
                ),
                "Patients": _render_patients_link(record),
            },
        }

    @admin.display(description="Clinician")
    def format_name(self, clinician: Clinician) -> str:
        return clinician.display_name

    @admin.display(description="Email")
    def format_email(self, clinician: Clinician) -> str:
        return clinician.user.email

    @admin.display(description="Licensed in")
    def format_states(self, clinician: Clinician) -> str:
        return ", ".join(sorted(clinician.licensed_states))

    @admin.display(description="Status")
    def render_status(self, clinician: Clinician) -> str:
        if not clinician.user.is_active:
            return render_pill("Deactivated", "neutral")
        if clinician.accepting_new:
            return render_pill("Taking new patients", "success")
        return render_pill("Current patients only", "info")


def _invite_new_clinician(request: HttpRequest, clinician: Clinician) -> None:
    try:
        send_invitation_email(clinician=clinician)
    except InvitationNotSentError as error:
        messages.warning(request, f"{clinician} was added. {describe_refusal(error)}")
    else:
        messages.success(request, f"{clinician} was added and invited by email.")


def _describe_next_step(clinician: Clinician) -> str:
    if not clinician.user.is_active or clinician.weekly_hours.exists():
        return ""
    return (
        f"Patients can’t book {clinician.short_name} yet. They need to sign in to the app "
        f"with a code sent to {clinician.user.email}, and set their hours."
    )


def _render_patients_link(clinician: Clinician) -> str:
    patient_count = get_assigned_patients(clinician=clinician).filter(is_active=True).count()
    if patient_count == 0:
        return "None"
    url = build_list_url(PatientProfile, clinician=str(clinician.id))
    return render_link(f"{patient_count} patient{pluralize(patient_count)}", url)
