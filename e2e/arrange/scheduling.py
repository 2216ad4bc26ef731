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
