from datetime import timedelta

from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.records.tests.factories import DocumentFactory, LabResultFactory, VisitNoteFactory


def create_lab_result(*, patient_id, **fields):
    return {"id": LabResultFactory(patient=User.objects.get(id=patient_id), **fields).id}


def create_document(*, patient_id, **fields):
    document = DocumentFactory(patient=User.objects.get(id=patient_id), **fields)
    return {"id": document.id, "path": document.file.path}


def create_weekly_lab_results(*, patient_id, result_count):
    """Each result's value is its age in weeks."""
    patient = User.objects.get(id=patient_id)
    for week_count in range(result_count, 0, -1):
        collected_at = timezone.localdate() - timedelta(weeks=week_count)
        LabResultFactory(patient=patient, value=str(week_count), collected_at=collected_at)


def create_signed_note(*, patient_id, body):
    patient = User.objects.get(id=patient_id)
    VisitNoteFactory(
        appointment__patient=patient,
        appointment__clinician=patient.profile.assigned_clinician,
        appointment__start=timezone.now() - timedelta(days=1),
        body=body,
    )
