"""The education library, and each demo patient's plan, notes, results and documents."""

from datetime import timedelta

from django.core.files.base import ContentFile
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.core.pdf.builder import PdfBuilder
from fernwell.core.pdf.letterhead import PHONE_LAYOUT
from fernwell.records.models import EducationMaterial, TreatmentPlan, VisitNote
from fernwell.records.selectors import get_plan
from fernwell.records.services.documents import create_education_material
from fernwell.records.tests.factories import (
    DocumentFactory,
    LabResultFactory,
    TreatmentPlanFactory,
    VisitNoteFactory,
)
from seed.json_files import load_json
from seed.people import get_demo_clinician, get_demo_patient

UNREAD_DAY_COUNT = 2


def seed_records() -> None:
    materials = {guide["title"]: create_material(**guide) for guide in load_json("education.json")}
    for mailbox, chart in load_json("charts.json").items():
        patient = get_demo_patient(mailbox)
        notes = create_notes(patient, chart["notes"])
        plan = TreatmentPlanFactory(
            patient=patient, summary=chart["plan"], goals=get_plan(patient=patient).goals
        )
        TreatmentPlan.objects.filter(id=plan.id).update(updated_at=notes[-1].signed_at)
        for lab_fields in chart.get("labs", []):
            create_lab_result(patient, **lab_fields)
        for title, note in zip(chart.get("education", []), notes, strict=False):
            share_material(materials[title], note)


def create_material(*, title: str, subtitle: str, sections: list[dict]) -> EducationMaterial:
    footer = "General information. It does not replace your clinician’s advice."
    pdf = PdfBuilder(title=title, subtitle=subtitle, footer=footer, layout=PHONE_LAYOUT)
    for section in sections:
        pdf.add_heading(section["heading"])
        for paragraph in section.get("paragraphs", []):
            pdf.add_paragraph(paragraph)
        pdf.add_bullets(section.get("bullets", []))
    return create_education_material(
        actor=get_demo_clinician().user, title=title, file=ContentFile(pdf.render())
    )


def create_notes(patient: User, note_texts: list[dict]) -> list[VisitNote]:
    """Sign one note for each of the patient's earliest visits. Today's visit stays due."""
    visits = patient.appointments.order_by("start")
    return [
        VisitNoteFactory(
            appointment=visit,
            signed_at=visit.end + timedelta(minutes=12),
            read_at=visit.end + timedelta(hours=3),
            **note_text,
        )
        for visit, note_text in zip(visits, note_texts, strict=False)
    ]


def create_lab_result(
    patient: User, *, collected_days_ago: int, posted_days_ago: int, **fields: str
) -> None:
    posted_at = timezone.now() - timedelta(days=posted_days_ago)
    LabResultFactory(
        patient=patient,
        collected_at=timezone.localdate() - timedelta(days=collected_days_ago),
        created_at=posted_at,
        read_at=None if posted_days_ago < UNREAD_DAY_COUNT else posted_at,
        **fields,
    )


def share_material(material: EducationMaterial, note: VisitNote) -> None:
    """Share material as of the visit that note describes."""
    DocumentFactory(
        patient=note.patient,
        education_material=material,
        title=material.title,
        file=material.file.name,
        page_count=material.page_count,
        created_at=note.signed_at,
        read_at=note.read_at,
    )
