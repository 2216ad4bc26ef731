from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.notifications.live_updates import Topic
from fernwell.patients.errors import AssessmentIncompleteError
from fernwell.patients.models import Assessment
from fernwell.patients.questions import QUESTIONS, Answers
from fernwell.patients.services.changes import record_patient_change


def get_or_create_assessment(*, patient: User) -> Assessment:
    assessment, _ = Assessment.objects.get_or_create(patient=patient)
    return assessment


@transaction.atomic
def save_answers(*, patient: User, answers: Answers) -> Assessment:
    """Merge answers into the patient's assessment. A submitted one stays submitted."""
    assessment, _ = Assessment.objects.select_for_update().get_or_create(patient=patient)
    assessment.answers |= answers
    assessment.save(update_fields=["answers"])
    if assessment.status == Assessment.Status.SUBMITTED:
        _record_change(assessment, "assessment.update")
    return assessment


@transaction.atomic
def submit_assessment(*, patient: User, answers: Answers) -> Assessment:
    assessment = save_answers(patient=patient, answers=answers)
    if assessment.status == Assessment.Status.SUBMITTED:
        return assessment
    missing_ids = [question.id for question in QUESTIONS if question.id not in assessment.answers]
    if missing_ids:
        raise AssessmentIncompleteError(f"Unanswered questions: {', '.join(missing_ids)}.")

    assessment.status = Assessment.Status.SUBMITTED
    assessment.submitted_at = timezone.now()
    assessment.save(update_fields=["status", "submitted_at"])
    _record_change(assessment, "assessment.submit")
    return assessment


def _record_change(assessment: Assessment, action: str) -> None:
    record_patient_change(
        actor=assessment.patient,
        patient=assessment.patient,
        action=action,
        target_id=assessment.id,
        topics=[Topic.PROFILE, Topic.MATCHES, Topic.PLAN],
    )
