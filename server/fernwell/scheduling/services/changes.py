from fernwell.accounts.models import User
from fernwell.audit.services import record_audit_event
from fernwell.notifications.kinds import VISIT_REMINDER_KINDS, NotificationKind
from fernwell.notifications.live_updates import Topic, publish_changes
from fernwell.notifications.services import notify_user, withdraw_notifications
from fernwell.scheduling.models import Appointment

# These kinds are true only while the visit is upcoming at an unchanged time.
TIME_DEPENDENT_KINDS = (
    *VISIT_REMINDER_KINDS,
    NotificationKind.EARLIER_OPENING,
    NotificationKind.PATIENT_WAITING,
    NotificationKind.CLINICIAN_WAITING,
)


def record_appointment_change(
    *,
    appointment: Appointment,
    actor: User | None,
    action: str,
    kind: NotificationKind | None = None,
) -> None:
    """Audit action, update open screens, and send kind to each participant except actor."""
    record_audit_event(
        actor=actor, action=action, patient_id=appointment.patient_id, target_id=appointment.id
    )
    participants = [appointment.patient, appointment.clinician.user]
    publish_changes(
        user_ids=[participant.id for participant in participants],
        topics=[Topic.APPOINTMENTS, Topic.SLOTS],
    )
    for participant in participants:
        if kind is not None and participant != actor:
            notify_user(user=participant, kind=kind, target_id=appointment.id)


def withdraw_outdated_notifications(*, appointment: Appointment) -> None:
    withdraw_notifications(target_id=appointment.id, kinds=TIME_DEPENDENT_KINDS)
