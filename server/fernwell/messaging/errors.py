from fernwell.core.errors import BusinessRuleError


class ThreadClosedError(BusinessRuleError):
    code = "thread_closed"


class SenderUnidentifiedError(BusinessRuleError):
    code = "sender_unidentified"
