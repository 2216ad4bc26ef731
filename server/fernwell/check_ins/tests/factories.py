import datetime
import uuid

import factory
from django.utils import timezone

from fernwell.check_ins.models import (
    CheckIn,
    CheckInKind,
    DoseLog,
    DoseTime,
    MoodEntry,
    Questionnaire,
    SafetyAlert,
)
from fernwell.check_ins.scoring import ITEM_COUNTS, compute_score
from fernwell.core.local_time import get_today
from fernwell.patients.tests.factories import PatientFactory
from fernwell.prescriptions.tests.factories import MedicationFactory

OPTION_LABELS = ["Never", "Sometimes", "Often", "Always"]


def build_answers(*, kind, total):
    """Spread total over the first seven items, which leaves PHQ-9's self-harm item at zero."""
    quotient, remainder = divmod(total, 7)
    answers = [quotient + 1] * remainder + [quotient] * (7 - remainder)
    return answers + [0] * (ITEM_COUNTS[kind] - 7)


class MoodEntryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = MoodEntry

    patient = factory.SubFactory(PatientFactory)
    date = factory.LazyAttribute(lambda entry: get_today(time_zone=entry.patient.time_zone))
    mood = MoodEntry.Mood.GOOD


class QuestionnaireFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Questionnaire
        django_get_or_create = ["instrument", "language"]

    instrument = CheckInKind.PHQ9
    language = "en"

    @factory.lazy_attribute
    def items(self):
        return [
            {"text": f"Sample item {index + 1}", "options": OPTION_LABELS}
            for index in range(ITEM_COUNTS[self.instrument])
        ]


class CheckInFactory(factory.django.DjangoModelFactory):
    """Pass either `answers` or their `total`."""

    class Meta:
        model = CheckIn

    class Params:
        total = 0

    patient = factory.SubFactory(PatientFactory)
    attempt_id = factory.LazyFunction(lambda: uuid.uuid4().hex)
    kind = CheckInKind.PHQ9
    date = factory.LazyAttribute(lambda row: get_today(time_zone=row.patient.time_zone))
    answers = factory.LazyAttribute(lambda row: build_answers(kind=row.kind, total=row.total))
    score = factory.LazyAttribute(lambda row: compute_score(kind=row.kind, answers=row.answers))


class SafetyAlertFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SafetyAlert

    patient = factory.SubFactory(PatientFactory)
    attempt_id = factory.LazyFunction(lambda: uuid.uuid4().hex)
    kind = CheckInKind.PHQ9
    answer = 1
    answered_at = factory.LazyFunction(timezone.now)
    notified_clinician = factory.SelfAttribute("patient.profile.assigned_clinician")


class DoseTimeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DoseTime

    medication = factory.SubFactory(MedicationFactory)
    time = datetime.time(8, 0)


class DoseLogFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DoseLog

    dose_time = factory.SubFactory(DoseTimeFactory)
    date = factory.LazyAttribute(
        lambda log: get_today(time_zone=log.dose_time.medication.patient.time_zone)
    )
