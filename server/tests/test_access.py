"""Calls every route in the OpenAPI file as people who must not reach one patient's data."""

import pytest
from django.apps import apps
from rest_framework.test import APIClient

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory
from fernwell.prescriptions.models import Medication
from fernwell.records.models import Addendum, Document, LabResult, TreatmentPlan, VisitNote
from tests.operations import OPERATIONS

pytestmark = pytest.mark.django_db

READS_BY_ID = [
    operation
    for operation in OPERATIONS
    if operation.method == "get" and "{" in operation.path and not operation.is_public
]
WRITES = [operation for operation in OPERATIONS if operation.method != "get"]
CLINICIAN_WRITTEN_MODELS = [Addendum, Document, LabResult, Medication, TreatmentPlan, VisitNote]
OUTSIDER_CLIENT_FACTORIES = {
    "signed_out": lambda chart: APIClient(),
    "another_patient": lambda chart: create_client(PatientFactory(clinician=chart.clinician)),
    "unrelated_clinician": lambda chart: create_client(ClinicianFactory().user),
}


def read_rows(models, *, ignored_field=None):
    return {
        (model, row.pk): {
            field.name: field.value_to_string(row)
            for field in model._meta.concrete_fields
            if field.name != ignored_field
        }
        for model in models
        for row in model._base_manager.all()
    }


@pytest.fixture(scope="module")
def original_rows(chart):
    return read_rows(apps.get_models())


def find_leaks(operation, response, chart):
    """Return the private values in the response, and each private path that it did not refuse."""
    body = response.getvalue().decode(errors="ignore")
    leaks = [value for value in chart.private_values if value in body]
    is_private_path = any(f"{{{name}}}" in operation.path for name in chart.private_ids)
    if is_private_path and response.status_code not in (401, 403, 404):
        leaks.append(f"status {response.status_code}")
    return leaks


@pytest.mark.parametrize("outsider", OUTSIDER_CLIENT_FACTORIES)
@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_route_leaks_nothing_to_an_outsider(chart, operation, outsider):
    response = operation.send_request(OUTSIDER_CLIENT_FACTORIES[outsider](chart), chart.ids)

    assert find_leaks(operation, response, chart) == []


@pytest.mark.parametrize("outsider", OUTSIDER_CLIENT_FACTORIES)
def test_outsider_changes_no_row_through_any_route(chart, original_rows, outsider):
    for operation in WRITES:
        operation.send_request(OUTSIDER_CLIENT_FACTORIES[outsider](chart), chart.ids)

    current_rows = read_rows(apps.get_models())
    assert {key: current_rows.get(key) for key in original_rows} == original_rows


def test_only_the_expected_routes_answer_without_sign_in(chart):
    open_paths = {
        operation.path
        for operation in OPERATIONS
        if b"not_authenticated" not in operation.send_request(APIClient(), chart.ids).getvalue()
    }

    assert {path for path in open_paths if not path.startswith("/auth/")} == {
        "/clinicians/{clinicianId}/photo",
        "/health",
        "/practice",
    }


@pytest.mark.parametrize("operation", READS_BY_ID, ids=str)
def test_route_serves_the_patient_or_their_clinician(chart, operation):
    """The control: it proves that the refusals above are not caused by a wrong id."""
    clients = [create_client(chart.patient), create_client(chart.clinician.user)]

    assert 200 in [operation.send_request(client, chart.ids).status_code for client in clients]


@pytest.mark.parametrize("operation", WRITES, ids=str)
def test_patient_cannot_change_what_a_clinician_wrote(chart, operation):
    expected_rows = read_rows(CLINICIAN_WRITTEN_MODELS, ignored_field="read_at")

    operation.send_request(create_client(chart.patient), chart.ids)

    assert read_rows(CLINICIAN_WRITTEN_MODELS, ignored_field="read_at") == expected_rows
