"""nginx with deploy/nginx.conf.template and a self-signed certificate."""

import subprocess
from collections.abc import Iterable
from pathlib import Path
from string import Template

from evidence.cluster.application import Instance
from evidence.cluster.ports import LOOPBACK_ADDRESS, find_free_port, is_listening
from evidence.cluster.process import Process
from evidence.paths import DEPLOY_DIRECTORY


def create_certificate(*, directory: Path) -> Path:
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -keyout privkey.pem -out fullchain.pem "
        f"-subj /CN=fernwell -addext subjectAltName=IP:{LOOPBACK_ADDRESS}"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory / "fullchain.pem"


def create_nginx(*, directory: Path, port: int, instances: list[Instance]) -> Process:
    runtime_directory = directory / f"nginx-{port}"
    runtime_directory.mkdir()
    template = Template((DEPLOY_DIRECTORY / "nginx.conf.template").read_text())
    config_path = runtime_directory / "nginx.conf"
    config_path.write_text(
        template.safe_substitute(
            API_SERVERS=format_servers(instance.api_port for instance in instances),
            SOCKET_SERVERS=format_servers(instance.socket_port for instance in instances),
            HTTP_ADDRESS=f"{LOOPBACK_ADDRESS}:{find_free_port()}",
            HTTPS_ADDRESS=f"{LOOPBACK_ADDRESS}:{port}",
            TLS_DIRECTORY=directory,
            ACCESS_LOG=directory / "access.log",
            RUNTIME_DIRECTORY=runtime_directory,
        )
    )
    return Process(
        command=["nginx", "-c", str(config_path), "-e", "stderr", "-g", "daemon off;"],
        log_path=directory / "nginx.log",
        working_directory=runtime_directory,
        is_ready=lambda: is_listening(port),
    )


def format_servers(ports: Iterable[int]) -> str:
    return " ".join(f"server {LOOPBACK_ADDRESS}:{port};" for port in ports)
