from celery import shared_task
from django.utils import timezone

from fernwell.clinicians.models import Clinician
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.services.reminders import send_reminder_if_due
from fernwell.scheduling.services.slot_generation import purge_past_slots, regenerate_slots
from fernwell.scheduling.services.visits import close_if_overdue
from fernwell.scheduling.timing import REJOIN_GRACE_PERIOD


@shared_task
def extend_slots() -> None:
    for clinician_id in Clinician.objects.values_list("id", flat=True):
        purge_past_slots(clinician_id=clinician_id)
        regenerate_slots(clinician_id=clinician_id)


@shared_task
def close_overdue_appointments() -> None:
    cutoff = timezone.now() - REJOIN_GRACE_PERIOD
    # The condition on start is implied by the one on slot__end, but it can use an index.
    overdue_appointments = Appointment.objects.filter(
        status__in=Appointment.UPCOMING_STATUSES, start__lt=cutoff, slot__end__lte=cutoff
    )
    for appointment in overdue_appointments:
        close_if_overdue(appointment=appointment)


@shared_task
def send_due_reminders() -> None:
    due_appointments = Appointment.objects.filter(
        status=Appointment.Status.SCHEDULED, next_reminder_at__lte=timezone.now()
    )
    for appointment in due_appointments:
        send_reminder_if_due(appointment=appointment)
