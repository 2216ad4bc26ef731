import pytest
from rest_framework.test import APIClient

from fernwell.accounts.tests.api_requests import (
    EMAIL,
    NEW_PASSWORD,
    build_incorrect_code,
    create_session_client,
    create_user_with_password,
    obtain_code,
    refresh_tokens,
    reset_password,
    sign_in,
)
from fernwell.core.tests.responses import get_error

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def user():
    return create_user_with_password()


def check_code(code):
    return APIClient().post("/auth/code/check", {"email": EMAIL, "code": code})


def test_reset_signs_in():
    session = reset_password(obtain_code()).json()

    assert create_session_client(session).get("/account").status_code == 200


def test_reset_replaces_the_password():
    reset_password(obtain_code())

    assert (sign_in().status_code, sign_in(password=NEW_PASSWORD).status_code) == (401, 200)


def test_reset_revokes_the_other_sessions():
    other_session = sign_in().json()

    reset_password(obtain_code())

    assert refresh_tokens(other_session["refresh"]).status_code == 401


def test_reset_clears_the_failed_password_count():
    for _ in range(10):
        sign_in(password="incorrect")

    reset_password(obtain_code())

    assert sign_in(password=NEW_PASSWORD).status_code == 200


def test_incorrect_code_keeps_the_password():
    reset_password(build_incorrect_code(obtain_code()))

    assert sign_in().status_code == 200


def test_unacceptable_password_does_not_consume_the_code():
    code = obtain_code()
    reset_password(code, password="short")

    assert reset_password(code).status_code == 200


def test_checking_a_code_does_not_consume_it():
    code = obtain_code()

    assert (check_code(code).status_code, reset_password(code).status_code) == (204, 200)


def test_failed_checks_count_as_attempts():
    code = obtain_code()
    for _ in range(5):
        check_code(build_incorrect_code(code))

    assert get_error(reset_password(code)) == (400, "expired_code")
