from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.patients.services.locks import lock_profile
from fernwell.scheduling.errors import SlotTakenError
from fernwell.scheduling.models import Slot
from fernwell.scheduling.rules import require_bookable_clinician, require_visit_type
from fernwell.scheduling.selectors import (
    build_open_slot_filter,
    get_next_visit_type,
    get_scheduled_appointments,
)
from fernwell.scheduling.timing import HOLD_DURATION


@transaction.atomic
def hold_slot(*, slot: Slot, patient: User) -> Slot:
    """Hold slot for patient and release their previous hold, or raise SlotTakenError.

    Repeating the call changes nothing while the hold lasts or once patient has booked slot.
    """
    profile = lock_profile(patient_id=patient.id)
    if get_scheduled_appointments(patient=patient).filter(slot=slot).exists():
        return slot
    require_bookable_clinician(profile=profile, clinician=slot.clinician)
    require_visit_type(slot=slot, visit_type=get_next_visit_type(patient=patient))

    now = timezone.now()
    is_requested_and_open = Q(id=slot.id) & build_open_slot_filter(patient=patient, now=now)
    affected_slots = Slot.objects.filter(is_requested_and_open | Q(held_by=patient))
    locked_slots = affected_slots.order_by("id").select_for_update().in_bulk()
    held_slot = locked_slots.pop(slot.id, None)
    if held_slot is None:
        raise SlotTakenError(f"slot_id={slot.id} is held, booked or in the past.")
    if held_slot.hold_expires is not None and held_slot.hold_expires > now:
        return held_slot

    Slot.objects.filter(id__in=locked_slots).update(
        status=Slot.Status.OPEN, held_by=None, hold_expires=None
    )
    held_slot.status = Slot.Status.HELD
    held_slot.held_by = patient
    held_slot.hold_expires = now + HOLD_DURATION
    held_slot.save(update_fields=["status", "held_by", "hold_expires"])
    return held_slot
