from datetime import datetime, timedelta

import pytest
from django.db import IntegrityError

from fernwell.accounts.services.users import update_user
from fernwell.accounts.tests.clients import create_client
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.models import VisitType
from fernwell.scheduling.tasks import extend_slots
from fernwell.scheduling.tests.factories import SlotFactory
from fernwell.scheduling.tests.scenarios import (
    NOW,
    build_block,
    build_daily_blocks,
    create_clinician,
    get_open_times,
    get_slot,
)


def test_hours_are_split_into_slots_of_their_visit_type(clinician):
    expected_times = ["09:00", "10:00", "11:00", "13:00", "13:30", "14:00", "14:30"]

    assert get_open_times(clinician, "2027-02-08") == expected_times


def test_remainder_shorter_than_a_visit_gets_no_slot(db, clock):
    clinician = create_clinician([build_block(9, 10.5)])

    assert get_open_times(clinician, "2027-02-08") == ["09:00"]


def test_hours_can_end_at_midnight(db, clock):
    clinician = create_clinician([build_block(23, 24)])

    assert get_open_times(clinician, "2027-02-08") == ["23:00"]


@pytest.mark.parametrize(
    "expected_start", ["2027-03-12T19:00:00Z", "2027-03-14T18:00:00Z", "2027-03-15T18:00:00Z"]
)
def test_first_slot_keeps_its_local_time_across_daylight_saving(db, clock, expected_start):
    clinician = create_clinician(build_daily_blocks(14, 16), time_zone="America/New_York")
    client = create_client(PatientFactory(time_zone="America/Phoenix"))

    slots = client.get(f"/clinicians/{clinician.id}/slots", {"startDate": expected_start[:10]})
    booking = client.post("/appointments", {"slotId": slots.json()[0]["id"]})

    assert booking.json()["start"] == expected_start


def test_hours_that_span_the_skipped_hour_lose_one_slot(db, clock):
    clinician = create_clinician([build_block(1, 4, weekday=7)], time_zone="America/New_York")

    assert get_open_times(clinician, "2027-03-14") == ["06:00", "07:00"]


def test_database_rejects_overlapping_slots(clinician):
    start = datetime.fromisoformat("2027-02-08T10:30Z")

    with pytest.raises(IntegrityError, match="slots_do_not_overlap"):
        SlotFactory(clinician=clinician, start=start, visit_type=VisitType.FOLLOW_UP)


def test_slots_reach_90_days_ahead(db, clock):
    clinician = create_clinician(build_daily_blocks(9, 10))

    assert clinician.slots.latest("start").start.date() == (NOW + timedelta(days=90)).date()


def test_extend_slots_adds_the_days_that_entered_the_horizon(clinician, clock):
    clock.shift(timedelta(days=7))

    extend_slots()

    assert "09:00" in get_open_times(clinician, "2027-05-03")


def test_extend_slots_keeps_existing_slot_ids(clinician):
    slot = get_slot(clinician, "2027-02-08T09:00Z")

    extend_slots()

    assert get_slot(clinician, "2027-02-08T09:00Z") == slot


def test_extend_slots_purges_only_unbooked_past_slots(clinician, evaluation, clock):
    clock.move_to("2027-02-09T00:00Z")

    extend_slots()

    assert list(clinician.slots.filter(start__lt="2027-02-09T00:00Z")) == [evaluation.slot]


def test_slots_follow_a_change_of_time_zone(clinician):
    update_user(user=clinician.user, time_zone="America/Chicago")

    assert get_open_times(clinician, "2027-02-08")[0] == "15:00"
