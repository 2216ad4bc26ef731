import pytest

from fernwell.accounts.models import User
from fernwell.accounts.tests.api_requests import EMAIL, create_session_client, sign_in, sign_up
from fernwell.accounts.tests.factories import UserFactory
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.core.tests.responses import get_error

pytestmark = pytest.mark.django_db


def test_sign_up_signs_in_an_unverified_patient():
    session = sign_up(language="es", timeZone="America/Chicago").json()

    assert create_session_client(session).get("/account").json() == {
        "id": session["user"]["id"],
        "email": EMAIL,
        "role": "patient",
        "isEmailVerified": False,
        "hasPassword": True,
        "language": "es",
        "timeZone": "America/Chicago",
    }


def test_sign_up_ignores_a_requested_role():
    assert sign_up(role="clinician").json()["user"]["role"] == "patient"


def test_sign_up_sends_no_email(mailoutbox):
    sign_up()

    assert mailoutbox == []


def test_email_is_trimmed_and_lowercased():
    assert sign_up(email="  Maya@Example.COM ").json()["user"]["email"] == EMAIL


def test_email_that_differs_only_by_case_is_taken():
    UserFactory(email=EMAIL)

    assert get_error(sign_up(email=EMAIL.upper())) == (409, "email_taken")


@pytest.mark.parametrize("email", ["maya", "maya@", "maya@exämple.com", '"ma\x01ya"@example.com'])
def test_undeliverable_email_is_invalid(email):
    assert sign_up(email=email).json()["fields"] == {"email": ["invalid_email"]}


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [
        ("x7!kq", "password_too_short"),
        ("password123", "password_too_common"),
        ("83920174655", "password_entirely_numeric"),
        ("x7!kq" * 26, "max_length"),
    ],
)
def test_unacceptable_password_names_its_cause(password, expected_code):
    assert sign_up(password=password).json()["fields"] == {"password": [expected_code]}


def test_spaces_around_a_password_are_part_of_it():
    sign_up(password=" quiet harbor ")

    assert sign_in(password="quiet harbor").status_code == 401


def test_unknown_device_time_zone_falls_back_to_the_default():
    assert sign_up(timeZone="GMT+05:30").json()["user"]["timeZone"] == "America/New_York"


@pytest.mark.django_db(transaction=True)
def test_concurrent_sign_ups_create_one_account():
    responses = run_concurrently([sign_up] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert User.objects.count() == 1
