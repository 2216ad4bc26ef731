from datetime import timedelta

import pytest

from fernwell.accounts.services.sessions import start_session
from fernwell.accounts.services.users import deactivate_user
from fernwell.accounts.tests.api_requests import create_session_client, refresh_tokens
from fernwell.accounts.tests.factories import UserFactory
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.core.tests.responses import get_error

pytestmark = pytest.mark.django_db

REFUSED = (401, "refresh_refused")


@pytest.fixture
def session(time_machine):
    time_machine.move_to("2030-01-07T09:00:00Z", tick=False)
    return start_session(user=UserFactory())


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 200), (15, 401)])
def test_access_token_lasts_fifteen_minutes(
    session, time_machine, elapsed_minutes, expected_status
):
    time_machine.shift(timedelta(minutes=elapsed_minutes))

    assert create_session_client(session).get("/account").status_code == expected_status


def test_refresh_replaces_an_expired_access_token(session, time_machine):
    time_machine.shift(timedelta(hours=1))

    tokens = refresh_tokens(session["refresh"]).json()

    assert create_session_client(tokens).get("/account").status_code == 200


def test_session_ends_ninety_days_after_its_last_use(session, time_machine):
    time_machine.shift(timedelta(days=90))

    assert get_error(refresh_tokens(session["refresh"])) == REFUSED


def test_each_refresh_extends_the_session(session, time_machine):
    time_machine.shift(timedelta(days=89))
    successor = refresh_tokens(session["refresh"]).json()["refresh"]

    time_machine.shift(timedelta(days=89))

    assert refresh_tokens(successor).status_code == 200


def test_refresh_can_be_retried_after_a_lost_response(session):
    refresh_tokens(session["refresh"])

    assert refresh_tokens(session["refresh"]).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_five_concurrent_refreshes_all_succeed(session):
    responses = run_concurrently([lambda: refresh_tokens(session["refresh"])] * 5)

    assert [response.status_code for response in responses] == [200] * 5


def test_every_successor_of_one_token_is_valid(session):
    successors = [refresh_tokens(session["refresh"]).json()["refresh"] for _ in range(3)]

    assert [refresh_tokens(successor).status_code for successor in successors] == [200] * 3


def test_token_is_refused_once_its_successor_is_used(session):
    successor = refresh_tokens(session["refresh"]).json()["refresh"]
    refresh_tokens(successor)

    assert get_error(refresh_tokens(session["refresh"])) == REFUSED


def test_superseded_token_does_not_end_the_session(session):
    successor = refresh_tokens(session["refresh"]).json()["refresh"]
    newest_token = refresh_tokens(successor).json()["refresh"]

    refresh_tokens(session["refresh"])

    assert refresh_tokens(newest_token).status_code == 200


def test_deactivated_account_cannot_refresh(session):
    deactivate_user(user=session["user"])

    assert get_error(refresh_tokens(session["refresh"])) == REFUSED


def test_malformed_token_is_refused():
    assert get_error(refresh_tokens("not-a-token")) == REFUSED


def test_access_token_is_not_a_refresh_token(session):
    assert get_error(refresh_tokens(session["access"])) == REFUSED


def test_refresh_token_is_not_an_access_token(session):
    client = create_session_client({"access": session["refresh"]})

    assert client.get("/account").status_code == 401
