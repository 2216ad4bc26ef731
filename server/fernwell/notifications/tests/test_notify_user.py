import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from fernwell.accounts.tests.factories import UserFactory
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.notifications.kinds import VISIT_REMINDER_KINDS, NotificationKind
from fernwell.notifications.selectors import get_notifications
from fernwell.notifications.services import (
    notify_user,
    send_visit_reminder,
    update_preferences,
    withdraw_notifications,
)

pytestmark = pytest.mark.django_db

APPOINTMENT_ID = uuid.UUID("00000000-0000-4000-8000-000000000001")
START = timezone.now() + timedelta(hours=23)
ALL_MUTED = {"reminders": False, "refills": False, "results": False, "messages": False}


def send_reminder(user, start=START):
    send_visit_reminder(
        user=user, kind=NotificationKind.VISIT_TOMORROW, appointment_id=APPOINTMENT_ID, start=start
    )


@pytest.mark.django_db(transaction=True)
def test_reminder_delivered_three_times_at_once_notifies_once():
    user = UserFactory()

    outcomes = run_concurrently([lambda: send_reminder(user)] * 3)

    assert outcomes == [None] * 3
    assert user.notifications.count() == 1


def test_reminder_is_sent_again_for_a_new_start():
    user = UserFactory()
    send_reminder(user)

    send_reminder(user, start=START + timedelta(minutes=30))

    assert user.notifications.count() == 2


def test_reminder_is_sent_again_after_it_was_withdrawn():
    user = UserFactory()
    send_reminder(user)
    withdraw_notifications(target_id=APPOINTMENT_ID, kinds=VISIT_REMINDER_KINDS)

    send_reminder(user)

    assert get_notifications(user=user).count() == 1


def test_reminder_display_id_is_its_kind_appointment_and_start():
    user = UserFactory()

    send_reminder(user)

    expected_id = f"visit_tomorrow:{APPOINTMENT_ID}:{int(START.timestamp())}"
    assert user.notifications.get().display_id == expected_id


@pytest.mark.parametrize(
    ("preference", "kind"),
    [
        ("reminders", NotificationKind.VISIT_SOON),
        ("refills", NotificationKind.REFILL_DECIDED),
        ("results", NotificationKind.LAB_RESULT_POSTED),
        ("messages", NotificationKind.MESSAGE_RECEIVED),
    ],
)
def test_muted_kind_is_not_stored(preference, kind):
    user = UserFactory()
    update_preferences(user=user, changes={preference: False})

    notify_user(user=user, kind=kind, target_id=uuid.uuid4())

    assert not user.notifications.exists()


@pytest.mark.parametrize(
    "kind",
    [
        NotificationKind.SAFETY_ALERT,
        NotificationKind.MEDICATION_CHANGED,
        NotificationKind.VISIT_CANCELLED,
    ],
)
def test_essential_kind_ignores_preferences(kind):
    user = UserFactory()
    update_preferences(user=user, changes=ALL_MUTED)

    notify_user(user=user, kind=kind, target_id=uuid.uuid4())

    assert user.notifications.get().kind == kind


def test_deactivated_user_is_not_notified():
    user = UserFactory(is_active=False)

    notify_user(user=user, kind=NotificationKind.VISIT_CANCELLED, target_id=APPOINTMENT_ID)

    assert not user.notifications.exists()
