"""Arrangements that several scheduling tests share."""

from datetime import datetime

from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.models import PatientProfile
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.models import Appointment, Slot, VisitType
from fernwell.scheduling.services.availability import set_weekly_hours
from fernwell.scheduling.services.booking import book_appointment, reschedule_appointment
from fernwell.scheduling.tests.factories import AppointmentFactory

# A Monday, 07:00 in New York.
NOW = datetime.fromisoformat("2027-02-01T12:00Z")


def build_block(start_hour, end_hour, *, visit_type=VisitType.EVALUATION, weekday=1):
    return {
        "weekday": weekday,
        "start_minute": int(start_hour * 60),
        "end_minute": int(end_hour * 60),
        "visit_type": visit_type,
    }


def build_daily_blocks(start_hour, end_hour, *, visit_type=VisitType.EVALUATION):
    return [
        build_block(start_hour, end_hour, visit_type=visit_type, weekday=weekday)
        for weekday in range(1, 8)
    ]


def create_clinician(blocks, *, time_zone="UTC"):
    clinician = ClinicianFactory(user__time_zone=time_zone)
    set_weekly_hours(clinician=clinician, blocks=blocks)
    return clinician


def create_evaluated_patient(clinician):
    return AppointmentFactory(
        clinician=clinician,
        type=VisitType.EVALUATION,
        status=Appointment.Status.COMPLETED,
        start=datetime.fromisoformat("2027-01-04T09:00Z"),
    ).patient


def get_slot(clinician, start):
    return Slot.objects.get(clinician=clinician, start=start)


def get_open_times(clinician, day):
    """Return the UTC start times of clinician's open slots on day, as HH:MM."""
    slots = Slot.objects.filter(clinician=clinician, start__date=day, status=Slot.Status.OPEN)
    return [f"{slot.start:%H:%M}" for slot in slots.order_by("start")]


def book_visit(clinician, start, patient=None):
    patient = patient or PatientFactory()
    return book_appointment(slot=get_slot(clinician, start), patient=patient, actor=patient)


def move_visit(appointment, start, actor=None):
    return reschedule_appointment(
        appointment=appointment,
        slot=get_slot(appointment.clinician, start),
        previous_slot_id=appointment.slot_id,
        actor=actor or appointment.patient,
    )


def get_assigned_clinician(patient):
    return PatientProfile.objects.get(user=patient).assigned_clinician
