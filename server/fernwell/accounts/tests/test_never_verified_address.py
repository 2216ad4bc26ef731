import pytest

from fernwell.accounts.tests.api_requests import (
    EMAIL,
    build_incorrect_code,
    create_session_client,
    obtain_code,
    reset_password,
    sign_in,
    sign_up,
    verify_code,
)
from fernwell.accounts.tests.clients import create_client
from fernwell.core.tests.responses import get_error
from fernwell.patients.models import Assessment
from fernwell.patients.tests.factories import PatientFactory

pytestmark = pytest.mark.django_db

INCORRECT_DOB = "1950-01-01"


@pytest.fixture
def patient():
    return PatientFactory(email=EMAIL, is_email_verified=False)


def test_code_sign_in_clears_the_registrants_password():
    sign_up()

    verify_code(obtain_code())

    assert get_error(sign_in()) == (401, "invalid_credentials")


def test_code_sign_in_revokes_the_registrants_session():
    registrant_client = create_session_client(sign_up().json())

    verify_code(obtain_code())

    assert registrant_client.get("/account").status_code == 401


def test_assessment_is_discarded_if_there_is_no_profile():
    Assessment.objects.create(patient_id=sign_up().json()["user"]["id"])

    verify_code(obtain_code())

    assert not Assessment.objects.exists()


def test_dob_is_required_if_there_is_a_profile(patient):
    assert get_error(verify_code(obtain_code())) == (422, "dob_required")


def test_password_reset_requires_the_dob_too(patient):
    assert get_error(reset_password(obtain_code())) == (422, "dob_required")


def test_incorrect_code_does_not_reveal_the_profile(patient):
    response = verify_code(build_incorrect_code(obtain_code()))

    assert get_error(response) == (400, "incorrect_code")


def test_same_code_works_once_the_dob_is_added(patient):
    code = obtain_code()
    verify_code(code)

    response = verify_code(code, dob=patient.profile.dob)

    assert response.json()["user"]["isEmailVerified"] is True


def test_assessment_is_kept_if_the_dob_matches(patient):
    verify_code(obtain_code(), dob=patient.profile.dob)

    assert Assessment.objects.filter(patient=patient).exists()


def test_incorrect_dob_is_refused(patient):
    assert get_error(verify_code(obtain_code(), dob=INCORRECT_DOB)) == (400, "incorrect_dob")


def test_incorrect_dob_leaves_the_registrant_signed_in(patient):
    registrant_client = create_client(patient)

    verify_code(obtain_code(), dob=INCORRECT_DOB)

    assert registrant_client.get("/account").status_code == 200


def test_new_code_gives_no_further_dob_attempts(patient):
    code = obtain_code()
    for _ in range(5):
        verify_code(code, dob=INCORRECT_DOB)

    response = verify_code(obtain_code(), dob=patient.profile.dob)

    assert get_error(response) == (429, "too_many_dob_attempts")


def test_verified_account_needs_no_dob():
    PatientFactory(email=EMAIL)

    assert verify_code(obtain_code()).status_code == 200
