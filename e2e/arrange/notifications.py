from datetime import timedelta

from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.messaging.tests.factories import create_message
from fernwell.notifications.tests.factories import NotificationFactory
from fernwell.records.services.labs import post_lab_result
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.services.cancellation import cancel_appointment


def post_result(*, patient_id):
    """Post a lab result as the patient's clinician, which notifies the patient."""
    patient = User.objects.get(id=patient_id)
    result = post_lab_result(
        patient=patient,
        clinician=patient.profile.assigned_clinician,
        test="Lithium level",
        value="0.8",
        unit="mmol/L",
        range="0.6–1.2",
        flag="normal",
        collected_at=timezone.localdate() - timedelta(days=2),
        comment="",
    )
    return {"id": result.id}


def create_daily_notifications(*, patient_id, notification_count):
    """The oldest notification says that the insurance is verified."""
    patient = User.objects.get(id=patient_id)
    for day_count in range(notification_count, 0, -1):
        NotificationFactory(
            user=patient,
            kind="insurance_verified" if day_count == notification_count else "lab_result_posted",
            created_at=timezone.now() - timedelta(days=day_count),
        )


def send_message(*, patient_id, sender_email, body):
    sender = User.objects.get(email=sender_email)
    create_message(patient=User.objects.get(id=patient_id), sender=sender, body=body)


def cancel_visit(*, appointment_id, actor_email):
    cancel_appointment(
        appointment=Appointment.objects.get(id=appointment_id),
        actor=User.objects.get(email=actor_email),
        note="Something came up.",
    )
