"""Kills each kind of server under load, then checks that nothing was lost or doubled."""

import time

from evidence.assertions import assert_equal, report_success
from evidence.care_teams import CareTeam, create_care_teams, pin_to_separate_instances
from evidence.cluster.cluster import Cluster, run_cluster
from evidence.cluster.process import Process
from evidence.event_socket import is_message_announced, open_event_socket
from evidence.faults.backup import check_backup
from evidence.faults.load import Workload, run_load
from evidence.faults.signalling import is_offer_relayed
from evidence.faults.verification import check_orders, check_sessions, check_writes
from evidence.logs import check_logs
from evidence.polling import wait_until

TEAM_COUNT = 6
MAX_ROUND_COUNT = 200
PROCESS_OUTAGE_SECONDS = 5
# Long enough for beat to miss an interval and for reconnection backoffs to grow.
STORE_OUTAGE_SECONDS = 35


def inject_fault(
    name: str,
    processes: list[Process],
    workloads: list[Workload],
    outage_seconds: int = PROCESS_OUTAGE_SECONDS,
) -> int:
    """Kill processes, restart them as a supervisor would, and wait for the load to progress.

    Return the number of rounds that finished during the outage.
    """
    previous_retry_count = count_retries(workloads)
    for process in processes:
        process.kill()
    previous_round_count = count_rounds(workloads)
    time.sleep(outage_seconds)
    outage_round_count = count_rounds(workloads) - previous_round_count
    for process in processes:
        process.start()
    for process in processes:
        process.wait_until_ready()
    recovery_seconds = wait_for_next_round(workloads)
    report_success(
        f"{name} down for {outage_seconds} s: {count_retries(workloads) - previous_retry_count} "
        f"requests failed; every team finished a round {recovery_seconds:.0f} s after the restart"
    )
    return outage_round_count


def count_rounds(workloads: list[Workload]) -> int:
    return sum(len(workload.refill_ids) for workload in workloads)


def count_retries(workloads: list[Workload]) -> int:
    teams = [workload.team for workload in workloads]
    return sum(team.patient.retry_count + team.clinician.retry_count for team in teams)


def wait_for_next_round(workloads: list[Workload]) -> float:
    round_counts = [(workload, len(workload.refill_ids)) for workload in workloads]
    return wait_until(
        lambda: all(len(workload.refill_ids) > count for workload, count in round_counts),
        description="every team has finished a round",
    )


def inject_faults(cluster: Cluster, workloads: list[Workload], socket_team: CareTeam) -> None:
    # This socket is on the instance that survives, and is never reopened.
    with open_event_socket(socket_team.clinician) as socket:

        def check_sockets() -> None:
            seconds = wait_until(
                lambda: is_message_announced(socket_team, socket) and is_offer_relayed(socket_team),
                description="sockets deliver across instances",
            )
            report_success(f"  Notifications and signalling cross instances {seconds:.0f} s later")

        wait_for_next_round(workloads)
        inject_fault("An instance", cluster.instances[0].processes, workloads)
        check_sockets()
        inject_fault("The worker", [cluster.worker], workloads)
        email_count = len(cluster.mailbox.messages)
        wait_until(lambda: len(cluster.mailbox.messages) > email_count, description="jobs run")
        round_count = inject_fault("Redis", [cluster.redis], workloads, STORE_OUTAGE_SECONDS)
        # Up to one round per team was already in flight.
        assert_equal(
            round_count > TEAM_COUNT,
            True,
            description=f"  Requests do not wait for Redis: {round_count} rounds ran without it",
        )
        check_sockets()
        inject_fault("PostgreSQL", [cluster.postgres], workloads, STORE_OUTAGE_SECONDS)
        check_sockets()


def main() -> None:
    with run_cluster() as cluster:
        teams = create_care_teams(
            cluster, team_count=TEAM_COUNT, round_count=MAX_ROUND_COUNT, should_retry=True
        )
        [socket_team] = create_care_teams(cluster, team_count=1, should_retry=True)
        pin_to_separate_instances(cluster, socket_team)

        with run_load(teams) as workloads:
            inject_faults(cluster, workloads, socket_team)

        assert_equal(
            [
                process.command
                for process in cluster.application_processes
                if not process.is_running
            ],
            [],
            description="No process exited because another one failed",
        )
        interrupted_order_ids = check_orders(cluster, workloads)
        check_writes(workloads, interrupted_order_ids=interrupted_order_ids)
        check_sessions(workloads)
        check_backup(cluster, teams[0].patient)
        check_logs(cluster)


if __name__ == "__main__":
    main()
