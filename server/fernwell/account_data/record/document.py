from collections.abc import Iterable
from io import BytesIO

from django.utils import timezone, translation
from django.utils.translation import gettext as _
from pypdf import PdfWriter

from fernwell.account_data.record import care, check_ins, medications, personal
from fernwell.accounts.models import User
from fernwell.core.pdf.builder import PdfBuilder
from fernwell.core.pdf.dates import format_local_date
from fernwell.records.models import Document
from fernwell.records.selectors import get_downloadable_documents

# A section with nothing to show adds nothing.
SECTION_WRITERS = [
    personal.add_details,
    personal.add_insurance,
    personal.add_assessment,
    care.add_plan,
    medications.add_medications,
    medications.add_refill_requests,
    medications.add_pharmacies,
    care.add_visits,
    care.add_visit_notes,
    care.add_lab_results,
    check_ins.add_questionnaires,
    check_ins.add_weekly_check_ins,
    check_ins.add_moods,
    check_ins.add_logged_doses,
    care.add_messages,
    care.add_document_list,
]


def render_record(*, patient: User) -> bytes:
    """Return the record in the patient's language and time zone, followed by their documents."""
    name = patient.profile.legal_name if hasattr(patient, "profile") else patient.email
    with translation.override(patient.language):
        caption = f"{name} · {format_local_date(timezone.now(), patient.time_zone)}"
        pdf = PdfBuilder(title=_("Health record"), subtitle=caption, footer=caption)
        for add_section in SECTION_WRITERS:
            add_section(pdf, patient=patient)
        content = pdf.render()

    documents = get_downloadable_documents(user=patient).exclude(kind=Document.Kind.EDUCATION)
    return _append_documents(content, documents.order_by("created_at"))


def _append_documents(content: bytes, documents: Iterable[Document]) -> bytes:
    writer = PdfWriter(clone_from=BytesIO(content))
    for document in documents:
        with document.file.open("rb") as file:
            writer.append(BytesIO(file.read()), outline_item=document.title, import_outline=False)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()
