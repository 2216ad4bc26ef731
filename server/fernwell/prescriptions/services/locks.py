"""A medication's row lock serializes every write to the medication and to its requests."""

from uuid import UUID

from fernwell.prescriptions.errors import MedicationStoppedError
from fernwell.prescriptions.models import Medication, RefillRequest


def lock_medication(*, medication_id: UUID) -> Medication:
    return Medication.objects.select_for_update(no_key=True).get(id=medication_id)


def lock_active_medication(*, medication_id: UUID) -> Medication:
    medication = lock_medication(medication_id=medication_id)
    if medication.stopped_at:
        raise MedicationStoppedError(f"medication_id={medication_id} is stopped.")
    return medication


def lock_refill_request(*, refill_request: RefillRequest) -> RefillRequest:
    """Lock the medication of refill_request, then return the request's current row."""
    medication = lock_medication(medication_id=refill_request.medication_id)
    return medication.refill_requests.get(id=refill_request.id)
