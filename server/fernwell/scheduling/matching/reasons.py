from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

from fernwell.clinicians.models import Clinician
from fernwell.patients.questions import Answers

AFTERNOON_START_HOUR = 12
EVENING_START_HOUR = 17
FIRST_WEEKEND_ISO_DAY = 6


@dataclass(frozen=True, kw_only=True)
class MatchReasons:
    """The patient's answers that a clinician satisfies."""

    specialties: list[str]
    languages: list[str]
    is_preferred_gender: bool
    times: list[str]


def find_match_reasons(
    *, clinician: Clinician, answers: Answers, local_slot_starts: Iterable[datetime]
) -> MatchReasons:
    """local_slot_starts are the clinician's openings, in the patient's time zone."""
    open_times = {
        _get_time_option(start)
        for start in local_slot_starts
        if _get_day_option(start) in answers["days"]
    }
    return MatchReasons(
        specialties=[
            concern for concern in answers["concerns"] if concern in clinician.specialties
        ],
        languages=[language for language in answers["language"] if language in clinician.languages],
        is_preferred_gender=clinician.gender in answers["gender"],
        times=[time_option for time_option in answers["times"] if time_option in open_times],
    )


def _get_day_option(local_start: datetime) -> str:
    return "weekends" if local_start.isoweekday() >= FIRST_WEEKEND_ISO_DAY else "weekdays"


def _get_time_option(local_start: datetime) -> str:
    if local_start.hour < AFTERNOON_START_HOUR:
        return "morning"
    return "afternoon" if local_start.hour < EVENING_START_HOUR else "evening"
