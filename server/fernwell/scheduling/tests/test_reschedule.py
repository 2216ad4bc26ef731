import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.core.tests.responses import get_error
from fernwell.notifications.tests.queries import get_notification_kinds
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.services.cancellation import cancel_appointment
from fernwell.scheduling.services.visits import record_patient_join
from fernwell.scheduling.tasks import send_due_reminders
from fernwell.scheduling.tests.factories import SlotFactory
from fernwell.scheduling.tests.scenarios import book_visit, get_open_times, get_slot, move_visit


@pytest.fixture
def new_slot(clinician):
    return get_slot(clinician, "2027-02-15T09:00Z")


def post_reschedule(appointment, slot, user=None):
    return create_client(user or appointment.patient).post(
        f"/appointments/{appointment.id}/reschedule",
        {"slotId": slot.id, "previousSlotId": appointment.slot_id},
    )


def test_moving_an_evaluation_keeps_its_id(evaluation, new_slot):
    moved = post_reschedule(evaluation, new_slot).json()

    assert (moved["id"], moved["start"]) == (str(evaluation.id), "2027-02-15T09:00:00Z")


def test_moving_reopens_the_previous_slot(clinician, evaluation, new_slot):
    post_reschedule(evaluation, new_slot)

    assert "10:00" in get_open_times(clinician, "2027-02-08")


def test_move_to_a_taken_slot_keeps_the_visit_and_its_reminders(
    clinician, evaluation, new_slot, clock
):
    book_visit(clinician, new_slot.start)

    response = post_reschedule(evaluation, new_slot)
    clock.move_to("2027-02-07T10:00Z")
    send_due_reminders()

    assert get_error(response) == (409, "slot_taken")
    assert get_slot(clinician, evaluation.start).status == "booked"
    assert get_notification_kinds(evaluation.patient) == ["visit_tomorrow"]


def test_repeating_a_move_succeeds_even_inside_the_new_deadline(clinician, clock):
    appointment = book_visit(clinician, "2027-02-15T10:00Z")
    earlier_slot = get_slot(clinician, "2027-02-08T10:00Z")
    clock.move_to("2027-02-08T08:00Z")
    first_response = post_reschedule(appointment, earlier_slot)

    second_response = post_reschedule(appointment, earlier_slot)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_move_from_a_stale_slot_is_a_conflict(evaluation, new_slot):
    move_visit(evaluation, "2027-02-22T09:00Z")

    assert get_error(post_reschedule(evaluation, new_slot)) == (409, "appointment_changed")


def test_cancelled_visit_cannot_be_moved(evaluation, new_slot):
    cancel_appointment(appointment=evaluation, actor=evaluation.patient)

    assert get_error(post_reschedule(evaluation, new_slot)) == (409, "appointment_changed")


def test_patient_cannot_move_a_visit_inside_24_hours(evaluation, new_slot, clock):
    clock.move_to("2027-02-07T10:01Z")

    assert get_error(post_reschedule(evaluation, new_slot)) == (422, "change_deadline_passed")


def test_staff_move_a_visit_inside_24_hours(evaluation, new_slot, staff_member, clock):
    clock.move_to("2027-02-08T09:00Z")

    move_visit(evaluation, new_slot.start, actor=staff_member)

    assert get_notification_kinds(evaluation.patient) == ["visit_rescheduled"]


def test_visit_cannot_move_to_another_clinician(evaluation):
    assert get_error(post_reschedule(evaluation, SlotFactory())) == (
        422,
        "other_clinician_assigned",
    )


def test_visit_cannot_move_to_a_slot_of_another_type(clinician, evaluation):
    response = post_reschedule(evaluation, get_slot(clinician, "2027-02-15T13:00Z"))

    assert get_error(response) == (422, "wrong_visit_type")


def test_patient_cannot_move_the_visit_of_another(evaluation, new_slot):
    assert post_reschedule(evaluation, new_slot, user=PatientFactory()).status_code == 404


@pytest.mark.parametrize(
    ("new_start", "is_no_show_possible"),
    [("2027-02-08T11:00Z", False), ("2027-02-15T09:00Z", True)],
)
def test_join_counts_after_a_move_only_inside_the_new_join_window(
    clinician, evaluation, clock, new_start, is_no_show_possible
):
    clock.move_to("2027-02-08T10:55Z")
    record_patient_join(appointment=evaluation)

    appointment = move_visit(evaluation, new_start, clinician.user)

    assert (appointment.no_show_opens_at is not None) == is_no_show_possible
