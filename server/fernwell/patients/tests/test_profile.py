from datetime import timedelta

import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.audit.models import AuditEvent
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.models import TELEHEALTH_CONSENT_VERSION
from fernwell.patients.tests.api_requests import put_profile
from fernwell.patients.tests.factories import PatientFactory

pytestmark = pytest.mark.django_db


def test_profile_has_no_content_until_saved():
    assert create_client(UserFactory()).get("/profile").status_code == 204


def test_date_of_birth_survives_a_change_of_time_zone():
    patient = UserFactory()
    put_profile(patient, dob="1991-07-01", timeZone="Pacific/Honolulu")
    reopened_profile = create_client(patient).get("/profile").json()

    saved_profile = put_profile(patient, **{**reopened_profile, "timeZone": "Pacific/Guam"}).json()

    assert (reopened_profile["dob"], saved_profile["dob"]) == ("1991-07-01", "1991-07-01")
    assert saved_profile["timeZone"] == "Pacific/Guam"


@pytest.mark.parametrize(
    ("time_zone", "expected_status"), [("America/New_York", 200), ("Pacific/Honolulu", 400)]
)
def test_eighteenth_birthday_starts_in_the_patients_time_zone(
    time_machine, time_zone, expected_status
):
    time_machine.move_to("2027-07-01T06:00:00Z")

    response = put_profile(UserFactory(), dob="2009-07-01", timeZone=time_zone)

    assert response.status_code == expected_status


@pytest.mark.parametrize("phone", ["(518) 555-0142", "518.555.0142", "+1 518 555 0142"])
def test_phone_is_accepted_with_any_usual_punctuation(phone):
    assert put_profile(UserFactory(), phone=phone).json()["phone"] == "+15185550142"


def test_legal_name_keeps_its_accents_and_loses_extra_spaces():
    response = put_profile(UserFactory(), legalName=" Siobha\u0301n  D’Arcy-Núñez\n")

    assert response.json()["legalName"] == "Siobhán D’Arcy-Núñez"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("legalName", "...", "invalid_name"),
        ("dob", "2020-01-01", "under_age"),
        ("dob", "2999-01-01", "invalid_dob"),
        ("dob", "0991-07-01", "invalid_dob"),
        ("state", "ZZ", "invalid_choice"),
        ("phone", "555-0142", "invalid_phone"),
        ("timeZone", "Mars/Olympus", "invalid_time_zone"),
        ("telehealthConsent", False, "consent_required"),
    ],
)
def test_invalid_field_is_named_with_its_cause(time_machine, field, value, expected_code):
    time_machine.move_to("2027-01-11T12:00:00Z")

    response = put_profile(UserFactory(), **{field: value})

    assert (response.status_code, response.json()["fields"]) == (400, {field: [expected_code]})


def test_editing_details_keeps_the_time_of_consent(time_machine):
    time_machine.move_to("2027-01-11T12:00:00Z", tick=False)
    patient = UserFactory()
    put_profile(patient)
    time_machine.shift(timedelta(days=1))

    assert put_profile(patient, state="NJ").json()["consentedAt"] == "2027-01-11T12:00:00Z"


def test_consent_to_an_older_version_does_not_count():
    patient = PatientFactory(profile__consent_version="2020-01")

    assert create_client(patient).get("/profile").json()["telehealthConsent"] is False


def test_saving_details_records_consent_to_the_current_version():
    patient = PatientFactory(profile__consent_version="2020-01")

    assert put_profile(patient).json()["consentVersion"] == TELEHEALTH_CONSENT_VERSION


def test_patient_cannot_assign_a_clinician():
    response = put_profile(PatientFactory(), assignedClinicianId=str(ClinicianFactory().id))

    assert response.json()["assignedClinicianId"] is None


def test_saving_details_is_audited():
    patient = UserFactory()

    put_profile(patient)

    assert AuditEvent.objects.filter(action="profile.save", patient_id=patient.id).exists()
