from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.notifications.services import notify_user, withdraw_notifications
from fernwell.scheduling.models import Appointment, Slot
from fernwell.scheduling.rules import require_changeable
from fernwell.scheduling.services.locks import lock_appointment
from fernwell.scheduling.timing import CHANGE_NOTICE, EARLIER_OPENING_ALERT_INTERVAL


@transaction.atomic
def set_earlier_opening_alert(*, appointment: Appointment, is_enabled: bool) -> Appointment:
    appointment = lock_appointment(appointment=appointment)
    if is_enabled:
        require_changeable(appointment=appointment, actor=appointment.patient)
    else:
        appointment.earlier_opening_start = None
        withdraw_notifications(target_id=appointment.id, kinds=[NotificationKind.EARLIER_OPENING])
    appointment.is_earlier_opening_alert_enabled = is_enabled
    appointment.save(update_fields=["is_earlier_opening_alert_enabled", "earlier_opening_start"])
    publish_changes(user_ids=[appointment.patient_id], topics=[Topic.APPOINTMENTS])
    return appointment


def send_earlier_opening_alerts(*, slot: Slot, vacated_by: User) -> None:
    """Offer slot to each other patient who asked and can still move a later visit to it.

    The caller holds the lock on slot's clinician, which makes the once-a-day limit exact.
    """
    now = timezone.now()
    recent_alerts = Appointment.objects.filter(
        patient=OuterRef("patient"),
        earlier_opening_alerted_at__gt=now - EARLIER_OPENING_ALERT_INTERVAL,
    )
    candidates = Appointment.objects.filter(
        ~Exists(recent_alerts),
        clinician_id=slot.clinician_id,
        type=slot.visit_type,
        status=Appointment.Status.SCHEDULED,
        is_earlier_opening_alert_enabled=True,
        start__gt=max(slot.start, now + CHANGE_NOTICE),
    ).exclude(patient=vacated_by)
    earliest_per_patient = candidates.order_by("patient_id", "start").distinct("patient_id")

    for appointment in earliest_per_patient.select_related("patient"):
        appointment.earlier_opening_start = slot.start
        appointment.earlier_opening_alerted_at = now
        appointment.save(update_fields=["earlier_opening_start", "earlier_opening_alerted_at"])
        publish_changes(user_ids=[appointment.patient_id], topics=[Topic.APPOINTMENTS, Topic.SLOTS])
        notify_user(
            user=appointment.patient,
            kind=NotificationKind.EARLIER_OPENING,
            target_id=appointment.id,
        )


def withdraw_earlier_opening_alerts(*, clinician_id: UUID, slot_starts: list[datetime]) -> None:
    """Withdraw the alerts for slot_starts, which can no longer be booked.

    earlier_opening_start is kept, so an alert that was already delivered opens an explanation.
    """
    alerted_appointments = Appointment.objects.filter(
        clinician_id=clinician_id, start__gt=timezone.now(), earlier_opening_start__in=slot_starts
    )
    for appointment_id in alerted_appointments.values_list("id", flat=True):
        withdraw_notifications(target_id=appointment_id, kinds=[NotificationKind.EARLIER_OPENING])
