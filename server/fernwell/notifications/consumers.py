import asyncio
import json
from contextlib import suppress
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from redis import RedisError

from fernwell.accounts.tokens import find_device_session
from fernwell.notifications.live_updates import build_session_group, build_user_group

AUTHENTICATION_TIMEOUT_SECONDS = 10
# Bounds how long a revocation or change that Redis dropped can go unnoticed.
MAX_CONNECTION_SECONDS = 15 * 60


class CloseCode(IntEnum):
    EXPIRED = 4000
    INVALID_FRAME = 4400
    UNAUTHORIZED = 4401


class EventConsumer(AsyncWebsocketConsumer):
    """Tells one device which topics to refetch. Frames carry no record and no id.

    The access token arrives in the first frame, because proxies log URLs.
    """

    close_timer: asyncio.Task[None] | None = None
    joined_groups: tuple[str, ...] = ()
    is_closing = False

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # disconnect() is not called after an exception, such as a database outage.
        try:
            await super().__call__(scope, receive, send)
        finally:
            self.cancel_close_timer()
            for group in self.joined_groups:
                with suppress(RedisError):
                    await self.channel_layer.group_discard(group, self.channel_name)

    async def connect(self) -> None:
        self.set_close_timer(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.accept()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        try:
            frame = json.loads(text_data or "")
        except ValueError:
            frame = None

        match frame:
            case {"type": "authenticate", "token": str(access_token)} if not self.joined_groups:
                await self.authenticate_device(access_token)
            case {"type": "ping"}:
                await self.send_frame({"type": "pong"})
            case _:
                await self.close_once(CloseCode.INVALID_FRAME)

    async def authenticate_device(self, access_token: str) -> None:
        session = await database_sync_to_async(find_device_session)(access_token=access_token)
        if session is None:
            await self.close_once(CloseCode.UNAUTHORIZED)
            return
        self.joined_groups = (build_user_group(session.user_id), build_session_group(session.id))
        for group in self.joined_groups:
            await self.channel_layer.group_add(group, self.channel_name)
        self.set_close_timer(MAX_CONNECTION_SECONDS)
        await self.send_frame({"type": "ready"})

    async def send_changes(self, event: dict[str, Any]) -> None:
        await self.send_frame({"type": "changes", "topics": event["topics"]})

    async def close_revoked(self, event: dict[str, Any]) -> None:
        await self.close_once(CloseCode.UNAUTHORIZED)

    async def send_frame(self, frame: dict[str, Any]) -> None:
        # Events keep arriving during the closing handshake, when sending raises.
        if not self.is_closing:
            await self.send(json.dumps(frame))

    async def close_once(self, code: CloseCode) -> None:
        if not self.is_closing:
            self.is_closing = True
            await self.close(code)

    def set_close_timer(self, delay_seconds: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close_once(CloseCode.EXPIRED)

        self.cancel_close_timer()
        self.close_timer = asyncio.create_task(close_after_delay())

    def cancel_close_timer(self) -> None:
        if self.close_timer is not None:
            self.close_timer.cancel()
