import pytest

from fernwell.accounts.tests.api_requests import (
    NEW_PASSWORD,
    PASSWORD,
    create_user_with_password,
    sign_in,
)
from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.core.tests.responses import get_error

pytestmark = pytest.mark.django_db


@pytest.fixture
def user():
    return create_user_with_password()


@pytest.fixture
def client(user):
    return create_client(user)


def change_password(client, **values):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD, **values}
    return client.put("/account/password", body)


@pytest.mark.parametrize(("field", "value"), [("language", "es"), ("timeZone", "Pacific/Guam")])
def test_preference_is_saved(client, field, value):
    client.patch("/account", {field: value})

    assert client.get("/account").json()[field] == value


@pytest.mark.parametrize("time_zone", ["Eastern", "America", "localtime"])
def test_unknown_time_zone_is_invalid(client, time_zone):
    response = client.patch("/account", {"timeZone": time_zone})

    assert response.json()["fields"] == {"timeZone": ["invalid_time_zone"]}


def test_only_preferences_can_be_patched(client):
    expected_account = client.get("/account").json()

    client.patch("/account", {"role": "clinician", "email": "other@example.com"})

    assert client.get("/account").json() == expected_account


def test_password_change_replaces_the_password(client):
    change_password(client)

    assert (sign_in().status_code, sign_in(password=NEW_PASSWORD).status_code) == (401, 200)


def test_password_change_signs_out_only_the_other_devices(user, client):
    other_client = create_client(user)

    change_password(client)

    assert other_client.get("/account").status_code == 401
    assert client.get("/account").status_code == 200


@pytest.mark.parametrize("current_password", ["incorrect", ""])
def test_password_change_requires_the_current_password(client, current_password):
    response = change_password(client, currentPassword=current_password)

    assert get_error(response) == (400, "incorrect_password")


def test_current_password_shares_the_failure_limit(client):
    for _ in range(10):
        change_password(client, currentPassword="incorrect")

    assert get_error(change_password(client)) == (429, "too_many_password_attempts")


def test_account_without_a_password_can_set_one():
    response = create_client(UserFactory()).put("/account/password", {"newPassword": NEW_PASSWORD})

    assert response.json()["hasPassword"] is True
