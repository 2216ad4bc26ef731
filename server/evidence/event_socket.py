"""A phone's connection to /ws/events."""

import json
import ssl
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

from websockets.sync.client import ClientConnection, connect

from evidence.api_client import ApiClient
from evidence.care_teams import CareTeam

AUTHENTICATION_TIMEOUT_SECONDS = 30
EVENT_TIMEOUT_SECONDS = 5


@contextmanager
def open_event_socket(client: ApiClient) -> Iterator[ClientConnection]:
    url = f"{client.url.replace('https', 'wss')}/ws/events"
    ssl_context = ssl.create_default_context(cafile=client.certificate_path)
    with connect(url, ssl=ssl_context, proxy=None) as socket:
        socket.send(json.dumps({"type": "authenticate", "token": client.tokens["access"]}))
        socket.recv(AUTHENTICATION_TIMEOUT_SECONDS)
        yield socket


def is_message_announced(team: CareTeam, clinician_socket: ClientConnection) -> bool:
    """Send a message as the patient, and return whether clinician_socket gets its notification."""
    with suppress(TimeoutError):
        while True:
            clinician_socket.recv(timeout=0)

    team.send_message(idempotency_key=str(uuid4()))
    topics: list[str] = []
    with suppress(TimeoutError):
        while "Notifications" not in topics:
            topics = json.loads(clinician_socket.recv(EVENT_TIMEOUT_SECONDS))["topics"]
    return "Notifications" in topics
