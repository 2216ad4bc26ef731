import asyncio
import socket
from collections import defaultdict
from contextlib import asynccontextmanager

import socketio
import uvicorn

from fernwell.calls.signalling import create_signalling_server

# Shorter than the renewal interval, so that a renewal cannot stand in for a missing message.
TIMEOUT_SECONDS = 7


@asynccontextmanager
async def run_instance():
    """Serve a new signalling server on a free loopback port and yield its URL."""
    application = socketio.ASGIApp(create_signalling_server())
    server = uvicorn.Server(uvicorn.Config(application, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        serving = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await serving


class SignallingClient(socketio.AsyncClient):
    """A client that queues what it receives by event name."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.received = defaultdict(asyncio.Queue)
        self.on("*", lambda event, payload: self.received[event].put_nowait(payload))
        self.on("disconnect", self.received["disconnect"].put_nowait)

    async def connect_with_token(self, url, token):
        await self.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    async def send_event(self, event, payload=None):
        """Return the acknowledgement, which arrives once the server has handled event."""
        return await self.call(event, payload, timeout=TIMEOUT_SECONDS)

    async def join_call(self, appointment):
        return await self.send_event("join", {"callId": str(appointment.call_id)})

    async def receive_event(self, event):
        return await asyncio.wait_for(self.received[event].get(), TIMEOUT_SECONDS)
