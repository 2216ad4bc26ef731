"""A whole production deployment on loopback, in a temporary directory."""

import shutil
import signal
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path

import psycopg
from aiosmtpd.controller import Controller

from evidence.cluster.application import (
    Instance,
    create_instance,
    create_service,
    get_service_command,
)
from evidence.cluster.backing_services import DATABASE_ROLE, Mailbox, create_postgres, create_redis
from evidence.cluster.environment import build_environment
from evidence.cluster.ports import LOOPBACK_ADDRESS, find_free_port
from evidence.cluster.process import Process
from evidence.cluster.proxy import create_certificate, create_nginx
from evidence.paths import SERVER_DIRECTORY


class Cluster:
    """Obtain one from run_cluster."""

    def __init__(self, *, directory: Path, instance_count: int, settings: dict[str, str]) -> None:
        postgres_port, redis_port, smtp_port = find_free_port(), find_free_port(), find_free_port()
        self.directory = directory
        self.https_port, self.turn_port = find_free_port(), find_free_port()
        self.url = f"https://{LOOPBACK_ADDRESS}:{self.https_port}"
        self.certificate_path = create_certificate(directory=directory)
        self._postgres_url = f"postgres://{DATABASE_ROLE}@{LOOPBACK_ADDRESS}:{postgres_port}"
        self._exit_stack = ExitStack()

        environment = build_environment(
            directory=directory,
            public_url=self.url,
            database_url=f"{self._postgres_url}/fernwell",
            redis_port=redis_port,
            smtp_port=smtp_port,
            turn_port=self.turn_port,
        )
        environment.update(settings)
        self.environment = environment

        self.postgres = create_postgres(directory=directory, port=postgres_port)
        self.redis = create_redis(directory=directory, port=redis_port)
        self.mailbox = Mailbox()
        self._smtp_server = Controller(
            self.mailbox, LOOPBACK_ADDRESS, smtp_port, server_hostname="localhost"
        )
        self.instances = [
            create_instance(directory=directory, environment=environment)
            for _ in range(instance_count)
        ]
        self.worker = create_service("worker", directory=directory, environment=environment)
        self.beat = create_service(
            "beat", f"--schedule={directory}/schedule", directory=directory, environment=environment
        )

    @property
    def application_processes(self) -> list[Process]:
        web_processes = [process for instance in self.instances for process in instance.processes]
        return [*web_processes, self.worker, self.beat]

    def start(self) -> None:
        self._smtp_server.start()
        self._exit_stack.callback(self._smtp_server.stop)
        self.start_processes([self.postgres, self.redis])
        self.recreate_database()
        self.run_command(*get_service_command("release"))
        self.start_processes(self.application_processes)
        self.start_proxy(instances=self.instances, port=self.https_port)

    def stop(self) -> None:
        self._exit_stack.close()

    def start_processes(self, processes: list[Process]) -> None:
        """Start processes, which then stop with the cluster."""
        for process in processes:
            self._exit_stack.enter_context(process)
        for process in processes:
            process.wait_until_ready()

    def start_proxy(self, *, instances: list[Instance], port: int | None = None) -> str:
        """Start an nginx in front of instances, and return its URL."""
        port = port or find_free_port()
        nginx = create_nginx(directory=self.directory, port=port, instances=instances)
        self.start_processes([nginx])
        return f"https://{LOOPBACK_ADDRESS}:{port}"

    def recreate_database(self) -> None:
        with psycopg.connect(f"{self._postgres_url}/postgres", autocommit=True) as connection:
            connection.execute("DROP DATABASE IF EXISTS fernwell WITH (FORCE)")
            connection.execute("CREATE DATABASE fernwell")

    def run_command(self, *command: str | Path) -> str:
        """Run command in server/ with the cluster's settings, and return its output."""
        return subprocess.check_output(
            command, cwd=SERVER_DIRECTORY, env=self.environment, text=True
        )


@contextmanager
def run_cluster(
    *, instance_count: int = 2, settings: dict[str, str] | None = None
) -> Iterator[Cluster]:
    """Yield a started cluster. settings overrides environment variables of the server."""
    # The servers have their own process groups, so only this process's cleanup stops them.
    for signal_number in (signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, signal.default_int_handler)
    directory = Path(tempfile.mkdtemp(prefix="fernwell-cluster-"))
    # Under root, PostgreSQL and nginx's workers run as other users.
    directory.chmod(0o711)
    cluster = Cluster(directory=directory, instance_count=instance_count, settings=settings or {})
    try:
        cluster.start()
        yield cluster
    except BaseException:
        print(f"The cluster's logs and data remain in {directory}.", file=sys.stderr)
        raise
    finally:
        cluster.stop()
    shutil.rmtree(directory)
