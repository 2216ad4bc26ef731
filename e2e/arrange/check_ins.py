from datetime import time

from fernwell.accounts.models import User
from fernwell.check_ins.models import Questionnaire
from fernwell.check_ins.tests.factories import (
    DoseTimeFactory,
    QuestionnaireFactory,
    SafetyAlertFactory,
)
from fernwell.prescriptions.tests.factories import MedicationFactory


def create_questionnaire(**fields):
    QuestionnaireFactory(**fields)


def delete_questionnaires():
    """A questionnaire applies to every patient, so it must not outlive its test."""
    Questionnaire.objects.all().delete()


def create_medication(*, patient_id, times=(), **fields):
    medication = MedicationFactory(patient=User.objects.get(id=patient_id), **fields)
    for clock_time in times:
        DoseTimeFactory(medication=medication, time=time.fromisoformat(clock_time))


def create_safety_alert(*, patient_id):
    return {"id": SafetyAlertFactory(patient=User.objects.get(id=patient_id)).id}
