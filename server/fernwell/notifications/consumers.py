import asyncio
import json
from contextlib import suppress
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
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


class EventConsumer(AsyncJsonWebsocketConsumer):
    """Tells one device which topics to refetch. Frames carry no record and no id.

    The access token arrives in the first frame, because proxies log URLs.
    """

    close_timer: asyncio.Task[None]

    async def connect(self) -> None:
        self.start_close_timer(AUTHENTICATION_TIMEOUT_SECONDS, CloseCode.UNAUTHORIZED)
        await self.accept()

    async def websocket_disconnect(self, message: dict[str, Any]) -> None:
        self.close_timer.cancel()
        while self.groups:
            with suppress(RedisError):
                await self.channel_layer.group_discard(self.groups.pop(), self.channel_name)
        await super().websocket_disconnect(message)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        try:
            frame = json.loads(text_data or "")
        except ValueError:
            frame = None

        match frame:
            case {"type": "authenticate", "token": str(access_token)} if not self.groups:
                await self.authenticate_device(access_token)
            case {"type": "ping"}:
                await self.send_json({"type": "pong"})
            case _:
                await self.close(CloseCode.INVALID_FRAME)

    async def authenticate_device(self, access_token: str) -> None:
        session = await database_sync_to_async(find_device_session)(access_token=access_token)
        if session is None:
            await self.close(CloseCode.UNAUTHORIZED)
            return
        for group in (build_user_group(session.user_id), build_session_group(session.id)):
            self.groups.append(group)
            await self.channel_layer.group_add(group, self.channel_name)
        self.close_timer.cancel()
        self.start_close_timer(MAX_CONNECTION_SECONDS, CloseCode.EXPIRED)
        await self.send_json({"type": "ready"})

    async def send_changes(self, event: dict[str, Any]) -> None:
        await self.send_json({"type": "changes", "topics": event["topics"]})

    async def close_revoked(self, event: dict[str, Any]) -> None:
        await self.close(CloseCode.UNAUTHORIZED)

    def start_close_timer(self, delay_seconds: float, code: CloseCode) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(code)

        self.close_timer = asyncio.create_task(close_after_delay())
