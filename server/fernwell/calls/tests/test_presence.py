from datetime import timedelta

import pytest

from fernwell.accounts.tests.factories import DeviceSessionFactory
from fernwell.calls.errors import JoinTooLateError, LocationRequiredError
from fernwell.calls.models import CallPresence
from fernwell.calls.selectors import annotate_call_state, find_peer_socket_id
from fernwell.calls.services.presence import LEASE_DURATION, enter_call, exit_call, renew_presence
from fernwell.calls.tasks import purge_expired_presences
from fernwell.calls.tests.factories import JoinableAppointmentFactory
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.notifications.models import Notification
from fernwell.scheduling.models import Appointment

pytestmark = pytest.mark.django_db


def enter_as_patient(appointment, socket_id="patient"):
    device_session = DeviceSessionFactory(user=appointment.patient)
    return enter_call(
        call_id=appointment.call_id, device_session=device_session, socket_id=socket_id
    )


def enter_as_clinician(appointment):
    device_session = DeviceSessionFactory(user=appointment.clinician.user)
    return enter_call(
        call_id=appointment.call_id, device_session=device_session, socket_id="clinician"
    )


def get_call_state(appointment):
    return annotate_call_state(appointments=Appointment.objects.all()).get(id=appointment.id)


def test_patient_must_confirm_location_before_entering():
    with pytest.raises(LocationRequiredError):
        enter_as_patient(JoinableAppointmentFactory())


def test_patient_entry_is_recorded(appointment):
    enter_as_patient(appointment)

    assert get_call_state(appointment).patient_joined_at is not None


def test_visit_starts_when_both_are_present(appointment):
    enter_as_clinician(appointment)
    enter_as_patient(appointment)

    assert get_call_state(appointment).status == "in_progress"


def test_visit_does_not_start_when_participants_are_present_at_different_times(appointment):
    enter_as_clinician(appointment)
    exit_call(socket_id="clinician")
    enter_as_patient(appointment)

    assert get_call_state(appointment).status == "scheduled"


@pytest.mark.django_db(transaction=True)
def test_exactly_one_of_two_simultaneous_entries_sees_the_other(appointment):
    entries = run_concurrently(
        [lambda: enter_as_patient(appointment), lambda: enter_as_clinician(appointment)]
    )

    assert sorted(entry.peer_socket_id is None for entry in entries) == [False, True]


def test_clinician_is_notified_once_of_waiting_patient(appointment):
    enter_as_patient(appointment, "first")
    enter_as_patient(appointment, "second")

    notification = Notification.objects.get()
    assert (notification.user, notification.kind) == (appointment.clinician.user, "patient_waiting")


def test_patient_is_notified_of_waiting_clinician(appointment):
    enter_as_clinician(appointment)

    notification = Notification.objects.get()
    assert (notification.user, notification.kind) == (appointment.patient, "clinician_waiting")


def test_waiting_notification_is_withdrawn_when_visit_starts(appointment):
    enter_as_patient(appointment)
    enter_as_clinician(appointment)

    assert Notification.objects.get().is_withdrawn


def test_patient_alone_is_waiting_in_confirmed_state(appointment):
    enter_as_patient(appointment)

    call_state = get_call_state(appointment)
    assert (call_state.is_patient_waiting, call_state.patient_state) == (True, "NY")


def test_patient_with_clinician_is_not_waiting(appointment):
    enter_as_patient(appointment)
    enter_as_clinician(appointment)

    assert not get_call_state(appointment).is_patient_waiting


def test_patient_of_killed_instance_stops_waiting_when_lease_expires(appointment, time_machine):
    enter_as_patient(appointment)

    time_machine.move_to(CallPresence.objects.get().expires_at)

    assert not get_call_state(appointment).is_patient_waiting


def test_renewal_keeps_patient_waiting_beyond_first_lease(appointment, time_machine):
    time_machine.move_to(appointment.start, tick=False)
    enter_as_patient(appointment)
    time_machine.shift(LEASE_DURATION / 2)

    renew_presence(socket_id="patient")
    time_machine.shift(LEASE_DURATION / 2)

    assert get_call_state(appointment).is_patient_waiting


def test_renewal_fails_for_revoked_session(appointment):
    enter_as_patient(appointment)
    appointment.patient.device_sessions.all().delete()

    assert not renew_presence(socket_id="patient")


def test_renewal_ends_wait_once_peer_can_no_longer_enter(appointment, time_machine):
    time_machine.move_to(appointment.join_closes_at, tick=False)
    enter_as_patient(appointment)
    time_machine.shift(timedelta(seconds=10))

    with pytest.raises(JoinTooLateError):
        renew_presence(socket_id="patient")


def test_purge_deletes_only_expired_presences(appointment, time_machine):
    enter_as_patient(appointment)
    time_machine.move_to(CallPresence.objects.get().expires_at)
    enter_as_clinician(appointment)

    purge_expired_presences()

    assert CallPresence.objects.get().socket_id == "clinician"


def test_exit_of_replaced_socket_leaves_patient_waiting(appointment):
    enter_as_patient(appointment, "old")
    enter_as_patient(appointment, "new")

    exit_call(socket_id="old")

    assert get_call_state(appointment).is_patient_waiting


def test_replaced_socket_has_no_peer_to_signal(appointment):
    enter_as_clinician(appointment)
    enter_as_patient(appointment, "old")
    enter_as_patient(appointment, "new")

    assert find_peer_socket_id(socket_id="old") is None
