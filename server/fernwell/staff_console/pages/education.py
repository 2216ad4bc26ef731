from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin
from django.core.files import File
from django.http import FileResponse, HttpRequest
from django.shortcuts import get_object_or_404
from django.template.defaultfilters import pluralize
from django.urls import URLPattern, path, reverse

from fernwell.core.pdf.responses import PDF_CONTENT_TYPE
from fernwell.core.pdf.uploads import count_pdf_pages
from fernwell.records.models import EducationMaterial
from fernwell.records.services.documents import create_education_material
from fernwell.staff_console.base.admins import CatalogAdmin
from fernwell.staff_console.base.requests import get_actor
from fernwell.staff_console.formats import render_link, render_pill
from fernwell.staff_console.refusals import convert_refusals


class EducationMaterialForm(forms.ModelForm):
    class Meta:
        model = EducationMaterial
        fields = ["title", "file", "is_archived"]
        labels = {"file": "PDF", "is_archived": "Archived"}
        help_texts = {
            "title": "Patients see this in their records.",
            "file": "It can’t be replaced later. For a new edition, add it and archive this one.",
            "is_archived": "Clinicians can’t share it any more. Patients who have it keep it.",
        }
        widgets = {"file": forms.FileInput({"accept": PDF_CONTENT_TYPE})}

    def clean_file(self) -> File:
        with convert_refusals():
            count_pdf_pages(self.cleaned_data["file"])
        return self.cleaned_data["file"]


class EducationMaterialAdmin(CatalogAdmin):
    title = "Education PDFs"
    description = "Reading that clinicians can share with their patients."
    icon = "document"
    add_label = "Add PDF"
    empty_message = "Add a handout, and clinicians can share it from a patient’s chart."
    write_views = ("add", "change")
    form = EducationMaterialForm
    list_display = ["title", "render_file_link", "render_status"]
    ordering = ["is_archived", "title"]
    search_fields = ["title__unaccent"]
    search_help_text = "Title"

    def get_urls(self) -> list[URLPattern]:
        file_view = self.admin_site.admin_view(self.show_file)
        return [
            path("<uuid:material_id>/pdf/", file_view, name="education_pdf"),
            *super().get_urls(),
        ]

    def get_fields(self, request: HttpRequest, obj: Any = None) -> Any:
        return ["title", "is_archived"] if obj else ["title", "file"]

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        if change:
            super().save_model(request, obj, form, change)
        else:
            # The admin links its success message to obj.
            obj.id = create_education_material(actor=get_actor(request), **form.cleaned_data).id

    def show_file(self, request: HttpRequest, material_id: UUID) -> FileResponse:
        material = get_object_or_404(EducationMaterial, id=material_id)
        return FileResponse(material.file.open("rb"), content_type=PDF_CONTENT_TYPE)

    @admin.display(description="PDF")
    def render_file_link(self, material: EducationMaterial) -> str:
        label = f"Open ({material.page_count} page{pluralize(material.page_count)})"
        return render_link(label, reverse("admin:education_pdf", args=[material.id]))

    @admin.display(description="Status")
    def render_status(self, material: EducationMaterial) -> str:
        if material.is_archived:
            return render_pill("Archived", "neutral")
        return render_pill("Available", "success")
