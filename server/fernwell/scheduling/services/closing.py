from django.db import transaction

from fernwell.scheduling.models import Appointment, VisitType
from fernwell.scheduling.services.assignment import clear_unused_assignment
from fernwell.scheduling.services.changes import withdraw_outdated_notifications
from fernwell.scheduling.signals import appointment_closed


def close_appointment(*, appointment: Appointment, status: Appointment.Status) -> None:
    """Save appointment, which the caller has locked, with a final status."""
    appointment.status = status
    appointment.save()
    if appointment.type == VisitType.EVALUATION:
        clear_unused_assignment(profile=appointment.patient.profile)
    withdraw_outdated_notifications(appointment=appointment)
    transaction.on_commit(
        lambda: appointment_closed.send(sender=Appointment, appointment_id=appointment.id),
        robust=True,
    )
