"""Reads everything that the production formatter logs while real requests and jobs run."""

import logging
from io import StringIO
from unittest.mock import patch

import pytest
from django.db import connection, transaction

from fernwell.accounts.tests.clients import create_client
from fernwell.calls.signalling import signalling_server
from fernwell.core.logging import RedactingFormatter
from fernwell.notifications.tasks import email_unacknowledged_notifications
from tests.full_chart import PRIVATE_TEXT, create_full_chart
from tests.operations import OPERATIONS

pytestmark = pytest.mark.django_db

OPERATIONS_WITH_DELETION_LAST = sorted(
    OPERATIONS, key=lambda operation: operation.path == "/account/delete"
)


@pytest.fixture
def log():
    stream = StringIO()
    handler = logging.StreamHandler(stream)
    handler.setFormatter(RedactingFormatter("%(name)s %(message)s"))
    with patch.object(logging.root, "handlers", [handler]):
        yield stream


def fail_with_private_text(*args, **kwargs):
    """Raise a real DataError, whose message quotes PRIVATE_TEXT."""
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("SELECT %s::integer", [PRIVATE_TEXT])


def assert_failure_is_redacted(log):
    assert "DataError" in log.getvalue()
    assert PRIVATE_TEXT not in log.getvalue()


def test_no_route_logs_health_data(log, caplog):
    chart = create_full_chart()
    # Production logs only errors. This level adds every refused request.
    caplog.set_level(logging.WARNING, logger="django")

    for operation in OPERATIONS_WITH_DELETION_LAST:
        for user in (chart.clinician.user, chart.patient):
            operation.send_request(create_client(user), chart.ids)

    assert "django.request" in log.getvalue()
    assert [text for text in (PRIVATE_TEXT, chart.patient.email) if text in log.getvalue()] == []


def test_failed_search_logs_neither_its_query_nor_the_database_message(log):
    client = create_client(create_full_chart().clinician.user)
    client.raise_request_exception = False

    with patch("rest_framework.generics.ListAPIView.list", fail_with_private_text):
        client.get("/patients", {"search": PRIVATE_TEXT})

    assert_failure_is_redacted(log)


def test_failed_write_logs_neither_its_body_nor_the_database_message(log):
    chart = create_full_chart()
    client = create_client(chart.clinician.user)
    client.raise_request_exception = False
    lab_result = {"test": PRIVATE_TEXT, "value": "1.9", "flag": "high", "collectedAt": "2020-01-05"}

    with patch("fernwell.audit.models.AuditEvent.save", fail_with_private_text):
        client.post(f"/patients/{chart.patient.id}/labs", lab_result)

    assert_failure_is_redacted(log)


def test_failed_commit_callback_logs_no_database_message(log, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        transaction.on_commit(fail_with_private_text, robust=True)

    assert_failure_is_redacted(log)


def test_failed_job_logs_no_database_message(log):
    selector = "fernwell.notifications.tasks.get_notifications_due_for_email"

    with patch(selector, fail_with_private_text):
        email_unacknowledged_notifications.apply()

    assert_failure_is_redacted(log)


def test_signalling_loggers_have_no_handler_of_their_own():
    """By default, socketio and engineio each add one that prints exception messages."""
    assert signalling_server.logger.handlers + signalling_server.eio.logger.handlers == []
