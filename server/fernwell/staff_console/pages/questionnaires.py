from typing import Any

from django import forms
from django.conf import settings
from django.contrib import admin, messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.views.generic import FormView

from fernwell.check_ins.errors import InvalidQuestionnaireError
from fernwell.check_ins.models import INSTRUMENT_CHOICES, Questionnaire
from fernwell.check_ins.services.questionnaires import import_questionnaire
from fernwell.staff_console.base.records import RecordAdmin
from fernwell.staff_console.base.requests import get_actor
from fernwell.staff_console.base.views import ConsolePageMixin
from fernwell.staff_console.formats import build_record_url
from fernwell.staff_console.refusals import describe_refusal


class ImportForm(forms.Form):
    instrument = forms.ChoiceField(label="Questionnaire", choices=INSTRUMENT_CHOICES)
    language = forms.ChoiceField(choices=settings.LANGUAGES)
    file = forms.FileField(
        help_text="A FHIR Questionnaire (.json). It replaces the wording in this language.",
        widget=forms.FileInput({"accept": ".json"}),
    )


class ImportView(ConsolePageMixin, FormView):
    form_class = ImportForm
    template_name = "staff_console/form_page.html"
    extra_context = {"title": "Import questionnaire", "submit_label": "Import"}

    def form_valid(self, form: ImportForm) -> HttpResponse:
        try:
            questionnaire = import_questionnaire(
                instrument=form.cleaned_data["instrument"],
                language=form.cleaned_data["language"],
                content=form.cleaned_data["file"].read(),
                actor=get_actor(self.request),
            )
        except InvalidQuestionnaireError as error:
            form.add_error("file", describe_refusal(error))
            return self.form_invalid(form)
        messages.success(self.request, "Imported. Check the wording that patients will see.")
        return redirect(build_record_url(questionnaire))


class QuestionnaireAdmin(RecordAdmin):
    title = "Questionnaires"
    description = "The wording of PHQ-9 and GAD-7. Importing it again never changes past scores."
    icon = "checklist"
    add_label = "Import questionnaire"
    empty_message = "Patients are offered PHQ-9 and GAD-7 once you import their wording."
    write_views = ("add",)
    list_display = ["format_instrument", "language", "count_questions"]
    ordering = ["-instrument", "language"]
    detail_template = "staff_console/questionnaire.html"

    def add_view(self, request: HttpRequest, form_url: str = "", extra_context: Any = None) -> Any:
        return ImportView.as_view(site=self.admin_site)(request)

    def get_record_context(self, request: HttpRequest, record: Questionnaire) -> dict[str, Any]:
        return {"title": str(record)}

    @admin.display(description="Questionnaire")
    def format_instrument(self, questionnaire: Questionnaire) -> str:
        return questionnaire.get_instrument_display()

    @admin.display(description="Questions")
    def count_questions(self, questionnaire: Questionnaire) -> int:
        return len(questionnaire.items)
