from datetime import date, timedelta
from functools import partial

import pytest
from django.utils import timezone

from fernwell.accounts.tests.clients import create_client
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.notifications.models import Notification
from fernwell.records.models import LabResult
from fernwell.records.tests.factories import LabResultFactory


def post_result(client, patient, **fields):
    body = {"test": "TSH", "value": "2.1", "flag": "normal", "collectedAt": "2020-02-04", **fields}
    return client.post(f"/patients/{patient.id}/labs", body)


def get_earlier_values(client, lab_result):
    earlier_results = client.get(f"/labs/{lab_result.id}").json()["earlierResults"]
    return [result["value"] for result in earlier_results]


@pytest.mark.parametrize("value", ["<0.1", "Negative", "1.50", "1:160"])
def test_value_reaches_the_patient_unchanged(patient, clinician_client, patient_client, value):
    post_result(clinician_client, patient, value=value)

    assert patient_client.get("/labs").json()["results"][0]["value"] == value


def test_posting_notifies_the_patient(patient, clinician_client):
    lab_result_id = post_result(clinician_client, patient).json()["id"]

    assert (
        Notification.objects.get(user=patient, target_id=lab_result_id).kind == "lab_result_posted"
    )


@pytest.mark.django_db(transaction=True)
def test_concurrent_identical_posts_store_one_result(patient, clinician):
    clients = [create_client(clinician.user) for _ in range(3)]

    responses = run_concurrently([partial(post_result, client, patient) for client in clients])

    assert {response.json()["id"] for response in responses} == {str(LabResult.objects.get().id)}


def test_future_collection_date_is_refused(patient, clinician_client):
    future_date = timezone.localdate() + timedelta(days=2)

    response = post_result(clinician_client, patient, collectedAt=future_date)

    assert response.json()["fields"] == {"collectedAt": ["future_date"]}


def test_earlier_results_are_ordered_by_collection_date(patient, patient_client):
    latest = LabResultFactory(patient=patient, test="TSH", collected_at=date(2026, 3, 1))
    LabResultFactory(patient=patient, test="tsh", value="2", collected_at=date(2026, 2, 1))
    LabResultFactory(patient=patient, test="TSH", value="1", collected_at=date(2026, 1, 1))

    assert get_earlier_values(patient_client, latest) == ["2", "1"]


@pytest.mark.parametrize(
    "fields", [{"test": "Ferritin"}, {"is_retracted": True}, {"collected_at": date(2026, 4, 1)}]
)
def test_earlier_results_omit_an_unrelated_result(patient, patient_client, fields):
    LabResultFactory(patient=patient, **{"collected_at": date(2026, 1, 1), **fields})
    lab_result = LabResultFactory(patient=patient, collected_at=date(2026, 3, 1))

    assert get_earlier_values(patient_client, lab_result) == []


def test_earlier_results_omit_other_patients(patient, patient_client):
    LabResultFactory()

    assert get_earlier_values(patient_client, LabResultFactory(patient=patient)) == []


def test_second_page_has_the_remaining_results(patient, patient_client):
    LabResultFactory.create_batch(52, patient=patient)

    cursor = patient_client.get("/labs").json()["next"]

    assert len(patient_client.get("/labs", {"cursor": cursor}).json()["results"]) == 2
