import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory, PayerFactory
from fernwell.notifications.models import Notification
from fernwell.patients.selectors import get_mismatched_profiles
from fernwell.patients.tests.api_requests import put_insurance, put_profile
from fernwell.patients.tests.factories import PatientFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def assigned_patient():
    return PatientFactory(clinician=ClinicianFactory())


def fetch_onboarding(patient):
    return create_client(patient).get("/onboarding").json()


def count_mismatch_notifications():
    return Notification.objects.filter(kind="coverage_mismatch", is_withdrawn=False).count()


@pytest.mark.parametrize(
    ("patient_values", "expected_step"),
    [
        ({"assessment": None, "profile": None, "insurance": None}, "assessment"),
        ({"assessment__status": "draft", "profile": None, "insurance": None}, "assessment"),
        ({"profile": None, "insurance": None}, "details"),
        ({"insurance": None}, "insurance"),
        ({}, "matches"),
    ],
)
def test_step_is_the_first_unfinished_one(patient_values, expected_step):
    assert fetch_onboarding(PatientFactory(**patient_values))["step"] == expected_step


def test_assigned_patient_has_finished_onboarding(assigned_patient):
    assert fetch_onboarding(assigned_patient) == {
        "step": "complete",
        "assignedClinicianId": str(assigned_patient.profile.assigned_clinician_id),
        "coverageMismatch": None,
    }


def test_move_outside_the_clinicians_licenses_is_a_state_mismatch(assigned_patient):
    put_profile(assigned_patient, state="WY")

    assert fetch_onboarding(assigned_patient)["coverageMismatch"] == "state"


def test_payer_outside_the_clinicians_network_is_a_payer_mismatch(assigned_patient):
    put_insurance(assigned_patient, payerId=str(PayerFactory().id))

    assert fetch_onboarding(assigned_patient)["coverageMismatch"] == "payer"


def test_mismatch_notifies_the_patient_once(assigned_patient):
    put_insurance(assigned_patient, payerId=None, unlistedPayerName="Acme")
    put_insurance(assigned_patient, payerId=None, unlistedPayerName="Acme Health")

    assert count_mismatch_notifications() == 1


def test_corrected_state_withdraws_the_notification(assigned_patient):
    put_profile(assigned_patient, state="WY")
    put_profile(assigned_patient, state="NY")

    assert count_mismatch_notifications() == 0


@pytest.mark.usefixtures("assigned_patient")
def test_staff_see_only_assigned_patients_with_a_mismatch():
    mismatched_patient = PatientFactory(clinician=ClinicianFactory(payers=[]))
    PatientFactory(profile__state="WY")

    assert list(get_mismatched_profiles()) == [mismatched_patient.profile]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/onboarding"),
        ("PUT", "/profile"),
        ("PUT", "/health-history"),
        ("GET", "/assessment/questions"),
        ("PATCH", "/assessment"),
        ("POST", "/assessment/submit"),
        ("PUT", "/insurance"),
        ("PUT", "/insurance/card-front"),
        ("POST", "/pharmacies"),
    ],
)
def test_clinician_cannot_use_a_patient_route(method, path):
    assert create_client(ClinicianFactory().user).generic(method, path).status_code == 403
