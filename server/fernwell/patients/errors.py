from fernwell.core.errors import BusinessRuleError, InvalidInputError


class AssessmentIncompleteError(BusinessRuleError):
    code = "assessment_incomplete"


class ProfileRequiredError(BusinessRuleError):
    code = "profile_required"


class RejectionReasonRequiredError(InvalidInputError):
    code = "rejection_reason_required"


class TooManyPharmaciesError(BusinessRuleError):
    code = "too_many_pharmacies"


class OnboardingIncompleteError(BusinessRuleError):
    code = "onboarding_incomplete"
