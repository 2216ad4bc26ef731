from django.db import transaction
from django.utils import timezone

from fernwell.clinicians.models import Clinician
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.services import notify_user
from fernwell.patients.models import Pharmacy
from fernwell.prescriptions.errors import (
    NewPrescriptionRequiredError,
    RefillAlreadyDecidedError,
    RefillAlreadyOpenError,
)
from fernwell.prescriptions.models import Medication, RefillRequest
from fernwell.prescriptions.selectors import find_unsent_refill_request
from fernwell.prescriptions.services.changes import record_prescription_change
from fernwell.prescriptions.services.locks import lock_active_medication, lock_refill_request
from fernwell.prescriptions.services.transitions import (
    approve_order,
    build_refill_request,
    renew_prescription,
)


@transaction.atomic
def request_refill(*, medication: Medication, pharmacy: Pharmacy, note: str = "") -> RefillRequest:
    """Create a request, or return the one that already waits as needs_visit."""
    medication = lock_active_medication(medication_id=medication.id)
    if unsent_request := find_unsent_refill_request(medication=medication):
        if unsent_request.status == RefillRequest.Status.NEEDS_VISIT:
            return unsent_request
        raise RefillAlreadyOpenError(f"medication_id={medication.id} has an open request.")

    refill_request = build_refill_request(medication=medication, pharmacy=pharmacy)
    refill_request.note = note
    refill_request.save()

    patient = medication.patient
    record_prescription_change(
        action="refill.request", actor=patient, patient=patient, target_id=refill_request.id
    )
    if clinician := patient.profile.assigned_clinician:
        notify_user(
            user=clinician.user, kind=NotificationKind.REFILL_REQUESTED, target_id=refill_request.id
        )
    return refill_request


@transaction.atomic
def decide_refill(
    *,
    refill_request: RefillRequest,
    clinician: Clinician,
    status: str,
    reason: str = "",
    refills_left: int | None = None,
    is_sent_externally: bool = False,
) -> RefillRequest:
    """Apply a decision once; repeating it returns the request unchanged.

    With refills_left, an approval issues a new prescription instead of using a refill.
    """
    refill_request = lock_refill_request(refill_request=refill_request)
    if not refill_request.is_pending:
        _require_same_decision(refill_request=refill_request, status=status)
    elif status == RefillRequest.Status.APPROVED:
        _authorize_fill(
            medication=refill_request.medication, clinician=clinician, refills_left=refills_left
        )
        refill_request.is_new_prescription = refills_left is not None
        approve_order(
            order=refill_request, clinician=clinician, is_sent_externally=is_sent_externally
        )
    else:
        _decline_refill(
            refill_request=refill_request, clinician=clinician, status=status, reason=reason
        )
    return refill_request


def _require_same_decision(*, refill_request: RefillRequest, status: str) -> None:
    decision = RefillRequest.Status.APPROVED if refill_request.sent_at else refill_request.status
    if decision != status:
        raise RefillAlreadyDecidedError(
            f"refill_request_id={refill_request.id} already has status={refill_request.status}."
        )


def _authorize_fill(
    *, medication: Medication, clinician: Clinician, refills_left: int | None
) -> None:
    if refills_left is not None:
        renew_prescription(medication=medication, clinician=clinician, refills_left=refills_left)
        return
    if medication.usable_refill_count == 0:
        raise NewPrescriptionRequiredError(
            f"medication_id={medication.id} has no refills, so approval requires refills_left."
        )
    medication.refills_left -= 1
    medication.save(update_fields=["refills_left"])


def _decline_refill(
    *, refill_request: RefillRequest, clinician: Clinician, status: str, reason: str
) -> None:
    refill_request.status = status
    refill_request.reason = reason
    refill_request.decided_at = timezone.now()
    refill_request.decided_by = clinician
    refill_request.save()
    record_prescription_change(
        action="refill.deny" if status == RefillRequest.Status.DENIED else "refill.require_visit",
        actor=clinician.user,
        patient=refill_request.patient,
        target_id=refill_request.id,
        patient_notification=NotificationKind.REFILL_DECIDED,
    )
