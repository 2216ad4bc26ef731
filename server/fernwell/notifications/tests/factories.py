import uuid

import factory

from fernwell.accounts.tests.factories import UserFactory
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.models import Notification


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    user = factory.SubFactory(UserFactory)
    kind = NotificationKind.LAB_RESULT_POSTED
    target_id = factory.LazyFunction(uuid.uuid4)
