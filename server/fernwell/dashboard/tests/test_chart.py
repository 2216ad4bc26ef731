import pytest
from django.utils import timezone

from fernwell.accounts.tests.clients import create_client
from fernwell.audit.models import AuditEvent
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.prescriptions.tests.factories import MedicationFactory
from fernwell.records.tests.factories import (
    AddendumFactory,
    VisitNoteFactory,
)
from fernwell.scheduling.tests.factories import AppointmentFactory


@pytest.fixture
def create_visit(patient, clinician):
    return lambda **fields: AppointmentFactory(patient=patient, clinician=clinician, **fields)


@pytest.fixture
def get_chart(patient, clinician):
    client = create_client(clinician.user)
    return lambda: client.get(f"/patients/{patient.id}/chart").json()


def test_reading_the_chart_is_audited(get_chart, patient, clinician):
    get_chart()

    event = AuditEvent.objects.get(action="chart.read")
    assert (event.actor_id, event.patient_id) == (clinician.user_id, patient.id)


def test_unrelated_clinician_gets_not_found(patient):
    client = create_client(ClinicianFactory().user)

    assert client.get(f"/patients/{patient.id}/chart").status_code == 404


def test_assessment_answers_are_described_in_words(get_chart):
    expected = {"id": "concerns", "topic": "Concerns", "answer": "Anxiety · Sleep"}

    assert get_chart()["assessment"][0] == expected


def test_allergies_are_null_until_recorded(get_chart):
    assert get_chart()["patient"]["allergies"] is None


def test_stopped_medication_is_omitted(get_chart, patient):
    MedicationFactory(patient=patient, name="Sertraline")
    MedicationFactory(patient=patient, name="Hydroxyzine", stopped_at=timezone.now())

    assert [medication["name"] for medication in get_chart()["medications"]] == ["Sertraline"]


def test_last_note_is_the_signed_note_of_the_latest_visit(get_chart, create_visit):
    first_visit, second_visit, third_visit = (create_visit(status="completed") for _ in range(3))
    VisitNoteFactory(appointment=second_visit, body="Second")
    VisitNoteFactory(appointment=first_visit, body="First")
    VisitNoteFactory(appointment=third_visit, body="Draft", signed_at=None)

    assert get_chart()["lastNote"]["body"] == "Second"


def test_unsigned_visits_are_those_held_and_the_next(get_chart, create_visit):
    VisitNoteFactory(appointment=create_visit(status="completed"))
    held_visit = create_visit(status="completed")
    create_visit(status="no_show")
    next_visit = create_visit()
    create_visit()

    visit_ids = [visit["id"] for visit in get_chart()["unsignedVisits"]]

    assert visit_ids == [str(held_visit.id), str(next_visit.id)]


def test_draft_of_a_cancelled_visit_stays_reachable(get_chart, create_visit):
    VisitNoteFactory(appointment=create_visit(status="cancelled"), signed_at=None)

    assert [visit["hasDraft"] for visit in get_chart()["unsignedVisits"]] == [True]


def test_chart_takes_no_query_per_row(
    get_chart, create_visit, patient, django_assert_max_num_queries
):
    for index in range(4):
        create_visit(status="completed")
        AddendumFactory(note__appointment=create_visit(status="completed"))
        MedicationFactory(patient=patient, name=f"Medication {index}")

    with django_assert_max_num_queries(12):
        assert len(get_chart()["unsignedVisits"]) == 4
