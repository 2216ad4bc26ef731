"""The fictional people of the demo. Every patient is assigned to the clinician login."""

from datetime import timedelta
from typing import Any

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.clinicians.services import create_clinician
from fernwell.clinicians.tests.factories import PayerFactory
from fernwell.patients.services.pharmacies import add_pharmacy
from fernwell.patients.tests.factories import PatientFactory, build_answers
from seed.json_files import load_json
from seed.logins import ACTIVE_PATIENT_LOGIN, CLINICIAN_LOGIN, NEW_PATIENT_LOGIN, STAFF_LOGIN


def seed_people() -> None:
    for index, details in enumerate(load_json("clinicians.json")):
        payers = [PayerFactory(name=name) for name in details.pop("payers")]
        create_clinician(actor=None, payers=payers, npi=f"99900000{index:02}", **details)
    for index, details in enumerate(load_json("patients.json")):
        create_patient(details, phone=f"+1518555014{index}")
    for login in (NEW_PATIENT_LOGIN, ACTIVE_PATIENT_LOGIN, CLINICIAN_LOGIN, STAFF_LOGIN):
        save_login(login)


def get_demo_clinician() -> Clinician:
    return Clinician.objects.get(user__email=CLINICIAN_LOGIN["email"])


def get_demo_patient(mailbox: str) -> User:
    """mailbox is the local part of an address in patients.json, such as "maya"."""
    return User.objects.get(email=f"{mailbox}@example.com")


def create_patient(details: dict[str, Any], *, phone: str) -> None:
    is_new = details.get("is_new", False)
    signed_up_at = timezone.now() - timedelta(days=3 if is_new else 70)
    patient = PatientFactory(
        email=details["email"],
        password=make_password(None),
        created_at=signed_up_at,
        clinician=get_demo_clinician(),
        profile__legal_name=details["name"],
        profile__dob=timezone.localdate() - timedelta(days=365.25 * (details["age"] + 0.4)),
        profile__state=details["state"],
        profile__phone=phone,
        profile__consented_at=signed_up_at,
        profile__allergies=details["allergies"],
        profile__current_medications=details["current_medications"],
        assessment__answers=build_answers(**details["answers"]),
        assessment__submitted_at=signed_up_at,
        insurance__payer=PayerFactory(name=details["payer"]),
        insurance__member_id=details["member_id"],
        insurance__verified="pending" if is_new else "verified",
    )
    if "pharmacy" in details:
        add_pharmacy(patient=patient, **details["pharmacy"])


def save_login(login: dict[str, str]) -> None:
    User.objects.update_or_create(
        email=login["email"],
        defaults={
            "role": login["role"],
            "password": make_password(login["password"]),
            "is_email_verified": True,
        },
    )
