import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.audit.models import AuditEvent
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.core.tests.responses import get_error
from fernwell.notifications.tests.queries import get_notification_kinds
from fernwell.patients.models import Insurance
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.models import VisitType
from fernwell.scheduling.services.holds import hold_slot
from fernwell.scheduling.services.visits import start_visit
from fernwell.scheduling.tests.factories import SlotFactory
from fernwell.scheduling.tests.scenarios import (
    create_evaluated_patient,
    get_assigned_clinician,
    get_slot,
)

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("clock")]


def post_booking(patient, slot):
    return create_client(patient).post("/appointments", {"slotId": slot.id})


def test_booking_returns_the_instants_that_the_app_needs(clinician):
    response = post_booking(PatientFactory(), get_slot(clinician, "2027-02-08T10:00Z"))

    expected_fields = {
        "type": "evaluation",
        "status": "scheduled",
        "start": "2027-02-08T10:00:00Z",
        "end": "2027-02-08T11:00:00Z",
        "changeDeadline": "2027-02-07T10:00:00Z",
        "joinOpensAt": "2027-02-08T09:50:00Z",
        "joinClosesAt": "2027-02-08T10:30:00Z",
        "noShowOpensAt": "2027-02-08T10:15:00Z",
    }
    assert response.json().items() >= expected_fields.items()


def test_booking_an_evaluation_assigns_the_clinician(evaluation):
    assert get_assigned_clinician(evaluation.patient) == evaluation.clinician


def test_booking_notifies_only_the_other_participant(evaluation):
    assert get_notification_kinds(evaluation.clinician.user) == ["visit_booked"]
    assert get_notification_kinds(evaluation.patient) == []


def test_booking_is_audited(evaluation):
    event = AuditEvent.objects.get(target_id=evaluation.id)

    assert (event.action, event.actor_id) == ("appointment.book", evaluation.patient_id)


def test_repeating_hold_and_booking_returns_the_same_appointment(evaluation):
    hold_response = create_client(evaluation.patient).post(f"/slots/{evaluation.slot_id}/hold")
    booking_response = post_booking(evaluation.patient, evaluation.slot)

    assert hold_response.status_code == 200
    assert booking_response.json()["id"] == str(evaluation.id)


def test_patient_books_their_own_held_slot():
    slot = hold_slot(slot=SlotFactory(), patient=PatientFactory())

    assert post_booking(slot.held_by, slot).status_code == 201


def test_slot_held_by_another_patient_is_taken():
    slot = hold_slot(slot=SlotFactory(), patient=PatientFactory())

    assert get_error(post_booking(PatientFactory(), slot)) == (409, "slot_taken")


def test_booked_slot_is_taken(evaluation):
    assert get_error(post_booking(PatientFactory(), evaluation.slot)) == (409, "slot_taken")


def test_first_visit_must_be_an_evaluation():
    response = post_booking(PatientFactory(), SlotFactory(visit_type=VisitType.FOLLOW_UP))

    assert get_error(response) == (422, "wrong_visit_type")


def test_second_evaluation_is_refused(clinician, evaluation):
    response = post_booking(evaluation.patient, get_slot(clinician, "2027-02-15T10:00Z"))

    assert get_error(response) == (422, "evaluation_already_scheduled")


def test_follow_up_is_refused_before_the_evaluation_starts(clinician, evaluation):
    response = post_booking(evaluation.patient, get_slot(clinician, "2027-02-15T13:00Z"))

    assert get_error(response) == (422, "evaluation_already_scheduled")


def test_follow_up_can_be_booked_during_the_evaluation(clinician, evaluation):
    start_visit(appointment=evaluation)

    response = post_booking(evaluation.patient, get_slot(clinician, "2027-02-15T13:00Z"))

    assert response.json()["type"] == "follow_up"


def test_booking_with_another_clinician_is_refused(evaluation):
    response = post_booking(evaluation.patient, SlotFactory())

    assert get_error(response) == (422, "other_clinician_assigned")


@pytest.mark.parametrize(
    "attributes",
    [
        {"accepting_new": False},
        {"licensed_states": ["NJ"]},
        {"payers": []},
        {"user__is_active": False},
    ],
)
def test_clinician_who_does_not_fit_a_new_patient_is_refused(attributes):
    response = post_booking(PatientFactory(), SlotFactory(clinician=ClinicianFactory(**attributes)))

    assert get_error(response) == (422, "clinician_unavailable")


def test_assigned_patient_books_with_a_clinician_who_accepts_no_new_patients():
    slot = SlotFactory(visit_type=VisitType.FOLLOW_UP, clinician__accepting_new=False)

    assert post_booking(create_evaluated_patient(slot.clinician), slot).status_code == 201


def test_rejected_insurance_blocks_booking():
    patient = PatientFactory(insurance__verified=Insurance.Verification.REJECTED)

    assert get_error(post_booking(patient, SlotFactory())) == (422, "insurance_rejected")


@pytest.mark.parametrize("missing_row", ["profile", "insurance"])
def test_incomplete_onboarding_blocks_booking(missing_row):
    patient = PatientFactory(**{missing_row: None})

    assert get_error(post_booking(patient, SlotFactory())) == (422, "onboarding_incomplete")


def test_booking_by_the_clinician_notifies_the_patient(clinician):
    patient = create_evaluated_patient(clinician)
    slot = get_slot(clinician, "2027-02-08T13:00Z")

    create_client(clinician.user).post(f"/patients/{patient.id}/appointments", {"slotId": slot.id})

    assert get_notification_kinds(patient) == ["visit_booked"]


def test_clinician_cannot_book_for_an_unassigned_patient():
    slot = SlotFactory()

    response = create_client(slot.clinician.user).post(
        f"/patients/{PatientFactory().id}/appointments", {"slotId": slot.id}
    )

    assert response.status_code == 404


def test_clinician_cannot_book_for_themselves():
    slot = SlotFactory()

    assert post_booking(slot.clinician.user, slot).status_code == 403
