from datetime import date, timedelta

from django.contrib.auth.hashers import make_password
from django.db import transaction

from fernwell.accounts.errors import DobRequiredError, IncorrectDobError, TooManyDobAttemptsError
from fernwell.accounts.models import EmailCode, User
from fernwell.accounts.services.codes import check_code, consume_code, send_code
from fernwell.accounts.services.passwords import set_password
from fernwell.accounts.services.sessions import (
    Device,
    Session,
    require_api_access,
    revoke_sessions,
    start_session,
)
from fernwell.accounts.services.users import update_user
from fernwell.core.rate_limits import RateLimit

SIGN_IN_PURPOSE = "sign_in"
DOB_ATTEMPT_LIMIT = RateLimit(
    "dob_attempt", max_attempts=5, window=timedelta(days=1), error_class=TooManyDobAttemptsError
)


def request_sign_in_code(*, email: str, language: str) -> None:
    """Send a code without looking the account up, so the response cannot reveal one."""
    send_code(email=email, purpose=SIGN_IN_PURPOSE, language=language)


def check_sign_in_code(*, email: str, code: str, dob: date | None) -> EmailCode:
    """Raise unless code, with dob where it is required, allows a sign-in. code stays usable."""
    email_code = check_code(email=email, purpose=SIGN_IN_PURPOSE, code=code)
    if user := User.objects.filter(email=email).first():
        require_api_access(user=user)
        _check_dob(user=user, dob=dob)
    return email_code


def sign_in_with_code(*, email: str, code: str, dob: date | None, device: Device) -> Session:
    email_code = check_sign_in_code(email=email, code=code, dob=dob)
    with transaction.atomic():
        user = _redeem_code(email_code=email_code, device=device)
        return start_session(user=user, device_name=device.name)


def reset_password(
    *, email: str, code: str, dob: date | None, password: str, device: Device
) -> Session:
    email_code = check_sign_in_code(email=email, code=code, dob=dob)
    with transaction.atomic():
        user = _redeem_code(email_code=email_code, device=device)
        set_password(user=user, password=password)
        revoke_sessions(user=user)
        return start_session(user=user, device_name=device.name)


def _check_dob(*, user: User, dob: date | None) -> None:
    """A never-verified address can be a typo, and its owner must not reach the patient's chart."""
    if user.is_email_verified or not hasattr(user, "profile"):
        return
    if dob is None:
        raise DobRequiredError("dob is required because the account's email was never verified.")
    DOB_ATTEMPT_LIMIT.count_attempt(str(user.id))
    if dob != user.profile.dob:
        raise IncorrectDobError("dob does not match the profile.")
    DOB_ATTEMPT_LIMIT.reset_attempts(str(user.id))


def _redeem_code(*, email_code: EmailCode, device: Device) -> User:
    """Consume email_code and return the user of its address, verified and created if missing."""
    consume_code(email_code=email_code)
    user, _ = User.objects.select_for_update().get_or_create(
        email=email_code.email,
        defaults={
            "role": User.Role.PATIENT,
            "is_email_verified": True,
            "password": make_password(None),
            "language": device.language,
            "time_zone": device.time_zone,
        },
    )
    if not user.is_email_verified:
        _claim_unverified_account(user=user)
    return user


def _claim_unverified_account(*, user: User) -> None:
    """Remove the registrant's access, and their answers unless a dob identified them."""
    update_user(user=user, is_email_verified=True, password=make_password(None))
    revoke_sessions(user=user)
    if hasattr(user, "assessment") and not hasattr(user, "profile"):
        user.assessment.delete()
