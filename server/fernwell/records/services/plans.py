from django.db import transaction

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.live_updates import Topic
from fernwell.notifications.services import notify_user
from fernwell.patients.services.changes import record_patient_change
from fernwell.records.models import TreatmentPlan


@transaction.atomic
def save_plan(*, patient: User, clinician: Clinician, summary: str, goals: list[str]) -> None:
    """Replace the plan and notify patient, unless it already has this content."""
    content = {"summary": summary, "goals": list(dict.fromkeys(goals))}
    if TreatmentPlan.objects.filter(patient=patient, **content).exists():
        return
    plan, _ = TreatmentPlan.objects.update_or_create(
        patient=patient, defaults={"clinician": clinician, **content}
    )
    record_patient_change(
        actor=clinician.user,
        patient=patient,
        action="plan.update",
        target_id=plan.id,
        topics=[Topic.PLAN],
    )
    notify_user(user=patient, kind=NotificationKind.PLAN_UPDATED, target_id=patient.id)
