from collections.abc import Iterable
from typing import Any

from django.contrib.auth.hashers import make_password
from django.db import transaction

from fernwell.accounts.models import User
from fernwell.accounts.services.sessions import revoke_sessions
from fernwell.accounts.services.users import update_user
from fernwell.audit.services import record_audit_event
from fernwell.clinicians.models import Clinician, Payer
from fernwell.clinicians.services import set_clinician_photo
from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.scheduling.services.slot_generation import regenerate_slots


@transaction.atomic
def update_clinician(
    *, clinician: Clinician, actor: User, email: str, payers: Iterable[Payer], **details: Any
) -> None:
    Clinician.objects.filter(id=clinician.id).update(**details)
    clinician.payers.set(payers)
    _record_change(clinician, actor=actor, action="clinician.update")
    if email != clinician.user.email:
        # The previous address may have been a typo, so whoever used it loses access.
        update_user(user=clinician.user, email=email, password=make_password(None))
        revoke_sessions(user=clinician.user)
        _record_change(clinician, actor=actor, action="clinician.change_email")
    publish_changes(user_ids=[clinician.user_id], topics=[Topic.PROFILE, Topic.APPOINTMENTS])


@transaction.atomic
def reactivate_clinician(*, clinician: Clinician, actor: User) -> None:
    update_user(user=clinician.user, is_active=True)
    regenerate_slots(clinician_id=clinician.id)
    _record_change(clinician, actor=actor, action="clinician.reactivate")


@transaction.atomic
def remove_clinician_photo(*, clinician: Clinician, actor: User) -> None:
    set_clinician_photo(clinician=clinician, upload=None)
    _record_change(clinician, actor=actor, action="clinician.update")


def _record_change(clinician: Clinician, *, actor: User, action: str) -> None:
    record_audit_event(actor=actor, action=action, patient_id=None, target_id=clinician.id)
