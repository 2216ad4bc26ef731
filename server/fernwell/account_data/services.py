from django.db import transaction
from django.db.models import Q

from fernwell.account_data.record.document import render_record
from fernwell.accounts.models import User
from fernwell.accounts.services.passwords import confirm_password
from fernwell.accounts.services.users import erase_credentials
from fernwell.audit.services import record_audit_event
from fernwell.notifications.models import NotificationPreferences
from fernwell.patients.models import Assessment
from fernwell.patients.services.changes import record_patient_change
from fernwell.scheduling.services.cancellation import cancel_scheduled_appointments


def export_record(*, patient: User, actor: User) -> bytes:
    """Return the patient's whole record as one PDF, and audit the export."""
    content = render_record(patient=patient)
    record_audit_event(actor=actor, action="record.export", patient_id=patient.id)
    return content


def delete_own_account(*, patient: User, current_password: str) -> None:
    confirm_password(user=patient, password=current_password)
    delete_account(patient=patient, actor=patient)


@transaction.atomic
def delete_account(*, patient: User, actor: User) -> None:
    """Remove credentials, devices and drafts, and cancel future visits. Clinical rows are kept."""
    if patient.role != User.Role.PATIENT:
        raise ValueError(f"patient has role={patient.role}.")

    cancel_scheduled_appointments(patient=patient, actor=actor)
    erase_credentials(user=patient)
    # Answers that no profile identifies are part of nobody's clinical record.
    is_draft = Q(status=Assessment.Status.DRAFT) | Q(patient__profile=None)
    Assessment.objects.filter(is_draft, patient=patient).delete()
    patient.notifications.all().delete()
    NotificationPreferences.objects.filter(user=patient).delete()
    record_patient_change(
        actor=actor, patient=patient, action="account.delete", target_id=patient.id, topics=[]
    )
