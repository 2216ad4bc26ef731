from datetime import datetime, timedelta

from django.db.models import Prefetch, Q, QuerySet
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.prescriptions.models import Medication, MedicationChange, RefillRequest

# Far longer than an SMTP exchange, so an older attempt has ended without a recorded outcome.
ATTEMPT_TIMEOUT = timedelta(minutes=5)
STUCK_ORDER_AGE = timedelta(minutes=30)


def build_access_filter(*, user: User) -> Q:
    if user.role == User.Role.CLINICIAN:
        return Q(patient__profile__assigned_clinician__user=user)
    return Q(patient=user)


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


def count_pending_refill_requests(*, clinician: Clinician) -> int:
    return RefillRequest.objects.filter(
        decided_at=None, patient__profile__assigned_clinician=clinician
    ).count()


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
