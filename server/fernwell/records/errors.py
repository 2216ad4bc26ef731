from fernwell.core.errors import BusinessRuleError, ConflictError


class NoteAlreadySignedError(ConflictError):
    code = "note_already_signed"


class StaleNoteError(ConflictError):
    code = "note_changed_elsewhere"


class VisitNotHeldError(BusinessRuleError):
    code = "note_visit_not_held"
