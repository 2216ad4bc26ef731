from fernwell.accounts.models import User
from fernwell.records.tests.factories import DocumentFactory, LabResultFactory


def create_lab_result(*, patient_id, **fields):
    return {"id": LabResultFactory(patient=User.objects.get(id=patient_id), **fields).id}


def create_document(*, patient_id, **fields):
    document = DocumentFactory(patient=User.objects.get(id=patient_id), **fields)
    return {"id": document.id, "path": document.file.path}
