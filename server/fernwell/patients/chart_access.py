from uuid import UUID

from django.shortcuts import get_object_or_404

from fernwell.accounts.models import User
from fernwell.audit.services import record_audit_event
from fernwell.patients.selectors import get_assigned_patients


def get_patient_or_404(*, actor: User, patient_id: UUID) -> User:
    return get_object_or_404(get_assigned_patients(clinician=actor.clinician), id=patient_id)


def authorize_chart_read(*, actor: User, patient_id: UUID, action: str) -> User:
    """Return the assigned patient with patient_id and audit the read, or raise Http404."""
    patient = get_patient_or_404(actor=actor, patient_id=patient_id)
    record_audit_event(actor=actor, action=action, patient_id=patient.id)
    return patient
