import uuid
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.utils import timezone

from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.services import (
    mark_notifications_read,
    notify_user,
    send_visit_reminder,
    update_preferences,
)
from fernwell.notifications.tasks import email_unacknowledged_notifications
from fernwell.notifications.tests.factories import NotificationFactory

pytestmark = pytest.mark.django_db

TARGET_ID = uuid.uuid4()


@pytest.fixture
def run_sweep(time_machine):
    time_machine.move_to(timezone.now())

    def run_sweep_after(*, minutes):
        time_machine.shift(timedelta(minutes=minutes))
        email_unacknowledged_notifications()

    return run_sweep_after


def notify_of_result(user):
    notify_user(user=user, kind=NotificationKind.LAB_RESULT_POSTED, target_id=TARGET_ID)


def fail_sending(error):
    return patch("fernwell.notifications.emails.send_mail", side_effect=error)


def test_no_email_is_sent_within_five_minutes(run_sweep, mailoutbox):
    notify_of_result(UserFactory())

    run_sweep(minutes=4)

    assert mailoutbox == []


def test_unacknowledged_notification_is_emailed_once(run_sweep, mailoutbox):
    user = UserFactory()
    notify_of_result(user)

    run_sweep(minutes=5)
    run_sweep(minutes=5)

    assert [email.to for email in mailoutbox] == [[user.email]]


def test_email_links_to_the_target(run_sweep, mailoutbox, settings):
    notify_of_result(UserFactory())

    run_sweep(minutes=5)

    assert f"{settings.PUBLIC_URL}/open/lab/{TARGET_ID}" in mailoutbox[0].body


def test_email_is_in_the_language_of_the_user(run_sweep, mailoutbox):
    notify_of_result(UserFactory(language="es"))

    run_sweep(minutes=5)

    assert mailoutbox[0].subject == "Tienes un resultado nuevo"
    assert "Abre este enlace" in mailoutbox[0].body


@pytest.mark.parametrize(("is_displayed", "expected_count"), [(True, 0), (False, 1)])
def test_email_is_sent_unless_a_device_displayed_it(
    run_sweep, mailoutbox, is_displayed, expected_count
):
    user = UserFactory()
    client = create_client(user)
    notify_of_result(user)
    cursor = client.post("/notifications/sync").json()["cursor"]
    client.post("/notifications/acknowledge", {"cursor": cursor, "isDisplayed": is_displayed})

    run_sweep(minutes=5)

    assert len(mailoutbox) == expected_count


def test_read_notification_is_not_emailed(run_sweep, mailoutbox):
    user = UserFactory()
    notify_of_result(user)
    mark_notifications_read(user=user)

    run_sweep(minutes=5)

    assert mailoutbox == []


def test_unverified_address_is_not_emailed(run_sweep, mailoutbox):
    notify_of_result(UserFactory(is_email_verified=False))

    run_sweep(minutes=5)

    assert mailoutbox == []


def test_kind_muted_since_the_notification_is_not_emailed(run_sweep, mailoutbox):
    user = UserFactory()
    notify_of_result(user)
    update_preferences(user=user, changes={"results": False})

    run_sweep(minutes=5)

    assert mailoutbox == []


def test_reminder_is_not_emailed_after_the_visit_began(run_sweep, mailoutbox):
    start = timezone.now() + timedelta(minutes=2)
    send_visit_reminder(
        user=UserFactory(), kind=NotificationKind.VISIT_SOON, appointment_id=TARGET_ID, start=start
    )

    run_sweep(minutes=5)

    assert mailoutbox == []


def test_identical_notifications_share_one_email(run_sweep, mailoutbox):
    user = UserFactory()
    for _ in range(3):
        notify_user(user=user, kind=NotificationKind.MESSAGE_RECEIVED, target_id=user.id)

    run_sweep(minutes=5)

    assert len(mailoutbox) == 1


def test_email_is_retried_after_a_mail_server_outage(run_sweep, mailoutbox):
    notify_of_result(UserFactory())
    with fail_sending(ConnectionRefusedError()), pytest.raises(ConnectionRefusedError):
        run_sweep(minutes=5)

    run_sweep(minutes=2)

    assert len(mailoutbox) == 1


def test_permanently_refused_recipient_is_not_retried(run_sweep, mailoutbox):
    user = UserFactory()
    notify_of_result(user)
    with fail_sending(SMTPRecipientsRefused({user.email: (550, b"No such user")})):
        run_sweep(minutes=5)

    run_sweep(minutes=2)

    assert mailoutbox == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_sweeps_send_one_email(mailoutbox):
    NotificationFactory(email_due_at=timezone.now())

    run_concurrently([email_unacknowledged_notifications] * 4)

    assert len(mailoutbox) == 1


def test_safety_alert_is_emailed_on_commit(django_capture_on_commit_callbacks, mailoutbox):
    user = UserFactory()

    with django_capture_on_commit_callbacks(execute=True):
        notify_user(user=user, kind=NotificationKind.SAFETY_ALERT, target_id=TARGET_ID)

    assert [email.to for email in mailoutbox] == [[user.email]]
