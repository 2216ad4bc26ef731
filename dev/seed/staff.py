"""Work for the staff console's start page. None of these patients sees the clinician login."""

from datetime import date, datetime, timedelta
from io import BytesIO
from typing import Any

import time_machine
from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.core.files.base import ContentFile
from django.utils import timezone
from PIL import Image, ImageDraw, ImageFont

from fernwell.accounts.models import User
from fernwell.check_ins.tests.factories import SafetyAlertFactory
from fernwell.clinicians.models import Clinician
from fernwell.clinicians.tests.factories import PayerFactory
from fernwell.core.local_time import convert_to_utc
from fernwell.messaging.tests.factories import create_message
from fernwell.patients.services.insurance import set_card_photo
from fernwell.patients.tests.factories import PatientFactory
from fernwell.prescriptions.tests.factories import RefillRequestFactory
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.tests.factories import AppointmentFactory

FONT_PATH = settings.BASE_DIR / "fernwell/core/pdf/fonts/Manrope-Bold.ttf"

# Name, date of birth, state, payer, member ID, and the mailbox of their clinician.
PATIENTS = [
    ("Noor Rahman", date(1998, 3, 9), "NY", "Aetna", "W730155842", "lindqvist"),
    ("Grace Whitfield", date(1971, 11, 2), "NJ", "Cigna", "U58203317", "natarajan"),
    ("Owen Petrakis", date(1985, 6, 21), "NY", "Humana", "H44809126", "bell"),
    ("Imani Brooks", date(1992, 1, 30), "MA", "Oscar Health", "OSC7741209", "lindqvist"),
    # Dr. Natarajan is not licensed in Texas.
    ("Caleb Foster", date(1989, 8, 14), "TX", "Aetna", "W118460975", "natarajan"),
]


def seed_staff_work() -> None:
    noor, grace, owen, imani, caleb = (
        create_patient(row, phone=f"+1212555017{index}") for index, row in enumerate(PATIENTS)
    )
    with travel_back(minutes=50):
        SafetyAlertFactory(patient=noor)
    with travel_back(hours=2):
        create_message(patient=caleb, body="I moved to Austin last week. Can I keep my clinician?")
    with travel_back(hours=3):
        RefillRequestFactory(
            medication__patient=owen, is_approved=True, attempt_started_at=timezone.now()
        )
    with travel_back(hours=20):
        add_card_photos(grace)
    with travel_back(days=3):
        RefillRequestFactory(
            medication__patient=grace, medication__name="Escitalopram", medication__dose="10 mg"
        )
    start = get_afternoon_start(imani, days_ago=2)
    create_visit(
        imani,
        start=start,
        patient_joined_at=start,
        status=Appointment.Status.CANCELLED,
        cancellation_reason=Appointment.CancellationReason.NOT_HELD,
    )


def travel_back(**duration: int) -> time_machine.travel:
    return time_machine.travel(timezone.now() - timedelta(**duration))


def get_afternoon_start(patient: User, *, days_ago: int) -> datetime:
    day = timezone.localdate() - timedelta(days=days_ago)
    return convert_to_utc(day=day, minute=14 * 60, time_zone=patient.time_zone)


def create_patient(row: tuple[str, date, str, str, str, str], *, phone: str) -> User:
    name, dob, state, payer_name, member_id, clinician_mailbox = row
    patient = PatientFactory(
        email=f"{name.split()[0].lower()}@example.com",
        password=make_password(None),
        created_at=timezone.now() - timedelta(days=90),
        clinician=Clinician.objects.get(user__email=f"{clinician_mailbox}@example.com"),
        profile__legal_name=name,
        profile__dob=dob,
        profile__state=state,
        profile__phone=phone,
        insurance__payer=PayerFactory(name=payer_name),
        insurance__member_id=member_id,
        insurance__verified="verified",
    )
    start = get_afternoon_start(patient, days_ago=40 + PATIENTS.index(row))
    create_visit(patient, start=start, type="evaluation", status=Appointment.Status.COMPLETED)
    return patient


def create_visit(patient: User, *, start: datetime, **fields: Any) -> None:
    AppointmentFactory(
        patient=patient,
        clinician=patient.profile.assigned_clinician,
        start=start,
        created_at=start - timedelta(days=7),
        **fields,
    )


def add_card_photos(patient: User) -> None:
    insurance = patient.insurance
    lines_by_side = {
        "card_front": [patient.profile.legal_name, f"Member ID {insurance.member_id}"],
        "card_back": ["Providers: (800) 555-0199", "Sample card, not valid for coverage"],
    }
    for side, lines in lines_by_side.items():
        upload = draw_card(heading=insurance.payer_name, lines=lines)
        set_card_photo(insurance=insurance, side=side, upload=upload)


def draw_card(*, heading: str, lines: list[str]) -> ContentFile:
    image = Image.new("RGB", (856, 540), "#EEF3FA")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, 856, 160), fill="#1B4F8A")
    canvas.text((56, 40), heading, fill="white", font=ImageFont.truetype(FONT_PATH, 60))
    body_font = ImageFont.truetype(FONT_PATH, 40)
    canvas.text((56, 260), "\n".join(lines), fill="#14263D", font=body_font, spacing=32)
    output = BytesIO()
    image.save(output, "PNG")
    return ContentFile(output.getvalue())
