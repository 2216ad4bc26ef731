from fernwell.core.tests.concurrency import run_concurrently
from fernwell.notifications.tasks import email_unacknowledged_notifications
from fernwell.notifications.tests.queries import get_notification_kinds
from fernwell.scheduling.services.cancellation import cancel_appointment
from fernwell.scheduling.tasks import send_due_reminders
from fernwell.scheduling.tests.scenarios import book_visit, move_visit


def send_reminders_at(clock, *instants):
    for instant in instants:
        clock.move_to(instant)
        send_due_reminders()


def test_reminders_go_out_24_hours_and_15_minutes_before(evaluation, clock):
    send_reminders_at(clock, "2027-02-07T10:00Z", "2027-02-08T09:45Z")

    assert get_notification_kinds(evaluation.patient) == ["visit_tomorrow", "visit_soon"]


def test_no_reminder_goes_out_early(evaluation, clock):
    send_reminders_at(clock, "2027-02-07T09:59Z")

    assert get_notification_kinds(evaluation.patient) == []


def test_task_delivered_three_times_sends_one_reminder(transactional_db, evaluation, clock):
    clock.move_to("2027-02-07T10:00Z")

    run_concurrently([send_due_reminders] * 3)

    assert get_notification_kinds(evaluation.patient) == ["visit_tomorrow"]


def test_visit_booked_inside_24_hours_gets_only_the_last_reminder(clinician, clock):
    clock.move_to("2027-02-08T07:00Z")
    appointment = book_visit(clinician, "2027-02-08T10:00Z")

    send_reminders_at(clock, "2027-02-08T07:01Z", "2027-02-08T09:45Z")

    assert get_notification_kinds(appointment.patient) == ["visit_soon"]


def test_only_the_latest_reminder_goes_out_after_an_outage(evaluation, clock):
    send_reminders_at(clock, "2027-02-08T09:50Z", "2027-02-08T09:51Z")

    assert get_notification_kinds(evaluation.patient) == ["visit_soon"]


def test_no_reminder_goes_out_after_the_start(evaluation, clock):
    send_reminders_at(clock, "2027-02-08T10:00Z")

    assert get_notification_kinds(evaluation.patient) == []


def test_moved_visit_is_reminded_only_of_its_new_time(evaluation, clock):
    move_visit(evaluation, "2027-02-15T09:00Z")

    send_reminders_at(clock, "2027-02-07T10:00Z", "2027-02-08T09:45Z", "2027-02-14T09:00Z")

    assert get_notification_kinds(evaluation.patient) == ["visit_tomorrow"]


def test_cancelled_visit_gets_no_reminder(evaluation, clock):
    cancel_appointment(appointment=evaluation, actor=evaluation.patient)

    send_reminders_at(clock, "2027-02-07T10:00Z", "2027-02-08T09:45Z")

    assert get_notification_kinds(evaluation.patient) == []


def test_cancellation_withdraws_a_reminder_that_was_sent(evaluation, clock, mailoutbox):
    send_reminders_at(clock, "2027-02-07T10:00Z")

    cancel_appointment(appointment=evaluation, actor=evaluation.patient)
    clock.move_to(evaluation.end)
    email_unacknowledged_notifications()

    assert get_notification_kinds(evaluation.patient) == []
    assert [evaluation.patient.email] not in [email.to for email in mailoutbox]
