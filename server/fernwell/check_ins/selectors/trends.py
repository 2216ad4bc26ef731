from dataclasses import dataclass
from datetime import date, timedelta

from fernwell.accounts.models import User
from fernwell.check_ins.models import CheckIn, CheckInKind, MoodEntry, SafetyAlert
from fernwell.check_ins.scoring import Band, Outcome, get_band, get_max_score, get_outcome
from fernwell.check_ins.selectors.check_ins import get_check_ins
from fernwell.check_ins.selectors.doses import Adherence, get_adherence
from fernwell.check_ins.selectors.medication_markers import MedicationMarker, get_medication_markers
from fernwell.core.local_time import get_today

MAX_ALERT_COUNT = 10
MAX_SCORE_POINT_COUNT = 12
MOOD_PERIOD = timedelta(days=30)


@dataclass(frozen=True)
class TrendPoint:
    date: date
    value: int


@dataclass(frozen=True)
class ScoreTrend:
    points: list[TrendPoint]
    baseline: TrendPoint
    max_score: int
    band: Band
    outcome: Outcome | None


@dataclass(frozen=True)
class Trends:
    phq9: ScoreTrend | None
    gad7: ScoreTrend | None
    moods: list[TrendPoint]
    medication_markers: list[MedicationMarker]


@dataclass(frozen=True)
class Progress:
    trends: Trends
    adherence: list[Adherence]
    latest_weekly_date: date | None
    safety_alerts: list[SafetyAlert]


def get_progress(*, patient: User) -> Progress:
    weekly_check_ins = get_check_ins(patient=patient).filter(kind=CheckInKind.WEEKLY)
    return Progress(
        trends=get_trends(patient=patient),
        adherence=get_adherence(patient=patient),
        latest_weekly_date=weekly_check_ins.values_list("date", flat=True).first(),
        safety_alerts=list(patient.safety_alerts.order_by("-created_at")[:MAX_ALERT_COUNT]),
    )


def get_trends(*, patient: User) -> Trends:
    phq9 = _find_score_trend(patient=patient, instrument=CheckInKind.PHQ9)
    gad7 = _find_score_trend(patient=patient, instrument=CheckInKind.GAD7)
    mood_start = get_today(time_zone=patient.time_zone) - MOOD_PERIOD
    moods = MoodEntry.objects.filter(patient=patient, date__gt=mood_start).order_by("date")
    score_starts = [trend.points[0].date for trend in (phq9, gad7) if trend]
    start_date = min([mood_start, *score_starts])
    return Trends(
        phq9=phq9,
        gad7=gad7,
        moods=[TrendPoint(entry.date, entry.mood) for entry in moods],
        medication_markers=get_medication_markers(patient=patient, start_date=start_date),
    )


def _find_score_trend(*, patient: User, instrument: str) -> ScoreTrend | None:
    """Return the recent scores, one per day. The baseline is the first score on record."""
    daily_scores = (
        CheckIn.objects.filter(patient=patient, kind=instrument)
        .order_by("date", "-created_at")
        .distinct("date")
        .values_list("date", "score")
    )
    points = [TrendPoint(day, score) for day, score in daily_scores if score is not None]
    if not points:
        return None

    baseline, latest = points[0], points[-1]
    return ScoreTrend(
        points=points[-MAX_SCORE_POINT_COUNT:],
        baseline=baseline,
        max_score=get_max_score(instrument=instrument),
        band=get_band(instrument=instrument, score=latest.value),
        outcome=get_outcome(
            instrument=instrument, baseline_score=baseline.value, latest_score=latest.value
        ),
    )
