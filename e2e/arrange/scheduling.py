from datetime import timedelta

from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.core.local_time import convert_to_utc, get_today
from fernwell.scheduling.services.availability import set_weekly_hours
from fernwell.scheduling.tests.factories import AppointmentFactory
from fernwell.scheduling.tests.scenarios import book_visit, build_daily_blocks


def create_appointment(*, patient_id, clinician_id, minutes_ahead, **fields):
    """Create a visit in a slot of its own, whatever the clinician's hours."""
    appointment = AppointmentFactory(
        patient=User.objects.get(id=patient_id),
        clinician=Clinician.objects.get(id=clinician_id),
        start=timezone.now() + timedelta(minutes=minutes_ahead),
        **fields,
    )
    return {"id": appointment.id, "start": appointment.start}


def create_weekly_past_visits(*, patient_id, visit_count):
    """The oldest visit is the evaluation."""
    patient = User.objects.get(id=patient_id)
    for week_count in range(visit_count, 0, -1):
        AppointmentFactory(
            patient=patient,
            clinician=patient.profile.assigned_clinician,
            start=timezone.now() - timedelta(weeks=week_count),
            type="evaluation" if week_count == visit_count else "follow_up",
            status="completed",
        )


def set_daily_hours(*, clinician_id, **block):
    clinician = Clinician.objects.get(id=clinician_id)
    set_weekly_hours(clinician=clinician, blocks=build_daily_blocks(**block))


def book_slot(*, patient_id, clinician_id, days_ahead, hour):
    """Book the generated slot that starts at hour in the clinician's time zone."""
    clinician = Clinician.objects.get(id=clinician_id)
    time_zone = clinician.user.time_zone
    day = get_today(time_zone=time_zone) + timedelta(days=days_ahead)
    start = convert_to_utc(day=day, minute=hour * 60, time_zone=time_zone)
    appointment = book_visit(clinician, start, User.objects.get(id=patient_id))
    return {"id": appointment.id, "date": day}
