from unittest.mock import Mock

import pytest

from fernwell.accounts.models import DeviceSession
from fernwell.accounts.signals import sessions_revoked
from fernwell.accounts.tests.api_requests import (
    create_session_client,
    refresh_tokens,
    sign_in,
    sign_up,
)
from fernwell.accounts.tests.factories import DeviceSessionFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def session():
    return sign_up(deviceName="iPhone").json()


@pytest.fixture
def client(session):
    return create_session_client(session)


def list_devices(client):
    devices = client.get("/account/devices").json()
    return [(device["deviceName"], device["isCurrent"]) for device in devices]


def test_sign_out_revokes_the_access_token(client):
    client.post("/auth/logout")

    assert client.get("/account").status_code == 401


def test_sign_out_revokes_the_refresh_token(session, client):
    client.post("/auth/logout")

    assert refresh_tokens(session["refresh"]).status_code == 401


def test_sign_out_keeps_the_other_devices(client):
    other_client = create_session_client(sign_in(deviceName="Pixel 9").json())

    client.post("/auth/logout")

    assert list_devices(other_client) == [("Pixel 9", True)]


def test_sign_out_announces_the_revoked_session(client, django_capture_on_commit_callbacks):
    session_id = DeviceSession.objects.get().id
    receiver = Mock()
    sessions_revoked.connect(receiver)

    with django_capture_on_commit_callbacks(execute=True):
        client.post("/auth/logout")

    sessions_revoked.disconnect(receiver)
    assert receiver.call_args.kwargs["session_ids"] == [session_id]


def test_list_has_own_devices_most_recently_used_first(client):
    sign_in(deviceName="Pixel 9")
    DeviceSessionFactory(device_name="Another user's phone")

    assert list_devices(client) == [("Pixel 9", False), ("iPhone", True)]


def test_remote_sign_out_revokes_that_device(client):
    other_client = create_session_client(sign_in(deviceName="Pixel 9").json())

    client.delete(f"/account/devices/{DeviceSession.objects.get(device_name='Pixel 9').id}")

    assert other_client.get("/account").status_code == 401


def test_another_users_device_is_404(client):
    assert client.delete(f"/account/devices/{DeviceSessionFactory().id}").status_code == 404


def test_signing_out_the_other_devices_keeps_this_one(client):
    sign_in(deviceName="Pixel 9")
    sign_in(deviceName="iPad")

    client.delete("/account/devices")

    assert list_devices(client) == [("iPhone", True)]
