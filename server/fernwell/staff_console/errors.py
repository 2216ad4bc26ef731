from fernwell.core.errors import ConflictError


class InsuranceChangedError(ConflictError):
    code = "insurance_changed"
