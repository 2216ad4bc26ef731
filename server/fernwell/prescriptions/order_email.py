"""The order as the pharmacy receives it, always in English."""

from datetime import date
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

from django.conf import settings
from django.core.mail import EmailMessage
from django.utils import timezone

from fernwell.core.pdf.builder import PdfBuilder
from fernwell.core.phone_numbers import format_phone
from fernwell.patients.models import PatientProfile
from fernwell.prescriptions.models import RefillRequest


def build_order_email(*, order: RefillRequest) -> EmailMessage:
    body_lines = [
        "A prescription order is attached.",
        "",
        f"Order ID: {order.id}",
        f"Patient: {order.patient.profile.legal_name}",
        f"Pharmacy: {order.pharmacy_name}, {format_phone(order.pharmacy_phone)}",
    ]
    return EmailMessage(
        subject=f"Prescription order {order.id}",
        body="\n".join(body_lines),
        to=[settings.REFILL_DISPATCH_EMAIL],
        attachments=[(f"order-{order.id}.pdf", _render_order_pdf(order=order), "application/pdf")],
        headers={"Message-ID": f"<order-{order.id}@{urlsplit(settings.PUBLIC_URL).hostname}>"},
    )


def _render_order_pdf(*, order: RefillRequest) -> bytes:
    pdf = PdfBuilder(
        title="New prescription" if order.is_new_prescription else "Refill order",
        subtitle=f"Order ID {order.id}. Fill each order ID only once.",
        footer=f"Order ID {order.id}",
    )
    pdf.add_heading("Medication")
    pdf.add_fields(_list_medication_fields(order))
    pdf.add_heading("Patient")
    pdf.add_fields(_list_patient_fields(order.patient.profile))
    pdf.add_heading("Pharmacy and prescriber")
    pdf.add_table(["To", "From"], [[_describe_pharmacy(order), _describe_prescriber(order)]])
    return pdf.render()


def _list_medication_fields(order: RefillRequest) -> list[tuple[str, str]]:
    return [
        ("Drug", f"{order.medication.name} {order.dose}"),
        ("Directions", order.sig),
        ("Quantity", order.quantity),
        ("Refills", "None. Each refill is sent as a separate order."),
    ]


def _list_patient_fields(profile: PatientProfile) -> list[tuple[str, str]]:
    return [
        ("Name", profile.legal_name),
        ("Date of birth", _format_date(profile.dob)),
        ("Phone", format_phone(profile.phone)),
        ("State", profile.get_state_display()),
        ("Allergies", _describe_allergies(profile.allergies)),
    ]


def _describe_pharmacy(order: RefillRequest) -> str:
    lines = [order.pharmacy_name, order.pharmacy_address, format_phone(order.pharmacy_phone)]
    if order.pharmacy_npi:
        lines.append(f"NPI {order.pharmacy_npi}")
    return "\n".join(lines)


def _describe_prescriber(order: RefillRequest) -> str:
    prescriber = order.decided_by
    if prescriber is None:
        raise ValueError(f"refill_request_id={order.id} has no approving clinician.")
    approved_at = timezone.localtime(order.decided_at, ZoneInfo(prescriber.user.time_zone))
    lines = [
        f"{prescriber.name}, {prescriber.credential}",
        format_phone(settings.PRACTICE_PHONE),
        f"NPI {prescriber.npi}",
        f"Approved {_format_date(approved_at)} at {approved_at:%H:%M %Z}",
    ]
    return "\n".join(lines)


def _describe_allergies(allergies: str | None) -> str:
    if allergies is None:
        return "Not recorded"
    return allergies or "None known"


def _format_date(value: date) -> str:
    return f"{value:%B} {value.day}, {value.year}"
