import json
from dataclasses import dataclass

from evidence.api_client import ApiClient
from evidence.cluster.cluster import Cluster

MESSAGE_BODY = "The insomnia is back."


@dataclass(frozen=True)
class CareTeam:
    """A signed-in patient and their clinician, with a visit that can be joined now."""

    patient: ApiClient
    clinician: ApiClient
    patient_id: str
    pharmacy_id: str
    visit_id: str
    call_id: str
    slot_ids: list[str]
    medication_ids: list[str]

    def send_message(self, *, idempotency_key: str) -> str:
        """Send a message as the patient, and return its id."""
        message = {"body": MESSAGE_BODY, "idempotencyKey": idempotency_key}
        return self.patient.post(f"/threads/{self.patient_id}/messages", message)["id"]


def create_care_teams(
    cluster: Cluster, *, team_count: int, round_count: int = 0, should_retry: bool = False
) -> list[CareTeam]:
    """Each team gets round_count open slots and as many refillable medications."""

    def create_client(tokens: dict[str, str]) -> ApiClient:
        client = ApiClient(
            url=cluster.url, certificate_path=cluster.certificate_path, should_retry=should_retry
        )
        client.set_tokens(tokens)
        return client

    script = f"from evidence import seed; seed.print_care_teams({team_count=}, {round_count=})"
    output = cluster.run_command("python", "manage.py", "shell", "--no-imports", "-c", script)
    return [
        CareTeam(
            patient=create_client(team["patient_tokens"]),
            clinician=create_client(team["clinician_tokens"]),
            **team["ids"],
        )
        for team in json.loads(output)
    ]


def pin_to_separate_instances(cluster: Cluster, team: CareTeam) -> None:
    """Route the patient to the first instance and the clinician to the second."""
    for client, instance in zip((team.patient, team.clinician), cluster.instances, strict=True):
        client.url = cluster.start_proxy(instances=[instance])
