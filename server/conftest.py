import pytest

from fernwell.accounts.models import User
from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory


@pytest.fixture(autouse=True)
def isolate_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def clinician(db):
    return ClinicianFactory()


@pytest.fixture
def patient(clinician):
    return PatientFactory(clinician=clinician)


@pytest.fixture
def staff_member(db):
    return UserFactory(role=User.Role.STAFF)


@pytest.fixture
def clinician_client(clinician):
    return create_client(clinician.user)


@pytest.fixture
def patient_client(patient):
    return create_client(patient)
