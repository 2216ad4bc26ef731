from datetime import datetime

from django.utils.translation import gettext as _
from django.utils.translation import gettext_noop

from fernwell.account_data.record.tables import add_table_section, join_lines
from fernwell.accounts.models import User
from fernwell.core.pdf.builder import PdfBuilder
from fernwell.core.pdf.dates import format_date, format_local_date, format_local_time
from fernwell.messaging.models import Message
from fernwell.messaging.selectors import get_messages
from fernwell.records.models import LabResult
from fernwell.records.selectors import (
    get_downloadable_documents,
    get_lab_results,
    get_plan,
    get_signed_notes,
)
from fernwell.records.summary_pdf import add_note_content
from fernwell.scheduling.models import Appointment, VisitType

VISIT_TYPE_LABELS: dict[str, str] = {
    VisitType.EVALUATION: gettext_noop("Evaluation"),
    VisitType.FOLLOW_UP: gettext_noop("Follow-up"),
}
VISIT_STATUS_LABELS: dict[str, str] = {
    Appointment.Status.SCHEDULED: gettext_noop("Scheduled"),
    Appointment.Status.IN_PROGRESS: gettext_noop("In progress"),
    Appointment.Status.COMPLETED: gettext_noop("Completed"),
    Appointment.Status.CANCELLED: gettext_noop("Cancelled"),
    Appointment.Status.NO_SHOW: gettext_noop("Missed"),
}
LAB_FLAG_LABELS: dict[str, str] = {
    LabResult.Flag.NORMAL: gettext_noop("Normal"),
    LabResult.Flag.HIGH: gettext_noop("High"),
    LabResult.Flag.LOW: gettext_noop("Low"),
}


def add_plan(pdf: PdfBuilder, *, patient: User) -> None:
    plan = get_plan(patient=patient)
    if plan.summary or plan.goals:
        pdf.add_heading(_("Treatment plan"))
        pdf.add_fields([(_("Summary"), plan.summary), (_("Goals"), join_lines(*plan.goals))])


def add_visits(pdf: PdfBuilder, *, patient: User) -> None:
    rows = [
        [
            _format_instant(visit.start, patient.time_zone),
            _(VISIT_TYPE_LABELS[visit.type]),
            visit.clinician.display_name,
            _(VISIT_STATUS_LABELS[visit.status]),
        ]
        for visit in patient.appointments.select_related("clinician").order_by("-start")
    ]
    headers = [_("Date"), _("Visit"), _("Clinician"), _("Status")]
    add_table_section(pdf, heading=_("Visits"), headers=headers, rows=rows)


def add_visit_notes(pdf: PdfBuilder, *, patient: User) -> None:
    for note in get_signed_notes(user=patient):
        visit_date = format_local_date(note.appointment.start, patient.time_zone)
        pdf.add_heading(_("Visit on %(date)s") % {"date": visit_date})
        add_note_content(pdf, note=note, time_zone=patient.time_zone)


def add_lab_results(pdf: PdfBuilder, *, patient: User) -> None:
    # A retracted result may be about another patient.
    results = get_lab_results(user=patient).filter(retracted_at=None).order_by("-collected_at")
    rows = [
        [
            join_lines(result.test, format_date(result.collected_at)),
            join_lines(f"{result.value} {result.unit}", _(LAB_FLAG_LABELS[result.flag])),
            result.range,
            result.comment,
        ]
        for result in results
    ]
    headers = [_("Test"), _("Result"), _("Usual range"), _("Note")]
    add_table_section(pdf, heading=_("Lab results"), headers=headers, rows=rows)


def add_messages(pdf: PdfBuilder, *, patient: User) -> None:
    messages = get_messages(patient=patient).order_by("created_at")
    if messages:
        pdf.add_heading(_("Messages"))
        pdf.add_fields(
            (_describe_sender(message, patient.time_zone), message.body) for message in messages
        )


def add_document_list(pdf: PdfBuilder, *, patient: User) -> None:
    documents = get_downloadable_documents(user=patient).order_by("created_at")
    if documents:
        pdf.add_heading(_("Documents"))
        pdf.add_caption(_("Each one, except general reading, is attached after this page."))
        pdf.add_fields(
            (format_local_date(document.created_at, patient.time_zone), document.title)
            for document in documents
        )


def _describe_sender(message: Message, time_zone: str) -> str:
    sent_at = _format_instant(message.created_at, time_zone)
    return join_lines(_get_sender_name(message.sender), sent_at)


def _get_sender_name(sender: User) -> str:
    if sender.role == User.Role.CLINICIAN:
        return sender.clinician.display_name
    return _("You") if sender.role == User.Role.PATIENT else _("Care team")


def _format_instant(instant: datetime, time_zone: str) -> str:
    return join_lines(format_local_date(instant, time_zone), format_local_time(instant, time_zone))
