from datetime import UTC, datetime

import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory, build_answers
from fernwell.scheduling.tests.factories import SlotFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-01-11T12:00:00Z")


def fetch_reasons(*, time_zone="America/New_York", **answers):
    patient = PatientFactory(time_zone=time_zone, assessment__answers=build_answers(**answers))
    return create_client(patient).get("/matches").json()["results"][0]["reasons"]


def test_reasons_are_the_answers_that_the_clinician_satisfies():
    ClinicianFactory(specialties=["sleep", "focus"], languages=["en", "es"], gender="female")

    reasons = fetch_reasons(concerns=["anxiety", "sleep"], language=["es"], gender=["female"])

    assert reasons == {
        "specialties": ["sleep"],
        "languages": ["es"],
        "isPreferredGender": True,
        "times": [],
    }


@pytest.mark.parametrize(
    ("time_zone", "expected_times"),
    [("America/Los_Angeles", ["morning"]), ("America/New_York", ["afternoon"])],
)
def test_open_times_are_in_the_patients_time_zone(time_zone, expected_times):
    SlotFactory(start=datetime(2027, 1, 12, 18, tzinfo=UTC))

    reasons = fetch_reasons(time_zone=time_zone, times=["morning", "afternoon", "evening"])

    assert reasons["times"] == expected_times


def test_open_times_ignore_days_that_the_patient_did_not_choose():
    saturday_morning = datetime(2027, 1, 16, 15, tzinfo=UTC)
    SlotFactory(start=saturday_morning)

    assert fetch_reasons(days=["weekdays"], times=["morning"])["times"] == []
