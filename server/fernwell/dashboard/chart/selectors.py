from dataclasses import dataclass

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import translation

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.patients.models import Assessment, Insurance
from fernwell.patients.questions import describe_answers
from fernwell.prescriptions.models import Medication
from fernwell.prescriptions.selectors import get_active_medications
from fernwell.records.models import VisitNote
from fernwell.records.selectors import (
    Plan,
    get_plan,
    get_signed_notes,
    get_undocumented_appointments,
)
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.selectors import get_upcoming_appointments

UPCOMING_VISIT_COUNT = 2


@dataclass(frozen=True, kw_only=True)
class Chart:
    patient: User
    insurance: Insurance | None
    assessment: list[dict[str, str]]
    plan: Plan
    medications: QuerySet[Medication]
    last_note: VisitNote | None
    upcoming_visits: list[Appointment]
    unsigned_visits: QuerySet[Appointment]


def get_chart(*, patient: User, clinician: Clinician) -> Chart:
    upcoming_appointments = get_upcoming_appointments(user=clinician.user).filter(patient=patient)
    upcoming_visits = list(upcoming_appointments[:UPCOMING_VISIT_COUNT])
    next_visit = upcoming_visits[0] if upcoming_visits else None
    return Chart(
        patient=patient,
        insurance=Insurance.objects.select_related("payer").filter(patient=patient).first(),
        assessment=_describe_assessment(patient=patient, language=clinician.user.language),
        plan=get_plan(patient=patient),
        medications=get_active_medications(patient=patient),
        last_note=get_signed_notes(user=patient).first(),
        upcoming_visits=upcoming_visits,
        unsigned_visits=_get_unsigned_visits(
            patient=patient, clinician=clinician, next_visit=next_visit
        ),
    )


def _describe_assessment(*, patient: User, language: str) -> list[dict[str, str]]:
    assessment = Assessment.objects.filter(patient=patient).first()
    with translation.override(language):
        return describe_answers(answers=assessment.answers) if assessment else []


def _get_unsigned_visits(
    *, patient: User, clinician: Clinician, next_visit: Appointment | None
) -> QuerySet[Appointment]:
    """Return the visits without a signed note that have started, have a draft or are next."""
    draft = VisitNote.objects.filter(appointment=OuterRef("id")).exclude(body="", next_steps="")
    is_listed = Q(status__in=Appointment.STARTED_STATUSES) | Q(has_draft=True)
    if next_visit:
        is_listed |= Q(id=next_visit.id)
    return (
        get_undocumented_appointments(clinician=clinician)
        .annotate(has_draft=Exists(draft))
        .filter(is_listed, patient=patient)
        .order_by("start")
    )
