from datetime import timedelta

import pytest

from fernwell.accounts.models import User
from fernwell.accounts.tests.api_requests import (
    EMAIL,
    create_user_with_password,
    obtain_code,
    sign_in,
    verify_code,
)
from fernwell.accounts.tests.factories import UserFactory
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.core.tests.responses import get_error

pytestmark = pytest.mark.django_db


def fail_sign_in(attempt_count):
    for _ in range(attempt_count):
        sign_in(password="incorrect")


@pytest.mark.parametrize("role", [User.Role.PATIENT, User.Role.CLINICIAN])
def test_sign_in_returns_the_role(role):
    create_user_with_password(role=role)

    assert sign_in(email=" MAYA@example.com").json()["user"]["role"] == role


def test_sign_in_keeps_the_accounts_time_zone():
    create_user_with_password(time_zone="America/Denver")

    assert sign_in(timeZone="Europe/Paris").json()["user"]["timeZone"] == "America/Denver"


def test_incorrect_password_and_unknown_email_get_the_same_response():
    create_user_with_password()

    incorrect_password_response = sign_in(password="incorrect")

    assert get_error(incorrect_password_response) == (401, "invalid_credentials")
    assert sign_in(email="unknown@example.com").json() == incorrect_password_response.json()


def test_account_without_a_password_refuses_any_password():
    UserFactory(email=EMAIL)

    assert get_error(sign_in()) == (401, "invalid_credentials")


def test_deactivated_account_cannot_sign_in():
    create_user_with_password(is_active=False)

    assert get_error(sign_in()) == (422, "account_unavailable")


def test_correct_password_is_refused_after_ten_failures():
    create_user_with_password()
    fail_sign_in(10)

    assert get_error(sign_in()) == (429, "too_many_password_attempts")


def test_unknown_email_has_the_same_failure_limit():
    fail_sign_in(10)

    assert get_error(sign_in()) == (429, "too_many_password_attempts")


def test_code_still_works_after_ten_failures():
    create_user_with_password()
    fail_sign_in(10)

    assert verify_code(obtain_code()).status_code == 200


def test_password_works_again_after_fifteen_minutes(time_machine):
    time_machine.move_to("2030-01-07T09:00:00Z", tick=False)
    create_user_with_password()
    fail_sign_in(10)

    time_machine.shift(timedelta(minutes=15))

    assert sign_in().status_code == 200


def test_successful_sign_ins_are_not_limited():
    create_user_with_password()

    assert {sign_in().status_code for _ in range(12)} == {200}


@pytest.mark.django_db(transaction=True)
def test_concurrent_failures_cannot_exceed_the_limit():
    create_user_with_password()

    responses = run_concurrently([lambda: sign_in(password="incorrect")] * 14)

    assert [response.status_code for response in responses].count(401) == 10
