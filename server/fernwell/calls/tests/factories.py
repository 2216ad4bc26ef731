import uuid
from datetime import timedelta

import factory
from django.utils import timezone

from fernwell.calls.models import CallPresence, VisitLocation
from fernwell.scheduling.tests.factories import AppointmentFactory


class JoinableAppointmentFactory(AppointmentFactory):
    start = factory.LazyFunction(timezone.now)


class VisitLocationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = VisitLocation

    appointment = factory.SubFactory(JoinableAppointmentFactory)
    state = "NY"


class CallPresenceFactory(factory.django.DjangoModelFactory):
    """By default, the appointment's patient."""

    class Meta:
        model = CallPresence

    appointment = factory.SubFactory(JoinableAppointmentFactory)
    user = factory.SelfAttribute("appointment.patient")
    device_session_id = factory.LazyFunction(uuid.uuid4)
    socket_id = factory.LazyFunction(lambda: uuid.uuid4().hex)
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(minutes=5))
