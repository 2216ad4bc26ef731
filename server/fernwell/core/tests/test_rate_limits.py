from datetime import timedelta

import pytest

from fernwell.core.models import RateLimitWindow
from fernwell.core.rate_limits import RateLimit
from fernwell.core.tests.concurrency import run_concurrently

LIMIT = RateLimit("example", max_attempts=5, window=timedelta(minutes=15))


@pytest.mark.django_db(transaction=True)
def test_limit_admits_exactly_its_maximum_of_concurrent_attempts():
    results = run_concurrently([lambda: LIMIT.count_attempt("maya@example.com")] * 10)

    assert results.count(None) == 5


@pytest.mark.django_db
def test_count_restarts_after_the_window(time_machine):
    time_machine.move_to("2030-01-07T09:00:00Z", tick=False)
    for _ in range(5):
        LIMIT.count_attempt("maya@example.com")
    time_machine.shift(timedelta(minutes=15))

    LIMIT.count_attempt("maya@example.com")

    assert RateLimitWindow.objects.get().attempt_count == 1


@pytest.mark.django_db
def test_subject_is_stored_as_a_hash():
    LIMIT.count_attempt("maya@example.com")

    assert "maya" not in RateLimitWindow.objects.get().key
