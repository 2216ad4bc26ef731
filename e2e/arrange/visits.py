from datetime import timedelta

import time_machine
from django.utils import timezone

from arrange.people import create_clinician, create_patient
from arrange.scheduling import create_appointment
from fernwell.accounts.models import DeviceSession
from fernwell.accounts.tokens import create_access_token
from fernwell.calls.services.presence import publish_room_change
from fernwell.scheduling.models import Appointment


def create_visit(
    *, minutes_ahead=0, patient_name="Maya Reyes", clinician_name="Amara Okafor", **fields
):
    """Create a visit between a new patient and a new clinician."""
    clinician = create_clinician(name=clinician_name)
    patient = create_patient(name=patient_name, clinician_id=clinician["id"])
    appointment = create_appointment(
        patient_id=patient["id"],
        clinician_id=clinician["id"],
        minutes_ahead=minutes_ahead,
        **fields,
    )
    return {"id": appointment["id"], "patient": patient, "clinician": clinician}


def advance_time(*, appointment_id, minutes):
    """Move a visit's timestamps into the past, as if minutes had elapsed."""
    appointment = Appointment.objects.get(id=appointment_id)
    appointment.start -= timedelta(minutes=minutes)
    if appointment.patient_joined_at:
        appointment.patient_joined_at -= timedelta(minutes=minutes)
    appointment.save()
    publish_room_change(appointment=appointment)


def create_expired_token(*, user_id):
    with time_machine.travel(timezone.now() - timedelta(hours=1)):
        return create_access_token(device_session=DeviceSession.objects.get(user_id=user_id))
