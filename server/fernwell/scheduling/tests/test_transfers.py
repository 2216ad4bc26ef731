import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.notifications.tests.queries import get_notification_kinds
from fernwell.scheduling import errors
from fernwell.scheduling.services.transfers import deactivate_clinician, transfer_patient
from fernwell.scheduling.services.visits import start_visit
from fernwell.scheduling.tests.scenarios import (
    book_visit,
    create_evaluated_patient,
    get_assigned_clinician,
)


def test_transfer_assigns_the_new_clinician(evaluation, staff_member):
    new_clinician = ClinicianFactory(accepting_new=False)

    transfer_patient(patient=evaluation.patient, clinician=new_clinician, actor=staff_member)

    assert get_assigned_clinician(evaluation.patient) == new_clinician


def test_transfer_cancels_visits_with_the_previous_clinician(evaluation, staff_member):
    transfer_patient(patient=evaluation.patient, clinician=ClinicianFactory(), actor=staff_member)

    evaluation.refresh_from_db()
    assert (evaluation.status, evaluation.cancellation_reason) == ("cancelled", "transfer")


def test_transfer_notifies_the_patient_and_the_new_clinician(clinician, staff_member):
    patient = create_evaluated_patient(ClinicianFactory())

    transfer_patient(patient=patient, clinician=clinician, actor=staff_member)

    assert get_notification_kinds(patient) == ["clinician_changed"]
    assert get_notification_kinds(clinician.user) == ["patient_assigned"]


def test_transferred_patient_continues_with_follow_ups(clinician, staff_member):
    patient = create_evaluated_patient(ClinicianFactory())

    transfer_patient(patient=patient, clinician=clinician, actor=staff_member)

    assert book_visit(clinician, "2027-02-08T13:00Z", patient).type == "follow_up"


@pytest.mark.parametrize("attributes", [{"licensed_states": ["NJ"]}, {"user__is_active": False}])
def test_transfer_needs_an_active_licensed_clinician(evaluation, staff_member, attributes):
    with pytest.raises(errors.ClinicianUnavailableError):
        transfer_patient(
            patient=evaluation.patient, clinician=ClinicianFactory(**attributes), actor=staff_member
        )


def test_transfer_is_refused_during_a_visit(evaluation, staff_member):
    start_visit(appointment=evaluation)

    with pytest.raises(errors.VisitInProgressError):
        transfer_patient(
            patient=evaluation.patient, clinician=ClinicianFactory(), actor=staff_member
        )


def test_clinician_with_patients_stays_active(clinician, evaluation, staff_member):
    with pytest.raises(errors.ClinicianHasPatientsError):
        deactivate_clinician(clinician=clinician, actor=staff_member)

    clinician.user.refresh_from_db()
    assert clinician.user.is_active


def test_deactivated_clinician_has_no_slots(clinician, staff_member):
    deactivate_clinician(clinician=clinician, actor=staff_member)

    assert not clinician.slots.exists()


def test_deactivated_clinician_is_signed_out(clinician, staff_member):
    client = create_client(clinician.user)

    deactivate_clinician(clinician=clinician, actor=staff_member)

    assert client.get("/weekly-hours").status_code == 401
