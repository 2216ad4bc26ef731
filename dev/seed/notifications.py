"""The notifications that the demo's history would have produced."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.notifications.kinds import NotificationKind as Kind
from fernwell.notifications.models import Notification
from fernwell.patients.selectors import get_assigned_patients
from fernwell.prescriptions.models import RefillRequest
from fernwell.records.models import LabResult, VisitNote
from fernwell.scheduling.models import Appointment
from seed.people import get_demo_clinician

UNREAD_PERIOD = timedelta(days=2)


def seed_notifications() -> None:
    clinician = get_demo_clinician()
    patients = list(get_assigned_patients(clinician=clinician))

    for result in LabResult.objects.filter(patient__in=patients, retracted_at=None):
        add_notification(result.patient, Kind.LAB_RESULT_POSTED, result.id, result.created_at)
    for note in VisitNote.objects.filter(patient__in=patients).exclude(signed_at=None):
        add_notification(
            note.patient, Kind.VISIT_SUMMARY_POSTED, note.appointment_id, note.signed_at
        )
    for refill in RefillRequest.objects.filter(patient__in=patients):
        if refill.decided_at is None:
            add_notification(clinician.user, Kind.REFILL_REQUESTED, refill.id, refill.created_at)
        else:
            kind = Kind.REFILL_SENT if refill.sent_at else Kind.REFILL_DECIDED
            add_notification(refill.patient, kind, refill.id, refill.decided_at)
    upcoming_visits = clinician.appointments.filter(status=Appointment.Status.SCHEDULED)
    for index, visit in enumerate(upcoming_visits.order_by("-start"), start=1):
        booked_at = timezone.now() - timedelta(hours=29 * index)
        add_notification(clinician.user, Kind.VISIT_BOOKED, visit.id, booked_at)

    notifications = Notification.objects.filter(user__in=[clinician.user, *patients])
    notifications.update(email_due_at=None)
    notifications.filter(created_at__lt=timezone.now() - UNREAD_PERIOD).update(
        read_at=F("created_at")
    )


def add_notification(user: User, kind: Kind, target_id: UUID, created_at: datetime) -> None:
    Notification.objects.update_or_create(
        user=user, kind=kind, target_id=target_id, defaults={"created_at": created_at}
    )
