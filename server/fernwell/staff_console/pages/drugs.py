import re
from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest

from fernwell.prescriptions.models import DeaSchedule, Drug, Medication
from fernwell.staff_console.base.admins import CatalogAdmin, UniqueNameForm
from fernwell.staff_console.formats import render_link

SET_ID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)


class DrugForm(UniqueNameForm):
    label_set_id = forms.CharField(
        label="DailyMed link",
        help_text="Find the drug at dailymed.nlm.nih.gov, and paste the address of its page.",
    )

    class Meta:
        model = Drug
        fields = ["name", "dea_schedule", "label_title", "label_set_id"]
        help_texts = {
            "name": "The generic name, such as Sertraline.",
            "dea_schedule": "It limits refills. Existing prescriptions keep their schedule.",
            "label_title": "The label’s name on DailyMed, such as Zoloft.",
        }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.label_set_id:
            self.initial["label_set_id"] = self.instance.label_url

    def clean_label_set_id(self) -> str:
        match = SET_ID_PATTERN.search(self.cleaned_data["label_set_id"])
        if match is None:
            raise forms.ValidationError("Paste the address of one label’s page on DailyMed.")
        return match.group()


class DrugAdmin(CatalogAdmin):
    title = "Drugs"
    description = "Clinicians pick from this list, and patients get a link to each drug’s label."
    icon = "pill"
    add_label = "Add drug"
    empty_message = "Add the drugs that your clinicians prescribe."
    form = DrugForm
    list_display = ["name", "dea_schedule", "render_label_link"]
    search_fields = ["name", "label_title"]
    search_help_text = "Generic or brand name"

    def has_delete_permission(self, request: HttpRequest, obj: Drug | None = None) -> bool:
        # Prescribing recognizes a typed controlled name only while its drug is on this list.
        if obj is None or obj.dea_schedule != DeaSchedule.NONE:
            return False
        return not Medication.objects.filter(drug=obj).exists()

    @admin.display(description="Label on DailyMed")
    def render_label_link(self, drug: Drug) -> str:
        return render_link(drug.label_title, drug.label_url)
