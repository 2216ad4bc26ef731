from unittest.mock import patch

import pytest
from django.core.management import CommandError, call_command
from django_otp.plugins.otp_totp.models import TOTPDevice

from fernwell.accounts.tests.factories import UserFactory
from fernwell.staff_console.management.commands import staff_account
from fernwell.staff_console.services.staff_accounts import authenticate_staff
from fernwell.staff_console.tests.factories import PASSWORD

pytestmark = pytest.mark.django_db


def run_command(*arguments, password=PASSWORD):
    with patch.object(staff_account, "getpass", return_value=password):
        call_command("staff_account", *arguments)


def test_created_account_can_authenticate():
    run_command("create", "Desk@Example.com")

    assert authenticate_staff(email="desk@example.com", password=PASSWORD).role == "staff"


def test_create_rejects_a_common_password():
    with pytest.raises(CommandError, match="too common"):
        run_command("create", "desk@example.com", password="password")


@pytest.mark.parametrize("operation", ["create", "reset", "deactivate"])
def test_operation_refuses_a_patient_address(operation):
    with pytest.raises(CommandError):
        run_command(operation, UserFactory().email)


def test_reset_removes_the_authenticator(console, staff_member):
    run_command("reset", staff_member.email)

    assert not TOTPDevice.objects.exists()


def test_open_session_cannot_enroll_after_a_reset(console, staff_member):
    run_command("reset", staff_member.email)

    assert console.get("/staff/verify/").url == "/staff/login/"


def test_deactivation_ends_open_sessions(console, staff_member):
    run_command("deactivate", staff_member.email)

    assert console.get("/staff/").status_code == 302
