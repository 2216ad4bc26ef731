"""Runs the production commands behind nginx and uses them as a patient, a clinician and staff."""

import argparse

from evidence.assertions import assert_equal
from evidence.care_teams import CareTeam, create_care_teams, pin_to_separate_instances
from evidence.cluster.cluster import run_cluster
from evidence.deployment.browser_call import check_browser_call
from evidence.deployment.journey import check_journey
from evidence.deployment.object_store import build_s3_settings, check_bucket, start_object_store
from evidence.deployment.proxy_checks import (
    check_client_address,
    check_console,
    check_health_probes,
    check_upload_limit,
)
from evidence.event_socket import is_message_announced, open_event_socket
from evidence.logs import check_logs


def check_notification(team: CareTeam) -> None:
    with open_event_socket(team.clinician) as socket:
        is_announced = is_message_announced(team, socket)
    latest_notification = team.clinician.post("/notifications/sync")["results"][-1]
    assert_equal(
        (is_announced, latest_notification["kind"]),
        (True, "message_received"),
        description="A message sent to one instance notifies a socket on the other",
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--s3", action="store_true", help="store files in SeaweedFS (`weed`)")
    uses_s3 = parser.parse_args().s3

    with run_cluster(settings=build_s3_settings() if uses_s3 else {}) as cluster:
        if uses_s3:
            start_object_store(cluster)
        [team] = create_care_teams(cluster, team_count=1)
        check_health_probes(cluster)
        check_journey(cluster, team.clinician)
        if uses_s3:
            check_bucket(cluster)
        check_console(cluster)
        check_upload_limit(team.patient)
        check_client_address(cluster)
        pin_to_separate_instances(cluster, team)
        check_notification(team)
        check_browser_call(cluster, team)
        check_logs(cluster)


if __name__ == "__main__":
    main()
