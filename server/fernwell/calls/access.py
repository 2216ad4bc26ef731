"""Join-window checks and TURN credentials for a call."""

import base64
import hmac
from typing import TypedDict

from django.conf import settings
from django.utils import timezone

from fernwell.calls import errors
from fernwell.scheduling.models import Appointment

ERROR_BY_CLOSED_STATUS: dict[str, type[errors.BusinessRuleError]] = {
    Appointment.Status.COMPLETED: errors.VisitCompletedError,
    Appointment.Status.CANCELLED: errors.VisitCancelledError,
    Appointment.Status.NO_SHOW: errors.VisitMissedError,
}


class IceServer(TypedDict):
    urls: list[str]
    username: str
    credential: str


def require_upcoming(*, appointment: Appointment) -> None:
    if error_class := ERROR_BY_CLOSED_STATUS.get(appointment.status):
        raise error_class(f"The appointment has status={appointment.status}.")


def require_joinable(*, appointment: Appointment) -> None:
    """Raise the error that names why appointment's call cannot be entered now, if there is one."""
    require_upcoming(appointment=appointment)
    now = timezone.now()
    if now < appointment.join_opens_at:
        raise errors.JoinTooEarlyError(f"joinOpensAt={appointment.join_opens_at} is in the future.")
    if now > appointment.join_closes_at:
        raise errors.JoinTooLateError(f"joinClosesAt={appointment.join_closes_at} has passed.")


def build_ice_servers(*, appointment: Appointment) -> list[IceServer]:
    """Return credentials for coturn's use-auth-secret mode that expire at the rejoin limit."""
    if not settings.TURN_URLS or not settings.TURN_SECRET:
        return []
    username = f"{int(appointment.rejoin_closes_at.timestamp())}:{appointment.call_id}"
    digest = hmac.digest(settings.TURN_SECRET.encode(), username.encode(), "sha1")
    credential = base64.b64encode(digest).decode()
    return [{"urls": settings.TURN_URLS, "username": username, "credential": credential}]
