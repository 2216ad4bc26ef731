from datetime import timedelta

import factory
from django.db.models import Max
from django.utils import timezone

from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.models import (
    VISIT_DURATION_MINUTES,
    Appointment,
    Slot,
    TimeOff,
    VisitType,
    WeeklyHours,
)


def find_free_start(clinician):
    """Return an instant at least 3 days ahead and after every slot of clinician."""
    earliest_start = timezone.now().replace(minute=0, second=0, microsecond=0) + timedelta(days=3)
    slots = Slot.objects.filter(clinician=clinician, end__gt=earliest_start)
    return slots.aggregate(start=Max("end", default=earliest_start))["start"]


class WeeklyHoursFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = WeeklyHours

    clinician = factory.SubFactory(ClinicianFactory)
    weekday = 1
    start_minute = 9 * 60
    end_minute = 12 * 60
    visit_type = VisitType.EVALUATION


class TimeOffFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = TimeOff

    clinician = factory.SubFactory(ClinicianFactory)
    start = factory.LazyFunction(lambda: timezone.now() + timedelta(days=20))
    end = factory.LazyAttribute(lambda time_off: time_off.start + timedelta(days=1))


class SlotFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Slot

    clinician = factory.SubFactory(ClinicianFactory)
    visit_type = VisitType.EVALUATION
    start = factory.LazyAttribute(lambda slot: find_free_start(slot.clinician))
    end = factory.LazyAttribute(
        lambda slot: slot.start + timedelta(minutes=VISIT_DURATION_MINUTES[slot.visit_type])
    )


class AppointmentFactory(factory.django.DjangoModelFactory):
    """A follow-up in its own booked slot. A patient that is passed in is not reassigned."""

    class Meta:
        model = Appointment

    clinician = factory.SubFactory(ClinicianFactory)
    patient = factory.LazyAttribute(lambda visit: PatientFactory(clinician=visit.clinician))
    type = VisitType.FOLLOW_UP
    status = Appointment.Status.SCHEDULED
    start = factory.LazyAttribute(lambda visit: find_free_start(visit.clinician))
    duration_min = factory.LazyAttribute(lambda visit: VISIT_DURATION_MINUTES[visit.type])

    @factory.lazy_attribute
    def slot(self):
        if self.status == Appointment.Status.CANCELLED:
            return None
        return SlotFactory(
            clinician=self.clinician,
            visit_type=self.type,
            start=self.start,
            status=Slot.Status.BOOKED,
        )

    @factory.lazy_attribute
    def cancellation_reason(self):
        is_cancelled = self.status == Appointment.Status.CANCELLED
        return Appointment.CancellationReason.PATIENT if is_cancelled else None
