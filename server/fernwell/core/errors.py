class DomainError(Exception):
    """An expected refusal. The app translates `code`; the message is for developers."""

    code: str
    status_code: int


class InvalidInputError(DomainError):
    status_code = 400


class ConflictError(DomainError):
    status_code = 409


class BusinessRuleError(DomainError):
    status_code = 422


class BodyTooLargeError(DomainError):
    code = "body_too_large"
    status_code = 413


class PhotoTooLargeError(BodyTooLargeError):
    code = "photo_too_large"


class PdfTooLargeError(BodyTooLargeError):
    code = "pdf_too_large"


class UploadTooLargeError(BodyTooLargeError):
    code = "upload_too_large"


class TooManyPixelsError(InvalidInputError):
    code = "photo_too_many_pixels"


class InvalidPhotoError(InvalidInputError):
    code = "invalid_photo"


class InvalidPdfError(InvalidInputError):
    code = "invalid_pdf"


class RateLimitedError(DomainError):
    code = "rate_limited"
    status_code = 429

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class PasswordProtectedPdfError(InvalidPdfError):
    code = "pdf_password_protected"
