from rest_framework.test import APIClient

from fernwell.accounts.tests.factories import DeviceSessionFactory
from fernwell.accounts.tokens import create_access_token


def create_client(user):
    """Return an API client signed in as user on a new device."""
    access_token = create_access_token(device_session=DeviceSessionFactory(user=user))
    return APIClient(headers={"Authorization": f"Bearer {access_token}"})
