"""The order as the pharmacy receives it, always in English."""

from datetime import date
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

import phonenumbers
from django.conf import settings
from django.core.mail import EmailMessage
from django.utils import timezone

from fernwell.core.pdf.builder import PdfBuilder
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
        attachments=[(f"order-{order.id}.pdf", render_order_pdf(order=order), "application/pdf")],
        headers={"Message-ID": f"<order-{order.id}@{urlsplit(settings.PUBLIC_URL).hostname}>"},
    )


def render_order_pdf(*, order: RefillRequest) -> bytes:
    if order.decided_by is None:
        raise ValueError(f"refill_request_id={order.id} has no approving clinician.")
    profile = order.patient.profile
    prescriber = order.decided_by
    approved_at = timezone.localtime(order.decided_at, ZoneInfo(prescriber.user.time_zone))
    sections = {
        "Medication": [
            ("Drug", f"{order.medication.name} {order.dose}"),
            ("Directions", order.sig),
            ("Quantity", order.quantity),
            ("Refills", "0. Each refill is sent as a separate order."),
        ],
        "Patient": [
            ("Name", profile.legal_name),
            ("Date of birth", format_date(profile.dob)),
            ("Phone", format_phone(profile.phone)),
            ("State", profile.get_state_display()),
            ("Allergies", describe_allergies(profile.allergies)),
        ],
        "Pharmacy": [
            ("Name", order.pharmacy_name),
            ("Address", order.pharmacy_address),
            ("Phone", format_phone(order.pharmacy_phone)),
            ("NPI", order.pharmacy_npi),
        ],
        "Prescriber": [
            ("Name", f"{prescriber.name}, {prescriber.credential}"),
            ("NPI", prescriber.npi),
            ("Phone", format_phone(settings.PRACTICE_PHONE)),
            ("Approved", f"{format_date(approved_at)} at {approved_at:%H:%M %Z}"),
        ],
    }

    pdf = PdfBuilder(
        title="New prescription" if order.is_new_prescription else "Refill order",
        subtitle=f"Order ID {order.id}. Fill each order ID only once.",
        footer=f"Order ID {order.id}",
    )
    for heading, fields in sections.items():
        pdf.add_heading(heading)
        pdf.add_fields(fields)
    return pdf.render()


def describe_allergies(allergies: str | None) -> str:
    if allergies is None:
        return "Not recorded"
    return allergies or "None known"


def format_date(value: date) -> str:
    return f"{value:%B} {value.day}, {value.year}"


def format_phone(phone: str) -> str:
    return phonenumbers.format_number(
        phonenumbers.parse(phone, "US"), phonenumbers.PhoneNumberFormat.NATIONAL
    )
