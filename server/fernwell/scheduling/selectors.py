from datetime import date, datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.core.local_time import convert_to_utc, get_today
from fernwell.scheduling.models import Appointment, Slot, TimeOff, VisitType
from fernwell.scheduling.timing import SLOT_PAGE_DURATION


def build_open_slot_filter(*, patient: User, now: datetime) -> Q:
    """Match the future slots that are open, have an expired hold, or are held by patient."""
    is_hold_claimable = Q(hold_expires__lte=now) | Q(held_by=patient)
    is_open = Q(status=Slot.Status.OPEN) | (Q(status=Slot.Status.HELD) & is_hold_claimable)
    return is_open & Q(start__gt=now)


def get_open_slots(*, patient: User, visit_type: str) -> QuerySet[Slot]:
    """Return every clinician's slots of visit_type that patient can take, earliest first."""
    is_open = build_open_slot_filter(patient=patient, now=timezone.now())
    return Slot.objects.filter(is_open, visit_type=visit_type).order_by("start")


def get_slot_page(
    *, clinician_id: UUID, patient: User, visit_type: str, start_date: date | None, time_zone: str
) -> QuerySet[Slot]:
    """Return the open slots of the 14 days from start_date (default today) in time_zone."""
    start_date = start_date or get_today(time_zone=time_zone)
    return get_open_slots(patient=patient, visit_type=visit_type).filter(
        clinician_id=clinician_id,
        start__gte=convert_to_utc(day=start_date, time_zone=time_zone),
        start__lt=convert_to_utc(day=start_date + SLOT_PAGE_DURATION, time_zone=time_zone),
    )


def get_slots() -> QuerySet[Slot]:
    """Return slots of any status, so that a taken slot is a conflict and not a missing row."""
    return Slot.objects.select_related("clinician__user")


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


def get_scheduled_appointments(*, patient: User) -> QuerySet[Appointment]:
    return Appointment.objects.filter(patient=patient, status=Appointment.Status.SCHEDULED)


def get_past_appointments(*, user: User) -> QuerySet[Appointment]:
    """Return user's completed, cancelled and missed appointments, latest first."""
    appointments = get_visible_appointments(user=user)
    return appointments.exclude(status__in=Appointment.UPCOMING_STATUSES).order_by("-start")


def get_current_time_off(*, clinician: Clinician) -> QuerySet[TimeOff]:
    return TimeOff.objects.filter(clinician=clinician, end__gt=timezone.now()).order_by("start")


def get_appointments_during_time_off(*, clinician: Clinician) -> QuerySet[Appointment]:
    overlapping_time_off = TimeOff.objects.filter(
        clinician=clinician, start__lt=OuterRef("slot__end"), end__gt=OuterRef("start")
    )
    return get_upcoming_appointments(user=clinician.user).filter(Exists(overlapping_time_off))
