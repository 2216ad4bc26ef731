from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.check_ins.models import CheckIn, MoodEntry
from fernwell.check_ins.scoring import compute_score, get_self_harm_answer
from fernwell.check_ins.services.safety_alerts import raise_safety_alert
from fernwell.core.local_time import get_today
from fernwell.notifications.live_updates import Topic
from fernwell.patients.services.changes import record_patient_change


@transaction.atomic
def record_mood(*, patient: User, mood: int) -> MoodEntry:
    """Set today's mood, replacing an earlier one."""
    entry, _ = MoodEntry.objects.update_or_create(
        patient=patient, date=get_today(time_zone=patient.time_zone), defaults={"mood": mood}
    )
    record_patient_change(
        actor=patient,
        action="mood.record",
        patient=patient,
        target_id=entry.id,
        topics=[Topic.CHECK_INS],
    )
    return entry


@transaction.atomic
def submit_check_in(*, patient: User, attempt_id: str, kind: str, answers: list[int]) -> CheckIn:
    """Score and store a form. A repeat of attempt_id replaces the answers and adds no row."""
    if self_harm_answer := get_self_harm_answer(kind=kind, answers=answers):
        raise_safety_alert(
            patient=patient,
            attempt_id=attempt_id,
            kind=kind,
            answer=self_harm_answer,
            answered_at=timezone.now(),
        )

    values = {"kind": kind, "answers": answers, "score": compute_score(kind=kind, answers=answers)}
    check_in, _ = CheckIn.objects.update_or_create(
        patient=patient,
        attempt_id=attempt_id,
        defaults=values,
        create_defaults={**values, "date": get_today(time_zone=patient.time_zone)},
    )
    record_patient_change(
        actor=patient,
        action="check_in.submit",
        patient=patient,
        target_id=check_in.id,
        topics=[Topic.CHECK_INS],
    )
    return check_in
