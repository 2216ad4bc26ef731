from django.db import transaction
from django.utils import timezone

from fernwell.notifications.services import send_visit_reminder
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.services.locks import lock_appointment
from fernwell.scheduling.timing import get_next_reminder_time


@transaction.atomic
def send_reminder_if_due(*, appointment: Appointment) -> None:
    """Send the patient the latest due reminder. After an outage, older ones are skipped."""
    appointment = lock_appointment(appointment=appointment)
    now = timezone.now()
    if appointment.next_reminder_at is None or now < appointment.next_reminder_at:
        return

    appointment.next_reminder_at = get_next_reminder_time(start=appointment.start, now=now)
    appointment.save(update_fields=["next_reminder_at"])

    due_kinds = [reminder.kind for reminder in appointment.reminders if reminder.remind_at <= now]
    if due_kinds and now < appointment.start:
        send_visit_reminder(
            user=appointment.patient,
            kind=due_kinds[-1],
            appointment_id=appointment.id,
            start=appointment.start,
        )
