import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.routing import URLRouter
from channels.testing import WebsocketCommunicator

from fernwell.accounts.services.sessions import revoke_sessions
from fernwell.accounts.tests.factories import DeviceSessionFactory, UserFactory
from fernwell.accounts.tokens import create_access_token
from fernwell.notifications import consumers
from fernwell.notifications.consumers import CloseCode
from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.notifications.routing import websocket_urlpatterns

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
def device_session():
    return DeviceSessionFactory()


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(URLRouter(websocket_urlpatterns), "/ws/events")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)
    await get_channel_layer().flush()


async def authenticate_socket(socket, device_session):
    token = create_access_token(device_session=device_session)
    await socket.send_json_to({"type": "authenticate", "token": token})
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def test_socket_receives_only_the_changes_of_its_user(socket, device_session):
    await authenticate_socket(socket, device_session)
    other_user = await database_sync_to_async(UserFactory)()
    publish = database_sync_to_async(publish_changes)

    await publish(user_ids=[other_user.id], topics=[Topic.LABS])
    await publish(user_ids=[device_session.user_id], topics=[Topic.REFILLS])

    frame = await socket.receive_json_from(TIMEOUT_SECONDS)
    assert frame == {"type": "changes", "topics": ["Refills"]}


async def test_socket_answers_a_ping(socket, device_session):
    await authenticate_socket(socket, device_session)

    await socket.send_json_to({"type": "ping"})

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "pong"}


async def test_socket_closes_when_its_session_is_revoked(socket, device_session):
    await authenticate_socket(socket, device_session)

    await database_sync_to_async(revoke_sessions)(user=device_session.user)

    assert await receive_close_code(socket) == CloseCode.UNAUTHORIZED


async def test_socket_closes_after_its_maximum_lifetime(socket, device_session, monkeypatch):
    monkeypatch.setattr(consumers, "MAX_CONNECTION_SECONDS", 0.1)

    await authenticate_socket(socket, device_session)

    assert await receive_close_code(socket) == CloseCode.EXPIRED


async def test_socket_closes_on_an_invalid_token(socket):
    await socket.send_json_to({"type": "authenticate", "token": "expired"})

    assert await receive_close_code(socket) == CloseCode.UNAUTHORIZED


@pytest.mark.parametrize("text", ["hello", "[]", '{"type": "authenticate", "token": 1}'])
async def test_socket_closes_on_an_invalid_frame(socket, text):
    await socket.send_to(text_data=text)

    assert await receive_close_code(socket) == CloseCode.INVALID_FRAME


async def test_revoked_socket_receives_no_further_change(socket, device_session):
    await authenticate_socket(socket, device_session)
    await database_sync_to_async(revoke_sessions)(user=device_session.user)
    await receive_close_code(socket)

    await database_sync_to_async(publish_changes)(
        user_ids=[device_session.user_id], topics=[Topic.LABS]
    )

    assert await socket.receive_nothing(timeout=0.5)
