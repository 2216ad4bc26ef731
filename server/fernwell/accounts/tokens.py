from typing import NamedTuple

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from fernwell.accounts.errors import RefreshRefusedError
from fernwell.accounts.models import DeviceSession
from fernwell.accounts.selectors import find_usable_session

SESSION_CLAIM = "sid"
GENERATION_CLAIM = "gen"


class RefreshClaims(NamedTuple):
    session_id: str
    generation: int


def create_access_token(*, device_session: DeviceSession) -> str:
    token = AccessToken()
    token[SESSION_CLAIM] = str(device_session.id)
    return str(token)


def create_refresh_token(*, device_session: DeviceSession, generation: int) -> str:
    token = RefreshToken()
    token[SESSION_CLAIM] = str(device_session.id)
    token[GENERATION_CLAIM] = generation
    return str(token)


def decode_refresh_token(*, refresh_token: str) -> RefreshClaims:
    try:
        token = RefreshToken(refresh_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise RefreshRefusedError("refresh_token is malformed or expired.") from error
    return RefreshClaims(token[SESSION_CLAIM], token[GENERATION_CLAIM])


def find_device_session(*, access_token: str) -> DeviceSession | None:
    """Return the session of access_token with its user, or None if invalid, expired or revoked."""
    try:
        token = AccessToken(access_token)  # type: ignore[arg-type]
    except TokenError:
        return None
    return find_usable_session(session_id=token[SESSION_CLAIM])
