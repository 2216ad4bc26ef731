"""Sends generated requests, valid and invalid, to every operation in the OpenAPI file.

SCHEMATHESIS_EXAMPLES raises the number of requests per operation for a longer search.
"""

import os
from datetime import timedelta

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction
from django.utils import timezone
from hypothesis import HealthCheck, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from config.wsgi import application
from fernwell.accounts.services.sessions import start_session
from fernwell.prescriptions.tests.factories import MedicationFactory
from fernwell.scheduling.tests.factories import AppointmentFactory
from tests.operations import OPENAPI, OPERATIONS

pytestmark = pytest.mark.django_db

# test_access.py covers requests without a token.
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_dict(OPENAPI, config=CONFIG)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# The OpenAPI file cannot express the rules of these fields.
FORMATTED_VALUES = {
    "dob": "1990-01-15",
    "dose": "100 mg",
    "memberId": "W284119730",
    "npi": "1234567893",
    "phone": "(518) 555-0142",
    "timeZone": "America/New_York",
}


@pytest.fixture(scope="module", autouse=True)
def keep_database_connection():
    """Django would close the connection, and end the test's transaction, at each request."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture(scope="module")
def known_value_sets(chart):
    """Values that replace generated ones, so that requests get past the 404 and the 409."""
    participants = {"patient": chart.patient, "clinician": chart.clinician}
    yesterday = timezone.now() - timedelta(days=1)
    upcoming_visit = AppointmentFactory(**participants)
    visit_without_note = AppointmentFactory(**participants, start=yesterday, status="completed")
    medication = MedicationFactory(patient=chart.patient)
    values = chart.ids | FORMATTED_VALUES | {"medicationId": str(medication.id)}
    return [
        chart.ids,
        values | {"appointmentId": str(upcoming_visit.id), "revision": medication.revision},
        values | {"appointmentId": str(visit_without_note.id), "revision": 0},
    ]


def build_case_strategy(operation, known_values):
    schema_operation = SCHEMA[operation.path][operation.method]
    path_parameters = {
        parameter.name: known_values[parameter.name]
        for parameter in schema_operation.path_parameters
    }
    has_input = schema_operation.body or schema_operation.query
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    return strategies.one_of(
        schema_operation.as_strategy(mode, path_parameters=path_parameters) for mode in modes
    )


def send_and_roll_back(case, user):
    savepoint_id = transaction.savepoint()
    headers = {"Authorization": f"Bearer {start_session(user=user)['access']}"}
    response = case.call(app=application, headers=headers)
    transaction.savepoint_rollback(savepoint_id)
    return response


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
@settings(
    max_examples=int(os.environ.get("SCHEMATHESIS_EXAMPLES", "10")),
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
@given(data=strategies.data())
def test_responses_to_both_roles_match_the_schema(chart, known_value_sets, operation, data):
    known_values = data.draw(strategies.sampled_from(known_value_sets))
    case = data.draw(build_case_strategy(operation, known_values))
    if isinstance(case.body, dict):
        case.body = {name: known_values.get(name, value) for name, value in case.body.items()}

    for user in (chart.patient, chart.clinician.user):
        case.validate_response(send_and_roll_back(case, user), checks=CHECKS)
