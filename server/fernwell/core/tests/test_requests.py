import pytest
from rest_framework.test import APIClient

from fernwell.core.models import RateLimitWindow
from fernwell.core.size_limits import MAX_JSON_BYTES
from fernwell.core.tests.responses import get_error

pytestmark = pytest.mark.django_db


def test_health_reports_database_and_redis():
    assert APIClient().get("/health").json() == {"database": True, "redis": True}


def test_health_is_200_while_redis_is_down(settings, tmp_path):
    settings.REDIS_URL = f"unix://{tmp_path}/missing.sock"

    response = APIClient().get("/health")

    assert (response.status_code, response.json()["redis"]) == (200, False)


def test_responses_forbid_caching():
    assert APIClient().get("/practice")["Cache-Control"] == "no-store"


def test_unknown_route_returns_the_error_body():
    assert APIClient().get("/missing").json()["code"] == "not_found"


def test_json_body_over_one_megabyte_is_413():
    response = APIClient().post("/practice", {"text": "x" * MAX_JSON_BYTES})

    assert get_error(response) == (413, "body_too_large")


def test_unauthenticated_request_301_in_a_minute_is_429_with_retry_after():
    APIClient().get("/practice")
    RateLimitWindow.objects.update(attempt_count=300)

    response = APIClient().get("/practice")

    assert response.status_code == 429
    assert 0 < int(response["Retry-After"]) <= 60
