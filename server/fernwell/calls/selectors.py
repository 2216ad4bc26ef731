from datetime import datetime, timedelta
from typing import TypedDict

from django.db.models import Exists, F, OuterRef, QuerySet
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.calls.models import CallPresence, VisitLocation
from fernwell.scheduling.models import Appointment

CARE_TEAM_OFFER_DELAY = timedelta(minutes=10)


class VisitRoom(TypedDict):
    appointment: Appointment
    is_peer_present: bool
    care_team_offer_at: datetime | None
    location: VisitLocation | None


def get_live_presences() -> QuerySet[CallPresence]:
    return CallPresence.objects.filter(expires_at__gt=timezone.now())


def find_peer_socket_id(*, socket_id: str) -> str | None:
    """Return the other participant's socket, or None if socket_id is alone or not in a call."""
    presences = get_live_presences().filter(appointment__presences__socket_id=socket_id)
    return presences.exclude(socket_id=socket_id).values_list("socket_id", flat=True).first()


def annotate_call_state(*, appointments: QuerySet[Appointment]) -> QuerySet[Appointment]:
    """Add is_patient_waiting, and patient_state, which is None until the patient confirms it."""
    presences = get_live_presences().filter(appointment=OuterRef("id"))
    is_patient_present = Exists(presences.filter(user=OuterRef("patient")))
    is_clinician_present = Exists(presences.exclude(user=OuterRef("patient")))
    return appointments.annotate(
        is_patient_waiting=is_patient_present & ~is_clinician_present,
        patient_state=F("location__state"),
    )


def get_visit_room(*, appointment: Appointment, user: User) -> VisitRoom:
    """Return what user sees around the call. A clinician sees only a confirmed location."""
    location = VisitLocation.objects.filter(appointment=appointment).first()
    if location is None and user.id == appointment.patient_id:
        location = get_remembered_location(patient=appointment.patient)
    peer_presences = get_live_presences().filter(appointment=appointment).exclude(user=user)
    joined_at = appointment.patient_joined_at
    return {
        "appointment": appointment,
        "is_peer_present": peer_presences.exists(),
        "care_team_offer_at": joined_at + CARE_TEAM_OFFER_DELAY if joined_at else None,
        "location": location,
    }


def get_remembered_location(*, patient: User) -> VisitLocation:
    """Return the location that patient confirmed last, or an unsaved one in their home state."""
    return find_latest_location(patient=patient) or VisitLocation(state=patient.profile.state)


def find_latest_location(*, patient: User) -> VisitLocation | None:
    return VisitLocation.objects.filter(appointment__patient=patient).order_by("created_at").last()
