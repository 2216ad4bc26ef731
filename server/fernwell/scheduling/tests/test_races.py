from collections import Counter
from functools import partial

import pytest

from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling import errors
from fernwell.scheduling.models import Appointment, Slot, VisitType
from fernwell.scheduling.services.availability import set_weekly_hours
from fernwell.scheduling.services.booking import book_appointment
from fernwell.scheduling.services.holds import hold_slot
from fernwell.scheduling.tests.factories import SlotFactory
from fernwell.scheduling.tests.scenarios import (
    move_visit,
)

pytestmark = pytest.mark.django_db(transaction=True)


def prepare_booking(slot, patient):
    return partial(book_appointment, slot=slot, patient=patient, actor=patient)


def count_types(results):
    return Counter(type(result) for result in results)


def test_one_of_50_concurrent_bookings_of_a_slot_succeeds():
    slot = SlotFactory()
    patients = PatientFactory.create_batch(50)

    results = run_concurrently([prepare_booking(slot, patient) for patient in patients])

    assert count_types(results) == {Appointment: 1, errors.SlotTakenError: 49}
    assert Appointment.objects.count() == 1


def test_patient_booking_two_evaluations_at_once_gets_one():
    patient = PatientFactory()
    slots = SlotFactory.create_batch(2, clinician=ClinicianFactory())

    results = run_concurrently([prepare_booking(slot, patient) for slot in slots])

    assert count_types(results) == {Appointment: 1, errors.EvaluationAlreadyScheduledError: 1}


def test_concurrent_repeats_of_a_booking_return_one_appointment():
    results = run_concurrently([prepare_booking(SlotFactory(), PatientFactory())] * 4)

    assert results == [Appointment.objects.get()] * 4


def test_concurrent_bookings_of_distinct_slots_all_succeed():
    slots = SlotFactory.create_batch(8, clinician=ClinicianFactory())

    results = run_concurrently([prepare_booking(slot, PatientFactory()) for slot in slots])

    assert count_types(results) == {Appointment: 8}


def test_one_of_several_concurrent_holds_succeeds():
    slot = SlotFactory()
    patients = PatientFactory.create_batch(8)

    results = run_concurrently(
        [partial(hold_slot, slot=slot, patient=patient) for patient in patients]
    )

    assert count_types(results) == {Slot: 1, errors.SlotTakenError: 7}


def test_one_of_two_concurrent_moves_of_a_visit_succeeds(evaluation):
    starts = ["2027-02-15T09:00Z", "2027-02-15T10:00Z"]

    results = run_concurrently([partial(move_visit, evaluation, start) for start in starts])

    assert count_types(results) == {Appointment: 1, errors.AppointmentChangedError: 1}


def test_removing_hours_during_bookings_deletes_no_booked_slot(clinician):
    slots = clinician.slots.filter(visit_type=VisitType.EVALUATION)[:8]
    bookings = [prepare_booking(slot, PatientFactory()) for slot in slots]

    results = run_concurrently(
        [*bookings, partial(set_weekly_hours, clinician=clinician, blocks=[])]
    )

    assert count_types(results).keys() <= {Appointment, errors.SlotTakenError, type(None)}
    assert Slot.objects.count() == count_types(results)[Appointment]
