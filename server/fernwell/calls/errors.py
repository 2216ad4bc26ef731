from fernwell.core.errors import BusinessRuleError, DomainError


class CallNotFoundError(DomainError):
    code = "not_found"
    status_code = 404


class JoinTooEarlyError(BusinessRuleError):
    code = "join_too_early"


class JoinTooLateError(BusinessRuleError):
    code = "join_too_late"


class VisitCompletedError(BusinessRuleError):
    code = "visit_completed"


class VisitCancelledError(BusinessRuleError):
    code = "visit_cancelled"


class VisitMissedError(BusinessRuleError):
    code = "visit_missed"


class LocationRequiredError(BusinessRuleError):
    code = "location_required"
