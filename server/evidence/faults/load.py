"""Bookings, messages and refills, with a record of each write that the server acknowledged."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, field
from threading import Event

from evidence.api_client import ApiError
from evidence.care_teams import CareTeam

ROUND_INTERVAL_SECONDS = 1
# Every team has the same address, which may make 300 requests a minute to public routes.
ROUNDS_PER_TOKEN_REFRESH = 5


@dataclass
class Workload:
    team: CareTeam
    appointment_ids: list[str] = field(default_factory=list)
    message_ids: list[str] = field(default_factory=list)
    refill_ids: list[str] = field(default_factory=list)

    def run_rounds(self, stop_event: Event) -> None:
        for index in range(len(self.team.slot_ids)):
            self.run_round(index)
            if stop_event.wait(ROUND_INTERVAL_SECONDS):
                return
        raise RuntimeError("The load used every slot before the faults ended.")

    def run_round(self, index: int) -> None:
        team = self.team
        appointment = team.patient.post("/appointments", {"slotId": team.slot_ids[index]})
        self.appointment_ids.append(appointment["id"])
        self.message_ids.append(team.send_message(idempotency_key=f"round-{index}"))
        refill_id = self.request_refill(team.medication_ids[index])
        team.clinician.patch(f"/refills/{refill_id}", {"status": "approved"})
        self.refill_ids.append(refill_id)
        # A search that fails gives check_logs a query string to look for.
        team.clinician.get("/patients", search="Reyes")
        if index % ROUNDS_PER_TOKEN_REFRESH == 0:
            team.patient.refresh_tokens()
            team.clinician.refresh_tokens()

    def request_refill(self, medication_id: str) -> str:
        body = {"medicationId": medication_id, "pharmacyId": self.team.pharmacy_id}
        try:
            return self.team.patient.post("/refills", body)["id"]
        except ApiError as error:
            if error.code != "refill_already_open":
                raise
        # An earlier attempt was committed, and its response was lost.
        [pending_refill] = self.team.clinician.get("/refills/pending")
        return pending_refill["id"]


@contextmanager
def run_load(teams: list[CareTeam]) -> Iterator[list[Workload]]:
    """Run one thread per team during the block. Any refusal, a 401 included, raises at its end."""
    workloads = [Workload(team) for team in teams]
    stop_event = Event()
    with ThreadPoolExecutor(len(workloads)) as executor:
        futures = [executor.submit(workload.run_rounds, stop_event) for workload in workloads]
        try:
            yield workloads
        finally:
            stop_event.set()
    for future in futures:
        future.result()
