from django.db import models


class NotificationKind(models.TextChoices):
    """Every event that notifies a user, grouped by what its target_id identifies."""

    # An Appointment.
    VISIT_TOMORROW = "visit_tomorrow"
    VISIT_SOON = "visit_soon"
    VISIT_BOOKED = "visit_booked"
    VISIT_RESCHEDULED = "visit_rescheduled"
    VISIT_CANCELLED = "visit_cancelled"
    VISIT_NOT_HELD = "visit_not_held"
    VISIT_MISSED = "visit_missed"
    PATIENT_WAITING = "patient_waiting"
    CLINICIAN_WAITING = "clinician_waiting"
    EARLIER_OPENING = "earlier_opening"
    # A RefillRequest.
    REFILL_REQUESTED = "refill_requested"
    REFILL_DECIDED = "refill_decided"
    REFILL_SENT = "refill_sent"
    # A Medication.
    MEDICATION_CHANGED = "medication_changed"
    # A LabResult.
    LAB_RESULT_POSTED = "lab_result_posted"
    # A Document.
    DOCUMENT_POSTED = "document_posted"
    # The Appointment of a signed note.
    VISIT_SUMMARY_POSTED = "visit_summary_posted"
    # A SafetyAlert.
    SAFETY_ALERT = "safety_alert"
    # The patient's User.
    PLAN_UPDATED = "plan_updated"
    RECORD_RETRACTED = "record_retracted"
    MESSAGE_RECEIVED = "message_received"
    INSURANCE_VERIFIED = "insurance_verified"
    INSURANCE_REJECTED = "insurance_rejected"
    COVERAGE_MISMATCH = "coverage_mismatch"
    CLINICIAN_CHANGED = "clinician_changed"
    PATIENT_ASSIGNED = "patient_assigned"


class TargetType(models.TextChoices):
    """The TYPE in a notification's deep link, fernwell://TYPE/ID."""

    APPOINTMENT = "appointment"
    VISIT = "visit"
    EARLIER_OPENING = "earlier-opening"
    REFILL = "refill"
    MEDICATION = "medication"
    LAB = "lab"
    DOCUMENT = "document"
    VISIT_SUMMARY = "visit-summary"
    ALERT = "alert"
    PLAN = "plan"
    RECORDS = "records"
    MESSAGES = "messages"
    INSURANCE = "insurance"
    PATIENT = "patient"


VISIT_REMINDER_KINDS = (NotificationKind.VISIT_TOMORROW, NotificationKind.VISIT_SOON)

# The NotificationPreferences field that mutes each kind. A kind not listed is always delivered.
PREFERENCE_BY_KIND = {
    NotificationKind.VISIT_TOMORROW: "reminders",
    NotificationKind.VISIT_SOON: "reminders",
    NotificationKind.REFILL_REQUESTED: "refills",
    NotificationKind.REFILL_DECIDED: "refills",
    NotificationKind.REFILL_SENT: "refills",
    NotificationKind.LAB_RESULT_POSTED: "results",
    NotificationKind.DOCUMENT_POSTED: "results",
    NotificationKind.VISIT_SUMMARY_POSTED: "results",
    NotificationKind.PLAN_UPDATED: "results",
    NotificationKind.MESSAGE_RECEIVED: "messages",
}
