from fernwell.notifications.models import Notification
from fernwell.records.tests.factories import (
    DocumentFactory,
    EducationMaterialFactory,
    LabResultFactory,
    VisitNoteFactory,
)


def get_unread_counts(client):
    return client.get("/records/unread-counts").json()


def test_opening_one_of_two_results_leaves_one_unread(patient, patient_client):
    opened_result, _ = LabResultFactory.create_batch(2, patient=patient)

    patient_client.post(f"/labs/{opened_result.id}/read")

    assert get_unread_counts(patient_client) == {"visits": 0, "labs": 1, "documents": 0}


def test_opening_one_of_two_documents_leaves_one_unread(patient, patient_client):
    opened_document, _ = DocumentFactory.create_batch(2, patient=patient)

    patient_client.post(f"/documents/{opened_document.id}/read")

    assert get_unread_counts(patient_client)["documents"] == 1


def test_opening_one_of_two_summaries_leaves_one_unread(patient, patient_client):
    opened_note, _ = VisitNoteFactory.create_batch(2, appointment__patient=patient)

    patient_client.post(f"/visit-summaries/{opened_note.pk}/read")

    assert get_unread_counts(patient_client)["visits"] == 1


def test_fetching_a_result_does_not_mark_it_read(patient, patient_client):
    patient_client.get(f"/labs/{LabResultFactory(patient=patient).id}")

    assert get_unread_counts(patient_client)["labs"] == 1


def test_retracted_result_is_not_unread(patient, patient_client):
    LabResultFactory(patient=patient, is_retracted=True)

    assert get_unread_counts(patient_client)["labs"] == 0


def test_opening_a_record_reads_its_notification(patient, clinician_client, patient_client):
    body = {"materialId": EducationMaterialFactory().id}
    document_id = clinician_client.post(f"/patients/{patient.id}/education", body).json()["id"]

    patient_client.post(f"/documents/{document_id}/read")

    assert Notification.objects.get(target_id=document_id).read_at is not None
