from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest

from fernwell.accounts.models import EmailCode, User
from fernwell.accounts.tests.api_requests import EMAIL, obtain_code, request_code, verify_code
from fernwell.accounts.tests.factories import UserFactory
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.core.tests.responses import get_error

pytestmark = pytest.mark.django_db


def simulate_mail_outage():
    return patch("fernwell.accounts.emails.send_mail", side_effect=SMTPServerDisconnected)


def test_response_is_the_same_with_and_without_an_account(mailoutbox):
    emails = [UserFactory().email, "unknown@example.com"]

    assert [request_code(email=email).status_code for email in emails] == [204, 204]
    assert [message.to[0] for message in mailoutbox] == emails


def test_requesting_a_code_creates_no_account():
    request_code()

    assert not User.objects.exists()


def test_code_email_uses_the_requested_language(mailoutbox):
    request_code(language="es")

    assert mailoutbox[0].subject == "Tu código de Fernwell"


def test_code_hash_depends_on_the_secret_key(settings):
    code = obtain_code()

    settings.SECRET_KEY = "another-key"

    assert get_error(verify_code(code)) == (400, "incorrect_code")


def test_code_is_not_stored_as_plain_text():
    code = obtain_code()

    assert code not in EmailCode.objects.values_list().get()


def test_sixth_request_in_fifteen_minutes_is_429_with_retry_after():
    for _ in range(5):
        request_code()

    response = request_code(email=EMAIL.upper())

    assert get_error(response) == (429, "too_many_codes")
    assert 0 < int(response["Retry-After"]) <= 15 * 60


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_cannot_exceed_the_limit(mailoutbox):
    run_concurrently([request_code] * 8)

    assert len(mailoutbox) == 5


def test_mail_outage_is_503():
    with simulate_mail_outage():
        assert get_error(request_code()) == (503, "email_unavailable")


def test_mail_outage_keeps_the_previous_code():
    code = obtain_code()
    with simulate_mail_outage():
        request_code()

    assert verify_code(code).status_code == 200


def test_mail_outage_does_not_use_up_the_limit():
    with simulate_mail_outage():
        for _ in range(5):
            request_code()

    assert request_code().status_code == 204
