from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Exists, OuterRef, Q, QuerySet, TextChoices
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.clinicians.selectors import get_in_network_clinicians, get_licensed_clinicians
from fernwell.patients.errors import OnboardingIncompleteError
from fernwell.patients.models import Assessment, Insurance
from fernwell.scheduling.matching.ranking import rank_clinicians
from fernwell.scheduling.matching.reasons import MatchReasons, find_match_reasons
from fernwell.scheduling.models import Slot, VisitType
from fernwell.scheduling.selectors import get_open_slots
from fernwell.scheduling.timing import SLOT_PAGE_DURATION


class EmptyReason(TextChoices):
    STATE = "state"
    PAYER = "payer"
    CAPACITY = "capacity"


@dataclass(frozen=True, kw_only=True)
class MatchList:
    results: list[Clinician]
    reasons_by_clinician: dict[UUID, MatchReasons]
    empty_reason: EmptyReason | None
    state: str
    payer_name: str


def get_matches(*, patient: User) -> MatchList:
    patient = _get_onboarded_patient(patient)
    answers = patient.assessment.answers
    open_slots = get_open_slots(patient=patient, visit_type=VisitType.EVALUATION)
    clinicians = rank_clinicians(
        clinicians=_get_network(patient).filter(accepting_new=True),
        answers=answers,
        open_slots=open_slots,
    )
    local_starts = _get_local_starts_by_clinician(
        open_slots.filter(clinician__in=clinicians), patient.time_zone
    )
    return MatchList(
        results=clinicians,
        reasons_by_clinician={
            clinician.id: find_match_reasons(
                clinician=clinician, answers=answers, local_slot_starts=local_starts[clinician.id]
            )
            for clinician in clinicians
        },
        empty_reason=None if clinicians else _get_empty_reason(patient),
        state=patient.profile.state,
        payer_name=patient.insurance.payer_name,
    )


def get_visible_clinicians(*, patient: User) -> QuerySet[Clinician]:
    """Return the patient's network and assigned clinician. `is_in_network` ignores licenses."""
    patient = _get_onboarded_patient(patient)
    takes_payer = Exists(
        Insurance.objects.filter(patient=patient, payer__clinicians=OuterRef("id"))
    )
    return Clinician.objects.annotate(is_in_network=takes_payer).filter(
        Exists(_get_network(patient).filter(id=OuterRef("id")))
        | Q(id=patient.profile.assigned_clinician_id)
    )


def _get_onboarded_patient(patient: User) -> User:
    """Reload patient with the three rows that matching reads, in one query."""
    try:
        return User.objects.select_related("profile", "insurance__payer", "assessment").get(
            id=patient.id,
            profile__isnull=False,
            insurance__isnull=False,
            assessment__status=Assessment.Status.SUBMITTED,
        )
    except User.DoesNotExist:
        raise OnboardingIncompleteError(
            "Matching needs a submitted assessment, a profile and insurance."
        ) from None


def _get_network(patient: User) -> QuerySet[Clinician]:
    return get_in_network_clinicians(
        state=patient.profile.state, payer_id=patient.insurance.payer_id
    )


def _get_local_starts_by_clinician(
    slots: QuerySet[Slot], time_zone: str
) -> dict[UUID, list[datetime]]:
    picker_slots = slots.filter(start__lt=timezone.now() + SLOT_PAGE_DURATION)
    local_starts = defaultdict(list)
    for clinician_id, start in picker_slots.values_list("clinician_id", "start"):
        local_starts[clinician_id].append(start.astimezone(ZoneInfo(time_zone)))
    return local_starts


def _get_empty_reason(patient: User) -> EmptyReason:
    if not get_licensed_clinicians(state=patient.profile.state).exists():
        return EmptyReason.STATE
    return EmptyReason.CAPACITY if _get_network(patient).exists() else EmptyReason.PAYER
