from datetime import datetime

import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.calls.tests.factories import CallPresenceFactory, VisitLocationFactory
from fernwell.check_ins.tests.factories import SafetyAlertFactory
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory
from fernwell.prescriptions.tests.factories import MedicationFactory, RefillRequestFactory
from fernwell.records.tests.factories import VisitNoteFactory
from fernwell.scheduling.tests.factories import AppointmentFactory


@pytest.fixture
def clinician(db, time_machine):
    time_machine.move_to("2027-02-09T15:00Z", tick=False)
    return ClinicianFactory(user__time_zone="America/New_York")


def create_visit(clinician, local_start, **fields):
    start = datetime.fromisoformat(f"{local_start}-05:00")
    return AppointmentFactory(clinician=clinician, start=start, **fields)


def get_schedule(clinician):
    return create_client(clinician.user).get("/schedule", {"startDate": "2027-02-08"}).json()


def get_summary(clinician):
    return create_client(clinician.user).get("/schedule/summary").json()


def test_week_follows_the_time_zone_of_the_clinician(clinician):
    create_visit(clinician, "2027-02-07T23:30")
    last_visit = create_visit(clinician, "2027-02-14T23:30")
    create_visit(clinician, "2027-02-15T00:00")

    assert [entry["id"] for entry in get_schedule(clinician)] == [str(last_visit.id)]


def test_schedule_omits_visits_of_other_clinicians(clinician):
    create_visit(ClinicianFactory(), "2027-02-09T10:00")

    assert get_schedule(clinician) == []


def test_cancelled_visit_is_listed_only_if_it_was_not_held(clinician):
    create_visit(clinician, "2027-02-08T09:00", status="cancelled", cancellation_reason="patient")
    create_visit(clinician, "2027-02-08T10:00", status="cancelled", cancellation_reason="not_held")

    assert [entry["cancellationReason"] for entry in get_schedule(clinician)] == ["not_held"]


def test_schedule_shows_where_a_patient_is_waiting(clinician):
    visit = create_visit(clinician, "2027-02-09T10:00")
    CallPresenceFactory(appointment=visit)
    VisitLocationFactory(appointment=visit, state="VT")

    [entry] = get_schedule(clinician)

    assert (entry["isPatientWaiting"], entry["patientState"]) == (True, "VT")


def test_note_is_due_until_it_is_signed(clinician):
    VisitNoteFactory(appointment=create_visit(clinician, "2027-02-09T08:00", status="completed"))
    create_visit(clinician, "2027-02-09T09:00", status="completed")

    assert [entry["isNoteDue"] for entry in get_schedule(clinician)] == [False, True]


def test_schedule_takes_at_most_three_queries(clinician, django_assert_max_num_queries):
    AppointmentFactory.create_batch(4, clinician=clinician)
    client = create_client(clinician.user)

    with django_assert_max_num_queries(3):
        assert len(client.get("/schedule").json()) == 4


def test_summary_counts_the_work_of_today(clinician):
    patient = create_visit(clinician, "2027-02-09T22:00").patient
    create_visit(clinician, "2027-02-10T09:00")
    RefillRequestFactory(medication=MedicationFactory(patient=patient))
    SafetyAlertFactory.create_batch(2, patient=patient)

    expected_counts = {"todayVisitCount": 1, "pendingRefillCount": 1, "openAlertCount": 2}
    assert get_summary(clinician).items() >= expected_counts.items()


def test_summary_lists_the_notes_due_from_earlier_days(clinician):
    earlier_visit = create_visit(clinician, "2027-01-20T09:00", status="completed")
    create_visit(clinician, "2027-02-09T09:00", status="completed")

    overdue_notes = get_summary(clinician)["overdueNotes"]

    assert [visit["id"] for visit in overdue_notes] == [str(earlier_visit.id)]


@pytest.mark.parametrize("path", ["/schedule", "/schedule/summary"])
def test_patient_cannot_read_a_schedule(db, path):
    assert create_client(PatientFactory()).get(path).status_code == 403
