from uuid import UUID

from django.db.models import QuerySet
from django.db.models.functions import Lower

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician, Payer


def get_payers() -> QuerySet[Payer]:
    return Payer.objects.order_by(Lower("name"))


def get_licensed_clinicians(*, state: str) -> QuerySet[Clinician]:
    # Excluding the few inactive users is cheaper than joining every clinician to their user.
    inactive_users = User.objects.filter(role=User.Role.CLINICIAN, is_active=False)
    return Clinician.objects.filter(licensed_states__contains=[state]).exclude(
        user__in=inactive_users
    )


def get_in_network_clinicians(*, state: str, payer_id: UUID | None) -> QuerySet[Clinician]:
    """Return the active clinicians for state and payer_id, which is None for an unlisted payer."""
    if payer_id is None:
        return Clinician.objects.none()
    return get_licensed_clinicians(state=state).filter(payers=payer_id)
