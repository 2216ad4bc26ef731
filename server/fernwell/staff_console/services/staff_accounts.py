from datetime import timedelta
from math import ceil

from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django_otp import verify_token
from django_otp.plugins.otp_totp.models import TOTPDevice

from fernwell.accounts.errors import EmailTakenError, IncorrectCodeError, InvalidCredentialsError
from fernwell.accounts.models import User
from fernwell.accounts.services.users import deactivate_user, lock_user, update_user
from fernwell.audit.services import record_audit_event
from fernwell.core.errors import RateLimitedError
from fernwell.core.rate_limits import RateLimit

SIGN_IN_LIMIT = RateLimit("staff_sign_in", max_attempts=5, window=timedelta(minutes=15))


@transaction.atomic
def create_staff_account(*, email: str, password: str) -> User:
    user, is_created = User.objects.get_or_create(
        email=email,
        defaults={
            "role": User.Role.STAFF,
            "password": make_password(password),
            "is_email_verified": True,
        },
    )
    if not is_created:
        raise EmailTakenError(f"{email} already belongs to an account with role={user.role}.")
    record_audit_event(actor=None, action="staff.create", patient_id=None, target_id=user.id)
    return user


@transaction.atomic
def reset_staff_account(*, user: User, password: str) -> None:
    """Remove user's authenticator, replace their password and reactivate them.

    The new password ends every session, any of which could otherwise enroll an authenticator.
    """
    TOTPDevice.objects.filter(user=user).delete()
    update_user(user=user, password=make_password(password), is_active=True)
    SIGN_IN_LIMIT.reset_attempts(user.email)
    record_audit_event(actor=None, action="staff.reset", patient_id=None, target_id=user.id)


@transaction.atomic
def deactivate_staff_account(*, user: User) -> None:
    deactivate_user(user=user)
    record_audit_event(actor=None, action="staff.deactivate", patient_id=None, target_id=user.id)


def authenticate_staff(*, email: str, password: str) -> User:
    """Another role gets the same error as a wrong password, so its password is never confirmed."""
    SIGN_IN_LIMIT.count_attempt(email)
    user = authenticate(email=email, password=password)
    if user is None or user.role != User.Role.STAFF:
        raise InvalidCredentialsError("email and password do not match an active staff account.")
    SIGN_IN_LIMIT.reset_attempts(email)
    return user


@transaction.atomic
def get_or_create_authenticator(*, user: User) -> TOTPDevice:
    """Return user's only authenticator, which is unconfirmed until it has produced a code."""
    lock_user(user=user)
    authenticator, _ = TOTPDevice.objects.get_or_create(
        user=user, defaults={"name": "Authenticator app", "confirmed": False}
    )
    return authenticator


def verify_authenticator_code(*, authenticator: TOTPDevice, code: str) -> None:
    """Accept each code once. django-otp doubles the required delay after every wrong code."""
    is_allowed, details = authenticator.verify_is_allowed()
    if not is_allowed:
        delay_seconds = ceil((details["locked_until"] - timezone.now()).total_seconds())
        raise RateLimitedError("authenticator is throttled.", retry_after_seconds=delay_seconds)
    user = authenticator.user
    if verify_token(user, authenticator.persistent_id, code) is None:
        raise IncorrectCodeError("code does not match authenticator.")
    with transaction.atomic():
        if TOTPDevice.objects.filter(id=authenticator.id, confirmed=False).update(confirmed=True):
            record_audit_event(actor=user, action="staff.enroll", patient_id=None)
