from uuid import UUID

from django.db.models import QuerySet
from django.db.models.functions import Lower

from fernwell.clinicians.models import Clinician, Payer


def get_payers() -> QuerySet[Payer]:
    return Payer.objects.order_by(Lower("name"))


def get_licensed_clinicians(*, state: str) -> QuerySet[Clinician]:
    return Clinician.objects.filter(user__is_active=True, licensed_states__contains=[state])


def get_in_network_clinicians(*, state: str, payer_id: UUID | None) -> QuerySet[Clinician]:
    """Return the active clinicians for state and payer_id, which is None for an unlisted payer."""
    if payer_id is None:
        return Clinician.objects.none()
    return get_licensed_clinicians(state=state).filter(payers=payer_id)
