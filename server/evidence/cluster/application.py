"""The server's processes, with the commands of deploy/compose.yaml."""

import shlex
from dataclasses import dataclass
from pathlib import Path

import yaml

from evidence.cluster.ports import LOOPBACK_ADDRESS, find_free_port, is_listening
from evidence.cluster.process import Process
from evidence.paths import DEPLOY_DIRECTORY, SERVER_DIRECTORY

COMPOSE_SERVICES = yaml.safe_load((DEPLOY_DIRECTORY / "compose.yaml").read_text())["services"]


@dataclass(frozen=True)
class Instance:
    """One machine's web processes: gunicorn on api_port and uvicorn on socket_port."""

    api: Process
    api_port: int
    sockets: Process
    socket_port: int

    @property
    def processes(self) -> list[Process]:
        return [self.api, self.sockets]


def get_service_command(service_name: str) -> list[str]:
    return shlex.split(COMPOSE_SERVICES[service_name]["command"])


def create_service(
    service_name: str,
    *overriding_options: str,
    directory: Path,
    environment: dict[str, str],
    port: int | None = None,
) -> Process:
    return Process(
        command=[*get_service_command(service_name), *overriding_options],
        log_path=directory / (f"{service_name}-{port}.log" if port else f"{service_name}.log"),
        working_directory=SERVER_DIRECTORY,
        environment=environment | COMPOSE_SERVICES[service_name].get("environment", {}),
        is_ready=lambda: port is None or is_listening(port),
    )


def create_instance(*, directory: Path, environment: dict[str, str]) -> Instance:
    api_port, socket_port = find_free_port(), find_free_port()
    api = create_service(
        "api",
        f"--bind={LOOPBACK_ADDRESS}:{api_port}",
        directory=directory,
        environment=environment,
        port=api_port,
    )
    sockets = create_service(
        "sockets",
        f"--host={LOOPBACK_ADDRESS}",
        f"--port={socket_port}",
        directory=directory,
        environment=environment,
        port=socket_port,
    )
    return Instance(api, api_port, sockets, socket_port)
