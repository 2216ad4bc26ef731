from fernwell.core.errors import BusinessRuleError, ConflictError, InvalidInputError


class CancellationNoteRequiredError(InvalidInputError):
    code = "cancellation_note_required"


class SlotTakenError(ConflictError):
    code = "slot_taken"


class AppointmentChangedError(ConflictError):
    code = "appointment_changed"


class InsuranceRejectedError(BusinessRuleError):
    code = "insurance_rejected"


class ClinicianUnavailableError(BusinessRuleError):
    code = "clinician_unavailable"


class OtherClinicianAssignedError(BusinessRuleError):
    code = "other_clinician_assigned"


class EvaluationAlreadyScheduledError(BusinessRuleError):
    code = "evaluation_already_scheduled"


class WrongVisitTypeError(BusinessRuleError):
    code = "wrong_visit_type"


class ChangeDeadlinePassedError(BusinessRuleError):
    code = "change_deadline_passed"


class VisitNotStartedError(BusinessRuleError):
    code = "visit_not_started"


class VisitInProgressError(BusinessRuleError):
    code = "visit_in_progress"


class NoShowTooEarlyError(BusinessRuleError):
    code = "no_show_too_early"


class PatientJoinedError(BusinessRuleError):
    code = "patient_joined"


class HoursOverlapError(BusinessRuleError):
    code = "hours_overlap"


class ClinicianHasPatientsError(BusinessRuleError):
    code = "clinician_has_patients"
