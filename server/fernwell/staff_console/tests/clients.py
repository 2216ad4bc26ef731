import re

from django.test import Client
from django_otp import DEVICE_ID_SESSION_KEY
from django_otp.plugins.otp_totp.models import TOTPDevice

from fernwell.staff_console.formats import build_record_url

HIDDEN_INPUT = re.compile(r'<input type="hidden" name="(\w+)" value="([^"]*)">')


def create_console_client(user, **options):
    """Return a browser whose session has passed both factors as user."""
    client = Client(**options)
    client.force_login(user)
    authenticator, _ = TOTPDevice.objects.get_or_create(user=user)
    session = client.session
    session[DEVICE_ID_SESSION_KEY] = authenticator.persistent_id
    session.save()
    return client


class RecordPage:
    """A record's page as it was loaded. submit_action posts the hidden fields that it had then."""

    def __init__(self, client, record):
        self.client = client
        self.url = build_record_url(record)
        self.text = client.get(self.url).text

    def submit_action(self, slug, **fields):
        hidden_fields = dict(HIDDEN_INPUT.findall(self.text))
        return self.client.post(f"{self.url}{slug}/", {**hidden_fields, **fields}, follow=True)
