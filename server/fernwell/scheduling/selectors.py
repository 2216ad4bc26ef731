from datetime import datetime

from django.db.models import Q, QuerySet
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.scheduling.models import Appointment, Slot, VisitType


def build_open_slot_filter(*, patient: User, now: datetime) -> Q:
    """Match the future slots that are open, have an expired hold, or are held by patient."""
    is_hold_claimable = Q(hold_expires__lte=now) | Q(held_by=patient)
    is_open = Q(status=Slot.Status.OPEN) | (Q(status=Slot.Status.HELD) & is_hold_claimable)
    return is_open & Q(start__gt=now)


def get_open_slots(*, patient: User, visit_type: str) -> QuerySet[Slot]:
    """Return every clinician's slots of visit_type that patient can take, earliest first."""
    is_open = build_open_slot_filter(patient=patient, now=timezone.now())
    return Slot.objects.filter(is_open, visit_type=visit_type).order_by("start")


def get_next_visit_type(*, patient: User) -> VisitType:
    has_started_visit = Appointment.objects.filter(
        patient=patient, status__in=Appointment.STARTED_STATUSES
    ).exists()
    return VisitType.FOLLOW_UP if has_started_visit else VisitType.EVALUATION


def get_visible_appointments(*, user: User) -> QuerySet[Appointment]:
    """Return the appointments in which user takes part, with what AppointmentSerializer reads."""
    appointments = Appointment.objects.select_related("clinician", "patient__profile")
    if user.role == User.Role.CLINICIAN:
        return appointments.filter(clinician__user=user)
    return appointments.filter(patient=user)


def get_upcoming_appointments(*, user: User) -> QuerySet[Appointment]:
    """Return user's scheduled and in-progress appointments, earliest first."""
    appointments = get_visible_appointments(user=user)
    return appointments.filter(status__in=Appointment.UPCOMING_STATUSES).order_by("start")


def get_past_appointments(*, user: User) -> QuerySet[Appointment]:
    """Return user's completed, cancelled and missed appointments, latest first."""
    appointments = get_visible_appointments(user=user)
    return appointments.exclude(status__in=Appointment.UPCOMING_STATUSES).order_by("-start")
