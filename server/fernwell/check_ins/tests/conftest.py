import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    """Monday, noon in America/New_York."""
    time_machine.move_to("2030-01-14T17:00:00Z", tick=False)


@pytest.fixture
def clinician(db):
    return ClinicianFactory()


@pytest.fixture
def patient(clinician):
    return PatientFactory(clinician=clinician)


@pytest.fixture
def patient_client(patient):
    return create_client(patient)


@pytest.fixture
def clinician_client(clinician):
    return create_client(clinician.user)
