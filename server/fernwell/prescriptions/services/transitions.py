"""Steps that the medication and refill services share. The caller holds the medication's lock."""

from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.notifications.kinds import NotificationKind
from fernwell.patients.models import Pharmacy
from fernwell.prescriptions.errors import ExternalSendRequiredError, TooManyRefillsError
from fernwell.prescriptions.models import Medication, MedicationChange, RefillRequest
from fernwell.prescriptions.services.changes import record_prescription_change
from fernwell.prescriptions.services.dispatch import record_order_sent
from fernwell.prescriptions.tasks import dispatch_order

AUDIT_ACTIONS = {
    MedicationChange.Kind.STARTED: "medication.start",
    MedicationChange.Kind.CHANGED: "medication.change",
    MedicationChange.Kind.RENEWED: "medication.renew",
    MedicationChange.Kind.STOPPED: "medication.stop",
}


def set_prescription(*, medication: Medication, clinician: Clinician, refills_left: int) -> None:
    """Set the fields of a newly issued prescription. The caller saves medication."""
    if refills_left > medication.max_refill_count:
        raise TooManyRefillsError(
            f"refills_left={refills_left} exceeds the limit of {medication.max_refill_count} "
            f"for dea_schedule={medication.dea_schedule}."
        )
    medication.prescriber = clinician
    medication.prescribed_at = timezone.now()
    medication.refills_left = refills_left


def add_history_entry(
    *, medication: Medication, clinician: Clinician, kind: MedicationChange.Kind, note: str = ""
) -> None:
    medication.changes.create(
        clinician=clinician,
        kind=kind,
        dose=medication.dose,
        sig=medication.sig,
        quantity=medication.quantity,
        refill_count=medication.refills_left,
        note=note,
    )
    is_renewal = kind == MedicationChange.Kind.RENEWED
    record_prescription_change(
        action=AUDIT_ACTIONS[kind],
        actor=clinician.user,
        patient=medication.patient,
        target_id=medication.id,
        patient_notification=None if is_renewal else NotificationKind.MEDICATION_CHANGED,
    )


def renew_prescription(*, medication: Medication, clinician: Clinician, refills_left: int) -> None:
    set_prescription(medication=medication, clinician=clinician, refills_left=refills_left)
    medication.revision += 1
    medication.save()
    add_history_entry(
        medication=medication, clinician=clinician, kind=MedicationChange.Kind.RENEWED
    )


def build_refill_request(*, medication: Medication, pharmacy: Pharmacy) -> RefillRequest:
    return RefillRequest(
        patient=medication.patient,
        medication=medication,
        dose=medication.dose,
        sig=medication.sig,
        quantity=medication.quantity,
        status=get_pending_status(medication=medication),
        pharmacy=pharmacy,
        pharmacy_name=pharmacy.name,
        pharmacy_address=pharmacy.address,
        pharmacy_phone=pharmacy.phone,
        pharmacy_npi=pharmacy.npi,
    )


def get_pending_status(*, medication: Medication) -> RefillRequest.Status:
    if medication.usable_refill_count == 0:
        return RefillRequest.Status.NEEDS_VISIT
    return RefillRequest.Status.SUBMITTED


def approve_order(*, order: RefillRequest, clinician: Clinician, is_sent_externally: bool) -> None:
    """Queue order for email or, for a controlled medication, record that clinician has sent it."""
    order.decided_at = timezone.now()
    order.decided_by = clinician
    if order.medication.is_controlled:
        if not is_sent_externally:
            raise ExternalSendRequiredError(
                f"dea_schedule={order.medication.dea_schedule} requires is_sent_externally=true."
            )
        record_order_sent(order=order, actor=clinician.user)
        return

    order.status = RefillRequest.Status.APPROVED
    order.save()
    record_prescription_change(
        action="refill.approve",
        actor=clinician.user,
        patient=order.patient,
        target_id=order.id,
        patient_notification=(
            NotificationKind.REFILL_DECIDED if order.is_requested_by_patient else None
        ),
    )
    transaction.on_commit(lambda: dispatch_order.delay(order.id), robust=True)


def deny_with_cause(
    *, refill_request: RefillRequest, cause: RefillRequest.DenialCause, actor: User
) -> None:
    refill_request.status = RefillRequest.Status.DENIED
    refill_request.denial_cause = cause
    refill_request.decided_at = timezone.now()
    # attempt_started_at is left out, because a refused attempt clears it without the lock.
    refill_request.save(update_fields=["status", "denial_cause", "decided_at"])
    # For the other causes, the patient is notified of the medication change itself.
    is_voided = cause == RefillRequest.DenialCause.ORDER_VOIDED
    record_prescription_change(
        action="refill.void" if is_voided else "refill.deny",
        actor=actor,
        patient=refill_request.patient,
        target_id=refill_request.id,
        patient_notification=NotificationKind.REFILL_DECIDED if is_voided else None,
    )
