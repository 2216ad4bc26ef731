"""The demo clinician's past, current and future visits."""

from datetime import datetime, timedelta

from django.db.models import Q, QuerySet
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.core.local_time import convert_to_utc, get_today
from fernwell.patients.selectors import get_assigned_patients
from fernwell.scheduling.models import VISIT_DURATION_MINUTES, Appointment, Slot, VisitType
from fernwell.scheduling.selectors import get_next_visit_type, get_open_slots
from fernwell.scheduling.services.booking import book_appointment
from fernwell.scheduling.tasks import extend_slots
from fernwell.scheduling.tests.factories import AppointmentFactory
from seed.hours import seed_hours
from seed.people import get_demo_clinician, get_demo_patient

Status = Appointment.Status

# By mailbox: the usual hour of the patient's visits, and how many days ago each one was.
VISIT_HISTORY = {
    "theo": (9, [58, 28]),
    "maya": (10, [63, 42, 21]),
    "sam": (11, []),
    "jordan": (13, [49, 14]),
    "siobhan": (14, [56, 35]),
    "anh": (15, [38]),
    "luis": (16, [60, 31]),
}
DAYS_UNTIL_FOLLOW_UP = {"jordan": 3, "anh": 6, "luis": 10, "siobhan": 13, "theo": 20, "maya": 27}
GRID_INTERVAL = timedelta(minutes=30)


def seed_visits() -> None:
    seed_hours()
    for mailbox, (hour, past_day_counts) in VISIT_HISTORY.items():
        for day_count in past_day_counts:
            start = get_local_instant(day_offset=-day_count, hour=hour)
            create_visit(get_demo_patient(mailbox), start)
    for mailbox, day_count in DAYS_UNTIL_FOLLOW_UP.items():
        patient = get_demo_patient(mailbox)
        slot = get_open_slots(patient=patient, visit_type=VisitType.FOLLOW_UP).filter(
            clinician=get_demo_clinician(), start__gte=get_local_instant(day_offset=day_count)
        )[0]
        book_appointment(slot=slot, patient=patient, actor=patient)
    create_todays_visits()


def renew_joinable_visit() -> None:
    """Give Maya a visit that starts within 10 minutes, and her clinician a full day around it."""
    extend_slots()
    if maya := find_assigned_patient("maya"):
        schedule_joinable_visit(maya)
    # Visits that passed while the demo was not running count as held.
    get_demo_clinician().appointments.filter(
        status__in=Appointment.UPCOMING_STATUSES, slot__end__lte=timezone.now()
    ).update(status=Status.COMPLETED)
    create_todays_visits()


def schedule_joinable_visit(patient: User) -> None:
    now = timezone.now()
    start = now.replace(second=0, microsecond=0) + timedelta(minutes=10 - now.minute % 5)
    patient.appointments.filter(status=Status.IN_PROGRESS).update(status=Status.COMPLETED)
    unused_visit = patient.appointments.filter(status=Status.SCHEDULED, start__lte=start).first()

    slots = get_overlapping_slots(start, VisitType.FOLLOW_UP)
    for visit in Appointment.objects.filter(slot__in=slots).exclude(status=Status.CANCELLED):
        step = GRID_INTERVAL if visit.status == Status.SCHEDULED else -GRID_INTERVAL
        move_visit(visit, find_free_start(start + 2 * step, visit.type, step))
    if unused_visit:
        move_visit(unused_visit, start)
    else:
        create_visit(patient, start)


def create_todays_visits() -> None:
    """Give every patient but Maya one visit today, unless they await a later evaluation."""
    is_today = Q(start__range=(get_local_instant(day_offset=0), get_local_instant(day_offset=1)))
    is_awaited_evaluation = Q(type=VisitType.EVALUATION, status=Status.SCHEDULED)
    for mailbox in sorted(VISIT_HISTORY.keys() - {"maya"}):
        patient = find_assigned_patient(mailbox)
        hour, _ = VISIT_HISTORY[mailbox]
        if patient and not patient.appointments.filter(is_today | is_awaited_evaluation).exists():
            create_visit(patient, get_local_instant(day_offset=0, hour=hour))


def find_assigned_patient(mailbox: str) -> User | None:
    """Return None for a patient whom a developer has since transferred or deleted."""
    patients = get_assigned_patients(clinician=get_demo_clinician())
    return patients.filter(email=f"{mailbox}@example.com").first()


def create_visit(patient: User, earliest_start: datetime) -> None:
    visit_type = get_next_visit_type(patient=patient)
    start = find_free_start(earliest_start, visit_type, GRID_INTERVAL)
    get_overlapping_slots(start, visit_type).delete()
    is_past = start < timezone.now()
    AppointmentFactory(
        patient=patient,
        clinician=get_demo_clinician(),
        type=visit_type,
        start=start,
        status=Status.COMPLETED if is_past else Status.SCHEDULED,
        patient_joined_at=start if is_past else None,
        created_at=start - timedelta(days=3),
    )


def move_visit(appointment: Appointment, start: datetime) -> None:
    get_overlapping_slots(start, appointment.type).exclude(id=appointment.slot_id).delete()
    appointment.start = start
    appointment.patient_joined_at = None
    appointment.save()
    Slot.objects.filter(id=appointment.slot_id).update(start=start, end=appointment.end)


def find_free_start(start: datetime, visit_type: str, step: timedelta) -> datetime:
    while get_overlapping_slots(start, visit_type).filter(status=Slot.Status.BOOKED).exists():
        start += step
    return start


def get_overlapping_slots(start: datetime, visit_type: str) -> QuerySet[Slot]:
    end = start + timedelta(minutes=VISIT_DURATION_MINUTES[visit_type])
    return get_demo_clinician().slots.filter(start__lt=end, end__gt=start)


def get_local_instant(*, day_offset: int, hour: int = 0) -> datetime:
    time_zone = get_demo_clinician().user.time_zone
    day = get_today(time_zone=time_zone) + timedelta(days=day_offset)
    return convert_to_utc(day=day, minute=hour * 60, time_zone=time_zone)
