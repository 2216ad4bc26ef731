from datetime import timedelta

import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.core.tests.responses import get_error
from fernwell.notifications.tests.queries import get_notification_kinds
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.services.availability import set_weekly_hours
from fernwell.scheduling.services.cancellation import cancel_appointment
from fernwell.scheduling.services.earlier_openings import set_earlier_opening_alert
from fernwell.scheduling.tests.scenarios import (
    book_visit,
    build_block,
    create_clinician,
    create_evaluated_patient,
    move_visit,
)


def book_with_alert(clinician, start, patient=None):
    appointment = book_visit(clinician, start, patient)
    return set_earlier_opening_alert(appointment=appointment, is_enabled=True)


def free_slot(clinician, start):
    appointment = book_visit(clinician, start)
    cancel_appointment(appointment=appointment, actor=clinician.user, note="At your request.")


def put_alert(appointment, user=None):
    client = create_client(user or appointment.patient)
    return client.put(f"/appointments/{appointment.id}/earlier-opening", {"isEnabled": True})


@pytest.fixture
def later_visit(clinician):
    return book_with_alert(clinician, "2027-02-22T10:00Z")


@pytest.fixture
def alerted_visit(clinician, later_visit):
    """Has been offered 2027-02-08 at 10:00 UTC."""
    free_slot(clinician, "2027-02-08T10:00Z")
    return later_visit


def test_patient_turns_the_alert_on(evaluation):
    assert put_alert(evaluation).json()["isEarlierOpeningAlertEnabled"] is True


def test_alert_cannot_be_turned_on_inside_24_hours(evaluation, clock):
    clock.move_to("2027-02-08T08:00Z")

    assert get_error(put_alert(evaluation)) == (422, "change_deadline_passed")


def test_patient_cannot_set_the_alert_of_another(evaluation):
    assert put_alert(evaluation, PatientFactory()).status_code == 404


def test_cancellation_offers_its_time_to_a_later_visit(clinician, later_visit):
    free_slot(clinician, "2027-02-08T10:00Z")

    visit = create_client(later_visit.patient).get(f"/appointments/{later_visit.id}").json()
    assert visit["earlierOpeningStart"] == "2027-02-08T10:00:00Z"
    assert get_notification_kinds(later_visit.patient) == ["earlier_opening"]


def test_move_offers_the_vacated_time(evaluation, later_visit):
    move_visit(evaluation, "2027-03-01T10:00Z")

    assert get_notification_kinds(later_visit.patient) == ["earlier_opening"]


def test_patient_is_not_offered_the_time_that_they_vacated(later_visit):
    move_visit(later_visit, "2027-03-01T10:00Z")

    assert get_notification_kinds(later_visit.patient) == []


def test_patient_who_did_not_ask_is_not_alerted(clinician, evaluation):
    free_slot(clinician, "2027-02-08T09:00Z")

    assert get_notification_kinds(evaluation.patient) == []


def test_later_opening_is_not_offered(clinician, later_visit):
    free_slot(clinician, "2027-02-22T11:00Z")

    assert get_notification_kinds(later_visit.patient) == []


def test_opening_of_another_visit_type_is_not_offered(clinician):
    follow_up = book_with_alert(clinician, "2027-02-22T13:00Z", create_evaluated_patient(clinician))

    free_slot(clinician, "2027-02-08T10:00Z")

    assert get_notification_kinds(follow_up.patient) == []


def test_opening_of_another_clinician_is_not_offered(later_visit):
    free_slot(create_clinician([build_block(9, 10)]), "2027-02-08T09:00Z")

    assert get_notification_kinds(later_visit.patient) == []


def test_visit_that_can_no_longer_move_gets_no_offer(clinician, later_visit, clock):
    clock.move_to("2027-02-21T12:00Z")

    free_slot(clinician, "2027-02-22T09:00Z")

    assert get_notification_kinds(later_visit.patient) == []


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 1), (24, 2)])
def test_patient_is_alerted_at_most_once_a_day(
    clinician, later_visit, clock, elapsed_hours, expected_count
):
    free_slot(clinician, "2027-02-08T10:00Z")
    clock.shift(timedelta(hours=elapsed_hours))

    free_slot(clinician, "2027-02-08T11:00Z")

    assert len(get_notification_kinds(later_visit.patient)) == expected_count


@pytest.mark.parametrize(
    ("now", "expected_kinds"),
    [("2027-02-08T08:00Z", ["earlier_opening"]), ("2027-02-08T08:01Z", [])],
)
def test_opening_is_offered_at_least_two_hours_ahead(
    clinician, later_visit, clock, now, expected_kinds
):
    clock.move_to(now)

    free_slot(clinician, "2027-02-08T10:00Z")

    assert get_notification_kinds(later_visit.patient) == expected_kinds


def test_alert_is_withdrawn_when_its_slot_is_booked(clinician, alerted_visit):
    book_visit(clinician, "2027-02-08T10:00Z")

    assert get_notification_kinds(alerted_visit.patient) == []


def test_alert_remains_when_another_slot_is_booked(clinician, alerted_visit):
    book_visit(clinician, "2027-02-08T11:00Z")

    assert get_notification_kinds(alerted_visit.patient) == ["earlier_opening"]


def test_alert_is_withdrawn_when_new_hours_remove_its_slot(clinician, alerted_visit):
    set_weekly_hours(clinician=clinician, blocks=[build_block(11, 12)])

    assert get_notification_kinds(alerted_visit.patient) == []


def test_turning_the_alert_off_withdraws_its_notification(alerted_visit):
    set_earlier_opening_alert(appointment=alerted_visit, is_enabled=False)

    assert get_notification_kinds(alerted_visit.patient) == []


def test_turning_the_alert_off_clears_the_offered_time(alerted_visit):
    appointment = set_earlier_opening_alert(appointment=alerted_visit, is_enabled=False)

    appointment.refresh_from_db()
    assert appointment.earlier_opening_start is None
