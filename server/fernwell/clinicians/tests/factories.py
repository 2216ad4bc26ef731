import uuid

import factory

from fernwell.accounts.models import User
from fernwell.accounts.tests.factories import UserFactory
from fernwell.clinicians.models import Clinician, Payer

DEFAULT_PAYER_NAME = "Aetna"


class PayerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Payer
        django_get_or_create = ["name"]

    name = factory.LazyFunction(lambda: f"Payer {uuid.uuid4().hex[:8]}")


class ClinicianFactory(factory.django.DjangoModelFactory):
    """By default, licensed and in-network for a default PatientFactory patient."""

    class Meta:
        model = Clinician
        skip_postgeneration_save = True

    user = factory.SubFactory(UserFactory, role=User.Role.CLINICIAN)
    name = "Amara Okafor"
    credential = Clinician.Credential.MD
    npi = "1234567893"
    gender = Clinician.Gender.FEMALE
    bio = "I help adults whose worry keeps them up at night."
    licensed_states = factory.List(["NY"])
    specialties = factory.List(["anxiety", "sleep"])
    languages = factory.List(["en"])

    @factory.post_generation
    def payers(self, create, extracted):
        self.payers.set([PayerFactory(name=DEFAULT_PAYER_NAME)] if extracted is None else extracted)
