from datetime import timedelta

from django.db.models import Exists, F, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import JSONObject
from django.utils import timezone

from fernwell.calls.models import VisitLocation
from fernwell.check_ins.models import CheckIn, SafetyAlert
from fernwell.clinicians.models import Clinician

ESCALATION_DELAY = timedelta(hours=4)


def _get_safety_alerts(*, clinician: Clinician) -> QuerySet[SafetyAlert]:
    return SafetyAlert.objects.filter(
        patient__profile__assigned_clinician=clinician
    ).select_related("patient__profile")


def get_safety_alert_details(*, clinician: Clinician) -> QuerySet[SafetyAlert]:
    """Annotate the form's `submitted_answers` and the patient's latest `emergency_contact`."""
    emergency_contacts = (
        VisitLocation.objects.filter(appointment__patient=OuterRef("patient"))
        .order_by("-created_at")
        .values(contact=JSONObject(name="emergency_contact_name", phone="emergency_contact_phone"))
    )
    check_ins = CheckIn.objects.filter(
        patient=OuterRef("patient"), attempt_id=OuterRef("attempt_id"), kind=OuterRef("kind")
    )
    return (
        _get_safety_alerts(clinician=clinician)
        .annotate(emergency_contact=Subquery(emergency_contacts[:1]))
        .annotate(submitted_answers=Subquery(check_ins.values("answers")))
    )


def get_open_safety_alerts(*, clinician: Clinician) -> QuerySet[SafetyAlert]:
    alerts = _get_safety_alerts(clinician=clinician) & get_all_open_safety_alerts()
    return alerts.order_by("-answer", "created_at")


def get_all_open_safety_alerts() -> QuerySet[SafetyAlert]:
    """Return the open alert with the highest answer of each form, oldest first."""
    open_alerts = SafetyAlert.objects.filter(acknowledged_at=None)
    higher_alerts = open_alerts.filter(
        patient=OuterRef("patient"),
        attempt_id=OuterRef("attempt_id"),
        answer__gt=OuterRef("answer"),
    )
    return open_alerts.filter(~Exists(higher_alerts)).order_by("created_at")


def get_alerts_to_escalate() -> QuerySet[SafetyAlert]:
    """Include a form's lower answers, so that a higher one does not restart ESCALATION_DELAY."""
    has_no_clinician = Q(patient__profile__assigned_clinician=None)
    is_overdue = Q(created_at__lte=timezone.now() - ESCALATION_DELAY)
    return SafetyAlert.objects.filter(
        has_no_clinician | is_overdue, acknowledged_at=None, escalated_at=None
    ).order_by("created_at")


def get_reassigned_alerts() -> QuerySet[SafetyAlert]:
    """Return the open alerts of which the patient's current clinician has not been notified."""
    return (
        get_all_open_safety_alerts()
        .filter(patient__profile__assigned_clinician__isnull=False)
        .exclude(notified_clinician=F("patient__profile__assigned_clinician"))
    )
