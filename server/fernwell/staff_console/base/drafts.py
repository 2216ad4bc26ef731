"""Keeps a form that was submitted after the idle timeout, and fills it in again after sign-in."""

from datetime import timedelta

from django import forms
from django.contrib import messages
from django.http import HttpRequest, QueryDict
from django.utils.datastructures import MultiValueDict
from django.utils.http import urlencode

from fernwell.core.errors import RateLimitedError
from fernwell.core.rate_limits import RateLimit

DRAFT_SESSION_KEY = "draft"
# A signed-out request writes the draft, so its size and the number of writes are both bounded.
MAX_DRAFT_BYTES = 64 * 1024
DRAFT_LIMIT = RateLimit("staff_draft", max_attempts=100, window=timedelta(hours=1))


def save_draft(request: HttpRequest) -> None:
    """Store request.POST in the anonymous session, whose data Django keeps at sign-in."""
    fields = {
        name: values
        for name, values in request.POST.lists()
        if name != "csrfmiddlewaretoken" and "password" not in name
    }
    encoded_fields = urlencode(fields, doseq=True)
    if not fields or len(encoded_fields) + len(request.path) > MAX_DRAFT_BYTES:
        return
    try:
        DRAFT_LIMIT.count_attempt("all_clients")
    except RateLimitedError:
        return
    request.session[DRAFT_SESSION_KEY] = {request.path: encoded_fields}


def has_draft(request: HttpRequest) -> bool:
    return request.path in request.session.get(DRAFT_SESSION_KEY, {})


def restore_draft(request: HttpRequest, form: forms.BaseForm) -> None:
    """Move the draft into form.initial. Hidden fields keep describing the current record."""
    fields = QueryDict(request.session.pop(DRAFT_SESSION_KEY)[request.path])
    for field in form.visible_fields():
        widget = field.field.widget
        form.initial[field.name] = widget.value_from_datadict(fields, MultiValueDict(), field.name)
    file_reminder = " If you chose a file, choose it again." if form.is_multipart() else ""
    messages.warning(request, f"What you entered is below. It isn’t saved yet.{file_reminder}")
