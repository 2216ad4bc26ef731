import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.tests.factories import AppointmentFactory

pytestmark = pytest.mark.django_db


def fetch_clinician(user, clinician):
    return create_client(user).get(f"/clinicians/{clinician.id}")


def test_patient_reads_an_in_network_clinician():
    body = fetch_clinician(PatientFactory(), ClinicianFactory(bio="I listen first.")).json()

    assert (body["bio"], body["isInNetwork"]) == ("I listen first.", True)


def test_detail_states_the_booking_terms():
    body = fetch_clinician(PatientFactory(), ClinicianFactory()).json()

    assert body["bookingTerms"] == {
        "visitType": "evaluation",
        "scheduledEvaluationId": None,
        "joinLeadMin": 10,
        "changeNoticeMin": 24 * 60,
    }


def test_booking_terms_name_a_scheduled_evaluation():
    evaluation = AppointmentFactory(type="evaluation")

    body = fetch_clinician(evaluation.patient, evaluation.clinician).json()

    assert body["bookingTerms"]["scheduledEvaluationId"] == str(evaluation.id)


def test_out_of_network_clinician_is_not_found():
    assert fetch_clinician(PatientFactory(), ClinicianFactory(payers=[])).status_code == 404


def test_assigned_clinician_stays_readable_with_an_unlisted_insurer():
    clinician = ClinicianFactory()
    patient = PatientFactory(
        clinician=clinician, insurance__payer=None, insurance__unlisted_payer_name="Acme Health"
    )

    assert fetch_clinician(patient, clinician).json()["isInNetwork"] is False


def test_assigned_clinician_stays_in_network_outside_their_licensed_states():
    clinician = ClinicianFactory(licensed_states=["WY"])

    body = fetch_clinician(PatientFactory(clinician=clinician), clinician).json()

    assert body["isInNetwork"] is True


def test_clinician_cannot_read_the_detail():
    clinician = ClinicianFactory()

    assert fetch_clinician(clinician.user, clinician).status_code == 403
