from uuid import UUID

from django.db.models import QuerySet

from fernwell.accounts.models import DeviceSession, User


def find_usable_session(*, session_id: str | UUID) -> DeviceSession | None:
    """Return the session with its user, or None if it is revoked or its user cannot use the API."""
    try:
        device_session = DeviceSession.objects.select_related("user").get(id=session_id)
    except DeviceSession.DoesNotExist:
        return None
    return device_session if device_session.user.can_use_api else None


def get_device_sessions(*, user: User) -> QuerySet[DeviceSession]:
    return user.device_sessions.order_by("-last_used_at")
