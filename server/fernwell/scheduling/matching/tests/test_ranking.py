import random
from datetime import timedelta

import pytest
from django.utils import timezone

from fernwell.clinicians.models import Clinician, Specialty
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory, build_answers
from fernwell.scheduling.matching.selectors import get_matches
from fernwell.scheduling.models import Slot, VisitType
from fernwell.scheduling.tests.factories import SlotFactory

pytestmark = pytest.mark.django_db


def create_clinician(*, days_to_slot=None, **values):
    clinician = ClinicianFactory(**values)
    if days_to_slot is not None:
        SlotFactory(clinician=clinician, start=timezone.now() + timedelta(days=days_to_slot))
    return clinician


def get_ranking(**answers):
    return get_matches(patient=PatientFactory(assessment__answers=build_answers(**answers))).results


def test_specialty_outranks_language_with_an_earlier_slot():
    speaker = create_clinician(specialties=["focus"], languages=["es"], days_to_slot=0.1)
    specialist = create_clinician(specialties=["anxiety"], languages=["en"])

    assert get_ranking(concerns=["anxiety"], language=["es"]) == [specialist, speaker]


def test_stated_gender_preference_outranks_an_earlier_slot():
    woman = create_clinician(gender="female", days_to_slot=1)
    man = create_clinician(gender="male", days_to_slot=13)

    assert get_ranking(gender=["male"]) == [man, woman]


def test_equal_points_go_to_the_earlier_slot():
    fully_booked = create_clinician()
    after_bonus_period = create_clinician(days_to_slot=30)
    tomorrow = create_clinician(days_to_slot=1)

    assert get_ranking() == [tomorrow, after_bonus_period, fully_booked]


def test_full_tie_lists_the_ten_lowest_ids():
    clinicians = ClinicianFactory.create_batch(12)

    assert get_ranking() == sorted(clinicians, key=lambda clinician: clinician.id)[:10]


@pytest.mark.parametrize(
    "slot_values", [{"visit_type": VisitType.FOLLOW_UP}, {"status": Slot.Status.BOOKED}]
)
def test_next_slot_is_an_open_evaluation(slot_values):
    SlotFactory(**slot_values)

    assert get_ranking()[0].next_slot_start is None


def test_ranking_equals_the_score_formula():
    generator = random.Random(7)
    sort_keys = {}
    for _ in range(40):
        days_to_slot = generator.uniform(0.1, 25)
        clinician = create_clinician(
            days_to_slot=days_to_slot,
            specialties=generator.sample(Specialty.values, 2),
            languages=generator.sample(["en", "es", "hi"], 2),
            gender=generator.choice(Clinician.Gender.values),
        )
        score = (
            2 * len({"anxiety", "sleep"} & set(clinician.specialties))
            + ("es" in clinician.languages)
            + (clinician.gender == "female")
            + max(0, 1 - days_to_slot / 14)
        )
        sort_keys[clinician] = (-score, days_to_slot)

    ranking = get_ranking(concerns=["anxiety", "sleep"], language=["es"], gender=["female"])

    assert ranking == sorted(sort_keys, key=sort_keys.get)[:10]
