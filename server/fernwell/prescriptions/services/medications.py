from django.db import IntegrityError, transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.prescriptions.controlled_names import find_dea_schedule
from fernwell.prescriptions.errors import (
    DeaScheduleMismatchError,
    MedicationAlreadyActiveError,
    MedicationOutdatedError,
    MedicationUnchangedError,
    PharmacyMissingError,
    RefillAlreadyOpenError,
)
from fernwell.prescriptions.models import Drug, Medication, MedicationChange, RefillRequest
from fernwell.prescriptions.selectors import find_unsent_refill_request
from fernwell.prescriptions.services.locks import lock_active_medication, lock_medication
from fernwell.prescriptions.services.transitions import (
    add_history_entry,
    approve_order,
    build_refill_request,
    deny_with_cause,
    get_pending_status,
    renew_prescription,
    set_prescription,
)

Kind = MedicationChange.Kind
DenialCause = RefillRequest.DenialCause


@transaction.atomic
def start_medication(
    *,
    patient: User,
    clinician: Clinician,
    name: str,
    dea_schedule: str,
    dose: str,
    sig: str,
    quantity: str,
    refills_left: int,
    note: str = "",
    send_to_pharmacy: bool = False,
    is_sent_externally: bool = False,
) -> Medication:
    expected_schedule = find_dea_schedule(typed_name=name)
    if expected_schedule and expected_schedule != dea_schedule:
        raise DeaScheduleMismatchError(
            f"Expected dea_schedule={expected_schedule}, received {dea_schedule}."
        )
    drug = Drug.objects.filter(name__iexact=name).first()
    medication = Medication(
        patient=patient,
        drug=drug,
        name=drug.name if drug else name,
        dea_schedule=dea_schedule,
        dose=dose,
        sig=sig,
        quantity=quantity,
    )
    set_prescription(medication=medication, clinician=clinician, refills_left=refills_left)
    _save_unique_medication(medication)
    add_history_entry(medication=medication, clinician=clinician, kind=Kind.STARTED, note=note)
    if send_to_pharmacy:
        _order_first_fill(medication=medication, is_sent_externally=is_sent_externally)
    return medication


@transaction.atomic
def change_medication(
    *,
    medication: Medication,
    clinician: Clinician,
    revision: int,
    dose: str,
    sig: str,
    quantity: str,
    refills_left: int,
    note: str = "",
    send_to_pharmacy: bool = False,
    is_sent_externally: bool = False,
) -> None:
    medication = _lock_revision(medication=medication, revision=revision)
    if (dose, sig, quantity) == (medication.dose, medication.sig, medication.quantity):
        raise MedicationUnchangedError("dose, sig and quantity equal their current values.")
    medication.dose = dose
    medication.sig = sig
    medication.quantity = quantity
    medication.revision += 1
    set_prescription(medication=medication, clinician=clinician, refills_left=refills_left)
    _save_unique_medication(medication)
    _deny_unsent_request(
        medication=medication, cause=DenialCause.MEDICATION_CHANGED, actor=clinician.user
    )
    add_history_entry(medication=medication, clinician=clinician, kind=Kind.CHANGED, note=note)
    if send_to_pharmacy:
        _order_first_fill(medication=medication, is_sent_externally=is_sent_externally)


@transaction.atomic
def renew_medication(
    *,
    medication: Medication,
    clinician: Clinician,
    revision: int,
    refills_left: int,
    send_to_pharmacy: bool = False,
    is_sent_externally: bool = False,
) -> None:
    medication = _lock_revision(medication=medication, revision=revision)
    renew_prescription(medication=medication, clinician=clinician, refills_left=refills_left)
    if send_to_pharmacy:
        _order_first_fill(medication=medication, is_sent_externally=is_sent_externally)
    else:
        pending_status = get_pending_status(medication=medication)
        medication.refill_requests.filter(decided_at=None).update(status=pending_status)


@transaction.atomic
def stop_medication(*, medication: Medication, clinician: Clinician, note: str = "") -> None:
    """Stopping a stopped medication does nothing."""
    medication = lock_medication(medication_id=medication.id)
    if medication.stopped_at:
        return
    medication.stopped_at = timezone.now()
    medication.refills_left = 0
    medication.save()
    _deny_unsent_request(
        medication=medication, cause=DenialCause.MEDICATION_STOPPED, actor=clinician.user
    )
    add_history_entry(medication=medication, clinician=clinician, kind=Kind.STOPPED, note=note)


def _lock_revision(*, medication: Medication, revision: int) -> Medication:
    """Refuse a stale or repeated form, which could otherwise send a second order."""
    medication = lock_active_medication(medication_id=medication.id)
    if medication.revision != revision:
        raise MedicationOutdatedError(
            f"Expected revision={medication.revision}, received {revision}."
        )
    return medication


def _save_unique_medication(medication: Medication) -> None:
    try:
        medication.save()
    except IntegrityError as error:
        raise MedicationAlreadyActiveError(
            f"patient_id={medication.patient_id} has an active medication with this name and dose."
        ) from error


def _deny_unsent_request(*, medication: Medication, cause: DenialCause, actor: User) -> None:
    if refill_request := find_unsent_refill_request(medication=medication):
        deny_with_cause(refill_request=refill_request, cause=cause, actor=actor)


def _order_first_fill(*, medication: Medication, is_sent_externally: bool) -> None:
    """Approve the patient's pending request, or a new request to their preferred pharmacy."""
    order = find_unsent_refill_request(medication=medication)
    if order is None:
        pharmacy = medication.patient.profile.preferred_pharmacy
        if pharmacy is None:
            raise PharmacyMissingError(f"patient_id={medication.patient_id} has no pharmacy.")
        order = build_refill_request(medication=medication, pharmacy=pharmacy)
        order.is_requested_by_patient = False
    elif not order.is_pending:
        raise RefillAlreadyOpenError(f"medication_id={medication.id} has an unsent order.")
    order.is_new_prescription = True
    approve_order(
        order=order, clinician=medication.prescriber, is_sent_externally=is_sent_externally
    )
