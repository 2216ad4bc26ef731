import pytest
from django.core.files.base import ContentFile
from django.core.files.uploadedfile import SimpleUploadedFile

from fernwell.core.errors import InvalidPdfError
from fernwell.core.size_limits import MAX_PDF_BYTES
from fernwell.core.tests.pdfs import build_blank_pdf, extract_pdf_text
from fernwell.core.tests.responses import get_error
from fernwell.notifications.models import Notification
from fernwell.records.models import Document
from fernwell.records.services.documents import create_education_material
from fernwell.records.tests.factories import DocumentFactory, EducationMaterialFactory

PDF = build_blank_pdf(page_count=2)


def upload_document(client, patient, content=PDF):
    file = SimpleUploadedFile("Maya Reyes ECG.pdf", content, content_type="application/pdf")
    body = {"title": "ECG report", "file": file}
    return client.post(f"/patients/{patient.id}/documents", body, format="multipart")


def share_material(client, patient, material):
    return client.post(f"/patients/{patient.id}/education", {"materialId": material.id})


@pytest.mark.parametrize("max_memory_size", [10, 1_000_000], ids=["on disk", "in memory"])
def test_patient_downloads_the_uploaded_bytes(
    patient, clinician_client, patient_client, settings, max_memory_size
):
    settings.FILE_UPLOAD_MAX_MEMORY_SIZE = max_memory_size

    document = upload_document(clinician_client, patient).json()

    assert patient_client.get(document["fileUrl"]).content == PDF


def test_upload_reports_its_page_count(patient, clinician_client):
    assert upload_document(clinician_client, patient).json()["pageCount"] == 2


def test_stored_file_name_does_not_identify_the_patient(patient, clinician_client):
    upload_document(clinician_client, patient)

    assert "Maya" not in Document.objects.get().file.name


def test_repeated_upload_notifies_of_one_document(patient, clinician_client):
    upload_document(clinician_client, patient)
    upload_document(clinician_client, patient)

    assert Notification.objects.get(user=patient).target_id == Document.objects.get().id


def test_another_file_with_the_same_title_is_a_new_document(patient, clinician_client):
    upload_document(clinician_client, patient)
    upload_document(clinician_client, patient, build_blank_pdf(page_count=1))

    assert Document.objects.count() == 2


@pytest.mark.parametrize("content", [b"", b"plain text"])
def test_file_that_is_not_a_pdf_is_refused(patient, clinician_client, content):
    response = upload_document(clinician_client, patient, content)

    assert get_error(response) == (400, "invalid_pdf")


def test_oversized_file_is_refused(patient, clinician_client):
    response = upload_document(clinician_client, patient, PDF + bytes(MAX_PDF_BYTES))

    assert get_error(response) == (413, "pdf_too_large")


def test_download_must_not_be_cached(patient, patient_client):
    response = patient_client.get(f"/documents/{DocumentFactory(patient=patient).id}/file")

    assert response["Cache-Control"] == "no-store"


def test_patient_downloads_a_shared_material(patient, clinician_client, patient_client):
    share_material(clinician_client, patient, EducationMaterialFactory(title="Sleep guide"))

    [document] = patient_client.get("/documents").json()["results"]
    assert "Sleep guide" in extract_pdf_text(patient_client.get(document["fileUrl"]).content)


def test_sharing_twice_adds_one_document(patient, clinician_client):
    material = EducationMaterialFactory()

    share_material(clinician_client, patient, material)
    share_material(clinician_client, patient, material)

    assert Document.objects.count() == 1


def test_library_marks_what_the_patient_has(patient, clinician_client):
    share_material(clinician_client, patient, EducationMaterialFactory(title="Anxiety"))
    EducationMaterialFactory(title="Sleep")

    materials = clinician_client.get(f"/patients/{patient.id}/education").json()

    assert [material["isShared"] for material in materials] == [True, False]


def test_clinician_previews_a_library_material(clinician_client):
    material = EducationMaterialFactory(title="Sleep guide")

    response = clinician_client.get(f"/education/{material.id}/file")

    assert "Sleep guide" in extract_pdf_text(response.content)


def test_patient_cannot_preview_a_library_material(patient_client):
    material = EducationMaterialFactory()

    assert patient_client.get(f"/education/{material.id}/file").status_code == 403


def test_archived_material_cannot_be_shared(patient, clinician_client):
    material = EducationMaterialFactory(is_archived=True)

    assert share_material(clinician_client, patient, material).status_code == 404


def test_staff_add_a_pdf_to_the_library(staff_member):
    material = create_education_material(actor=staff_member, title="Sleep", file=ContentFile(PDF))

    assert (material.page_count, material.file.size) == (2, len(PDF))


def test_library_refuses_a_file_that_is_not_a_pdf(staff_member):
    with pytest.raises(InvalidPdfError):
        create_education_material(
            actor=staff_member, title="Sleep", file=ContentFile(b"plain text")
        )
