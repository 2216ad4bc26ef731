from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction

from fernwell.accounts.errors import (
    EmailTakenError,
    IncorrectPasswordError,
    InvalidCredentialsError,
    TooManyPasswordAttemptsError,
)
from fernwell.accounts.models import DeviceSession, User
from fernwell.accounts.services.sessions import (
    Device,
    Session,
    revoke_other_sessions,
    start_session,
)
from fernwell.accounts.services.users import update_user
from fernwell.core.rate_limits import RateLimit

PASSWORD_FAILURE_LIMIT = RateLimit(
    "password_failure",
    max_attempts=10,
    window=timedelta(minutes=15),
    error_class=TooManyPasswordAttemptsError,
)


@transaction.atomic
def sign_up(*, email: str, password: str, device: Device) -> Session:
    try:
        user = User.objects.create(
            role=User.Role.PATIENT,
            email=email,
            password=make_password(password),
            language=device.language,
            time_zone=device.time_zone,
        )
    except IntegrityError as error:
        raise EmailTakenError("email belongs to an existing account.") from error
    return start_session(user=user, device_name=device.name)


def sign_in_with_password(*, email: str, password: str, device: Device) -> Session:
    app_users = User.objects.exclude(role=User.Role.STAFF)
    # An unsaved user fails the check in the same time, and under the same limit, as a real one.
    user = app_users.filter(email=email).first() or User(email=email)
    if not _check_password(user=user, password=password):
        raise InvalidCredentialsError("email and password do not match an account.")

    with transaction.atomic():
        # Without the lock, this session could outlive a concurrent change of the password.
        if not app_users.select_for_update().filter(id=user.id, password=user.password).exists():
            raise InvalidCredentialsError("The password changed during the request.")
        return start_session(user=user, device_name=device.name)


def confirm_password(*, user: User, password: str) -> None:
    """Guard a sensitive change. An account that signs in only by code has nothing to confirm."""
    if user.has_password and not _check_password(user=user, password=password):
        raise IncorrectPasswordError("currentPassword does not match the account's password.")


def change_password(
    *, device_session: DeviceSession, current_password: str, new_password: str
) -> User:
    user = device_session.user
    confirm_password(user=user, password=current_password)
    with transaction.atomic():
        set_password(user=user, password=new_password)
        revoke_other_sessions(device_session=device_session)
    return user


def set_password(*, user: User, password: str) -> None:
    update_user(user=user, password=make_password(password))
    PASSWORD_FAILURE_LIMIT.reset_attempts(user.email)


def _check_password(*, user: User, password: str) -> bool:
    # Counted before the check, so that concurrent attempts cannot exceed the limit.
    # durable: an outer transaction would roll the count back when the caller raises.
    with transaction.atomic(durable=True):
        PASSWORD_FAILURE_LIMIT.count_attempt(user.email)
    is_correct = user.check_password(password)
    if is_correct:
        PASSWORD_FAILURE_LIMIT.reset_attempts(user.email)
    return is_correct
