from datetime import timedelta

from django.utils import timezone

from fernwell.check_ins.tests.factories import SafetyAlertFactory
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.messaging.tests.factories import create_message
from fernwell.patients.tests.factories import PatientFactory
from fernwell.prescriptions.tests.factories import RefillRequestFactory
from fernwell.scheduling.tests.factories import AppointmentFactory

PASSWORD = "front-desk-fern-42"


def create_stuck_order(**fields):
    attempt_started_at = timezone.now() - timedelta(hours=1)
    return RefillRequestFactory(is_approved=True, attempt_started_at=attempt_started_at, **fields)


def create_unheld_visit(*, age=timedelta(days=1), **fields):
    start = timezone.now() - age
    return AppointmentFactory(
        start=start, created_at=start, status="cancelled", cancellation_reason="not_held", **fields
    )


def create_waiting_records():
    """Return one patient's record in each queue of the start page, by the queue's title."""
    clinician = ClinicianFactory()
    patient = PatientFactory(clinician=clinician, profile__state="TX")
    return {
        "Safety alerts": SafetyAlertFactory(patient=patient),
        "Messages to answer": create_message(patient=patient).thread,
        "Insurance to verify": patient.insurance,
        "Stuck refill orders": create_stuck_order(medication__patient=patient),
        "Refill requests over two days old": RefillRequestFactory(
            medication__patient=patient,
            medication__name="Lithium",
            created_at=timezone.now() - timedelta(days=3),
        ),
        "Visits that weren’t held": create_unheld_visit(patient=patient, clinician=clinician),
        "Payer or state no longer fits": patient.profile,
    }
