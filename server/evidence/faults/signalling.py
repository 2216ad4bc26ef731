import asyncio
import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import aiohttp
import socketio

from evidence.api_client import ApiClient
from evidence.care_teams import CareTeam

EVENT_TIMEOUT_SECONDS = 2


def is_offer_relayed(team: CareTeam) -> bool:
    """Join the team's call twice, and return whether the patient's offer reaches the clinician."""
    try:
        asyncio.run(relay_offer(team))
    except socketio.exceptions.SocketIOError:
        return False
    return True


async def relay_offer(team: CareTeam) -> None:
    async with (
        join_call(team.clinician, team.call_id) as clinician_socket,
        join_call(team.patient, team.call_id) as patient_socket,
    ):
        await patient_socket.emit("offer", {"connectionId": "1", "sdp": "v=0\r\n"})
        event_name = None
        while event_name != "offer":
            event_name, *_ = await clinician_socket.receive(EVENT_TIMEOUT_SECONDS)


@asynccontextmanager
async def join_call(client: ApiClient, call_id: str) -> AsyncIterator[socketio.AsyncSimpleClient]:
    connector = aiohttp.TCPConnector(ssl=ssl.create_default_context(cafile=client.certificate_path))
    async with (
        aiohttp.ClientSession(connector=connector) as http_session,
        socketio.AsyncSimpleClient(http_session=http_session, handle_sigint=False) as socket,
    ):
        auth = {"token": client.tokens["access"]}
        await socket.connect(client.url, auth=auth, transports=["websocket"])
        await socket.client.call("join", {"callId": call_id}, timeout=EVENT_TIMEOUT_SECONDS)
        yield socket
