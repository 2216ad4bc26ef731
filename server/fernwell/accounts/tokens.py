from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from fernwell.accounts.models import DeviceSession

SESSION_CLAIM = "sid"


def create_access_token(*, device_session: DeviceSession) -> str:
    token = AccessToken()
    token[SESSION_CLAIM] = str(device_session.id)
    return str(token)


def find_device_session(*, access_token: str) -> DeviceSession | None:
    """Return the session of access_token with its user, or None if invalid, expired or revoked."""
    try:
        token = AccessToken(access_token)  # type: ignore[arg-type]
    except TokenError:
        return None
    sessions = DeviceSession.objects.select_related("user")
    return sessions.filter(id=token[SESSION_CLAIM], user__is_active=True).first()
