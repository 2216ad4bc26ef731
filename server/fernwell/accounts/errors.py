from fernwell.core.errors import (
    BusinessRuleError,
    ConflictError,
    DomainError,
    InvalidInputError,
    RateLimitedError,
)


class InvalidCredentialsError(DomainError):
    code = "invalid_credentials"
    status_code = 401


class RefreshRefusedError(DomainError):
    code = "refresh_refused"
    status_code = 401


class EmailUnavailableError(DomainError):
    code = "email_unavailable"
    status_code = 503


class IncorrectPasswordError(InvalidInputError):
    code = "incorrect_password"


class IncorrectCodeError(InvalidInputError):
    code = "incorrect_code"


class ExpiredCodeError(InvalidInputError):
    code = "expired_code"


class IncorrectDobError(InvalidInputError):
    code = "incorrect_dob"


class EmailTakenError(ConflictError):
    code = "email_taken"


class DobRequiredError(BusinessRuleError):
    code = "dob_required"


class AccountUnavailableError(BusinessRuleError):
    code = "account_unavailable"


class TooManyCodesError(RateLimitedError):
    code = "too_many_codes"


class TooManyPasswordAttemptsError(RateLimitedError):
    code = "too_many_password_attempts"


class TooManyDobAttemptsError(RateLimitedError):
    code = "too_many_dob_attempts"
