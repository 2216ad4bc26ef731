import json
import os
import subprocess

from evidence.assertions import report_success
from evidence.care_teams import CareTeam
from evidence.cluster.cluster import Cluster
from evidence.cluster.ports import LOOPBACK_ADDRESS, is_listening
from evidence.cluster.process import Process
from evidence.paths import DEPLOY_DIRECTORY, ROOT_DIRECTORY


def check_browser_call(cluster: Cluster, team: CareTeam) -> None:
    cluster.start_processes([create_coturn(cluster)])
    participants = [
        {"apiUrl": client.url, "session": {**client.tokens, "user": client.get("/account")}}
        for client in (team.patient, team.clinician)
    ]
    visit = {"id": team.visit_id, "participants": participants}
    subprocess.check_call(
        ["npx", "playwright", "test", "--config", "e2e/deployment/playwright.config.js"],
        cwd=ROOT_DIRECTORY,
        env={**os.environ, "DEPLOYED_VISIT": json.dumps(visit)},
    )
    report_success("A call between two instances carries audio and video through coturn")


def create_coturn(cluster: Cluster) -> Process:
    """Use deploy/turnserver.conf, confined to loopback and without TLS."""
    return Process(
        command=[
            "turnserver",
            "-c",
            str(DEPLOY_DIRECTORY / "turnserver.conf"),
            f"--static-auth-secret={cluster.environment['TURN_SECRET']}",
            f"--listening-ip={LOOPBACK_ADDRESS}",
            f"--listening-port={cluster.turn_port}",
            f"--relay-ip={LOOPBACK_ADDRESS}",
            "--allow-loopback-peers",
            "--no-tls",
            f"--pidfile={cluster.directory}/coturn.pid",
            f"--userdb={cluster.directory}/coturn.db",
        ],
        log_path=cluster.directory / "coturn.log",
        working_directory=cluster.directory,
        is_ready=lambda: is_listening(cluster.turn_port),
    )
