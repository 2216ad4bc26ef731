"""PostgreSQL, Redis and an SMTP server that belong to one cluster."""

import email
import email.policy
import os
import shutil
import signal
import subprocess
from email.message import EmailMessage
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session

from evidence.cluster.application import get_service_command
from evidence.cluster.ports import LOOPBACK_ADDRESS, is_listening
from evidence.cluster.process import Process

DATABASE_ROLE = "fernwell"


def create_postgres(*, directory: Path, port: int) -> Process:
    # Debian keeps the server programs off PATH, and PostgreSQL refuses to run as root.
    bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    user = "postgres" if os.geteuid() == 0 else None
    data_directory = directory / "postgres"
    data_directory.mkdir()
    if user:
        shutil.chown(data_directory, user)
    subprocess.check_output(
        [f"{bin_directory}/initdb", f"--username={DATABASE_ROLE}", "--auth=trust", "-EUTF8", "."],
        cwd=data_directory,
        user=user,
    )
    address_options = ["-h", LOOPBACK_ADDRESS, "-p", str(port)]
    probe_command = [f"{bin_directory}/pg_isready", "--quiet", "-U", DATABASE_ROLE]
    program, *log_options = get_service_command("postgres")
    return Process(
        command=[f"{bin_directory}/{program}", "-D", ".", "-k", "", *address_options, *log_options],
        log_path=directory / "postgres.log",
        working_directory=data_directory,
        user=user,
        # An immediate shutdown: no checkpoint, so the next start runs crash recovery.
        kill_signal=signal.SIGQUIT,
        is_ready=lambda: subprocess.call([*probe_command, *address_options]) == 0,
    )


def create_redis(*, directory: Path, port: int) -> Process:
    return Process(
        command=["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""],
        log_path=directory / "redis.log",
        working_directory=directory,
        is_ready=lambda: is_listening(port),
    )


class Mailbox:
    """An aiosmtpd handler that keeps every message in memory."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        return "250 OK"

    def get_messages(self, *, recipient: str) -> list[EmailMessage]:
        return [message for message in self.messages if message["To"] == recipient]
