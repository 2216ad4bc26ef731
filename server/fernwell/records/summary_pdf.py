from datetime import datetime

from django.utils import translation
from django.utils.translation import gettext as _

from fernwell.core.pdf.builder import PdfBuilder
from fernwell.core.pdf.dates import format_date, format_local_date, format_local_time
from fernwell.records.models import VisitNote
from fernwell.scheduling.models import VisitType


def render_visit_summary(*, note: VisitNote) -> bytes:
    """Return a signed note and its addenda as a PDF, in the patient's language and time zone."""
    patient = note.patient
    name = patient.profile.legal_name
    is_evaluation = note.appointment.type == VisitType.EVALUATION
    with translation.override(patient.language):
        visit_date = format_local_date(note.appointment.start, patient.time_zone)
        pdf = PdfBuilder(title=_("Visit summary"), footer=f"{name} · {visit_date}")
        pdf.add_fields(
            [
                (_("Patient"), name),
                (_("Date of birth"), format_date(patient.profile.dob)),
                (_("Visit"), _("Evaluation") if is_evaluation else _("Follow-up")),
                (_("Date"), visit_date),
                (_("Clinician"), note.clinician.display_name),
            ]
        )
        add_note_content(pdf, note=note, time_zone=patient.time_zone)
        return pdf.render()


def add_note_content(pdf: PdfBuilder, *, note: VisitNote, time_zone: str) -> None:
    """Add the text, signature and addenda of a signed note, in the active language."""
    if note.signed_at is None:
        raise ValueError(f"The note of appointment_id={note.pk} is a draft.")
    if note.next_steps:
        pdf.add_subheading(_("Next steps"))
        pdf.add_paragraph(note.next_steps)
    pdf.add_subheading(_("Visit note"))
    pdf.add_paragraph(note.body)
    pdf.add_caption(_format_signature(note.clinician.display_name, note.signed_at, time_zone))
    for addendum in note.addenda.all():
        pdf.add_subheading(_("Addendum"))
        pdf.add_paragraph(addendum.body)
        author_name = addendum.clinician.display_name
        pdf.add_caption(_format_signature(author_name, addendum.created_at, time_zone))


def _format_signature(name: str, signed_at: datetime, time_zone: str) -> str:
    return _("Signed by %(name)s on %(date)s, %(time)s") % {
        "name": name,
        "date": format_local_date(signed_at, time_zone),
        "time": format_local_time(signed_at, time_zone),
    }
