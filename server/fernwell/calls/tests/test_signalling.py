import pytest
import socketio
from channels.db import database_sync_to_async

from fernwell.accounts.services.sessions import revoke_sessions
from fernwell.calls import signalling
from fernwell.calls.serializers.events import MAX_SDP_LENGTH
from fernwell.calls.tests.factories import VisitLocationFactory
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.services.cancellation import cancel_appointment
from fernwell.scheduling.services.visits import end_visit

pytestmark = pytest.mark.django_db(transaction=True)

DESCRIPTION = {"connectionId": "first", "sdp": "v=0\r\n"}
OTHER_DESCRIPTION = {"connectionId": "second", "sdp": "v=0\r\n"}


@pytest.fixture
def other_appointment():
    return VisitLocationFactory().appointment


@pytest.fixture
def short_renewal_interval(monkeypatch):
    monkeypatch.setattr(signalling, "RENEWAL_INTERVAL_SECONDS", 2)


async def test_connection_without_valid_token_is_refused(appointment, connect_user):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_user(appointment.patient, token="expired")


async def test_first_join_reports_absent_peer(appointment, connect_user):
    client = await connect_user(appointment.patient)

    assert await client.join_call(appointment) == {"isPeerPresent": False}


async def test_second_join_reports_present_peer(appointment, patient_socket, connect_user):
    client = await connect_user(appointment.clinician.user)

    assert await client.join_call(appointment) == {"isPeerPresent": True}


async def test_second_join_is_announced_to_peer(patient_socket, clinician_socket):
    assert await patient_socket.receive_event("join") == {"connectionId": None}


@pytest.mark.parametrize("payload", [None, "room", [], {}, {"callId": "not-a-uuid"}])
async def test_malformed_join_is_rejected(appointment, connect_user, payload):
    client = await connect_user(appointment.patient)

    assert await client.send_event("join", payload) == {"error": "invalid_input"}


@pytest.mark.parametrize(
    ("event", "payload"),
    [
        ("offer", DESCRIPTION),
        ("answer", DESCRIPTION),
        ("ice", {"connectionId": "first", "candidate": "candidate:1", "sdpMid": "0"}),
        ("media", {"isMicrophoneOn": True, "isCameraOn": False, "isAudioOnly": False}),
    ],
)
async def test_event_reaches_peer_on_another_instance(
    patient_socket, clinician_socket, event, payload
):
    await clinician_socket.send_event(event, payload)

    assert await patient_socket.receive_event(event) == payload


async def test_oversized_description_is_not_relayed(patient_socket, clinician_socket):
    await clinician_socket.send_event("offer", {**DESCRIPTION, "sdp": "a" * (MAX_SDP_LENGTH + 1)})
    await clinician_socket.send_event("offer", DESCRIPTION)

    assert await patient_socket.receive_event("offer") == DESCRIPTION


async def test_other_patient_cannot_join(appointment, other_appointment, connect_user):
    client = await connect_user(other_appointment.patient)

    assert await client.join_call(appointment) == {"error": "not_found"}


async def test_other_clinician_cannot_join(appointment, other_appointment, connect_user):
    client = await connect_user(other_appointment.clinician.user)

    assert await client.join_call(appointment) == {"error": "not_found"}


async def test_third_user_cannot_signal_into_call(
    appointment, other_appointment, patient_socket, clinician_socket, connect_user
):
    third_client = await connect_user(other_appointment.clinician.user)
    await third_client.join_call(other_appointment)
    await third_client.join_call(appointment)

    await third_client.send_event(
        "offer", {**OTHER_DESCRIPTION, "callId": str(appointment.call_id)}
    )
    await clinician_socket.send_event("offer", DESCRIPTION)

    assert await patient_socket.receive_event("offer") == DESCRIPTION


async def test_leave_is_announced_as_left(patient_socket, clinician_socket):
    await patient_socket.send_event("leave")

    assert await clinician_socket.receive_event("leave") == {"reason": "left"}


async def test_closed_socket_is_announced_as_disconnected(patient_socket, clinician_socket):
    await patient_socket.disconnect()

    assert await clinician_socket.receive_event("leave") == {"reason": "disconnected"}


async def test_old_socket_disconnect_does_not_affect_its_replacement(
    appointment, patient_socket, clinician_socket, connect_user
):
    new_client = await connect_user(
        appointment.patient, token=patient_socket.connection_auth["token"]
    )
    await new_client.join_call(appointment)
    await patient_socket.receive_event("disconnect")

    await new_client.send_event("answer", DESCRIPTION)

    assert await clinician_socket.receive_event("answer") == DESCRIPTION
    assert clinician_socket.received["leave"].empty()


async def test_joining_on_second_device_ends_call_on_first(
    appointment, patient_socket, connect_user
):
    second_device_client = await connect_user(appointment.patient)

    await second_device_client.join_call(appointment)

    assert await patient_socket.receive_event("end") == {"reason": "joined_elsewhere"}


async def test_revoked_session_is_removed_from_call(appointment, patient_socket, clinician_socket):
    await database_sync_to_async(revoke_sessions)(user=appointment.patient)

    assert await patient_socket.receive_event("disconnect") == "server disconnect"
    assert await clinician_socket.receive_event("leave") == {"reason": "left"}


async def test_ending_visit_ends_call_for_both(appointment, patient_socket, clinician_socket):
    await database_sync_to_async(end_visit)(
        appointment=appointment, actor=appointment.clinician.user
    )

    assert await patient_socket.receive_event("end") == {"reason": "visit_completed"}
    assert await clinician_socket.receive_event("end") == {"reason": "visit_completed"}


async def test_cancelling_visit_ends_call_for_waiting_patient(appointment, patient_socket):
    await database_sync_to_async(cancel_appointment)(
        appointment=appointment, actor=appointment.clinician.user, note="I am unwell."
    )

    assert await patient_socket.receive_event("end") == {"reason": "visit_cancelled"}


async def test_renewal_ends_call_whose_end_message_was_lost(
    short_renewal_interval, clinician_socket
):
    await database_sync_to_async(Appointment.objects.update)(status=Appointment.Status.NO_SHOW)

    assert await clinician_socket.receive_event("end") == {"reason": "visit_missed"}


async def test_socket_that_never_joins_is_disconnected(
    short_renewal_interval, appointment, connect_user
):
    client = await connect_user(appointment.patient)

    assert await client.receive_event("disconnect") == "server disconnect"
