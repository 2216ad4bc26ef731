from datetime import date, timedelta
from typing import Any

from django.db.models import Exists, OuterRef, Q, QuerySet

from fernwell.calls.selectors import annotate_call_state
from fernwell.check_ins.selectors.safety_alerts import get_open_safety_alerts
from fernwell.clinicians.models import Clinician
from fernwell.core.local_time import convert_to_utc, get_today
from fernwell.prescriptions.selectors import count_pending_refill_requests
from fernwell.records.selectors import get_appointments_with_note_due
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.selectors import get_visible_appointments

DAYS_PER_WEEK = 7
MAX_OVERDUE_NOTE_COUNT = 10


def get_week_schedule(*, clinician: Clinician, start_date: date | None) -> QuerySet[Appointment]:
    """Return the visits of the 7 days from start_date (default today), with their flags."""
    visits = _get_visits(
        clinician, start_date or get_today(time_zone=clinician.user.time_zone), DAYS_PER_WEEK
    )
    notes_due = get_appointments_with_note_due(clinician=clinician).filter(id=OuterRef("id"))
    return annotate_call_state(appointments=visits).annotate(is_note_due=Exists(notes_due))


def get_schedule_summary(*, clinician: Clinician) -> dict[str, Any]:
    today = get_today(time_zone=clinician.user.time_zone)
    today_visits = _get_visits(clinician, today, day_count=1)
    overdue_notes = (
        get_appointments_with_note_due(clinician=clinician)
        .filter(start__lt=convert_to_utc(day=today, time_zone=clinician.user.time_zone))
        .select_related("clinician", "patient__profile")
        .order_by("start")
    )
    return {
        "clinician": clinician,
        "has_weekly_hours": clinician.weekly_hours.exists(),
        "today_visit_count": today_visits.count(),
        "pending_refill_count": count_pending_refill_requests(clinician=clinician),
        "open_alert_count": get_open_safety_alerts(clinician=clinician).count(),
        "overdue_notes": overdue_notes[:MAX_OVERDUE_NOTE_COUNT],
    }


def _get_visits(clinician: Clinician, start_date: date, day_count: int) -> QuerySet[Appointment]:
    time_zone = clinician.user.time_zone
    # A visit that nobody cancelled stays on the schedule even if it was not held.
    is_listed = ~Q(status=Appointment.Status.CANCELLED) | Q(
        cancellation_reason=Appointment.CancellationReason.NOT_HELD
    )
    visits = get_visible_appointments(user=clinician.user).filter(
        is_listed,
        start__gte=convert_to_utc(day=start_date, time_zone=time_zone),
        start__lt=convert_to_utc(day=start_date + timedelta(days=day_count), time_zone=time_zone),
    )
    return visits.order_by("start")
