import hashlib
import uuid

from django.core.files import File
from django.db import transaction

from fernwell.accounts.models import User
from fernwell.audit.services import record_audit_event
from fernwell.clinicians.models import Clinician
from fernwell.core.pdf.uploads import count_pdf_pages
from fernwell.patients.services.locks import lock_profile
from fernwell.records.models import Document, EducationMaterial
from fernwell.records.services.posted_records import publish_record


@transaction.atomic
def upload_document(
    *, patient: User, clinician: Clinician, title: str, kind: str, file: File
) -> Document:
    """Store a PDF and notify patient. A repeated call returns the same document."""
    page_count = count_pdf_pages(file)
    checksum = _calculate_checksum(file)
    lock_profile(patient_id=patient.id)
    document, is_created = Document.objects.get_or_create(
        patient=patient,
        title=title,
        kind=kind,
        checksum=checksum,
        retracted_at=None,
        defaults={"clinician": clinician, "file": _anonymize_file(file), "page_count": page_count},
    )
    if is_created:
        publish_record(record=document)
    return document


@transaction.atomic
def share_education_material(
    *, patient: User, clinician: Clinician, material: EducationMaterial
) -> Document:
    """Add material to the patient's documents, unless it is already among them."""
    lock_profile(patient_id=patient.id)
    document, is_created = Document.objects.get_or_create(
        patient=patient,
        education_material=material,
        retracted_at=None,
        defaults={
            "clinician": clinician,
            "title": material.title,
            "kind": Document.Kind.EDUCATION,
            "file": material.file.name,
            "page_count": material.page_count,
        },
    )
    if is_created:
        publish_record(record=document)
    return document


@transaction.atomic
def create_education_material(*, actor: User, title: str, file: File) -> EducationMaterial:
    material = EducationMaterial.objects.create(
        title=title, page_count=count_pdf_pages(file), file=_anonymize_file(file)
    )
    record_audit_event(
        actor=actor, action="education_material.create", patient_id=None, target_id=material.id
    )
    return material


def _calculate_checksum(file: File) -> str:
    digest = hashlib.sha256()
    for chunk in file.chunks():
        digest.update(chunk)
    return digest.hexdigest()


def _anonymize_file(file: File) -> File:
    """Return file under a random name, because the uploaded name may identify a patient."""
    return File(file, name=f"{uuid.uuid4()}.pdf")
