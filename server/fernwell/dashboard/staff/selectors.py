from dataclasses import dataclass
from datetime import timedelta

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from fernwell.check_ins.models import INSTRUMENT_CHOICES, Questionnaire, SafetyAlert
from fernwell.check_ins.selectors.safety_alerts import get_all_open_safety_alerts
from fernwell.clinicians.models import Clinician, Payer
from fernwell.messaging.models import Thread
from fernwell.messaging.selectors import get_threads_awaiting_reply
from fernwell.patients.models import Insurance, PatientProfile
from fernwell.patients.selectors import get_mismatched_profiles, get_pending_insurance
from fernwell.prescriptions.models import RefillRequest
from fernwell.prescriptions.selectors import get_overdue_refill_requests, get_stuck_orders
from fernwell.scheduling.models import Appointment, WeeklyHours

UNHELD_VISIT_MAX_AGE = timedelta(days=14)


@dataclass(frozen=True, kw_only=True)
class WaitingWork:
    """The queues of the staff console's start page, each with its longest wait first."""

    safety_alerts: QuerySet[SafetyAlert]
    threads: QuerySet[Thread]
    insurance: QuerySet[Insurance]
    stuck_orders: QuerySet[RefillRequest]
    overdue_refills: QuerySet[RefillRequest]
    unheld_visits: QuerySet[Appointment]
    mismatched_profiles: QuerySet[PatientProfile]


@dataclass(frozen=True, kw_only=True)
class SetupProgress:
    has_payer: bool
    has_clinician: bool
    has_hours: bool
    has_questionnaires: bool

    @property
    def is_bookable(self) -> bool:
        return self.has_payer and self.has_clinician and self.has_hours


def get_waiting_work() -> WaitingWork:
    with_clinician = "patient__profile__assigned_clinician"
    return WaitingWork(
        safety_alerts=get_all_open_safety_alerts().select_related(with_clinician),
        threads=get_threads_awaiting_reply().select_related(with_clinician),
        insurance=get_pending_insurance(),
        stuck_orders=get_stuck_orders().select_related("patient__profile"),
        overdue_refills=get_overdue_refill_requests().select_related(with_clinician),
        unheld_visits=get_unheld_visits().select_related("patient__profile", "clinician"),
        mismatched_profiles=get_mismatched_profiles()
        .select_related("user__insurance__payer")
        .order_by("created_at"),
    )


def get_unheld_visits() -> QuerySet[Appointment]:
    """Return the recent visits that never started, unless the patient has booked since."""
    later_bookings = Appointment.objects.filter(
        patient=OuterRef("patient"), created_at__gt=OuterRef("start")
    ).exclude(status=Appointment.Status.CANCELLED)
    return Appointment.objects.filter(
        ~Exists(later_bookings),
        status=Appointment.Status.CANCELLED,
        cancellation_reason=Appointment.CancellationReason.NOT_HELD,
        start__gte=timezone.now() - UNHELD_VISIT_MAX_AGE,
        patient__is_active=True,
    ).order_by("start")


def get_setup_progress() -> SetupProgress:
    instrument_count = Questionnaire.objects.values("instrument").distinct().count()
    return SetupProgress(
        has_payer=Payer.objects.exists(),
        has_clinician=Clinician.objects.filter(user__is_active=True).exists(),
        has_hours=WeeklyHours.objects.filter(clinician__user__is_active=True).exists(),
        has_questionnaires=instrument_count == len(INSTRUMENT_CHOICES),
    )
