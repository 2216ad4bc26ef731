import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory, PayerFactory
from fernwell.core.tests.responses import get_error
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.tests.factories import SlotFactory

pytestmark = pytest.mark.django_db


def fetch_matches(patient):
    return create_client(patient).get("/matches").json()


def test_matches_list_only_clinicians_who_take_the_payer():
    in_network_clinician = ClinicianFactory()
    ClinicianFactory(payers=[PayerFactory()])

    matches = fetch_matches(PatientFactory())

    assert [match["id"] for match in matches["results"]] == [str(in_network_clinician.id)]
    assert matches["emptyReason"] is None


@pytest.mark.parametrize(
    ("clinician_values", "expected_reason"),
    [
        ({"licensed_states": ["NJ"]}, "state"),
        ({"user__is_active": False}, "state"),
        ({"payers": []}, "payer"),
        ({"accepting_new": False}, "capacity"),
    ],
)
def test_empty_matches_name_the_cause(clinician_values, expected_reason):
    ClinicianFactory(**clinician_values)

    matches = fetch_matches(PatientFactory())

    assert (matches["results"], matches["emptyReason"]) == ([], expected_reason)


def test_unlisted_insurer_has_no_matches():
    ClinicianFactory(payers=[])
    patient = PatientFactory(insurance__payer=None, insurance__unlisted_payer_name="Acme Health")

    matches = fetch_matches(patient)

    assert (matches["emptyReason"], matches["payerName"]) == ("payer", "Acme Health")


@pytest.mark.parametrize(
    "patient_values", [{"profile": None}, {"insurance": None}, {"assessment__status": "draft"}]
)
def test_matches_need_finished_onboarding(patient_values):
    response = create_client(PatientFactory(**patient_values)).get("/matches")

    assert get_error(response) == (422, "onboarding_incomplete")


def test_clinician_cannot_list_matches():
    assert create_client(ClinicianFactory().user).get("/matches").status_code == 403


def test_query_count_does_not_grow_with_clinicians(django_assert_max_num_queries):
    client = create_client(PatientFactory())
    SlotFactory()
    with CaptureQueriesContext(connection) as single_match_queries:
        client.get("/matches")
    SlotFactory.create_batch(12)

    with django_assert_max_num_queries(len(single_match_queries)):
        client.get("/matches")
