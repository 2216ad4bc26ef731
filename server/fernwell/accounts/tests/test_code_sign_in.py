from datetime import timedelta
from unittest.mock import patch

import pytest

from fernwell.accounts.models import User
from fernwell.accounts.tests.api_requests import (
    EMAIL,
    build_incorrect_code,
    create_user_with_password,
    obtain_code,
    refresh_tokens,
    sign_in,
    verify_code,
)
from fernwell.accounts.tests.factories import UserFactory
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.core.tests.responses import get_error

pytestmark = pytest.mark.django_db


def test_code_creates_a_verified_patient_without_a_password():
    user = verify_code(obtain_code()).json()["user"]

    assert (user["role"], user["isEmailVerified"], user["hasPassword"]) == ("patient", True, False)


def test_clinician_created_by_staff_signs_in_with_a_code():
    UserFactory(email=EMAIL, role=User.Role.CLINICIAN, is_email_verified=False)

    user = verify_code(obtain_code()).json()["user"]

    assert (user["role"], user["isEmailVerified"]) == ("clinician", True)


def test_code_keeps_the_password_of_a_verified_account():
    create_user_with_password()

    verify_code(obtain_code())

    assert sign_in().status_code == 200


def test_code_keeps_the_other_sessions_of_a_verified_account():
    create_user_with_password()
    other_session = sign_in().json()

    verify_code(obtain_code())

    assert refresh_tokens(other_session["refresh"]).status_code == 200


def test_deactivated_account_cannot_sign_in():
    UserFactory(email=EMAIL, is_active=False)

    assert get_error(verify_code(obtain_code())) == (422, "account_unavailable")


def test_code_is_accepted_with_spaces_and_a_dash():
    code = obtain_code()

    assert verify_code(f" {code[:3]} - {code[3:]}\n").status_code == 200


def test_code_keeps_its_leading_zeros():
    with patch("secrets.randbelow", return_value=42):
        assert obtain_code() == "000042"


def test_code_works_once():
    code = obtain_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "expired_code")


def test_code_works_only_for_its_own_address():
    code = obtain_code(email="other@example.com")

    assert verify_code(code).status_code == 400


def test_newer_code_replaces_the_older_one():
    with patch("secrets.randbelow", side_effect=[111111, 222222]):
        codes = [obtain_code(), obtain_code()]

    assert [verify_code(code).status_code for code in codes] == [400, 200]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(time_machine, elapsed_seconds, expected_status):
    time_machine.move_to("2030-01-07T09:00:00Z", tick=False)
    code = obtain_code()

    time_machine.shift(timedelta(seconds=elapsed_seconds))

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(failure_count, expected_status):
    code = obtain_code()
    for _ in range(failure_count):
        verify_code(build_incorrect_code(code))

    assert verify_code(code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_attempts_cannot_exceed_five():
    incorrect_code = build_incorrect_code(obtain_code())

    responses = run_concurrently([lambda: verify_code(incorrect_code)] * 10)

    assert [response.json()["code"] for response in responses].count("incorrect_code") == 5


@pytest.mark.django_db(transaction=True)
def test_one_of_several_concurrent_uses_of_a_code_succeeds():
    code = obtain_code()

    responses = run_concurrently([lambda: verify_code(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]
