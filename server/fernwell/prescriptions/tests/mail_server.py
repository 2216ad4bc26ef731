import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

HOST = "127.0.0.1"


class MailServer:
    """A real SMTP server on loopback."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.is_refusing = False
        self.is_dropping_reply = False
        self.controller = None

    def start(self):
        self.controller = Controller(self, hostname=HOST, port=self.port)
        self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
            self.controller = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        if self.is_dropping_reply:
            server.transport.abort()
        return "250 OK"


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]
