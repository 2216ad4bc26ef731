from typing import Any
from uuid import UUID

from django.contrib import admin, messages
from django.contrib.admin.views.main import ChangeList
from django.db.models import Model, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path
from django.views.decorators.http import require_safe

from fernwell.accounts.models import User
from fernwell.audit.services import record_audit_event
from fernwell.core.errors import DomainError
from fernwell.staff_console.base.actions import ActionForm
from fernwell.staff_console.base.admins import ConsoleAdmin
from fernwell.staff_console.base.drafts import has_draft, restore_draft
from fernwell.staff_console.base.requests import get_actor
from fernwell.staff_console.formats import (
    build_record_url,
    build_url_name,
    format_assigned_clinician,
    format_patient_name,
)
from fernwell.staff_console.refusals import describe_refusal
from fernwell.staff_console.selectors import search_patients


class RecordList(ChangeList):
    def url_for_result(self, result: Model) -> str:
        return build_record_url(result)


class RecordAdmin(ConsoleAdmin):
    """Each row opens a read-only page, whose `action_forms` post to their own URLs."""

    action_forms: list[type[ActionForm]] = []
    detail_template = "staff_console/record.html"
    preserve_filters = False

    def get_urls(self) -> list[URLPattern]:
        detail_view = self.admin_site.admin_view(require_safe(self.show_record))
        action_view = self.admin_site.admin_view(self.submit_action)
        return [
            path("<uuid:record_id>/", detail_view, name=build_url_name(self.model, "detail")),
            *(
                path(f"<uuid:record_id>/{form.slug}/", action_view, {"form_class": form})
                for form in self.action_forms
            ),
            *super().get_urls(),
        ]

    def get_changelist(self, request: HttpRequest, **kwargs: Any) -> type[ChangeList]:
        return RecordList

    def get_record_context(self, request: HttpRequest, record: Any) -> dict[str, Any]:
        """Return `title`, and optionally `status` and `facts`. An empty fact is not shown."""
        raise NotImplementedError

    def show_record(self, request: HttpRequest, record_id: UUID) -> HttpResponse:
        record = get_object_or_404(self.get_queryset(request), pk=record_id)
        return self.render_record(request, record)

    def submit_action(
        self, request: HttpRequest, record_id: UUID, form_class: type[ActionForm]
    ) -> HttpResponse:
        record = get_object_or_404(self.get_queryset(request), pk=record_id)
        if request.method != "POST":
            return self.resume_action(request, record, form_class)
        form = form_class(request.POST, record=record, query=request.GET)
        if form.is_valid():
            try:
                result = form.perform_action(actor=get_actor(request))
            except DomainError as error:
                form.add_error(None, describe_refusal(error))
            else:
                if isinstance(result, HttpResponse):
                    return result
                messages.success(request, result)
                return redirect(build_record_url(record))
        # A service can change the instance before its transaction rolls back.
        return self.render_record(request, self.get_queryset(request).get(pk=record_id), form)

    def resume_action(
        self, request: HttpRequest, record: Any, form_class: type[ActionForm]
    ) -> HttpResponse:
        """Signing in after a timeout returns to the action's URL with GET, which must not act."""
        if not has_draft(request):
            return redirect(build_record_url(record))
        form = form_class(record=record, query=request.GET)
        restore_draft(request, form)
        return self.render_record(request, record, form)

    def render_record(
        self, request: HttpRequest, record: Any, active_form: ActionForm | None = None
    ) -> TemplateResponse:
        forms = [form_class(record=record, query=request.GET) for form_class in self.action_forms]
        forms_by_slug = {form.slug: form for form in forms if form.is_available()}
        if active_form is not None:
            forms_by_slug[active_form.slug] = active_form
        context = {
            **self.admin_site.each_context(request),
            **self.get_record_context(request, record),
            "record": record,
            "action_forms": list(forms_by_slug.values()),
            "active_form": active_form,
        }
        return TemplateResponse(request, self.detail_template, context)


class PatientRecordAdmin(RecordAdmin):
    """Records that belong to a patient. Every view of them is audited."""

    read_action: str
    patient_field = "patient"
    search_help_text = "Name, date of birth, phone or email"

    def get_patient(self, record: Any) -> User:
        return getattr(record, self.patient_field)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet, search_term: str
    ) -> tuple[QuerySet, bool]:
        if search := search_term.strip():
            patients = search_patients(search=search)
            queryset = queryset.filter(**{f"{self.patient_field}__in": patients})
        return queryset, False

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        record_audit_event(actor=get_actor(request), action="patient_list.read", patient_id=None)
        return super().changelist_view(request)

    def render_record(
        self, request: HttpRequest, record: Any, active_form: ActionForm | None = None
    ) -> TemplateResponse:
        self.audit_read(request, record, action=self.read_action)
        response = super().render_record(request, record, active_form)
        response.context_data = {
            "patient": self.get_patient(record),
            **(response.context_data or {}),
        }
        return response

    def audit_read(self, request: HttpRequest, record: Any, *, action: str) -> None:
        record_audit_event(
            actor=get_actor(request),
            action=action,
            patient_id=self.get_patient(record).id,
            target_id=record.pk,
        )

    @admin.display(description="Patient")
    def format_patient(self, record: Any) -> str:
        return format_patient_name(self.get_patient(record))

    @admin.display(description="Clinician")
    def format_clinician(self, record: Any) -> str:
        return format_assigned_clinician(self.get_patient(record))
