from dataclasses import dataclass
from typing import TypedDict

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from fernwell.accounts.errors import AccountUnavailableError, RefreshRefusedError
from fernwell.accounts.models import DeviceSession, User
from fernwell.accounts.selectors import find_usable_session
from fernwell.accounts.signals import sessions_revoked
from fernwell.accounts.tokens import create_access_token, create_refresh_token, decode_refresh_token


@dataclass(frozen=True)
class Device:
    """Device fields sent at sign-in. language and time_zone apply to a new account only."""

    name: str
    language: str
    time_zone: str


class TokenPair(TypedDict):
    access: str
    refresh: str


class Session(TokenPair):
    user: User


def start_session(*, user: User, device_name: str = "") -> Session:
    require_api_access(user=user)
    device_session = DeviceSession.objects.create(user=user, device_name=device_name)
    return {**_create_token_pair(device_session=device_session, generation=0), "user": user}


def require_api_access(*, user: User) -> None:
    if not user.can_use_api:
        raise AccountUnavailableError("The account is deactivated or has role=staff.")


def refresh_session(*, refresh_token: str) -> TokenPair:
    """Issue the next generation of tokens, or raise RefreshRefusedError.

    refresh_token stays valid until a later generation is used, so a concurrent request or a
    retry after a lost response succeeds too.
    """
    session_id, generation = decode_refresh_token(refresh_token=refresh_token)
    device_session = find_usable_session(session_id=session_id)
    if device_session is None:
        raise RefreshRefusedError(f"session_id={session_id} is revoked.")

    row_count = DeviceSession.objects.filter(
        id=session_id, refresh_generation__lte=generation
    ).update(refresh_generation=generation, last_used_at=timezone.now())
    if row_count == 0:
        raise RefreshRefusedError(f"A successor of generation={generation} has been used.")
    return _create_token_pair(device_session=device_session, generation=generation + 1)


def revoke_session(*, device_session: DeviceSession) -> None:
    _delete_sessions(DeviceSession.objects.filter(id=device_session.id))


def revoke_other_sessions(*, device_session: DeviceSession) -> None:
    _delete_sessions(device_session.user.device_sessions.exclude(id=device_session.id))


def revoke_sessions(*, user: User) -> None:
    _delete_sessions(user.device_sessions.all())


def _delete_sessions(device_sessions: QuerySet[DeviceSession]) -> None:
    session_ids = list(device_sessions.values_list("id", flat=True))
    if not session_ids:
        return
    DeviceSession.objects.filter(id__in=session_ids).delete()
    transaction.on_commit(
        lambda: sessions_revoked.send_robust(sender=DeviceSession, session_ids=session_ids)
    )


def _create_token_pair(*, device_session: DeviceSession, generation: int) -> TokenPair:
    return {
        "access": create_access_token(device_session=device_session),
        "refresh": create_refresh_token(device_session=device_session, generation=generation),
    }
