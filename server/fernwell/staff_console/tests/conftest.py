import pytest
from django.contrib.auth.hashers import make_password

from fernwell.accounts.models import User
from fernwell.accounts.tests.factories import UserFactory
from fernwell.staff_console.tests.clients import create_console_client
from fernwell.staff_console.tests.factories import PASSWORD


@pytest.fixture
def staff_member(db):
    return UserFactory(role=User.Role.STAFF, password=make_password(PASSWORD))


@pytest.fixture
def console(staff_member):
    return create_console_client(staff_member)
