from dataclasses import dataclass
from typing import Any

from django.conf import settings
from django.db.models import Count, Max

from fernwell.accounts.models import User
from fernwell.check_ins.selectors.check_ins import CheckInStatus, get_check_in_status
from fernwell.patients.models import Insurance, PatientProfile
from fernwell.patients.selectors import CoverageMismatch, get_coverage_mismatch
from fernwell.prescriptions.models import RefillRequest
from fernwell.prescriptions.selectors import find_latest_refill_request
from fernwell.records.models import Document
from fernwell.records.selectors import (
    IS_UNREAD,
    Plan,
    get_education_documents,
    get_lab_results,
    get_plan,
)
from fernwell.scheduling.models import Appointment, VisitType
from fernwell.scheduling.selectors import get_next_visit_type, get_upcoming_appointments

MAX_EDUCATION_DOCUMENTS = 3


@dataclass(frozen=True, kw_only=True)
class Home:
    name: str | None
    next_visit: Appointment | None
    next_visit_type: VisitType
    is_health_history_due: bool
    insurance_rejection_reason: str | None
    coverage_mismatch: CoverageMismatch | None
    check_ins: CheckInStatus
    latest_refill: RefillRequest | None
    lab_results: dict[str, Any]
    plan: Plan
    education: list[Document]
    has_portal: bool


def get_home(*, patient: User) -> Home:
    """Return what Home shows, in nine queries. patient may not have finished onboarding."""
    profile = PatientProfile.objects.select_related("user__insurance").filter(user=patient).first()
    next_visit = get_upcoming_appointments(user=patient).first()
    valid_results = get_lab_results(user=patient).filter(retracted_at=None)
    return Home(
        name=profile.legal_name if profile else None,
        next_visit=next_visit,
        next_visit_type=get_next_visit_type(patient=patient),
        is_health_history_due=_is_health_history_due(next_visit=next_visit),
        insurance_rejection_reason=_get_rejection_reason(profile=profile),
        coverage_mismatch=get_coverage_mismatch(patient=patient),
        check_ins=get_check_in_status(patient=patient),
        latest_refill=find_latest_refill_request(patient=patient),
        lab_results=valid_results.aggregate(
            unread_count=Count("id", filter=IS_UNREAD), last_posted_at=Max("created_at")
        ),
        plan=get_plan(patient=patient),
        education=list(get_education_documents(patient=patient)[:MAX_EDUCATION_DOCUMENTS]),
        has_portal=bool(settings.PORTAL_URL),
    )


def _is_health_history_due(*, next_visit: Appointment | None) -> bool:
    if next_visit is None or next_visit.type != VisitType.EVALUATION:
        return False
    profile = next_visit.patient.profile
    return None in (profile.allergies, profile.current_medications, profile.preferred_pharmacy_id)


def _get_rejection_reason(*, profile: PatientProfile | None) -> str | None:
    insurance: Insurance | None = getattr(profile.user, "insurance", None) if profile else None
    if insurance is None or insurance.verified != Insurance.Verification.REJECTED:
        return None
    return insurance.rejection_reason
