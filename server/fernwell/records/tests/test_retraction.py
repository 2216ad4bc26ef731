import pytest

from fernwell.notifications.models import Notification
from fernwell.records.tests.factories import DocumentFactory, LabResultFactory

REASON = {"reason": "Wrong chart."}
LAB_RESULT = {"test": "Lithium", "value": "0.9", "flag": "normal", "collectedAt": "2020-02-04"}


@pytest.fixture
def retracted_id(patient, clinician_client):
    lab_result_id = clinician_client.post(f"/patients/{patient.id}/labs", LAB_RESULT).json()["id"]
    clinician_client.post(f"/labs/{lab_result_id}/retract", REASON)
    return lab_result_id


def test_patient_sees_only_the_reason(retracted_id, patient_client):
    lab_result = patient_client.get(f"/labs/{retracted_id}").json()

    assert {lab_result[field] for field in LAB_RESULT} == {None}
    assert lab_result["retractionReason"] == "Wrong chart."


def test_patients_list_hides_the_content(retracted_id, patient_client):
    [lab_result] = patient_client.get("/labs").json()["results"]

    assert {lab_result[field] for field in LAB_RESULT} == {None}


def test_chart_keeps_the_content(retracted_id, patient, clinician_client):
    [lab_result] = clinician_client.get(f"/patients/{patient.id}/labs").json()["results"]

    assert lab_result.items() >= LAB_RESULT.items()


def test_retraction_replaces_the_notification(retracted_id, patient):
    assert Notification.objects.get(user=patient, is_withdrawn=False).kind == "record_retracted"


def test_second_retraction_keeps_the_first_reason(retracted_id, clinician_client):
    response = clinician_client.post(f"/labs/{retracted_id}/retract", {"reason": "Other."})

    assert response.json()["retractionReason"] == "Wrong chart."


def test_retracted_result_can_be_posted_again(retracted_id, patient, clinician_client):
    response = clinician_client.post(f"/patients/{patient.id}/labs", LAB_RESULT)

    assert response.json()["retractedAt"] is None


def test_reason_is_required(patient, clinician_client):
    lab_result = LabResultFactory(patient=patient)

    response = clinician_client.post(f"/labs/{lab_result.id}/retract", {"reason": " "})

    assert response.json()["fields"] == {"reason": ["blank"]}


def test_patient_cannot_download_a_retracted_document(patient, clinician_client, patient_client):
    document = DocumentFactory(patient=patient)

    clinician_client.post(f"/documents/{document.id}/retract", REASON)

    assert patient_client.get(f"/documents/{document.id}/file").status_code == 404


def test_patient_cannot_read_a_retracted_title(patient, patient_client):
    document = DocumentFactory(patient=patient, is_retracted=True)

    assert patient_client.get(f"/documents/{document.id}").json()["title"] is None


def test_clinician_can_download_a_retracted_document(patient, clinician_client):
    document = DocumentFactory(patient=patient, is_retracted=True)

    assert clinician_client.get(f"/documents/{document.id}/file").status_code == 200
