from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from fernwell.scheduling.models import Appointment
from fernwell.scheduling.tests.factories import AppointmentFactory, SlotFactory
from fernwell.staff_console.formats import build_list_url, build_record_url
from fernwell.staff_console.tests.clients import RecordPage
from fernwell.staff_console.tests.factories import create_unheld_visit

pytestmark = pytest.mark.django_db

EVENING_IN_NEW_YORK = datetime(2040, 1, 11, 1, tzinfo=UTC)


@pytest.fixture
def visit():
    return AppointmentFactory(start=timezone.now() + timedelta(hours=3))


def create_slot(visit, **fields):
    return SlotFactory(clinician=visit.clinician, visit_type=visit.type, **fields)


def test_cancellation_inside_24_hours_notifies_both_participants(console, visit):
    RecordPage(console, visit).submit_action("cancel")

    assert visit.patient.notifications.get().kind == "visit_cancelled"
    assert visit.clinician.user.notifications.get().kind == "visit_cancelled"


def test_staff_move_a_visit_inside_24_hours(console, visit):
    slot = create_slot(visit)

    RecordPage(console, visit).submit_action("move", slot=slot.id)

    visit.refresh_from_db()
    assert visit.start == slot.start


def test_move_to_a_taken_slot_is_explained(console, visit):
    slot = create_slot(visit, status="booked")

    response = RecordPage(console, visit).submit_action("move", slot=slot.id)

    assert "Someone has just taken that time" in response.text


def test_slots_are_offered_from_the_chosen_day(console, visit):
    earlier_slot, later_slot = create_slot(visit), create_slot(visit, start=EVENING_IN_NEW_YORK)

    text = console.get(build_record_url(visit), {"from": "2040-01-10"}).text

    assert str(later_slot.id) in text
    assert str(earlier_slot.id) not in text


def test_staff_rebook_a_visit_that_was_not_held(console):
    visit = create_unheld_visit(type="evaluation")
    slot = create_slot(visit)

    RecordPage(console, visit).submit_action("rebook", slot=slot.id)

    assert visit.patient.appointments.get(status="scheduled").slot == slot


def test_times_use_the_chosen_zone(console):
    visit = AppointmentFactory(start=EVENING_IN_NEW_YORK)

    console.post("/staff/time-zone/", {"time_zone": "America/Los_Angeles"})

    assert "Jan 10, 2040, 5:00\u00a0PM\u00a0PST" in RecordPage(console, visit).text


def test_day_filter_uses_the_local_day(console, visit):
    evening_visit = AppointmentFactory(start=EVENING_IN_NEW_YORK)

    response = console.get(build_list_url(Appointment, day="2040-01-10"))

    assert list(response.context["cl"].result_list) == [evening_visit]


@pytest.mark.parametrize("day", ["", "tomorrow", "9999-12-31"])
def test_unusable_day_shows_the_unfiltered_list(console, visit, day):
    response = console.get(build_list_url(Appointment, day=day), follow=True)

    assert list(response.context["cl"].result_list) == [visit]
