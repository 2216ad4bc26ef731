"""The structure of each check-in, and the published bands and outcomes of PHQ-9 and GAD-7."""

from django.db import models

from fernwell.check_ins.models import MAX_ANSWER, CheckInKind


class Band(models.TextChoices):
    MINIMAL = "minimal"
    MILD = "mild"
    MODERATE = "moderate"
    MODERATELY_SEVERE = "moderately_severe"
    SEVERE = "severe"


class Outcome(models.TextChoices):
    RESPONSE = "response"
    REMISSION = "remission"
    IMPROVED = "improved"
    WORSENED = "worsened"


WEEKLY_TOPICS = ("mood", "worry", "sleep", "focus", "side_effects", "goals", "self_harm")

ITEM_COUNTS: dict[str, int] = {
    CheckInKind.WEEKLY: len(WEEKLY_TOPICS),
    CheckInKind.PHQ9: 9,
    CheckInKind.GAD7: 7,
}
SELF_HARM_INDEXES: dict[str, int] = {
    CheckInKind.WEEKLY: WEEKLY_TOPICS.index("self_harm"),
    CheckInKind.PHQ9: 8,
}
BANDS_BY_MINIMUM_SCORE: dict[str, dict[int, Band]] = {
    CheckInKind.PHQ9: {
        0: Band.MINIMAL,
        5: Band.MILD,
        10: Band.MODERATE,
        15: Band.MODERATELY_SEVERE,
        20: Band.SEVERE,
    },
    CheckInKind.GAD7: {0: Band.MINIMAL, 5: Band.MILD, 10: Band.MODERATE, 15: Band.SEVERE},
}

PHQ9_MINIMUM_BASELINE = 10
PHQ9_REMISSION_LIMIT = 5
GAD7_MINIMAL_IMPORTANT_CHANGE = 4


def compute_score(*, kind: str, answers: list[int]) -> int | None:
    """Return the total, or None for the weekly check-in, which is not a validated scale."""
    return None if kind == CheckInKind.WEEKLY else sum(answers)


def get_max_score(*, instrument: str) -> int:
    return ITEM_COUNTS[instrument] * MAX_ANSWER


def get_self_harm_answer(*, kind: str, answers: list[int]) -> int | None:
    """Return None if kind has no self-harm item."""
    return answers[SELF_HARM_INDEXES[kind]] if kind in SELF_HARM_INDEXES else None


def get_band(*, instrument: str, score: int) -> Band:
    bands = BANDS_BY_MINIMUM_SCORE[instrument]
    return bands[max(minimum_score for minimum_score in bands if minimum_score <= score)]


def get_outcome(*, instrument: str, baseline_score: int, latest_score: int) -> Outcome | None:
    if instrument == CheckInKind.GAD7:
        if abs(latest_score - baseline_score) < GAD7_MINIMAL_IMPORTANT_CHANGE:
            return None
        return Outcome.IMPROVED if latest_score < baseline_score else Outcome.WORSENED

    if baseline_score < PHQ9_MINIMUM_BASELINE:
        return None
    if latest_score < PHQ9_REMISSION_LIMIT:
        return Outcome.REMISSION
    return Outcome.RESPONSE if latest_score <= baseline_score / 2 else None
