import pytest

from fernwell.accounts.models import User
from fernwell.accounts.tests.api_requests import (
    create_user_with_password,
    obtain_code,
    reset_password,
    sign_in,
    verify_code,
)
from fernwell.accounts.tests.clients import create_client
from fernwell.core.tests.responses import get_error

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def staff_member():
    return create_user_with_password(role=User.Role.STAFF, is_email_verified=False)


def test_api_does_not_confirm_a_staff_password():
    assert get_error(sign_in()) == (401, "invalid_credentials")


@pytest.mark.parametrize("submit_code", [verify_code, reset_password])
def test_code_gives_staff_no_tokens(submit_code):
    assert get_error(submit_code(obtain_code())) == (422, "account_unavailable")


@pytest.mark.parametrize("submit_code", [verify_code, reset_password])
def test_code_does_not_alter_a_staff_account(submit_code):
    expected_row = User.objects.values().get()

    submit_code(obtain_code())

    assert User.objects.values().get() == expected_row


def test_existing_session_of_a_staff_user_is_refused(staff_member):
    assert create_client(staff_member).get("/account").status_code == 401
