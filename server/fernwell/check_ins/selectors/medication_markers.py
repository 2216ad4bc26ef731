import re
from dataclasses import dataclass
from datetime import date

from django.db import models
from django.db.models import OuterRef, Subquery

from fernwell.accounts.models import User
from fernwell.core.local_time import convert_to_utc, get_local_date
from fernwell.prescriptions.models import MedicationChange
from fernwell.prescriptions.selectors import get_medication_changes

SIMPLE_DOSE = re.compile(r"(?P<amount>\d*\.?\d+)\s*(?P<unit>[a-z]+)")


class MarkerKind(models.TextChoices):
    STARTED = "started"
    RAISED = "raised"
    LOWERED = "lowered"
    CHANGED = "changed"
    UPDATED = "updated"
    STOPPED = "stopped"


@dataclass(frozen=True)
class MedicationMarker:
    date: date
    kind: MarkerKind
    name: str
    dose: str


def get_medication_markers(*, patient: User, start_date: date) -> list[MedicationMarker]:
    earlier_changes = MedicationChange.objects.filter(
        medication=OuterRef("medication"), created_at__lt=OuterRef("created_at")
    ).order_by("-created_at")
    changes = get_medication_changes(
        patient=patient, since=convert_to_utc(day=start_date, time_zone=patient.time_zone)
    ).annotate(previous_dose=Subquery(earlier_changes.values("dose")[:1]))
    return [
        MedicationMarker(
            date=get_local_date(instant=change.created_at, time_zone=patient.time_zone),
            kind=_classify_change(change, previous_dose=change.previous_dose or ""),
            name=change.medication.name,
            dose=change.dose,
        )
        for change in changes
    ]


def _classify_change(change: MedicationChange, *, previous_dose: str) -> MarkerKind:
    """A dose is free text, so a direction is stated only for two amounts in the same unit."""
    if change.kind != MedicationChange.Kind.CHANGED:
        return MarkerKind(change.kind)
    if change.dose == previous_dose:
        return MarkerKind.UPDATED

    previous = SIMPLE_DOSE.fullmatch(previous_dose.lower())
    current = SIMPLE_DOSE.fullmatch(change.dose.lower())
    if previous and current and previous["unit"] == current["unit"]:
        if float(current["amount"]) > float(previous["amount"]):
            return MarkerKind.RAISED
        if float(current["amount"]) < float(previous["amount"]):
            return MarkerKind.LOWERED
    return MarkerKind.CHANGED
