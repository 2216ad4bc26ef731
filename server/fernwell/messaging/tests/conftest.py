import pytest

from fernwell.accounts.models import User
from fernwell.accounts.tests.factories import UserFactory
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory


@pytest.fixture
def clinician(db):
    return ClinicianFactory()


@pytest.fixture
def patient(clinician):
    return PatientFactory(clinician=clinician)


@pytest.fixture
def staff_member(db):
    return UserFactory(role=User.Role.STAFF)
