from datetime import timedelta

import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.tests.factories import AppointmentFactory
from fernwell.scheduling.tests.scenarios import NOW

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("clock")]


def create_visit(patient, day_offset, status):
    start = NOW + timedelta(days=day_offset)
    return str(AppointmentFactory(patient=patient, start=start, status=status).id)


def list_ids(user, **parameters):
    page = create_client(user).get("/appointments", parameters).json()
    return [appointment["id"] for appointment in page["results"]]


def test_upcoming_visits_are_listed_earliest_first():
    patient = PatientFactory()
    scheduled_id = create_visit(patient, 5, "scheduled")
    in_progress_id = create_visit(patient, 0, "in_progress")
    create_visit(patient, 2, "cancelled")

    assert list_ids(patient, period="upcoming") == [in_progress_id, scheduled_id]


def test_past_visits_are_listed_latest_first():
    patient = PatientFactory()
    completed_id = create_visit(patient, -9, "completed")
    cancelled_id = create_visit(patient, 2, "cancelled")
    create_visit(patient, 5, "scheduled")

    assert list_ids(patient, period="past") == [cancelled_id, completed_id]


def test_each_participant_lists_only_their_own_visits():
    appointment, _ = AppointmentFactory.create_batch(2)

    assert list_ids(appointment.patient) == [str(appointment.id)]
    assert list_ids(appointment.clinician.user) == [str(appointment.id)]


def test_list_takes_two_queries(django_assert_num_queries):
    patient = PatientFactory()
    AppointmentFactory.create_batch(3, patient=patient)
    client = create_client(patient)

    with django_assert_num_queries(2):
        client.get("/appointments")


def test_patient_reads_their_appointment(evaluation):
    response = create_client(evaluation.patient).get(f"/appointments/{evaluation.id}")

    assert response.json()["clinician"]["displayName"] == "Dr. Amara Okafor"


def test_appointment_of_another_patient_is_not_found(evaluation):
    assert create_client(PatientFactory()).get(f"/appointments/{evaluation.id}").status_code == 404
