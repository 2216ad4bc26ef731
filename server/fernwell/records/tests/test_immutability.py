import pytest
from django.db import IntegrityError
from django.utils import timezone

from fernwell.records.models import Addendum, VisitNote
from fernwell.records.tests.factories import (
    AddendumFactory,
    DocumentFactory,
    LabResultFactory,
    VisitNoteFactory,
)

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("change", [{"body": "Other"}, {"next_steps": ""}, {"signed_at": None}])
def test_database_rejects_a_change_to_a_signed_note(change):
    VisitNoteFactory()

    with pytest.raises(IntegrityError, match="UPDATE is not allowed"):
        VisitNote.objects.update(**change)


def test_database_rejects_a_change_to_an_addendum():
    AddendumFactory()

    with pytest.raises(IntegrityError, match="UPDATE is not allowed"):
        Addendum.objects.update(body="Other")


@pytest.mark.parametrize(
    "factory", [VisitNoteFactory, AddendumFactory, LabResultFactory, DocumentFactory]
)
def test_database_rejects_deleting_a_clinical_record(factory):
    record = factory()

    with pytest.raises(IntegrityError, match="DELETE is not allowed"):
        record.delete()


def test_database_rejects_a_retraction_without_a_reason():
    with pytest.raises(IntegrityError, match="retraction_has_reason"):
        LabResultFactory(retracted_at=timezone.now())
