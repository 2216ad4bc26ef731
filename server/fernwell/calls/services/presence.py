from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import DeviceSession, User
from fernwell.accounts.selectors import find_usable_session
from fernwell.calls.access import require_joinable
from fernwell.calls.errors import CallNotFoundError, LocationRequiredError
from fernwell.calls.models import CallPresence, VisitLocation
from fernwell.calls.selectors import find_peer_socket_id, get_live_presences
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.notifications.services import notify_user
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.selectors import get_visible_appointments
from fernwell.scheduling.services.locks import lock_appointment
from fernwell.scheduling.services.visits import record_patient_join, start_visit

LEASE_DURATION = timedelta(seconds=30)


@dataclass(frozen=True)
class CallEntry:
    peer_socket_id: str | None
    replaced_presence: CallPresence | None


@transaction.atomic
def enter_call(*, call_id: UUID, device_session: DeviceSession, socket_id: str) -> CallEntry:
    """Make socket_id its user's one socket in call_id, and start the visit if both are present."""
    user = device_session.user
    appointment = get_visible_appointments(user=user).filter(call_id=call_id).first()
    if appointment is None:
        raise CallNotFoundError(f"user_id={user.id} is not a participant of call_id={call_id}.")
    # The lock orders simultaneous entries, so the later one always sees the earlier one.
    appointment = lock_appointment(appointment=appointment)
    require_joinable(appointment=appointment)
    if user.id == appointment.patient_id:
        if not VisitLocation.objects.filter(appointment=appointment).exists():
            raise LocationRequiredError(f"appointment_id={appointment.id} has no location.")
        record_patient_join(appointment=appointment)

    own_presences = appointment.presences.filter(user=user)
    replaced_presence = own_presences.exclude(socket_id=socket_id).first()
    if replaced_presence:
        replaced_presence.delete()
    CallPresence.objects.update_or_create(
        socket_id=socket_id,
        defaults={
            "appointment": appointment,
            "user": user,
            "device_session_id": device_session.id,
            "expires_at": timezone.now() + LEASE_DURATION,
        },
    )

    peer_socket_id = find_peer_socket_id(socket_id=socket_id)
    if appointment.status == Appointment.Status.SCHEDULED:
        if peer_socket_id:
            start_visit(appointment=appointment)
        else:
            _notify_absent_peer(appointment=appointment, waiting_user=user)
    publish_room_change(appointment=appointment)
    return CallEntry(peer_socket_id=peer_socket_id, replaced_presence=replaced_presence)


def renew_presence(*, socket_id: str) -> bool:
    """Extend the lease of socket_id. Return False if it has none or its session is revoked.

    Raises the error of require_joinable once the visit has closed.
    """
    presences = get_live_presences().filter(socket_id=socket_id)
    presence = presences.select_related("appointment").first()
    if presence is None or find_usable_session(session_id=presence.device_session_id) is None:
        return False
    require_joinable(appointment=presence.appointment)
    return presences.update(expires_at=timezone.now() + LEASE_DURATION) == 1


def exit_call(*, socket_id: str) -> str | None:
    """Remove socket_id from its call and return the peer's socket. A replaced socket has none."""
    presences = CallPresence.objects.filter(socket_id=socket_id)
    presence = presences.select_related("appointment__clinician").first()
    peer_socket_id = find_peer_socket_id(socket_id=socket_id)
    row_count, _ = presences.delete()
    if presence is None or row_count == 0:
        return None
    publish_room_change(appointment=presence.appointment)
    return peer_socket_id


def publish_room_change(*, appointment: Appointment) -> None:
    user_ids = [appointment.patient_id, appointment.clinician.user_id]
    publish_changes(user_ids=user_ids, topics=[Topic.APPOINTMENTS])


def _notify_absent_peer(*, appointment: Appointment, waiting_user: User) -> None:
    is_patient = waiting_user.id == appointment.patient_id
    notify_user(
        user=appointment.clinician.user if is_patient else appointment.patient,
        kind=NotificationKind.PATIENT_WAITING if is_patient else NotificationKind.CLINICIAN_WAITING,
        target_id=appointment.id,
        deduplication_key=f"{appointment.id}:{appointment.start.timestamp()}",
    )
