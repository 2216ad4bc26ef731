from datetime import timedelta

import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.core.tests.responses import get_error
from fernwell.notifications.tests.queries import get_notification_kinds
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.services.cancellation import cancel_appointment
from fernwell.scheduling.services.visits import end_visit, record_patient_join, start_visit
from fernwell.scheduling.tasks import close_overdue_appointments
from fernwell.scheduling.tests.scenarios import NOW, book_visit, get_assigned_clinician


def post_action(appointment, action, **body):
    client = create_client(appointment.clinician.user)
    return client.post(f"/appointments/{appointment.id}/{action}", body)


@pytest.mark.parametrize(
    ("status", "minutes_after_start", "expected"),
    [
        ("scheduled", -11, False),
        ("scheduled", -10, True),
        ("scheduled", 30, True),
        ("scheduled", 31, False),
        ("in_progress", 90, True),
        ("in_progress", 91, False),
        ("no_show", 20, False),
        ("completed", 20, False),
        ("cancelled", 0, False),
    ],
)
def test_join_window(status, minutes_after_start, expected):
    appointment = Appointment(start=NOW, duration_min=60, status=status)

    assert appointment.is_joinable(now=NOW + timedelta(minutes=minutes_after_start)) is expected


def test_cancelled_visit_does_not_start(evaluation):
    cancel_appointment(appointment=evaluation, actor=evaluation.patient)

    assert start_visit(appointment=evaluation).status == "cancelled"


def test_rejoining_keeps_the_first_join_time(evaluation, clock):
    record_patient_join(appointment=evaluation)
    clock.shift(timedelta(minutes=3))

    assert record_patient_join(appointment=evaluation).patient_joined_at == NOW


def test_clinician_ends_a_visit_in_progress(evaluation):
    start_visit(appointment=evaluation)

    assert post_action(evaluation, "end").json()["status"] == "completed"


def test_completed_evaluation_keeps_the_assignment(evaluation):
    end_visit(appointment=start_visit(appointment=evaluation), actor=evaluation.clinician.user)

    assert get_assigned_clinician(evaluation.patient) == evaluation.clinician


def test_video_visit_that_never_started_cannot_be_ended(evaluation, clock):
    clock.move_to(evaluation.start)

    assert get_error(post_action(evaluation, "end")) == (422, "visit_not_started")


def test_scheduled_visit_can_be_recorded_as_held_by_phone(evaluation, clock):
    clock.move_to(evaluation.end)

    visit = post_action(evaluation, "end", isHeldByPhone=True).json()

    assert (visit["status"], visit["isHeldByPhone"]) == ("completed", True)


def test_future_visit_cannot_be_recorded_as_held_by_phone(evaluation):
    response = post_action(evaluation, "end", isHeldByPhone=True)

    assert get_error(response) == (422, "visit_not_started")


def test_no_show_is_refused_before_15_minutes(evaluation, clock):
    clock.move_to("2027-02-08T10:14:59Z")

    assert get_error(post_action(evaluation, "no-show")) == (422, "no_show_too_early")


def test_no_show_is_allowed_from_15_minutes(evaluation, clock):
    clock.move_to("2027-02-08T10:15Z")

    assert post_action(evaluation, "no-show").json()["status"] == "no_show"


def test_no_show_is_refused_once_the_patient_has_joined(evaluation, clock):
    clock.move_to("2027-02-08T10:20Z")
    record_patient_join(appointment=evaluation)

    assert get_error(post_action(evaluation, "no-show")) == (422, "patient_joined")


def test_missed_evaluation_clears_the_assignment(evaluation, clock):
    clock.move_to("2027-02-08T10:15Z")

    post_action(evaluation, "no-show")

    assert get_assigned_clinician(evaluation.patient) is None


@pytest.mark.parametrize("action", ["end", "no-show"])
def test_patient_cannot_close_a_visit(evaluation, action):
    response = create_client(evaluation.patient).post(f"/appointments/{evaluation.id}/{action}")

    assert response.status_code == 403


def test_visit_stays_scheduled_until_30_minutes_after_its_end(evaluation, clock):
    clock.move_to("2027-02-08T11:29Z")

    close_overdue_appointments()

    assert Appointment.objects.get().status == "scheduled"


def test_overdue_visit_in_progress_is_completed(evaluation, clock):
    start_visit(appointment=evaluation)
    clock.move_to("2027-02-08T11:30Z")

    close_overdue_appointments()

    assert Appointment.objects.get().status == "completed"


def test_overdue_visit_that_never_started_is_cancelled_as_not_held(evaluation, clock):
    clock.move_to("2027-02-08T11:30Z")

    close_overdue_appointments()

    evaluation.refresh_from_db()
    assert (evaluation.status, evaluation.cancellation_reason) == ("cancelled", "not_held")


def test_visit_not_held_notifies_both_participants(clinician, evaluation, clock):
    clock.move_to("2027-02-08T11:30Z")

    close_overdue_appointments()

    assert "visit_not_held" in get_notification_kinds(evaluation.patient)
    assert "visit_not_held" in get_notification_kinds(clinician.user)


def test_patient_books_again_after_a_visit_not_held(clinician, evaluation, clock):
    clock.move_to("2027-02-08T11:30Z")
    close_overdue_appointments()

    assert book_visit(clinician, "2027-02-15T10:00Z", evaluation.patient).type == "evaluation"
