from collections.abc import Iterable
from typing import Any

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.core.files.base import File
from django.db import transaction

from fernwell.accounts.errors import EmailTakenError
from fernwell.accounts.models import User
from fernwell.audit.services import record_audit_event
from fernwell.clinicians.models import Clinician, Payer
from fernwell.core.images import convert_photo, delete_photo_on_commit

PHOTO_EDGE_PIXELS = 600


@transaction.atomic
def create_clinician(
    *,
    actor: User | None,
    email: str,
    time_zone: str,
    payers: Iterable[Payer],
    language: str = settings.LANGUAGE_CODE,
    **details: Any,
) -> Clinician:
    """Create a clinician without a password; their first sign-in uses an emailed code."""
    user, is_created = User.objects.get_or_create(
        email=email.strip().lower(),
        defaults={
            "role": User.Role.CLINICIAN,
            "language": language,
            "time_zone": time_zone,
            "is_email_verified": True,
            "password": make_password(None),
        },
    )
    if not is_created:
        raise EmailTakenError(f"email already belongs to user_id={user.id}.")
    clinician = Clinician.objects.create(user=user, **details)
    clinician.payers.set(payers)
    record_audit_event(
        actor=actor, action="clinician.create", patient_id=None, target_id=clinician.id
    )
    return clinician


@transaction.atomic
def set_clinician_photo(*, clinician: Clinician, upload: File | None) -> None:
    """Replace the clinician's photo with upload, or remove it if upload is None."""
    photo = convert_photo(upload=upload, max_edge_pixels=PHOTO_EDGE_PIXELS) if upload else ""
    delete_photo_on_commit(clinician.photo)
    clinician.photo = photo
    clinician.save(update_fields=["photo"])
