import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.core.tests.responses import get_error
from fernwell.patients.tests.factories import PatientFactory
from fernwell.prescriptions.tests.api_requests import post_medication
from fernwell.prescriptions.tests.factories import add_preferred_pharmacy

pytestmark = pytest.mark.django_db

LORAZEPAM = {"name": "Lorazepam", "deaSchedule": "IV"}


@pytest.fixture
def patient():
    patient = PatientFactory(clinician=ClinicianFactory())
    add_preferred_pharmacy(patient)
    return patient


def test_formulary_lists_drugs_with_their_schedules():
    drugs = create_client(ClinicianFactory().user).get("/formulary").json()["drugs"]

    schedules = {drug["name"]: drug["deaSchedule"] for drug in drugs}
    assert len(schedules) == 25
    assert (schedules["Sertraline"], schedules["Lisdexamfetamine"]) == ("none", "II")


def test_listed_drug_gets_its_label_in_any_letter_case(patient):
    medication = post_medication(patient, name=" sertraline ").json()

    assert medication["name"] == "Sertraline"
    assert medication["labelUrl"].endswith("setid=fda754f6-d0f3-4dce-a17a-927d64f912f7")


def test_typed_drug_has_no_label(patient):
    medication = post_medication(patient, name="Prazosin").json()

    assert (medication["labelTitle"], medication["labelUrl"]) == (None, None)


def test_typed_drug_must_state_its_schedule(patient):
    response = post_medication(patient, name="Prazosin", deaSchedule="")

    assert response.json()["fields"] == {"deaSchedule": ["invalid_choice"]}


@pytest.mark.parametrize(
    "name", ["Lorazepam", "clonazepam ODT", "Adderall", "VYVANSE chewable", "Ativan", "Xanax XR"]
)
def test_known_controlled_drug_cannot_be_declared_uncontrolled(patient, name):
    response = post_medication(patient, name=name, deaSchedule="none")

    assert get_error(response) == (422, "dea_schedule_mismatch")


@pytest.mark.parametrize(
    ("schedule", "refills_left", "expected_status_code"),
    [("II", 0, 201), ("II", 1, 422), ("III", 6, 422), ("IV", 5, 201), ("IV", 6, 422)],
)
def test_schedule_limits_refills(patient, schedule, refills_left, expected_status_code):
    response = post_medication(
        patient, name="Unlisted", deaSchedule=schedule, refillsLeft=refills_left
    )

    assert response.status_code == expected_status_code


@pytest.mark.parametrize("dose", ["37.5mg", " 37.5   mg ", "37.5\u00a0mg"])
def test_dose_is_stored_with_one_space_before_its_unit(patient, dose):
    assert post_medication(patient, dose=dose).json()["dose"] == "37.5 mg"


@pytest.mark.parametrize(("dose", "expected"), [(".5mg", "0.5 mg"), ("1/.5 mg", "1/0.5 mg")])
def test_dose_below_one_gets_a_leading_zero(patient, dose, expected):
    assert post_medication(patient, dose=dose).json()["dose"] == expected


def test_dose_requires_a_unit(patient):
    assert post_medication(patient, dose="50").json()["fields"] == {"dose": ["missing_unit"]}


def test_repeated_start_is_refused(patient):
    post_medication(patient)

    assert get_error(post_medication(patient)) == (409, "medication_already_active")


def test_start_creates_no_order_by_default(patient):
    assert post_medication(patient).json()["latestRefill"] is None


def test_sending_creates_approved_request_to_preferred_pharmacy(patient):
    order = post_medication(patient, sendToPharmacy=True).json()["latestRefill"]

    assert (order["status"], order["pharmacyName"]) == ("approved", "Elm Street Pharmacy")


def test_first_fill_uses_no_refill(patient):
    medication = post_medication(patient, refillsLeft=2, sendToPharmacy=True).json()

    assert medication["refillsLeft"] == 2


def test_sending_without_pharmacy_saves_nothing():
    patient = PatientFactory(clinician=ClinicianFactory())

    response = post_medication(patient, sendToPharmacy=True)

    assert get_error(response) == (422, "pharmacy_missing")
    assert not patient.medications.exists()


def test_sending_controlled_medication_requires_confirmation(patient):
    response = post_medication(patient, **LORAZEPAM, sendToPharmacy=True)

    assert get_error(response) == (422, "external_send_required")


def test_confirmed_controlled_medication_is_sent(patient):
    response = post_medication(patient, **LORAZEPAM, sendToPharmacy=True, isSentExternally=True)

    assert response.json()["latestRefill"]["status"] == "sent"
