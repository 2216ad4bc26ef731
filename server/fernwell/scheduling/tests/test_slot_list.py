import uuid
from datetime import timedelta

from fernwell.accounts.tests.clients import create_client
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.services.holds import hold_slot
from fernwell.scheduling.tests.factories import SlotFactory
from fernwell.scheduling.tests.scenarios import (
    build_daily_blocks,
    create_clinician,
    create_evaluated_patient,
    get_slot,
)


def list_slots(patient, clinician, **parameters):
    return create_client(patient).get(f"/clinicians/{clinician.id}/slots", parameters).json()


def test_new_patient_sees_future_evaluation_slots(clinician):
    slot = get_slot(clinician, "2027-02-08T09:00Z")

    slots = list_slots(PatientFactory(), clinician)

    assert slots[0] == {"id": str(slot.id), "start": "2027-02-08T09:00:00Z", "durationMin": 60}


def test_evaluated_patient_sees_follow_up_slots(clinician):
    slots = list_slots(create_evaluated_patient(clinician), clinician)

    assert (slots[0]["start"], slots[0]["durationMin"]) == ("2027-02-01T13:00:00Z", 30)


def test_page_covers_14_days_in_the_time_zone_of_the_patient(db, clock):
    clinician = create_clinician(build_daily_blocks(1, 2))
    patient = PatientFactory(time_zone="America/Los_Angeles")

    slots = list_slots(patient, clinician, startDate="2027-02-10")

    assert (slots[0]["start"], slots[-1]["start"]) == (
        "2027-02-11T01:00:00Z",
        "2027-02-24T01:00:00Z",
    )


def test_booked_slot_is_not_listed(clinician, evaluation):
    slots = list_slots(PatientFactory(), clinician)

    assert str(evaluation.slot_id) not in [slot["id"] for slot in slots]


def test_held_slot_is_hidden_from_other_patients(db):
    slot = hold_slot(slot=SlotFactory(), patient=PatientFactory())

    assert list_slots(PatientFactory(), slot.clinician) == []


def test_patient_sees_their_own_held_slot(db):
    slot = hold_slot(slot=SlotFactory(), patient=PatientFactory())

    assert len(list_slots(slot.held_by, slot.clinician)) == 1


def test_slot_is_listed_again_when_its_hold_expires(db, clock):
    slot = hold_slot(slot=SlotFactory(), patient=PatientFactory())

    clock.shift(timedelta(minutes=5))

    assert len(list_slots(PatientFactory(), slot.clinician)) == 1


def test_start_date_out_of_range_is_refused(clinician):
    error = list_slots(PatientFactory(), clinician, startDate="9999-12-31")

    assert error["fields"] == {"startDate": ["max_value"]}


def test_unknown_clinician_is_not_found(db):
    response = create_client(PatientFactory()).get(f"/clinicians/{uuid.uuid4()}/slots")

    assert response.status_code == 404


def test_slot_list_takes_three_queries(clinician, django_assert_num_queries):
    client = create_client(PatientFactory())

    with django_assert_num_queries(3):
        client.get(f"/clinicians/{clinician.id}/slots")


def test_clinician_lists_slots_for_their_patient(clinician):
    patient = create_evaluated_patient(clinician)

    slots = create_client(clinician.user).get(f"/patients/{patient.id}/slots").json()

    assert {slot["durationMin"] for slot in slots} == {30}


def test_clinician_cannot_list_slots_for_an_unassigned_patient(clinician):
    response = create_client(clinician.user).get(f"/patients/{PatientFactory().id}/slots")

    assert response.status_code == 404
