"""One patient with a row of every kind, for tests that call every route."""

from dataclasses import dataclass

from fernwell.accounts.models import User
from fernwell.accounts.tests.factories import DeviceSessionFactory
from fernwell.calls.tests.factories import JoinableAppointmentFactory, VisitLocationFactory
from fernwell.check_ins.tests.factories import CheckInFactory, DoseTimeFactory, SafetyAlertFactory
from fernwell.clinicians.models import Clinician
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.messaging.tests.factories import create_message
from fernwell.notifications.tests.factories import NotificationFactory
from fernwell.patients.tests.factories import PatientFactory, PharmacyFactory
from fernwell.prescriptions.tests.factories import MedicationFactory, RefillRequestFactory
from fernwell.records.tests.factories import (
    AddendumFactory,
    DocumentFactory,
    EducationMaterialFactory,
    LabResultFactory,
    TreatmentPlanFactory,
    VisitNoteFactory,
)
from fernwell.scheduling.tests.factories import SlotFactory, TimeOffFactory

PRIVATE_TEXT = "Confidential"


@dataclass(frozen=True)
class FullChart:
    """The ids are keyed by their names in the OpenAPI file."""

    patient: User
    clinician: Clinician
    private_ids: dict
    directory_ids: dict

    @property
    def ids(self):
        return self.private_ids | self.directory_ids

    @property
    def private_values(self):
        return [PRIVATE_TEXT, self.patient.email, *self.private_ids.values()]


def create_full_chart():
    clinician = ClinicianFactory()
    patient = PatientFactory(
        clinician=clinician,
        profile__legal_name=PRIVATE_TEXT,
        profile__allergies=PRIVATE_TEXT,
        insurance__member_id=PRIVATE_TEXT,
    )
    appointment = JoinableAppointmentFactory(
        patient=patient, clinician=clinician, status="in_progress"
    )
    medication = MedicationFactory(patient=patient, name=PRIVATE_TEXT)
    lab_result = LabResultFactory(patient=patient, test=PRIVATE_TEXT)
    AddendumFactory(note=VisitNoteFactory(appointment=appointment, body=PRIVATE_TEXT))
    CheckInFactory(patient=patient)
    NotificationFactory(user=patient, target_id=lab_result.id)
    TreatmentPlanFactory(patient=patient, summary=PRIVATE_TEXT)
    VisitLocationFactory(appointment=appointment)

    private_rows = {
        "alertId": SafetyAlertFactory(patient=patient),
        "appointmentId": appointment,
        "deviceId": DeviceSessionFactory(user=patient, device_name=PRIVATE_TEXT),
        "documentId": DocumentFactory(patient=patient, title=PRIVATE_TEXT),
        "doseTimeId": DoseTimeFactory(medication=medication),
        "labResultId": lab_result,
        "lastMessageId": create_message(patient=patient, sender=clinician.user, body=PRIVATE_TEXT),
        "medicationId": medication,
        "patientId": patient,
        "pharmacyId": PharmacyFactory(patient=patient, name=PRIVATE_TEXT),
        "refillId": RefillRequestFactory(medication=medication),
        "timeOffId": TimeOffFactory(clinician=clinician),
    }
    directory_rows = {
        "clinicianId": clinician,
        "materialId": EducationMaterialFactory(),
        "payerId": patient.insurance.payer,
        "slotId": SlotFactory(clinician=clinician, visit_type="follow_up"),
    }
    return FullChart(patient, clinician, get_ids(private_rows), get_ids(directory_rows))


def get_ids(rows):
    return {name: str(row.id) for name, row in rows.items()}
