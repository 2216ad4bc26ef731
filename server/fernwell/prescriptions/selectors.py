from datetime import datetime, timedelta

from django.db.models import OuterRef, Prefetch, Q, QuerySet, Subquery
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.patients.selectors import build_access_filter
from fernwell.prescriptions.models import (
    OVERDUE_REQUEST_AGE,
    Medication,
    MedicationChange,
    RefillRequest,
)
from fernwell.scheduling.models import Appointment

# Far longer than an SMTP exchange, so an older attempt has ended without a recorded outcome.
ATTEMPT_TIMEOUT = timedelta(minutes=5)
STUCK_ORDER_AGE = timedelta(minutes=30)


def get_visible_medications(*, user: User) -> QuerySet[Medication]:
    """Oldest first. `latest_refill_requests` is a list of at most one request."""
    latest_request = RefillRequest.objects.select_related("decided_by").order_by("-created_at")[:1]
    changes = MedicationChange.objects.select_related("clinician").order_by("-created_at")
    return (
        Medication.objects.filter(build_access_filter(user=user))
        .select_related("drug", "prescriber")
        .prefetch_related(
            Prefetch("refill_requests", latest_request, to_attr="latest_refill_requests"),
            Prefetch("changes", changes),
        )
        .order_by("created_at")
    )


def get_active_medications(*, patient: User) -> QuerySet[Medication]:
    return Medication.objects.filter(patient=patient, stopped_at=None).order_by("created_at")


def get_medication_changes(*, patient: User, since: datetime) -> QuerySet[MedicationChange]:
    """Starts, changes and stops, oldest first. A renewal changes nothing that the patient takes."""
    return (
        MedicationChange.objects.filter(medication__patient=patient, created_at__gte=since)
        .exclude(kind=MedicationChange.Kind.RENEWED)
        .select_related("medication")
        .order_by("created_at")
    )


def get_visible_refill_requests(*, user: User) -> QuerySet[RefillRequest]:
    return RefillRequest.objects.filter(build_access_filter(user=user)).select_related(
        "medication", "decided_by"
    )


def find_latest_refill_request(*, patient: User) -> RefillRequest | None:
    return get_visible_refill_requests(user=patient).order_by("-created_at").first()


def find_unsent_refill_request(*, medication: Medication) -> RefillRequest | None:
    is_unsent = Q(decided_at=None) | Q(status=RefillRequest.Status.APPROVED)
    return medication.refill_requests.filter(is_unsent).first()


def get_pending_refill_requests(*, clinician: Clinician) -> QuerySet[RefillRequest]:
    return RefillRequest.objects.filter(
        decided_at=None, patient__profile__assigned_clinician=clinician
    )


def count_pending_refill_requests(*, clinician: Clinician) -> int:
    return get_pending_refill_requests(clinician=clinician).count()


def get_refill_queue(*, clinician: Clinician) -> QuerySet[RefillRequest]:
    """Pending requests, oldest first, annotated with last_visit_at and last_sent_at."""
    visit_starts = (
        Appointment.objects.filter(
            patient=OuterRef("patient"), status__in=Appointment.STARTED_STATUSES
        )
        .order_by("-start")
        .values("start")
    )
    sent_times = (
        RefillRequest.objects.filter(medication=OuterRef("medication"), sent_at__isnull=False)
        .order_by("-sent_at")
        .values("sent_at")
    )
    return (
        get_pending_refill_requests(clinician=clinician)
        .select_related("medication", "patient__profile")
        .annotate(last_visit_at=Subquery(visit_starts[:1]), last_sent_at=Subquery(sent_times[:1]))
        .order_by("created_at")
    )


def get_decided_refill_requests(*, user: User) -> QuerySet[RefillRequest]:
    return (
        get_visible_refill_requests(user=user)
        .exclude(decided_at=None)
        .select_related("patient__profile")
    )


def get_overdue_refill_requests() -> QuerySet[RefillRequest]:
    return RefillRequest.objects.filter(
        decided_at=None, created_at__lte=timezone.now() - OVERDUE_REQUEST_AGE
    ).order_by("created_at")


def get_dispatchable_orders() -> QuerySet[RefillRequest]:
    return RefillRequest.objects.filter(
        status=RefillRequest.Status.APPROVED, attempt_started_at=None
    )


def get_stuck_orders() -> QuerySet[RefillRequest]:
    """Orders for staff: an attempt had an unknown outcome, or every attempt has failed."""
    now = timezone.now()
    unknown_outcomes = RefillRequest.objects.filter(attempt_started_at__lte=now - ATTEMPT_TIMEOUT)
    repeated_failures = get_dispatchable_orders().filter(decided_at__lte=now - STUCK_ORDER_AGE)
    return (unknown_outcomes | repeated_failures).order_by("decided_at")
