from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone

from fernwell.prescriptions.models import Medication
from fernwell.prescriptions.tests.factories import (
    MedicationChangeFactory,
    MedicationFactory,
    RefillRequestFactory,
)
from seed.people import get_demo_patient


def seed_prescriptions() -> None:
    seed_sertraline()
    seed_trazodone()
    seed_hydroxyzine()
    seed_other_patients()


def seed_sertraline() -> None:
    sertraline = add_medication("maya", "Sertraline", "50 mg", days_ago=63)
    sertraline.changes.update(dose="25 mg")
    add_change(
        sertraline,
        kind="changed",
        days_ago=42,
        note="You’re tolerating it well, so we’re moving up to the usual dose.",
    )
    add_first_fill(sertraline, days_ago=63, dose="25 mg")
    add_first_fill(sertraline, days_ago=42)
    add_pending_request(sertraline, hours_ago=3)


def seed_trazodone() -> None:
    trazodone = add_medication(
        "maya",
        "Trazodone",
        "50 mg",
        days_ago=21,
        sig="Half a tablet at bedtime",
        quantity="15 tablets",
        refills_left=1,
    )
    add_first_fill(trazodone, days_ago=21)


def seed_hydroxyzine() -> None:
    hydroxyzine = add_medication(
        "maya",
        "Hydroxyzine",
        "25 mg",
        days_ago=63,
        sig="1 tablet at bedtime as needed",
        stopped_at=get_past_daytime(days_ago=10),
    )
    add_first_fill(hydroxyzine, days_ago=63)
    add_decided_request(
        hydroxyzine,
        days_ago=11,
        is_denied=True,
        reason="Let’s not combine this with trazodone. We’ll talk it through at your next visit.",
    )
    add_change(hydroxyzine, kind="stopped", days_ago=10, note="Trazodone replaces this for sleep.")


def seed_other_patients() -> None:
    bupropion = add_medication("theo", "Bupropion XL", "300 mg", days_ago=28, refills_left=3)
    add_first_fill(bupropion, days_ago=28)
    add_pending_request(bupropion, hours_ago=50, note="I have four tablets left.")

    lisdexamfetamine = add_medication(
        "luis",
        "Lisdexamfetamine",
        "30 mg",
        days_ago=27,
        sig="1 capsule each morning",
        quantity="30 capsules",
        dea_schedule="II",
        refills_left=0,
    )
    add_first_fill(lisdexamfetamine, days_ago=27)
    add_pending_request(lisdexamfetamine, hours_ago=2, status="needs_visit")

    add_first_fill(add_medication("jordan", "Fluoxetine", "20 mg", days_ago=24), days_ago=24)
    escitalopram = add_medication("anh", "Escitalopram", "10 mg", days_ago=30, refills_left=4)
    add_decided_request(escitalopram, days_ago=2, is_sent=True)


def add_medication(
    mailbox: str, name: str, dose: str, *, days_ago: int, **fields: Any
) -> Medication:
    started_at = get_past_daytime(days_ago=days_ago)
    medication = MedicationFactory(
        patient=get_demo_patient(mailbox),
        name=name,
        dose=dose,
        created_at=started_at,
        prescribed_at=started_at,
        **fields,
    )
    add_change(medication, kind="started", days_ago=days_ago)
    return medication


def add_change(medication: Medication, *, days_ago: int, **fields: Any) -> None:
    created_at = get_past_daytime(days_ago=days_ago)
    MedicationChangeFactory(medication=medication, created_at=created_at, **fields)


def add_first_fill(medication: Medication, **fields: Any) -> None:
    add_decided_request(
        medication, is_sent=True, is_new_prescription=True, is_requested_by_patient=False, **fields
    )


def add_decided_request(medication: Medication, *, days_ago: int, **fields: Any) -> None:
    decided_at = get_past_daytime(days_ago=days_ago)
    add_request(medication, created_at=decided_at, decided_at=decided_at, **fields)


def add_pending_request(medication: Medication, *, hours_ago: int, **fields: Any) -> None:
    add_request(medication, created_at=timezone.now() - timedelta(hours=hours_ago), **fields)


def add_request(medication: Medication, **fields: Any) -> None:
    pharmacy = medication.patient.profile.preferred_pharmacy
    RefillRequestFactory(medication=medication, pharmacy=pharmacy, **fields)


def get_past_daytime(*, days_ago: int) -> datetime:
    return timezone.now().replace(hour=17, minute=20) - timedelta(days=days_ago)
