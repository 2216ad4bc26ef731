from fernwell.core.errors import ConflictError, DomainError


class InsuranceChangedError(ConflictError):
    code = "insurance_changed"


class InvitationNotSentError(DomainError):
    code = "invitation_not_sent"
    status_code = 503
