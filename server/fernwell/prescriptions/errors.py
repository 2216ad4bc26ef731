from fernwell.core.errors import BusinessRuleError, ConflictError


class MedicationAlreadyActiveError(ConflictError):
    code = "medication_already_active"


class MedicationOutdatedError(ConflictError):
    code = "medication_outdated"


class MedicationStoppedError(BusinessRuleError):
    code = "medication_stopped"


class MedicationUnchangedError(BusinessRuleError):
    code = "medication_unchanged"


class DeaScheduleMismatchError(BusinessRuleError):
    code = "dea_schedule_mismatch"


class TooManyRefillsError(BusinessRuleError):
    code = "too_many_refills"


class PharmacyMissingError(BusinessRuleError):
    code = "pharmacy_missing"


class RefillAlreadyOpenError(ConflictError):
    code = "refill_already_open"


class RefillAlreadyDecidedError(ConflictError):
    code = "refill_already_decided"


class NewPrescriptionRequiredError(BusinessRuleError):
    code = "new_prescription_required"


class ExternalSendRequiredError(BusinessRuleError):
    code = "external_send_required"


class OrderNotResolvableError(ConflictError):
    code = "order_not_resolvable"
