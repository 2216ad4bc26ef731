"""Compares what the server acknowledged with what users and the pharmacy have afterwards."""

from collections import Counter

import psycopg

from evidence.api_client import ApiClient
from evidence.assertions import assert_equal, report_success
from evidence.cluster.cluster import Cluster
from evidence.cluster.environment import REFILL_DISPATCH_EMAIL
from evidence.faults.load import Workload
from evidence.polling import wait_until

SWEEP_TIMEOUT_SECONDS = 150

# A kind of record or notification, and the id of the record or of the notification's target.
Entry = tuple[str, str]


def check_orders(cluster: Cluster, workloads: list[Workload]) -> list[str]:
    """Return the ids of orders that a fault interrupted mid-send, which wait for staff."""
    wait_until(
        lambda: not get_unsent_order_ids(cluster, is_attempted=False),
        description="the sweep has sent the orders that could not be queued",
        timeout_seconds=SWEEP_TIMEOUT_SECONDS,
    )
    report_success("Beat and the worker send the orders approved while Redis was down")
    cluster.worker.stop_gracefully()

    interrupted_ids = get_unsent_order_ids(cluster, is_attempted=True)
    emails = cluster.mailbox.get_messages(recipient=REFILL_DISPATCH_EMAIL)
    email_counts = Counter(email["Subject"].split()[-1] for email in emails)
    expected_counts = Counter(
        refill_id for workload in workloads for refill_id in workload.refill_ids
    )
    assert_equal(
        {
            "lost": expected_counts - email_counts - Counter(interrupted_ids),
            "doubled": email_counts - expected_counts,
        },
        {"lost": {}, "doubled": {}},
        description=f"{len(emails)} of {expected_counts.total()} orders are emailed, none twice; "
        f"{len(interrupted_ids)} interrupted mid-send wait for staff",
    )
    return interrupted_ids


def get_unsent_order_ids(cluster: Cluster, *, is_attempted: bool) -> list[str]:
    query = """
        SELECT id::text FROM prescriptions_refillrequest
        WHERE status = 'approved' AND (attempt_started_at IS NOT NULL) = %s
    """
    with psycopg.connect(cluster.environment["DATABASE_URL"]) as connection:
        return [order_id for (order_id,) in connection.execute(query, [is_attempted])]


def check_writes(workloads: list[Workload], *, interrupted_order_ids: list[str]) -> None:
    expected: Counter[Entry] = Counter()
    actual: Counter[Entry] = Counter()
    for workload in workloads:
        expected.update(list_expected_entries(workload, interrupted_order_ids))
        actual.update(list_actual_entries(workload))
    counts_by_kind = Counter(kind for kind, _ in expected.elements())
    assert_equal(
        {"lost": expected - actual, "doubled": actual - expected},
        {"lost": {}, "doubled": {}},
        description=f"Nothing acknowledged is lost or doubled: {dict(counts_by_kind)}",
    )


def list_expected_entries(workload: Workload, interrupted_order_ids: list[str]) -> list[Entry]:
    ids_by_kind = {
        "booking": workload.appointment_ids,
        "message": workload.message_ids,
        "refill": workload.refill_ids,
        "visit_booked": workload.appointment_ids,
        "message_received": [workload.team.patient_id] * len(workload.message_ids),
        "refill_requested": workload.refill_ids,
        "refill_decided": workload.refill_ids,
        "refill_sent": list(set(workload.refill_ids) - set(interrupted_order_ids)),
    }
    return [(kind, row_id) for kind, row_ids in ids_by_kind.items() for row_id in row_ids]


def list_actual_entries(workload: Workload) -> list[Entry]:
    team = workload.team
    appointments = team.patient.get_all_pages("/appointments", period="upcoming")
    messages = team.patient.get_all_pages(f"/threads/{team.patient_id}/messages")
    return [
        *[("booking", row["id"]) for row in appointments if row["id"] != team.visit_id],
        *[("message", row["id"]) for row in messages],
        *[("refill", row["id"]) for row in team.patient.get_all_pages("/refills")],
        *list_notifications(team.patient),
        *list_notifications(team.clinician),
    ]


def list_notifications(client: ApiClient) -> list[Entry]:
    return [(row["kind"], row["target"]["id"]) for row in client.get_all_pages("/notifications")]


def check_sessions(workloads: list[Workload]) -> None:
    teams = [workload.team for workload in workloads]
    clients = [client for team in teams for client in (team.patient, team.clinician)]
    for client in clients:
        client.refresh_tokens()
    report_success(f"All {len(clients)} users are still signed in")
