import uuid

import factory

from fernwell.accounts.models import DeviceSession, User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    role = User.Role.PATIENT
    email = factory.LazyFunction(lambda: f"user-{uuid.uuid4().hex[:10]}@example.com")
    is_email_verified = True


class DeviceSessionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DeviceSession

    user = factory.SubFactory(UserFactory)
