from datetime import date

from django.db import transaction

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.patients.services.locks import lock_profile
from fernwell.records.models import LabResult
from fernwell.records.services.posted_records import publish_record


@transaction.atomic
def post_lab_result(
    *,
    patient: User,
    clinician: Clinician,
    test: str,
    value: str,
    unit: str,
    range: str,
    flag: str,
    collected_at: date,
    comment: str,
) -> LabResult:
    """Post a result and notify patient. A repeated call returns the same result."""
    lock_profile(patient_id=patient.id)
    lab_result, is_created = LabResult.objects.get_or_create(
        patient=patient,
        clinician=clinician,
        test=test,
        value=value,
        unit=unit,
        range=range,
        flag=flag,
        collected_at=collected_at,
        comment=comment,
        retracted_at=None,
    )
    if is_created:
        publish_record(record=lab_result)
    return lab_result
