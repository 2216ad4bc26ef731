"""Orders clinicians by score: preference points plus a bonus for an early evaluation slot.

The points are whole numbers, and the bonus falls linearly from 1 (a slot now) to 0 (none in 14
days). An open slot is in the future, so its bonus is below 1 and never outweighs a point. With
ties going to the earlier slot, ordering by score equals ordering by points and then by next slot,
which lets the database skip the slots of every clinician who has too few points to be listed.
"""

from django.db.models import (
    Case,
    Expression,
    F,
    OuterRef,
    Q,
    QuerySet,
    Subquery,
    Value,
    When,
    Window,
)
from django.db.models.functions import Rank

from fernwell.clinicians.models import Clinician
from fernwell.patients.questions import Answers
from fernwell.scheduling.models import Slot

MAX_MATCH_COUNT = 10
SPECIALTY_POINTS = 2
LANGUAGE_POINTS = 1
GENDER_POINTS = 1


def rank_clinicians(
    *, clinicians: QuerySet[Clinician], answers: Answers, open_slots: QuerySet[Slot]
) -> list[Clinician]:
    """Return the best clinicians for answers, each with `next_slot_start` from open_slots."""
    points = _build_points_expression(answers)
    # Equal points share a rank, so every clinician tied for the last position is a candidate.
    candidates = clinicians.annotate(rank=Window(Rank(), order_by=points.desc())).filter(
        rank__lte=MAX_MATCH_COUNT
    )
    own_slots = open_slots.filter(clinician=OuterRef("id")).order_by("start")
    ranked_clinicians = (
        Clinician.objects.filter(id__in=candidates.values("id"))
        .annotate(points=points, next_slot_start=Subquery(own_slots.values("start")[:1]))
        .order_by("-points", F("next_slot_start").asc(nulls_last=True), "id")
    )
    return list(ranked_clinicians[:MAX_MATCH_COUNT])


def _build_points_expression(answers: Answers) -> Expression:
    criteria = [
        *(
            (Q(specialties__contains=[concern]), SPECIALTY_POINTS)
            for concern in answers["concerns"]
        ),
        (Q(languages__overlap=answers["language"]), LANGUAGE_POINTS),
        (Q(gender__in=answers["gender"]), GENDER_POINTS),
    ]
    total: Expression = Value(0)
    for condition, points in criteria:
        total += Case(When(condition, then=points), default=0)
    return total
