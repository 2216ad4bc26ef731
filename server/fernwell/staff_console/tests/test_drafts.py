from datetime import timedelta

import pytest
from django.utils import timezone
from django_otp.oath import totp
from django_otp.plugins.otp_totp.models import TOTPDevice

from fernwell.check_ins.tests.factories import SafetyAlertFactory
from fernwell.staff_console.base.drafts import DRAFT_LIMIT, DRAFT_SESSION_KEY, MAX_DRAFT_BYTES
from fernwell.staff_console.formats import build_record_url
from fernwell.staff_console.tests.factories import PASSWORD

pytestmark = pytest.mark.django_db

NOTE = "Spoke with Noor for 40 minutes. She’s safe at home."


@pytest.fixture
def expired_console(console, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=31))
    return console


@pytest.fixture
def alert():
    return SafetyAlertFactory()


@pytest.fixture
def action_url(alert):
    return f"{build_record_url(alert)}acknowledge/"


def submit_and_sign_in(client, url, fields):
    """Post fields to url, pass both sign-in steps and return the page that follows."""
    authenticator = TOTPDevice.objects.get()
    credentials = {"email": authenticator.user.email, "password": PASSWORD}
    sign_in_url = client.post(url, fields).url
    verify_url = client.post(sign_in_url, credentials).url
    return client.post(verify_url, {"code": f"{totp(authenticator.bin_key):06}"}, follow=True)


def test_sign_in_page_says_that_the_form_was_not_saved(expired_console, action_url):
    response = expired_console.post(action_url, {"note": NOTE}, follow=True)

    assert "You were signed out before that was saved" in response.text


def test_draft_is_hidden_until_sign_in(expired_console, action_url):
    assert NOTE not in expired_console.post(action_url, {"note": NOTE}, follow=True).text


def test_action_text_is_restored_after_sign_in(expired_console, action_url):
    assert NOTE in submit_and_sign_in(expired_console, action_url, {"note": NOTE}).text


def test_sign_in_does_not_perform_the_action(expired_console, action_url, alert):
    submit_and_sign_in(expired_console, action_url, {"note": NOTE})

    alert.refresh_from_db()
    assert alert.acknowledged_at is None


def test_restored_draft_is_removed_from_the_session(expired_console, action_url):
    submit_and_sign_in(expired_console, action_url, {"note": NOTE})

    assert DRAFT_SESSION_KEY not in expired_console.session


def test_new_clinician_form_is_restored_after_sign_in(expired_console):
    fields = {"name": "Ines Varga", "licensed_states": ["NJ", "TX"]}

    response = submit_and_sign_in(expired_console, "/staff/clinicians/clinician/add/", fields)

    form = response.context["adminform"].form
    assert {name: form[name].value() for name in fields} == fields


def test_passwords_are_not_stored(expired_console):
    fields = {"old_password": PASSWORD, "new_password1": "a", "new_password2": "a"}

    expired_console.post("/staff/password_change/", fields)

    assert DRAFT_SESSION_KEY not in expired_console.session


def test_oversized_draft_is_not_stored(expired_console, action_url):
    expired_console.post(action_url, {"note": "a" * MAX_DRAFT_BYTES})

    assert DRAFT_SESSION_KEY not in expired_console.session


def test_draft_over_the_rate_limit_is_not_stored(expired_console, action_url):
    for _ in range(DRAFT_LIMIT.max_attempts):
        expired_console.post(action_url, {"note": NOTE})
    expired_console.cookies.clear()

    expired_console.post(action_url, {"note": NOTE})

    assert DRAFT_SESSION_KEY not in expired_console.session
