from datetime import date

import factory
from django.utils import timezone

from fernwell.accounts.tests.factories import UserFactory
from fernwell.clinicians.tests.factories import DEFAULT_PAYER_NAME, PayerFactory
from fernwell.patients.models import (
    TELEHEALTH_CONSENT_VERSION,
    Assessment,
    Insurance,
    PatientProfile,
    Pharmacy,
)


def build_answers(**overrides):
    return {
        "concerns": ["anxiety", "sleep"],
        "duration": ["months"],
        "impact": ["moderate"],
        "goals": ["sleep_better", "worry_less"],
        "history": ["never"],
        "treatment": ["both"],
        "gender": ["no_preference"],
        "language": ["en"],
        "days": ["weekdays"],
        "times": ["morning"],
        **overrides,
    }


class PatientProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PatientProfile

    user = factory.SubFactory(UserFactory)
    legal_name = "Maya Reyes"
    dob = date(1994, 5, 17)
    state = "NY"
    phone = "+15185550142"
    consent_version = TELEHEALTH_CONSENT_VERSION
    consented_at = factory.LazyFunction(timezone.now)


class AssessmentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Assessment

    patient = factory.SubFactory(UserFactory)
    answers = factory.LazyFunction(build_answers)
    status = Assessment.Status.SUBMITTED
    submitted_at = factory.LazyFunction(timezone.now)


class InsuranceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Insurance

    patient = factory.SubFactory(UserFactory)
    payer = factory.SubFactory(PayerFactory, name=DEFAULT_PAYER_NAME)
    member_id = "W284119730"


class PatientFactory(UserFactory):
    """A User who has finished onboarding. `clinician=` assigns one.

    Override the related rows like `profile__state="WY"` or `insurance__payer=payer`.
    """

    class Meta:
        skip_postgeneration_save = True

    class Params:
        clinician = None

    profile = factory.RelatedFactory(
        PatientProfileFactory, "user", assigned_clinician=factory.SelfAttribute("..clinician")
    )
    assessment = factory.RelatedFactory(AssessmentFactory, "patient")
    insurance = factory.RelatedFactory(InsuranceFactory, "patient")


class PharmacyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Pharmacy

    patient = factory.SubFactory(PatientFactory)
    name = "Elm Street Pharmacy"
    address = "214 Elm St\nAlbany, NY 12202"
    phone = "+15185550177"
