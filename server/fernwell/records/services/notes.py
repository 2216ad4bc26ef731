from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import DeviceSession
from fernwell.audit.services import record_audit_event
from fernwell.clinicians.models import Clinician
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.live_updates import Topic
from fernwell.notifications.services import notify_user
from fernwell.patients.services.changes import record_patient_change
from fernwell.records.errors import NoteAlreadySignedError, StaleNoteError, VisitNotHeldError
from fernwell.records.models import Addendum, VisitNote
from fernwell.scheduling.models import Appointment


@transaction.atomic
def save_note_draft(
    *,
    appointment: Appointment,
    device_session: DeviceSession,
    body: str,
    next_steps: str,
    revision: int,
) -> VisitNote:
    """Replace the draft's text, unless another device has saved it since revision."""
    note, _ = VisitNote.objects.select_for_update().get_or_create(
        appointment=appointment,
        defaults={"patient": appointment.patient, "clinician": appointment.clinician},
    )
    if note.signed_at:
        raise NoteAlreadySignedError(f"The note of appointment_id={appointment.id} is signed.")
    # A device that lost a response sends a stale revision, but replaces only its own text.
    if revision < note.revision and note.device_session_id != device_session.id:
        raise StaleNoteError(f"revision={revision} is older than revision {note.revision}.")

    note.body = body
    note.next_steps = next_steps
    note.revision += 1
    note.device_session_id = device_session.id
    note.save()
    record_audit_event(
        actor=device_session.user, action="note.save", patient_id=note.patient_id, target_id=note.pk
    )
    return note


@transaction.atomic
def sign_note(
    *,
    appointment: Appointment,
    device_session: DeviceSession,
    body: str,
    next_steps: str,
    revision: int,
) -> None:
    """Sign exactly the given text and publish it. Repeating a successful call does nothing."""
    note = VisitNote.objects.select_for_update().filter(appointment=appointment).first()
    if note and note.signed_at and (note.body, note.next_steps) == (body, next_steps):
        return
    note = save_note_draft(
        appointment=appointment,
        device_session=device_session,
        body=body,
        next_steps=next_steps,
        revision=revision,
    )
    if not note.can_sign:
        raise VisitNotHeldError(f"appointment_id={appointment.id} is {appointment.status}.")
    note.signed_at = timezone.now()
    note.save(update_fields=["signed_at"])
    _publish_visit_summary(note=note, clinician=note.clinician, action="note.sign")


@transaction.atomic
def add_addendum(*, note: VisitNote, clinician: Clinician, body: str) -> Addendum:
    """Append a correction to a signed note. A repeated call returns the same addendum."""
    note = VisitNote.objects.select_for_update().get(pk=note.pk)
    latest_addendum = note.addenda.last()
    if latest_addendum and (latest_addendum.clinician, latest_addendum.body) == (clinician, body):
        return latest_addendum

    addendum = note.addenda.create(clinician=clinician, body=body)
    note.read_at = None
    note.save(update_fields=["read_at"])
    _publish_visit_summary(note=note, clinician=clinician, action="note.amend")
    return addendum


def _publish_visit_summary(*, note: VisitNote, clinician: Clinician, action: str) -> None:
    record_patient_change(
        actor=clinician.user,
        patient=note.patient,
        action=action,
        target_id=note.pk,
        topics=[Topic.NOTES],
    )
    notify_user(user=note.patient, kind=NotificationKind.VISIT_SUMMARY_POSTED, target_id=note.pk)
