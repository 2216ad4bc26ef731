from datetime import timedelta

import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.core.tests.responses import get_error
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.models import Slot
from fernwell.scheduling.services.holds import hold_slot
from fernwell.scheduling.tests.factories import SlotFactory
from fernwell.scheduling.tests.scenarios import NOW

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("clock")]


def post_hold(patient, slot):
    return create_client(patient).post(f"/slots/{slot.id}/hold")


def test_hold_lasts_five_minutes():
    slot = SlotFactory()

    response = post_hold(PatientFactory(), slot)

    assert response.json() == {"id": str(slot.id), "holdExpires": "2027-02-01T12:05:00Z"}


def test_slot_held_by_another_patient_is_taken():
    slot = hold_slot(slot=SlotFactory(), patient=PatientFactory())

    assert get_error(post_hold(PatientFactory(), slot)) == (409, "slot_taken")


def test_expired_hold_can_be_replaced(clock):
    slot = hold_slot(slot=SlotFactory(), patient=PatientFactory())
    clock.shift(timedelta(minutes=5))

    assert post_hold(PatientFactory(), slot).json()["holdExpires"] == "2027-02-01T12:10:00Z"


def test_repeating_a_hold_does_not_extend_it(clock):
    slot = hold_slot(slot=SlotFactory(), patient=PatientFactory())
    clock.shift(timedelta(minutes=4))

    assert post_hold(slot.held_by, slot).json()["holdExpires"] == "2027-02-01T12:05:00Z"


def test_new_hold_releases_the_previous_one():
    previous_slot = hold_slot(slot=SlotFactory(), patient=PatientFactory())

    post_hold(previous_slot.held_by, SlotFactory())

    previous_slot.refresh_from_db()
    assert (previous_slot.status, previous_slot.held_by) == ("open", None)


def test_failed_hold_keeps_the_previous_one():
    previous_slot = hold_slot(slot=SlotFactory(), patient=PatientFactory())

    post_hold(previous_slot.held_by, SlotFactory(status=Slot.Status.BOOKED))

    previous_slot.refresh_from_db()
    assert previous_slot.status == "held"


def test_slot_that_has_started_cannot_be_held():
    assert get_error(post_hold(PatientFactory(), SlotFactory(start=NOW))) == (409, "slot_taken")


def test_slot_of_an_unlicensed_clinician_cannot_be_held():
    response = post_hold(PatientFactory(profile__state="WY"), SlotFactory())

    assert get_error(response) == (422, "clinician_unavailable")


def test_clinician_cannot_hold_a_slot():
    slot = SlotFactory()

    assert post_hold(slot.clinician.user, slot).status_code == 403
