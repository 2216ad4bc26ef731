from typing import Literal

from django.core.files.base import File
from django.db import transaction

from fernwell.accounts.models import User
from fernwell.clinicians.models import Payer
from fernwell.core.images import convert_photo, delete_photo_on_commit
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.live_updates import Topic
from fernwell.notifications.services import notify_user, withdraw_notifications
from fernwell.patients.errors import RejectionReasonRequiredError
from fernwell.patients.models import Insurance
from fernwell.patients.services.changes import record_patient_change, watch_coverage

CardSide = Literal["card_front", "card_back"]

CARD_EDGE_PIXELS = 2000
NOTIFICATION_KIND_BY_STATUS = {
    Insurance.Verification.VERIFIED: NotificationKind.INSURANCE_VERIFIED,
    Insurance.Verification.REJECTED: NotificationKind.INSURANCE_REJECTED,
}


@transaction.atomic
def save_insurance(
    *,
    patient: User,
    payer: Payer | None,
    member_id: str,
    unlisted_payer_name: str = "",
    group_number: str = "",
) -> Insurance:
    """Save the details for staff to review, unless they equal the details already verified."""
    details = {
        "payer": payer,
        "unlisted_payer_name": unlisted_payer_name,
        "member_id": member_id,
        "group_number": group_number,
    }
    verified_insurance = Insurance.objects.filter(
        patient=patient, verified=Insurance.Verification.VERIFIED, **details
    ).first()
    if verified_insurance is not None:
        return verified_insurance

    with watch_coverage(patient=patient):
        insurance, _ = Insurance.objects.update_or_create(patient=patient, defaults=details)
    _set_status(insurance, Insurance.Verification.PENDING, actor=patient, action="insurance.save")
    return insurance


def set_card_photo(*, insurance: Insurance, side: CardSide, upload: File | None) -> Insurance:
    """Replace the photo of side with upload, or remove it if upload is None."""
    # Decoding is slow, so it happens before the row is locked.
    photo = convert_photo(upload=upload, max_edge_pixels=CARD_EDGE_PIXELS) if upload else ""
    with transaction.atomic():
        insurance = Insurance.objects.select_for_update().get(id=insurance.id)
        previous_photo = getattr(insurance, side)
        if not photo and not previous_photo:
            return insurance
        delete_photo_on_commit(previous_photo)
        setattr(insurance, side, photo)
        insurance.save(update_fields=[side])
        _set_status(
            insurance,
            Insurance.Verification.PENDING,
            actor=insurance.patient,
            action="insurance_card.save",
        )
    return insurance


@transaction.atomic
def verify_insurance(*, insurance: Insurance, actor: User) -> None:
    _set_status(insurance, Insurance.Verification.VERIFIED, actor=actor, action="insurance.verify")


@transaction.atomic
def reject_insurance(*, insurance: Insurance, actor: User, reason: str) -> None:
    """Block booking until the patient saves their insurance again. The patient sees reason."""
    if not reason.strip():
        raise RejectionReasonRequiredError("reason is blank.")
    _set_status(
        insurance,
        Insurance.Verification.REJECTED,
        actor=actor,
        action="insurance.reject",
        rejection_reason=reason.strip(),
    )


def _set_status(
    insurance: Insurance,
    status: Insurance.Verification,
    *,
    actor: User,
    action: str,
    rejection_reason: str = "",
) -> None:
    patient = insurance.patient
    is_new_status = insurance.verified != status
    insurance.verified = status
    insurance.rejection_reason = rejection_reason
    insurance.save(update_fields=["verified", "rejection_reason", "updated_at"])
    record_patient_change(
        actor=actor,
        patient=patient,
        action=action,
        target_id=insurance.id,
        topics=[Topic.INSURANCE, Topic.MATCHES],
    )
    if is_new_status:
        withdraw_notifications(target_id=patient.id, kinds=NOTIFICATION_KIND_BY_STATUS.values())
        if kind := NOTIFICATION_KIND_BY_STATUS.get(status):
            notify_user(user=patient, kind=kind, target_id=patient.id)
