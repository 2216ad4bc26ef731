from django.db import transaction

from fernwell.audit.services import record_audit_event
from fernwell.calls.access import require_upcoming
from fernwell.calls.models import VisitLocation
from fernwell.calls.services.presence import publish_room_change
from fernwell.scheduling.models import Appointment


@transaction.atomic
def confirm_location(
    *,
    appointment: Appointment,
    state: str,
    street_address: str = "",
    emergency_contact_name: str = "",
    emergency_contact_phone: str = "",
) -> VisitLocation:
    """Record where the patient is. A state outside the clinician's licenses is accepted."""
    require_upcoming(appointment=appointment)
    location, _ = VisitLocation.objects.update_or_create(
        appointment=appointment,
        defaults={
            "state": state,
            "street_address": street_address,
            "emergency_contact_name": emergency_contact_name,
            "emergency_contact_phone": emergency_contact_phone,
        },
    )
    record_audit_event(
        actor=appointment.patient,
        action="visit_location.confirm",
        patient_id=appointment.patient_id,
        target_id=appointment.id,
    )
    publish_room_change(appointment=appointment)
    return location
