import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.core.tests.responses import get_error
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.models import TimeOff, VisitType
from fernwell.scheduling.services.availability import set_weekly_hours
from fernwell.scheduling.tests.factories import TimeOffFactory
from fernwell.scheduling.tests.scenarios import book_visit, build_block, get_open_times

MORNING_OFF = {"start": "2027-02-08T09:30:00Z", "end": "2027-02-08T13:00:00Z"}


def test_saved_hours_are_returned_in_order(clinician):
    client = create_client(clinician.user)

    client.put("/weekly-hours", {"blocks": [build_block(9, 10, weekday=3), build_block(8, 9)]})

    assert client.get("/weekly-hours").json()["blocks"] == [
        {"weekday": 1, "startMinute": 480, "endMinute": 540, "visitType": "evaluation"},
        {"weekday": 3, "startMinute": 540, "endMinute": 600, "visitType": "evaluation"},
    ]


def test_new_hours_replace_the_open_slots(clinician):
    create_client(clinician.user).put("/weekly-hours", {"blocks": [build_block(16, 18)]})

    assert get_open_times(clinician, "2027-02-08") == ["16:00", "17:00"]


def test_overlapping_hours_are_refused(clinician):
    blocks = [build_block(10, 11), build_block(10.5, 11, visit_type=VisitType.FOLLOW_UP)]

    response = create_client(clinician.user).put("/weekly-hours", {"blocks": blocks})

    assert get_error(response) == (422, "hours_overlap")


def test_hours_shorter_than_one_visit_are_refused(clinician):
    response = create_client(clinician.user).put("/weekly-hours", {"blocks": [build_block(9, 9.5)]})

    assert response.json()["fields"] == {"blocks": {"0": {"endMinute": ["block_too_short"]}}}


def test_removing_hours_keeps_a_booked_visit(clinician, evaluation):
    set_weekly_hours(clinician=clinician, blocks=[])

    evaluation.refresh_from_db()
    assert (evaluation.status, evaluation.slot.status) == ("scheduled", "booked")


def test_new_hours_skip_the_time_of_a_booked_visit(clinician, evaluation):
    blocks = [build_block(9.5, 11.5, visit_type=VisitType.FOLLOW_UP)]

    set_weekly_hours(clinician=clinician, blocks=blocks)

    assert get_open_times(clinician, "2027-02-08") == ["09:30", "11:00"]


def test_time_off_closes_every_slot_that_it_overlaps(clinician):
    create_client(clinician.user).post("/time-off", MORNING_OFF)

    assert get_open_times(clinician, "2027-02-08") == ["13:00", "13:30", "14:00", "14:30"]


def test_time_off_names_only_the_visits_that_it_overlaps(clinician, evaluation):
    book_visit(clinician, "2027-02-15T10:00Z")
    client = create_client(clinician.user)

    client.post("/time-off", MORNING_OFF)

    [time_off] = client.get("/time-off").json()
    visits = [(visit["id"], visit["status"]) for visit in time_off["overlappingAppointments"]]
    assert visits == [(str(evaluation.id), "scheduled")]


def test_repeated_time_off_is_stored_once(clinician):
    client = create_client(clinician.user)

    client.post("/time-off", MORNING_OFF)
    client.post("/time-off", MORNING_OFF)

    assert TimeOff.objects.count() == 1


def test_removing_time_off_reopens_its_slots(clinician):
    client = create_client(clinician.user)
    time_off = client.post("/time-off", MORNING_OFF).json()

    client.delete(f"/time-off/{time_off['id']}")

    assert "09:00" in get_open_times(clinician, "2027-02-08")


def test_removing_time_off_opens_no_slot_beyond_the_booking_horizon(clinician):
    client = create_client(clinician.user)
    time_off = client.post("/time-off", {**MORNING_OFF, "end": "2027-09-01T00:00Z"}).json()

    client.delete(f"/time-off/{time_off['id']}")

    assert get_open_times(clinician, "2027-08-02") == []


@pytest.mark.parametrize(
    ("start", "end", "expected_code"),
    [
        ("2027-02-08T10:00Z", "2027-02-08T10:00Z", "end_too_early"),
        ("2027-01-08T10:00Z", "2027-01-09T10:00Z", "end_too_early"),
        ("2027-02-08T10:00Z", "2037-02-08T10:00Z", "date_too_far"),
    ],
)
def test_time_off_with_an_invalid_end_is_refused(clinician, start, end, expected_code):
    response = create_client(clinician.user).post("/time-off", {"start": start, "end": end})

    assert response.json()["fields"] == {"end": [expected_code]}


def test_clinician_cannot_remove_time_off_of_another(clinician):
    response = create_client(clinician.user).delete(f"/time-off/{TimeOffFactory().id}")

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/weekly-hours", "/time-off"])
def test_patient_cannot_read_availability(db, path):
    assert create_client(PatientFactory()).get(path).status_code == 403
