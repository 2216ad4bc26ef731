from fernwell.core.errors import BusinessRuleError, ConflictError, InvalidInputError


class InvalidQuestionnaireError(InvalidInputError):
    """The message is shown to the staff member who imports the file."""

    code = "invalid_questionnaire"


class AlertAlreadyAcknowledgedError(ConflictError):
    code = "alert_already_acknowledged"


class AcknowledgementNoteRequiredError(InvalidInputError):
    code = "acknowledgement_note_required"


class DuplicateDoseTimeError(ConflictError):
    code = "duplicate_dose_time"


class TooManyDoseTimesError(BusinessRuleError):
    code = "too_many_dose_times"


class DoseDateOutOfRangeError(BusinessRuleError):
    code = "dose_date_out_of_range"
