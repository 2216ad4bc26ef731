"""Verifying, correcting and changing an address are one flow: a code sent to that address."""

from django.db import IntegrityError, transaction

from fernwell.accounts.emails import send_email_change_notice
from fernwell.accounts.errors import EmailTakenError
from fernwell.accounts.models import User
from fernwell.accounts.services.codes import check_code, consume_code, send_code
from fernwell.accounts.services.passwords import confirm_password
from fernwell.accounts.services.users import update_user


def request_verification_code(*, user: User, email: str, current_password: str) -> None:
    """Send a code to email. Only replacing a verified address needs current_password."""
    if user.is_email_verified and email != user.email:
        confirm_password(user=user, password=current_password)
    send_code(email=email, purpose=_build_purpose(user), language=user.language)


def verify_email(*, user: User, email: str, code: str) -> User:
    """Make email the user's verified address."""
    email_code = check_code(email=email, purpose=_build_purpose(user), code=code)
    previous_email = user.email
    with transaction.atomic():
        consume_code(email_code=email_code)
        if user.is_email_verified and email != previous_email:
            transaction.on_commit(
                lambda: send_email_change_notice(
                    previous_email=previous_email, language=user.language
                ),
                robust=True,
            )
        try:
            return update_user(user=user, email=email, is_email_verified=True)
        except IntegrityError as error:
            raise EmailTakenError("email belongs to another account.") from error


def _build_purpose(user: User) -> str:
    return f"verify_email:{user.id}"
