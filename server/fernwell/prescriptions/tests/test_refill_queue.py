from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from fernwell.accounts.tests.clients import create_client
from fernwell.prescriptions.tests.api_requests import patch_refill
from fernwell.prescriptions.tests.factories import RefillRequestFactory
from fernwell.scheduling.tests.factories import AppointmentFactory

pytestmark = pytest.mark.django_db


def create_request(clinician, **values):
    return RefillRequestFactory(medication__patient__clinician=clinician, **values)


def get_queue(clinician):
    return create_client(clinician.user).get("/refills/pending").json()


def test_queue_lists_oldest_request_first(clinician):
    create_request(clinician, note="newer")
    create_request(clinician, note="older", created_at=timezone.now() - timedelta(hours=1))

    assert [item["note"] for item in get_queue(clinician)] == ["older", "newer"]


def test_queue_includes_automatic_needs_visit(clinician):
    create_request(clinician, status="needs_visit", medication__refills_left=0)

    assert [item["status"] for item in get_queue(clinician)] == ["needs_visit"]


def test_needs_visit_decision_moves_request_to_decided_list(clinician):
    patch_refill(create_request(clinician), status="needs_visit")

    decided_requests = create_client(clinician.user).get("/refills/decided").json()["results"]

    assert get_queue(clinician) == []
    assert [item["status"] for item in decided_requests] == ["needs_visit"]


@pytest.mark.parametrize(("age_in_hours", "expected"), [(47, False), (48, True)])
def test_request_is_overdue_after_two_days(clinician, age_in_hours, expected):
    create_request(clinician, created_at=timezone.now() - timedelta(hours=age_in_hours))

    assert get_queue(clinician)[0]["isOverdue"] is expected


def test_last_visit_ignores_missed_visit(clinician):
    patient = create_request(clinician).patient
    for day, status in [(5, "completed"), (12, "no_show")]:
        start = datetime(2026, 1, day, 15, tzinfo=UTC)
        AppointmentFactory(patient=patient, clinician=clinician, start=start, status=status)

    assert get_queue(clinician)[0]["lastVisitAt"] == "2026-01-05T15:00:00Z"


def test_queue_reports_when_medication_was_last_sent(clinician):
    sent_at = datetime(2026, 1, 5, 15, tzinfo=UTC)
    medication = create_request(clinician, is_sent=True, decided_at=sent_at).medication
    RefillRequestFactory(medication=medication)

    assert get_queue(clinician)[0]["lastSentAt"] == "2026-01-05T15:00:00Z"


@pytest.mark.parametrize("path", ["/refills", "/refills/pending", "/refills/decided"])
def test_query_count_is_independent_of_row_count(clinician, path, django_assert_max_num_queries):
    for is_sent in [False, True] * 4:
        create_request(clinician, is_sent=is_sent)
    client = create_client(clinician.user)

    with django_assert_max_num_queries(4):
        assert client.get(path).status_code == 200
