import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.tests.factories import AppointmentFactory


@pytest.fixture
def clinician(db):
    return ClinicianFactory()


@pytest.fixture
def patient(clinician):
    return PatientFactory(clinician=clinician)


@pytest.fixture
def visit(patient, clinician):
    return AppointmentFactory(
        patient=patient, clinician=clinician, status=Appointment.Status.COMPLETED
    )


@pytest.fixture
def clinician_client(clinician):
    return create_client(clinician.user)


@pytest.fixture
def patient_client(patient):
    return create_client(patient)
