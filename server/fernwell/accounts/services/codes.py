"""One-time codes that prove control of an email address.

A code is accepted only for the purpose that it was sent for, which is part of its hash.
"""

import logging
import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from fernwell.accounts.emails import send_code_email
from fernwell.accounts.errors import (
    EmailUnavailableError,
    ExpiredCodeError,
    IncorrectCodeError,
    TooManyCodesError,
)
from fernwell.accounts.models import EmailCode
from fernwell.core.rate_limits import RateLimit

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5
CODE_REQUEST_LIMIT = RateLimit(
    "code_request", max_attempts=5, window=timedelta(minutes=15), error_class=TooManyCodesError
)


@transaction.atomic
def send_code(*, email: str, purpose: str, language: str) -> None:
    """Replace the code of email. A failed delivery keeps the previous code and is not counted."""
    CODE_REQUEST_LIMIT.count_attempt(email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    EmailCode.objects.filter(email=email).delete()
    EmailCode.objects.create(
        email=email,
        code_hash=_hash_code(email=email, purpose=purpose, code=code),
        expires_at=timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    try:
        send_code_email(
            email=email, code=code, lifetime_minutes=CODE_LIFETIME_MINUTES, language=language
        )
    except OSError as error:  # SMTPException is a subclass.
        logger.exception("The mail server did not accept a code email.")
        raise EmailUnavailableError("The mail server did not accept the code email.") from error


def check_code(*, email: str, purpose: str, code: str) -> EmailCode:
    """Return the row that code matches without consuming it, or count a failure and raise."""
    # durable: an outer transaction would roll the count back when IncorrectCodeError is raised.
    with transaction.atomic(durable=True):
        usable_codes = EmailCode.objects.select_for_update().filter(
            expires_at__gt=timezone.now(), failed_attempt_count__lt=MAX_CODE_ATTEMPTS
        )
        email_code = usable_codes.filter(email=email).first()
        if email_code is None:
            raise ExpiredCodeError("email has no unused, unexpired code with attempts left.")
        code_hash = _hash_code(email=email, purpose=purpose, code=code)
        if constant_time_compare(code_hash, email_code.code_hash):
            return email_code
        email_code.failed_attempt_count += 1
        email_code.save(update_fields=["failed_attempt_count"])
    raise IncorrectCodeError("code does not match the newest code sent to email.")


def consume_code(*, email_code: EmailCode) -> None:
    row_count, _ = email_code.delete()
    if row_count == 0:
        raise ExpiredCodeError("A concurrent request used or replaced the code.")


def _hash_code(*, email: str, purpose: str, code: str) -> str:
    return salted_hmac("email_code", f"{purpose}:{email}:{code}", algorithm="sha256").hexdigest()
