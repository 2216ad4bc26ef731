import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.core.tests.responses import get_error
from fernwell.notifications.tests.queries import get_notification_kinds
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.models import Appointment, Slot, VisitType
from fernwell.scheduling.services.availability import add_time_off, set_weekly_hours
from fernwell.scheduling.services.cancellation import (
    cancel_appointment,
    cancel_scheduled_appointments,
)
from fernwell.scheduling.services.visits import start_visit
from fernwell.scheduling.tests.scenarios import (
    book_visit,
    build_block,
    create_clinician,
    create_evaluated_patient,
    get_assigned_clinician,
    get_open_times,
)


def post_cancellation(appointment, user=None, **body):
    client = create_client(user or appointment.patient)
    return client.post(f"/appointments/{appointment.id}/cancel", body)


def test_repeating_a_cancellation_notifies_the_clinician_once(evaluation):
    post_cancellation(evaluation)

    response = post_cancellation(evaluation)

    assert response.json()["status"] == "cancelled"
    assert get_notification_kinds(evaluation.clinician.user).count("visit_cancelled") == 1


@pytest.mark.parametrize(
    ("now", "expected_status_code"), [("2027-02-07T10:00:00Z", 200), ("2027-02-07T10:00:01Z", 422)]
)
def test_patient_can_cancel_until_24_hours_before(evaluation, clock, now, expected_status_code):
    clock.move_to(now)

    assert post_cancellation(evaluation).status_code == expected_status_code


def test_change_deadline_is_elapsed_time_across_daylight_saving(db, clock):
    clinician = create_clinician([build_block(10, 11, weekday=7)], time_zone="America/Chicago")
    patient = PatientFactory(time_zone="America/Chicago")
    appointment = book_visit(clinician, "2027-03-14T10:00-05:00", patient)

    clock.move_to("2027-03-13T09:30-06:00")

    assert get_error(post_cancellation(appointment)) == (422, "change_deadline_passed")


def test_slot_reopens_although_the_clinician_no_longer_fits(clinician, evaluation):
    clinician.accepting_new = False
    clinician.save()
    clinician.payers.clear()

    response = post_cancellation(evaluation)

    assert response.json()["status"] == "cancelled"
    assert Slot.objects.get(id=evaluation.slot_id).status == "open"


def test_slot_outside_the_current_hours_does_not_reopen(clinician, evaluation):
    set_weekly_hours(clinician=clinician, blocks=[])

    post_cancellation(evaluation)

    assert not clinician.slots.exists()


def test_slot_during_time_off_does_not_reopen(clinician, evaluation):
    add_time_off(clinician=clinician, start=evaluation.start, end=evaluation.end)

    post_cancellation(evaluation)

    assert not clinician.slots.filter(start=evaluation.start).exists()


def test_vacated_time_reopens_as_the_current_visit_type(clinician, evaluation):
    set_weekly_hours(
        clinician=clinician, blocks=[build_block(10, 11, visit_type=VisitType.FOLLOW_UP)]
    )

    post_cancellation(evaluation)

    assert get_open_times(clinician, "2027-02-08") == ["10:00", "10:30"]


def test_cancelling_the_evaluation_clears_the_assignment(evaluation):
    post_cancellation(evaluation)

    assert get_assigned_clinician(evaluation.patient) is None


def test_cancelling_a_follow_up_keeps_the_assignment(clinician):
    follow_up = book_visit(clinician, "2027-02-08T13:00Z", create_evaluated_patient(clinician))

    cancel_appointment(appointment=follow_up, actor=follow_up.patient)

    assert get_assigned_clinician(follow_up.patient) == clinician


def test_cancelled_slot_can_be_booked_again(clinician, evaluation):
    post_cancellation(evaluation)

    rebooked = book_visit(clinician, evaluation.start, evaluation.patient)

    assert (rebooked.status, rebooked.slot) == ("scheduled", evaluation.slot)


def test_clinician_cancels_inside_24_hours_with_a_note(clinician, evaluation, clock):
    clock.move_to("2027-02-08T08:00Z")

    cancelled = post_cancellation(evaluation, clinician.user, note="I’m out sick.").json()

    assert cancelled["cancellationReason"] == "clinician"
    assert cancelled["cancellationNote"] == "I’m out sick."


def test_clinician_cannot_cancel_without_a_note(clinician, evaluation):
    response = post_cancellation(evaluation, clinician.user, note="  ")

    assert get_error(response) == (400, "cancellation_note_required")


def test_late_cancellation_by_staff_notifies_both(clinician, evaluation, staff_member, clock):
    clock.move_to("2027-02-08T08:00Z")

    cancel_appointment(appointment=evaluation, actor=staff_member)

    assert "visit_cancelled" in get_notification_kinds(evaluation.patient)
    assert "visit_cancelled" in get_notification_kinds(clinician.user)


def test_cancelling_every_visit_ignores_the_deadline(evaluation, clock):
    clock.move_to("2027-02-08T08:00Z")

    cancel_scheduled_appointments(patient=evaluation.patient, actor=evaluation.patient)

    assert Appointment.objects.get().status == "cancelled"


def test_visit_in_progress_cannot_be_cancelled(evaluation):
    start_visit(appointment=evaluation)

    assert get_error(post_cancellation(evaluation)) == (409, "appointment_changed")


def test_unrelated_clinician_cannot_cancel(evaluation):
    assert post_cancellation(evaluation, ClinicianFactory().user, note="Sorry").status_code == 404
