from django.utils.translation import gettext as _
from django.utils.translation import gettext_noop

from fernwell.account_data.record.tables import add_table_section, join_lines
from fernwell.accounts.models import User
from fernwell.core.pdf.builder import PdfBuilder
from fernwell.core.pdf.dates import format_local_date
from fernwell.core.phone_numbers import format_phone
from fernwell.patients.selectors import get_pharmacies
from fernwell.prescriptions.models import MedicationChange, RefillRequest
from fernwell.prescriptions.selectors import get_visible_medications, get_visible_refill_requests

CHANGE_LABELS: dict[str, str] = {
    MedicationChange.Kind.STARTED: gettext_noop("Started"),
    MedicationChange.Kind.CHANGED: gettext_noop("Changed"),
    MedicationChange.Kind.RENEWED: gettext_noop("Renewed"),
    MedicationChange.Kind.STOPPED: gettext_noop("Stopped"),
}
REFILL_STATUS_LABELS: dict[str, str] = {
    RefillRequest.Status.SUBMITTED: gettext_noop("Requested"),
    RefillRequest.Status.APPROVED: gettext_noop("Approved"),
    RefillRequest.Status.DENIED: gettext_noop("Denied"),
    RefillRequest.Status.NEEDS_VISIT: gettext_noop("Needs a visit"),
    RefillRequest.Status.SENT: gettext_noop("Sent"),
}


def add_medications(pdf: PdfBuilder, *, patient: User) -> None:
    medications = get_visible_medications(user=patient)
    if medications:
        pdf.add_heading(_("Medications"))
    for medication in medications:
        pdf.add_subheading(f"{medication.name} {medication.dose}")
        pdf.add_caption(_("Stopped") if medication.stopped_at else medication.sig)
        rows = [_build_change_row(change, patient.time_zone) for change in medication.changes.all()]
        pdf.add_table([_("Date"), _("Event"), _("Prescription"), _("Note")], rows)


def add_refill_requests(pdf: PdfBuilder, *, patient: User) -> None:
    rows = [
        [
            format_local_date(request.created_at, patient.time_zone),
            join_lines(f"{request.medication.name} {request.dose}", request.note),
            request.pharmacy_name,
            join_lines(_(REFILL_STATUS_LABELS[request.status]), request.reason),
        ]
        for request in get_visible_refill_requests(user=patient).order_by("-created_at")
    ]
    headers = [_("Date"), _("Medication"), _("Pharmacy"), _("Status")]
    add_table_section(pdf, heading=_("Refill requests"), headers=headers, rows=rows)


def add_pharmacies(pdf: PdfBuilder, *, patient: User) -> None:
    rows = [
        [pharmacy.name, pharmacy.address, format_phone(pharmacy.phone)]
        for pharmacy in get_pharmacies(patient=patient)
    ]
    headers = [_("Pharmacy"), _("Address"), _("Phone")]
    add_table_section(pdf, heading=_("Pharmacies"), headers=headers, rows=rows)


def _build_change_row(change: MedicationChange, time_zone: str) -> list[str]:
    return [
        format_local_date(change.created_at, time_zone),
        join_lines(_(CHANGE_LABELS[change.kind]), change.clinician.display_name),
        join_lines(change.dose, change.sig, change.quantity),
        change.note,
    ]
