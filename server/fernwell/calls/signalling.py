"""The Socket.IO server that passes WebRTC negotiation between a visit's two participants.

A socket never names its recipient: the server looks it up in CallPresence for every event.
"""

import asyncio
import logging
from typing import Any

import socketio
from channels.db import database_sync_to_async
from django.conf import settings
from django.db import DatabaseError
from djangorestframework_camel_case.util import camelize

from fernwell.accounts.selectors import find_usable_session
from fernwell.accounts.tokens import find_device_session
from fernwell.calls.selectors import find_peer_socket_id
from fernwell.calls.serializers.events import (
    MAX_SDP_LENGTH,
    RELAYED_EVENT_SERIALIZERS,
    AuthenticationSerializer,
    JoinSerializer,
    parse_payload,
)
from fernwell.calls.services.presence import LEASE_DURATION, enter_call, exit_call, renew_presence
from fernwell.calls.services.termination import SIGNALLING_CHANNEL, SOCKETIO_LOGGERS
from fernwell.core.errors import DomainError

logger = logging.getLogger(__name__)

RENEWAL_INTERVAL_SECONDS = LEASE_DURATION.total_seconds() / 3


class CallNamespace(socketio.AsyncNamespace):
    async def on_connect(self, socket_id: str, _environ: Any, auth: Any) -> None:
        fields = parse_payload(AuthenticationSerializer, auth)
        device_session = fields and await database_sync_to_async(find_device_session)(
            access_token=fields["token"]
        )
        if not device_session:
            raise socketio.exceptions.ConnectionRefusedError("not_authenticated")
        await self.save_session(socket_id, {"device_session_id": device_session.id})
        self.server.start_background_task(self.renew_lease, socket_id)

    async def on_disconnect(self, socket_id: str, reason: str) -> None:
        is_evicted = reason == self.server.reason.SERVER_DISCONNECT
        await self.announce_exit(socket_id, reason="left" if is_evicted else "disconnected")

    async def on_join(self, socket_id: str, payload: Any = None) -> dict[str, Any] | None:
        """Acknowledge with {isPeerPresent} or {error}. Repeating it requests a new negotiation."""
        fields = parse_payload(JoinSerializer, payload)
        if fields is None:
            return {"error": "invalid_input"}
        session_id = (await self.get_session(socket_id))["device_session_id"]
        device_session = await database_sync_to_async(find_usable_session)(session_id=session_id)
        if device_session is None:
            await self.disconnect(socket_id)
            return None
        try:
            entry = await database_sync_to_async(enter_call)(
                call_id=fields["call_id"], device_session=device_session, socket_id=socket_id
            )
        except DomainError as error:
            return {"error": error.code}

        if replaced := entry.replaced_presence:
            if replaced.device_session_id != session_id:
                await self.emit("end", {"reason": "joined_elsewhere"}, to=replaced.socket_id)
            await self.disconnect(replaced.socket_id)
        if entry.peer_socket_id:
            await self.emit(
                "join", {"connectionId": fields["connection_id"]}, to=entry.peer_socket_id
            )
        return {"isPeerPresent": entry.peer_socket_id is not None}

    async def on_leave(self, socket_id: str, _payload: Any = None) -> None:
        await self.announce_exit(socket_id, reason="left")

    async def on_offer(self, socket_id: str, payload: Any = None) -> None:
        await self.relay_event("offer", socket_id, payload)

    async def on_answer(self, socket_id: str, payload: Any = None) -> None:
        await self.relay_event("answer", socket_id, payload)

    async def on_ice(self, socket_id: str, payload: Any = None) -> None:
        await self.relay_event("ice", socket_id, payload)

    async def on_media(self, socket_id: str, payload: Any = None) -> None:
        await self.relay_event("media", socket_id, payload)

    async def relay_event(self, event: str, socket_id: str, payload: Any) -> None:
        fields = parse_payload(RELAYED_EVENT_SERIALIZERS[event], payload)
        if fields is None:
            return
        if peer_socket_id := await database_sync_to_async(find_peer_socket_id)(socket_id=socket_id):
            await self.emit(event, camelize(fields), to=peer_socket_id)

    async def announce_exit(self, socket_id: str, *, reason: str) -> None:
        if peer_socket_id := await database_sync_to_async(exit_call)(socket_id=socket_id):
            await self.emit("leave", {"reason": reason}, to=peer_socket_id)

    async def renew_lease(self, socket_id: str) -> None:
        """Keep socket_id present, and disconnect it once it is in no open call."""
        is_present = True
        while is_present:
            await asyncio.sleep(RENEWAL_INTERVAL_SECONDS)
            if not self.server.manager.is_connected(socket_id, self.namespace):
                return
            try:
                is_present = await database_sync_to_async(renew_presence)(socket_id=socket_id)
            except DomainError as error:
                await self.emit("end", {"reason": error.code}, to=socket_id)
                is_present = False
            except DatabaseError:
                logger.warning("Could not renew the lease of socket_id=%s", socket_id)
        await self.disconnect(socket_id)


def create_signalling_server() -> socketio.AsyncServer:
    server = socketio.AsyncServer(
        **SOCKETIO_LOGGERS,
        async_mode="asgi",
        client_manager=socketio.AsyncRedisManager(
            settings.REDIS_URL,
            channel=SIGNALLING_CHANNEL,
            redis_options={"socket_connect_timeout": 1},
        ),
        # Long polling would require sticky routing.
        transports=["websocket"],
        # The token authenticates and no cookie does, so any Origin header is safe to accept.
        cors_allowed_origins="*",
        # A socket's events are handled in order, so a candidate cannot overtake its offer.
        async_handlers=False,
        max_http_buffer_size=2 * MAX_SDP_LENGTH,
        ping_interval=10,
        ping_timeout=10,
    )
    server.register_namespace(CallNamespace())
    return server


signalling_server = create_signalling_server()
