from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event

import pytest
from django.db import connection, transaction
from django.utils import timezone

from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.notifications.delivery import BATCH_SIZE
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.tests.factories import NotificationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def client(user):
    return create_client(user)


def receive_notification_ids(client):
    """Sync and acknowledge until nothing is left, as the app does."""
    notification_ids = []
    while True:
        batch = client.post("/notifications/sync").json()
        notification_ids += [notification["id"] for notification in batch["results"]]
        client.post("/notifications/acknowledge", {"cursor": batch["cursor"], "isDisplayed": True})
        if not batch["hasMore"]:
            return notification_ids


def test_notifications_created_while_disconnected_arrive_in_order(user, client):
    notifications = NotificationFactory.create_batch(BATCH_SIZE + 3, user=user)

    expected_ids = [str(notification.id) for notification in notifications]
    assert receive_notification_ids(client) == expected_ids


def test_acknowledged_notification_is_not_delivered_again(user, client):
    NotificationFactory(user=user)
    receive_notification_ids(client)

    assert receive_notification_ids(client) == []


def test_unacknowledged_notification_is_delivered_again(user, client):
    notification = NotificationFactory(user=user)
    client.post("/notifications/sync")

    assert receive_notification_ids(client) == [str(notification.id)]


@pytest.mark.django_db(transaction=True)
def test_devices_syncing_at_once_each_receive_every_notification(user):
    clients = [create_client(user) for _ in range(4)]
    notifications = NotificationFactory.create_batch(3, user=user)

    received_ids = run_concurrently(
        [lambda client=client: receive_notification_ids(client) for client in clients]
    )

    assert received_ids == [[str(notification.id) for notification in notifications]] * 4


@pytest.mark.django_db(transaction=True)
def test_notification_that_commits_late_is_not_skipped(user, client):
    is_inserted, may_commit = Event(), Event()

    def insert_notification_slowly():
        with transaction.atomic():
            notification = NotificationFactory(user=user)
            is_inserted.set()
            may_commit.wait(timeout=30)
        connection.close()
        return notification

    with ThreadPoolExecutor() as executor:
        late_insert = executor.submit(insert_notification_slowly)
        is_inserted.wait(timeout=30)
        NotificationFactory(user=user)
        receive_notification_ids(client)
        may_commit.set()

    assert receive_notification_ids(client) == [str(late_insert.result().id)]


def test_cursor_beyond_the_last_notification_skips_nothing(user, client):
    client.post("/notifications/acknowledge", {"cursor": 1000, "isDisplayed": True})
    notification = NotificationFactory(user=user)

    assert receive_notification_ids(client) == [str(notification.id)]


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"read_at": timezone.now()}, id="read"),
        pytest.param({"is_withdrawn": True}, id="withdrawn"),
        pytest.param({"created_at": timezone.now() - timedelta(days=1)}, id="before sign-in"),
        pytest.param(
            {"kind": NotificationKind.VISIT_SOON, "visit_start": timezone.now()}, id="visit began"
        ),
    ],
)
def test_outdated_notification_is_not_delivered(user, client, fields):
    NotificationFactory(user=user, **fields)

    assert receive_notification_ids(client) == []


def test_notification_of_another_user_is_not_delivered(client):
    NotificationFactory()

    assert receive_notification_ids(client) == []
