import pytest
from django.db import IntegrityError

from fernwell.audit.models import AuditEvent
from fernwell.audit.services import record_audit_event

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def create_event():
    record_audit_event(actor=None, action="chart.read", patient_id=None)


def test_database_rejects_updating_an_event():
    with pytest.raises(IntegrityError, match="append-only"):
        AuditEvent.objects.update(action="plan.update")


def test_database_rejects_deleting_an_event():
    with pytest.raises(IntegrityError, match="append-only"):
        AuditEvent.objects.all().delete()
