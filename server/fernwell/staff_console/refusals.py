"""The message that the console shows for each DomainError."""

from collections.abc import Iterator
from contextlib import contextmanager
from math import ceil

from django.core.exceptions import ValidationError
from django.template.defaultfilters import pluralize

from fernwell.check_ins.errors import InvalidQuestionnaireError
from fernwell.core.errors import DomainError, RateLimitedError
from fernwell.core.size_limits import MAX_PDF_BYTES, MAX_PHOTO_BYTES, MEGABYTE

DEFAULT_MESSAGE = "That can’t be done right now. Reload the page and try again."
MESSAGE_BY_CODE = {
    "alert_already_acknowledged": "Someone else has already acknowledged this alert.",
    "appointment_changed": "This visit has just been moved, started or cancelled.",
    "clinician_has_patients": "This clinician still has patients. Transfer them first.",
    "clinician_unavailable": "That clinician can’t take this patient.",
    "email_taken": "Another Fernwell account already uses this email.",
    "incorrect_code": "That code isn’t right. Enter the one that your app shows now.",
    "insurance_changed": "This insurance changed while you had it open. Check it again.",
    "insurance_rejected": "The patient’s insurance was rejected. They need to update it first.",
    "invalid_credentials": "That email and password don’t match a staff account.",
    "invalid_pdf": "That file isn’t a PDF that we can open.",
    "invalid_photo": "Choose a JPEG, PNG, HEIC or WebP photo.",
    "invitation_not_sent": "We couldn’t email the invitation. Check the address and send it again.",
    "onboarding_incomplete": "The patient hasn’t added their details and insurance yet.",
    "order_not_resolvable": "This order has just been sent or voided, or is being sent right now.",
    "other_clinician_assigned": "The patient now has a different clinician.",
    "evaluation_already_scheduled": "The patient already has an evaluation booked.",
    "pdf_password_protected": "Remove the PDF’s password, then add it again.",
    "pdf_too_large": f"Choose a PDF under {MAX_PDF_BYTES // MEGABYTE} MB.",
    "photo_too_large": f"Choose a photo under {MAX_PHOTO_BYTES // MEGABYTE} MB.",
    "photo_too_many_pixels": "That photo is too big. Choose a smaller one.",
    "sender_unidentified": "The patient needs to verify their email before you can write to them.",
    "slot_taken": "Someone has just taken that time. Choose another.",
    "thread_closed": "This patient has deleted their account and can’t get messages.",
    "visit_in_progress": "The patient is in a visit. Try again when it has ended.",
    "wrong_visit_type": "That time is for a different kind of visit. Choose another.",
}


def describe_refusal(error: DomainError) -> str:
    if isinstance(error, InvalidQuestionnaireError):
        return f"We couldn’t import this file. {error}"
    if isinstance(error, RateLimitedError):
        minutes = ceil(error.retry_after_seconds / 60)
        return f"Too many attempts. Try again in {minutes} minute{pluralize(minutes)}."
    return MESSAGE_BY_CODE.get(error.code, DEFAULT_MESSAGE)


@contextmanager
def convert_refusals() -> Iterator[None]:
    """Raise a DomainError as a ValidationError, for use in a form's clean methods."""
    try:
        yield
    except DomainError as error:
        raise ValidationError(describe_refusal(error), code=error.code) from error
