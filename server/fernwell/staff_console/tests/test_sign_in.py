from datetime import timedelta

import pytest
from django.contrib.auth.hashers import make_password
from django.test import Client
from django.utils import timezone
from django_otp.oath import totp
from django_otp.plugins.otp_totp.models import TOTPDevice

from fernwell.accounts.tests.factories import UserFactory
from fernwell.audit.models import AuditEvent
from fernwell.staff_console.tests.factories import PASSWORD

pytestmark = pytest.mark.django_db


@pytest.fixture
def authenticator(staff_member):
    return TOTPDevice.objects.create(user=staff_member)


def submit_password(client, email, password=PASSWORD, query=""):
    return client.post(f"/staff/login/{query}", {"email": email, "password": password}, follow=True)


def submit_code(client, code, url="/staff/verify/"):
    return client.post(url, {"code": code})


def generate_code(authenticator):
    return f"{totp(authenticator.bin_key):06}"


def can_open_console(client):
    return client.get("/staff/").status_code == 200


def test_password_alone_does_not_open_the_console(client, staff_member, authenticator):
    submit_password(client, staff_member.email)

    assert not can_open_console(client)


def test_password_and_code_open_the_console_however_they_are_typed(client, authenticator):
    code = generate_code(authenticator)

    submit_password(client, f" {authenticator.user.email.upper()} ")
    submit_code(client, f"{code[:3]} {code[3:]}")

    assert can_open_console(client)


def test_first_sign_in_enrolls_an_authenticator(client, staff_member):
    assert "QR code" in submit_password(client, staff_member.email).text

    submit_code(client, generate_code(TOTPDevice.objects.get(user=staff_member)))

    assert can_open_console(client)


def test_enrolled_key_is_never_shown_again(client, authenticator):
    assert "setup_key" not in submit_password(client, authenticator.user.email).context


def test_code_without_password_is_refused(client, authenticator):
    assert submit_code(client, generate_code(authenticator)).url == "/staff/login/"


def test_code_works_only_once(client, authenticator):
    code, second_client = generate_code(authenticator), Client()
    submit_password(client, authenticator.user.email)
    submit_code(client, code)
    submit_password(second_client, authenticator.user.email)

    assert "That code isn’t right" in submit_code(second_client, code).text


def test_wrong_code_delays_the_next_attempt(client, authenticator, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    submit_password(client, authenticator.user.email)
    submit_code(client, "wrong")

    assert "Too many attempts" in submit_code(client, generate_code(authenticator)).text


def test_five_wrong_passwords_block_the_right_one(client, staff_member):
    for _ in range(5):
        submit_password(client, staff_member.email, "wrong")

    assert "Try again in 15 minutes" in submit_password(client, staff_member.email).text


@pytest.mark.parametrize("role", ["patient", "clinician"])
def test_other_role_cannot_sign_in(client, role):
    user = UserFactory(role=role, password=make_password(PASSWORD))

    assert "don’t match a staff account" in submit_password(client, user.email).text


def test_sign_in_returns_to_the_requested_page(client, authenticator):
    expected_url = "/staff/clinicians/payer/"
    response = submit_password(client, authenticator.user.email, query=f"?next={expected_url}")
    verify_url, _ = response.redirect_chain[-1]

    assert submit_code(client, generate_code(authenticator), verify_url).url == expected_url


def test_sign_in_is_audited(client, authenticator):
    submit_password(client, authenticator.user.email)
    submit_code(client, generate_code(authenticator))

    assert AuditEvent.objects.get(action="staff.sign_in").actor_id == authenticator.user_id


def test_session_ends_after_thirty_idle_minutes(console, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=31))

    assert not can_open_console(console)


def test_activity_renews_the_session(console, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=20))
    console.get("/staff/")
    time_machine.shift(timedelta(minutes=20))

    assert can_open_console(console)


def test_sign_out_ends_the_session(console):
    console.post("/staff/logout/")

    assert not can_open_console(console)


def test_changing_the_password_keeps_the_session(console):
    new_password = "amber-meadow-17"
    fields = {
        "old_password": PASSWORD,
        "new_password1": new_password,
        "new_password2": new_password,
    }

    assert "Password changed" in console.post("/staff/password_change/", fields, follow=True).text
