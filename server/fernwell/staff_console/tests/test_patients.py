from datetime import date

import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.core.tests.pdfs import extract_pdf_text
from fernwell.patients.models import PatientProfile
from fernwell.patients.tests.factories import PatientFactory
from fernwell.prescriptions.tests.factories import RefillRequestFactory
from fernwell.scheduling.tests.factories import AppointmentFactory
from fernwell.staff_console.formats import build_list_url, build_record_url
from fernwell.staff_console.tests.clients import RecordPage

pytestmark = pytest.mark.django_db


@pytest.fixture
def previous_clinician():
    return ClinicianFactory()


@pytest.fixture
def patient(previous_clinician):
    return PatientFactory(clinician=previous_clinician, profile__allergies="Latex")


def submit_transfer(console, patient, clinician):
    return RecordPage(console, patient.profile).submit_action("transfer", clinician=clinician.id)


def list_profiles(console, **query):
    return list(console.get(build_list_url(PatientProfile, **query)).context["cl"].result_list)


def test_new_clinician_sees_the_chart_and_the_open_refill_after_a_transfer(console, patient):
    refill = RefillRequestFactory(medication__patient=patient)
    clinician = ClinicianFactory()

    submit_transfer(console, patient, clinician)

    client = create_client(clinician.user)
    assert "Latex" in client.get(f"/patients/{patient.id}/chart").text
    assert str(refill.id) in client.get("/refills/pending").text


def test_previous_clinician_gets_404_after_a_transfer(console, patient, previous_clinician):
    refill = RefillRequestFactory(medication__patient=patient)
    client = create_client(previous_clinician.user)
    paths = [f"/patients/{patient.id}/chart", f"/refills/{refill.id}"]
    assert [client.get(path).status_code for path in paths] == [200, 200]

    submit_transfer(console, patient, ClinicianFactory())

    assert [client.get(path).status_code for path in paths] == [404, 404]


def test_transfer_to_an_unlicensed_clinician_changes_nothing(console, patient, previous_clinician):
    submit_transfer(console, patient, ClinicianFactory(licensed_states=["CA"]))

    assert PatientProfile.objects.get(user=patient).assigned_clinician == previous_clinician


def test_transfer_during_a_visit_is_explained(console, patient, previous_clinician):
    AppointmentFactory(patient=patient, clinician=previous_clinician, status="in_progress")

    assert "The patient is in a visit" in submit_transfer(console, patient, ClinicianFactory()).text


def test_transfer_without_another_licensed_clinician_is_explained(console, patient):
    assert "No other clinician is licensed in New York" in RecordPage(console, patient.profile).text


def test_patient_summary_links_to_the_clinician(console, patient, previous_clinician):
    assert build_record_url(previous_clinician) in RecordPage(console, patient.profile).text


def test_out_of_network_clinician_is_labelled(console, patient):
    ClinicianFactory(name="Wei Chen", payers=[])

    assert "Dr. Wei Chen (doesn’t take Aetna)" in RecordPage(console, patient.profile).text


def test_staff_start_a_conversation(console, patient):
    RecordPage(console, patient.profile).submit_action("message", body="Please call us.")

    assert "Please call us." in create_client(patient).get(f"/threads/{patient.id}/messages").text


@pytest.mark.parametrize("is_confirmed", [True, False])
def test_account_is_deleted_only_with_confirmation(console, patient, is_confirmed):
    page = RecordPage(console, patient.profile)

    page.submit_action("delete-account", is_identity_confirmed=is_confirmed)

    patient.refresh_from_db()
    assert patient.is_active is not is_confirmed


def test_staff_download_the_record_for_a_patient(console, patient):
    page = RecordPage(console, patient.profile)

    response = page.submit_action("export", is_identity_confirmed=True)

    assert "Latex" in extract_pdf_text(response.content)


@pytest.mark.parametrize(
    "search",
    [
        "siobhan nunez",
        "darcy",
        " D'Arcy, Siobhán",
        "7/1/1991",
        "Jul 1, 1991",
        "(212) 555-0199",
        "SIO@example.com",
    ],
)
def test_search_finds_a_patient(console, patient, search):
    expected = PatientFactory(
        email="sio@example.com",
        profile__legal_name="Siobhán D’Arcy-Núñez",
        profile__dob=date(1991, 7, 1),
        profile__phone="+12125550199",
    )

    assert list_profiles(console, q=search) == [expected.profile]


def test_list_filters_by_clinician(console, patient, previous_clinician):
    PatientFactory(clinician=ClinicianFactory())

    assert list_profiles(console, clinician=previous_clinician.id) == [patient.profile]
