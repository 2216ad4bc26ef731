import uuid

import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.tests.factories import NotificationFactory

pytestmark = pytest.mark.django_db


def get_unread_count(user):
    return create_client(user).get("/notifications/unread-count").json()["count"]


def test_list_has_only_own_notifications_newest_first():
    user = UserFactory()
    older, newer = NotificationFactory.create_batch(2, user=user)
    NotificationFactory()

    results = create_client(user).get("/notifications").json()["results"]

    assert [result["id"] for result in results] == [str(newer.id), str(older.id)]


def test_notification_names_its_target():
    notification = NotificationFactory(kind=NotificationKind.LAB_RESULT_POSTED)

    [result] = create_client(notification.user).get("/notifications").json()["results"]

    assert result["target"] == {"type": "lab", "id": str(notification.target_id)}


def test_list_query_count_is_independent_of_row_count(django_assert_num_queries):
    user = UserFactory()
    NotificationFactory.create_batch(10, user=user)
    client = create_client(user)

    with django_assert_num_queries(2):
        assert len(client.get("/notifications").json()["results"]) == 10


def test_reading_a_target_leaves_other_targets_unread():
    user = UserFactory()
    opened, _ = NotificationFactory.create_batch(2, user=user)

    create_client(user).post("/notifications/read", {"type": "lab", "id": opened.target_id})

    assert get_unread_count(user) == 1


def test_reading_a_target_leaves_other_types_with_that_id_unread():
    user = UserFactory()
    NotificationFactory(user=user, kind=NotificationKind.MESSAGE_RECEIVED, target_id=user.id)

    create_client(user).post("/notifications/read", {"type": "plan", "id": user.id})

    assert get_unread_count(user) == 1


def test_read_all_affects_only_own_notifications():
    own, other = NotificationFactory.create_batch(2)

    create_client(own.user).post("/notifications/read-all")

    assert (get_unread_count(own.user), get_unread_count(other.user)) == (0, 1)


def test_changing_one_preference_keeps_the_others():
    client = create_client(UserFactory())
    client.patch("/notifications/preferences", {"refills": False})

    client.patch("/notifications/preferences", {"results": False})

    expected = {"reminders": True, "refills": False, "results": False, "messages": True}
    assert client.get("/notifications/preferences").json() == expected


def test_link_page_opens_the_target_in_the_app(client):
    target_id = uuid.uuid4()

    response = client.get(f"/open/lab/{target_id}")

    assert f'href="fernwell://lab/{target_id}"' in response.text


def test_link_page_follows_the_browser_language(client):
    response = client.get(f"/open/lab/{uuid.uuid4()}", headers={"Accept-Language": "es-MX"})

    assert "Abrir Fernwell" in response.text


def test_link_page_refuses_an_unknown_target_type(client):
    assert client.get(f"/open/unknown/{uuid.uuid4()}").status_code == 404
