from datetime import datetime, timedelta

import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.audit.models import AuditEvent
from fernwell.calls.tests.factories import CallPresenceFactory, JoinableAppointmentFactory
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.tests.factories import AppointmentFactory

pytestmark = pytest.mark.django_db

LOCATION = {
    "state": "VT",
    "streetAddress": "12 Birch Lane, Stowe",
    "emergencyContactName": "Siobhán D’Arcy-Núñez",
    "emergencyContactPhone": "+15185550123",
}


def get_room(appointment, user):
    return create_client(user).get(f"/appointments/{appointment.id}/room")


def put_location(appointment, location, user=None):
    client = create_client(user or appointment.patient)
    return client.put(f"/appointments/{appointment.id}/location", location)


def test_first_visit_suggests_home_state():
    appointment = JoinableAppointmentFactory()

    assert get_room(appointment, appointment.patient).json()["location"]["state"] == "NY"


def test_next_visit_remembers_last_location(appointment):
    put_location(appointment, LOCATION)
    next_appointment = AppointmentFactory(patient=appointment.patient)

    assert get_room(next_appointment, appointment.patient).json()["location"] == LOCATION


def test_clinician_does_not_see_location_of_another_visit(appointment):
    next_appointment = AppointmentFactory(patient=appointment.patient)

    assert get_room(next_appointment, next_appointment.clinician.user).json()["location"] is None


def test_clinician_sees_location_outside_licensed_states(appointment):
    put_location(appointment, LOCATION)

    room = get_room(appointment, appointment.clinician.user).json()

    assert (room["location"], room["licensedStates"]) == (LOCATION, ["NY"])


def test_clinician_sees_patient_phone(appointment):
    room = get_room(appointment, appointment.clinician.user).json()

    assert room["patientPhone"] == appointment.patient.profile.phone


def test_clinician_read_is_audited(appointment):
    get_room(appointment, appointment.clinician.user)

    assert AuditEvent.objects.get(action="visit_room.read").patient_id == appointment.patient_id


def test_room_reports_only_other_participant_as_peer(appointment):
    CallPresenceFactory(appointment=appointment)

    assert get_room(appointment, appointment.clinician.user).json()["isPeerPresent"]
    assert not get_room(appointment, appointment.patient).json()["isPeerPresent"]


def test_care_team_is_offered_ten_minutes_after_patient_joined(appointment):
    appointment.patient_joined_at = appointment.start
    appointment.save()

    offer_at = get_room(appointment, appointment.patient).json()["careTeamOfferAt"]

    assert datetime.fromisoformat(offer_at) == appointment.start + timedelta(minutes=10)


def test_other_clinician_cannot_read_room(appointment):
    assert get_room(appointment, ClinicianFactory().user).status_code == 404


def test_address_and_emergency_contact_may_be_blank(appointment):
    response = put_location(appointment, {"state": "NY", "emergencyContactPhone": " "})

    assert response.status_code == 200


def test_emergency_phone_accepts_usual_punctuation(appointment):
    response = put_location(appointment, {**LOCATION, "emergencyContactPhone": "(518) 555-0123"})

    assert response.json() == LOCATION


def test_incomplete_emergency_phone_names_its_field(appointment):
    response = put_location(appointment, {**LOCATION, "emergencyContactPhone": "555"})

    assert response.json()["fields"] == {"emergencyContactPhone": ["invalid_phone"]}


def test_location_of_completed_visit_cannot_change():
    response = put_location(JoinableAppointmentFactory(status="completed"), LOCATION)

    assert response.json()["code"] == "visit_completed"


def test_other_patient_cannot_confirm_location(appointment):
    assert put_location(appointment, LOCATION, PatientFactory()).status_code == 404


def test_clinician_cannot_confirm_location(appointment):
    assert put_location(appointment, LOCATION, appointment.clinician.user).status_code == 403
