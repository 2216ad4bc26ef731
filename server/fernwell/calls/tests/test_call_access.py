from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.core.tests.responses import get_error
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.tests.factories import AppointmentFactory

pytestmark = pytest.mark.django_db


def get_call_access(appointment, user=None):
    return create_client(user or appointment.patient).get(f"/appointments/{appointment.id}/call")


def create_evaluation(*, status, elapsed_minutes):
    start = timezone.now() - timedelta(minutes=elapsed_minutes)
    return AppointmentFactory(type="evaluation", status=status, start=start)


def test_clinician_gets_room_without_ice_servers_when_turn_is_not_configured(appointment):
    response = get_call_access(appointment, appointment.clinician.user)

    assert response.json() == {"callId": str(appointment.call_id), "iceServers": []}


def test_turn_credentials_expire_at_rejoin_limit(settings, time_machine):
    settings.TURN_URLS = ["turn:127.0.0.1:3478"]
    settings.TURN_SECRET = "shared-secret"
    start = datetime(2030, 1, 7, 9, tzinfo=UTC)
    time_machine.move_to(start)
    appointment = AppointmentFactory(start=start, call_id="00000000-0000-0000-0000-000000000001")

    assert get_call_access(appointment).json()["iceServers"] == [
        {
            "urls": ["turn:127.0.0.1:3478"],
            # 2030-01-07T10:00Z. The credential was computed with `openssl dgst -sha1 -hmac`.
            "username": "1894010400:00000000-0000-0000-0000-000000000001",
            "credential": "7AzaoVkv5fJEEIOPwAdkkEtLbjo=",
        }
    ]


@pytest.mark.parametrize(
    ("status", "elapsed_minutes"),
    [("scheduled", -9), ("scheduled", 29), ("in_progress", 37), ("in_progress", 89)],
)
def test_call_is_open(status, elapsed_minutes):
    appointment = create_evaluation(status=status, elapsed_minutes=elapsed_minutes)

    assert get_call_access(appointment).status_code == 200


@pytest.mark.parametrize(
    ("status", "elapsed_minutes", "expected_code"),
    [
        ("scheduled", -12, "join_too_early"),
        ("scheduled", 31, "join_too_late"),
        ("in_progress", 91, "join_too_late"),
        ("completed", 5, "visit_completed"),
        ("cancelled", 5, "visit_cancelled"),
        ("no_show", 20, "visit_missed"),
    ],
)
def test_refusal_names_its_cause(status, elapsed_minutes, expected_code):
    response = get_call_access(create_evaluation(status=status, elapsed_minutes=elapsed_minutes))

    assert get_error(response) == (422, expected_code)


def test_other_patient_gets_not_found(appointment):
    assert get_call_access(appointment, PatientFactory()).status_code == 404


def test_other_clinician_gets_not_found(appointment):
    assert get_call_access(appointment, ClinicianFactory().user).status_code == 404
