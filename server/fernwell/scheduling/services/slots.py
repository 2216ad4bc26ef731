from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.scheduling.errors import SlotTakenError
from fernwell.scheduling.models import Slot
from fernwell.scheduling.selectors import build_open_slot_filter
from fernwell.scheduling.services.earlier_openings import (
    send_earlier_opening_alerts,
    withdraw_earlier_opening_alerts,
)
from fernwell.scheduling.services.slot_generation import regenerate_slots
from fernwell.scheduling.timing import EARLIER_OPENING_LEAD_TIME


def claim_slot(*, slot: Slot, patient: User) -> None:
    """Mark slot as booked with one conditional update, or raise SlotTakenError."""
    # Filter on Slot columns only. A join moves the conditions into a subquery,
    # which PostgreSQL does not re-evaluate after waiting for the row lock.
    is_open = build_open_slot_filter(patient=patient, now=timezone.now())
    row_count = Slot.objects.filter(is_open, id=slot.id).update(
        status=Slot.Status.BOOKED, held_by=None, hold_expires=None
    )
    if row_count == 0:
        raise SlotTakenError(f"slot_id={slot.id} is held, booked or in the past.")
    withdraw_earlier_opening_alerts(clinician_id=slot.clinician_id, slot_starts=[slot.start])


def vacate_slot(*, slot: Slot, patient: User) -> None:
    """Reopen the time of patient's former slot as far as the clinician's hours still allow."""
    Slot.objects.filter(id=slot.id).update(status=Slot.Status.OPEN)
    regenerate_slots(clinician_id=slot.clinician_id, start=slot.start, end=slot.end)

    freed_slots = Slot.objects.filter(
        clinician_id=slot.clinician_id,
        status=Slot.Status.OPEN,
        start__gte=timezone.now() + EARLIER_OPENING_LEAD_TIME,
        start__lt=slot.end,
        end__gt=slot.start,
    )
    for freed_slot in freed_slots.order_by("start"):
        send_earlier_opening_alerts(slot=freed_slot, vacated_by=patient)
