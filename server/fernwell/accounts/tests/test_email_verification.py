import pytest

from fernwell.accounts.tests.api_requests import (
    EMAIL,
    PASSWORD,
    create_user_with_password,
    obtain_code,
    read_last_code,
    sign_in,
    verify_code,
)
from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.core.tests.responses import get_error

pytestmark = pytest.mark.django_db

NEW_EMAIL = "maya.rivera@example.com"


@pytest.fixture
def unverified_client():
    return create_client(create_user_with_password(is_email_verified=False))


@pytest.fixture
def verified_client():
    return create_client(create_user_with_password())


def request_verification(client, email, **values):
    return client.post("/account/email/request", {"email": email, **values})


def submit_last_code(client, email):
    return client.post("/account/email/verify", {"email": email, "code": read_last_code()})


def verify_email(client, email, **values):
    request_verification(client, email, **values)
    return submit_last_code(client, email)


def test_code_verifies_the_current_address(unverified_client):
    assert verify_email(unverified_client, EMAIL).json()["isEmailVerified"] is True


def test_signed_in_verification_keeps_the_password(unverified_client):
    verify_email(unverified_client, EMAIL)

    assert sign_in().status_code == 200


def test_unverified_address_is_corrected_without_the_password(unverified_client):
    user = verify_email(unverified_client, NEW_EMAIL).json()

    assert (user["email"], user["isEmailVerified"]) == (NEW_EMAIL, True)


def test_correction_sends_nothing_to_the_unverified_address(
    unverified_client, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        verify_email(unverified_client, NEW_EMAIL)

    assert [message.to for message in mailoutbox] == [[NEW_EMAIL]]


def test_changing_a_verified_address_requires_the_password(verified_client):
    response = request_verification(verified_client, NEW_EMAIL)

    assert get_error(response) == (400, "incorrect_password")


def test_address_is_unchanged_until_the_code_is_entered(verified_client):
    request_verification(verified_client, NEW_EMAIL, currentPassword=PASSWORD)

    assert verified_client.get("/account").json()["email"] == EMAIL


def test_previous_verified_address_is_told_of_the_change(
    verified_client, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        verify_email(verified_client, NEW_EMAIL, currentPassword=PASSWORD)

    assert [message.to for message in mailoutbox] == [[NEW_EMAIL], [EMAIL]]


def test_taken_address_is_revealed_only_after_its_code(unverified_client):
    UserFactory(email=NEW_EMAIL)

    assert request_verification(unverified_client, NEW_EMAIL).status_code == 204
    assert get_error(submit_last_code(unverified_client, NEW_EMAIL)) == (409, "email_taken")


def test_sign_in_code_cannot_change_the_address(verified_client):
    obtain_code(email=NEW_EMAIL)

    assert get_error(submit_last_code(verified_client, NEW_EMAIL)) == (400, "incorrect_code")


def test_verification_code_cannot_sign_in(unverified_client):
    request_verification(unverified_client, EMAIL)

    assert get_error(verify_code(read_last_code())) == (400, "incorrect_code")


def test_verification_code_works_only_for_the_user_who_requested_it(verified_client):
    request_verification(create_client(UserFactory()), NEW_EMAIL)

    assert get_error(submit_last_code(verified_client, NEW_EMAIL)) == (400, "incorrect_code")
