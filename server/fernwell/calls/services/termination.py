"""Ends calls from processes that hold no sockets: API workers, Celery and the staff console.

These messages may be lost. Each socket's next lease renewal then reaches the same result.
"""

import logging
from collections.abc import Iterable
from typing import Any
from uuid import UUID

import socketio
from django.conf import settings
from django.utils import timezone

from fernwell.calls.access import ERROR_BY_CLOSED_STATUS
from fernwell.calls.models import CallPresence
from fernwell.calls.services.presence import exit_call

SIGNALLING_CHANNEL = f"{settings.REDIS_PREFIX}:signalling"
# Unless given Logger objects, both libraries add a handler that bypasses RedactingFormatter.
SOCKETIO_LOGGERS = {
    "logger": logging.getLogger("socketio.server"),
    "engineio_logger": logging.getLogger("engineio.server"),
}

_publisher = socketio.Server(
    **SOCKETIO_LOGGERS,
    async_mode="threading",
    client_manager=socketio.RedisManager(
        settings.REDIS_URL,
        channel=SIGNALLING_CHANNEL,
        write_only=True,
        redis_options={"socket_timeout": 1},
    ),
)


def end_call(*, appointment_id: UUID, **_signal_arguments: Any) -> None:
    """Tell both participants why the call is over. Receives the appointment_closed signal."""
    presences = CallPresence.objects.filter(appointment_id=appointment_id)
    for socket_id, status in presences.values_list("socket_id", "appointment__status"):
        exit_call(socket_id=socket_id)
        _publisher.emit("end", {"reason": ERROR_BY_CLOSED_STATUS[status].code}, to=socket_id)


def disconnect_sessions(*, session_ids: Iterable[UUID], **_signal_arguments: Any) -> None:
    """Remove session_ids from their calls. Receives the sessions_revoked signal."""
    for presence in CallPresence.objects.filter(device_session_id__in=session_ids):
        _remove_socket(socket_id=presence.socket_id, reason="left")


def remove_expired_presences() -> None:
    """Announce the departures that a killed instance could not."""
    for presence in CallPresence.objects.filter(expires_at__lte=timezone.now()):
        _remove_socket(socket_id=presence.socket_id, reason="disconnected")


def _remove_socket(*, socket_id: str, reason: str) -> None:
    if peer_socket_id := exit_call(socket_id=socket_id):
        _publisher.emit("leave", {"reason": reason}, to=peer_socket_id)
    _publisher.disconnect(socket_id)
