import uuid
from io import StringIO
from unittest.mock import patch

from django.core.management import call_command
from django_otp.oath import totp
from django_otp.plugins.otp_totp.models import TOTPDevice

from fernwell.staff_console.management.commands import staff_account
from fernwell.staff_console.tests.factories import PASSWORD


def create_staff_account():
    """Run the documented command, answering its password prompts."""
    email = f"desk-{uuid.uuid4().hex[:6]}@example.com"
    with patch.object(staff_account, "getpass", return_value=PASSWORD):
        call_command("staff_account", "create", email, stdout=StringIO())
    return {"email": email, "password": PASSWORD}


def generate_authenticator_code(*, email):
    return f"{totp(TOTPDevice.objects.get(user__email=email).bin_key):06}"
