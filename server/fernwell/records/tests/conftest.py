import pytest

from fernwell.scheduling.models import Appointment
from fernwell.scheduling.tests.factories import AppointmentFactory


@pytest.fixture
def visit(patient, clinician):
    return AppointmentFactory(
        patient=patient, clinician=clinician, status=Appointment.Status.COMPLETED
    )
