"""Formats values as text, HTML and URLs for the console."""

from datetime import date, datetime
from typing import Literal

from django.db.models import Model
from django.urls import reverse
from django.utils import dateformat, timezone
from django.utils.html import format_html
from django.utils.http import urlencode
from django.utils.timesince import timesince

from fernwell.accounts.models import User
from fernwell.core.phone_numbers import format_phone

Tone = Literal["neutral", "success", "info", "warning", "danger"]


def format_date(day: date) -> str:
    return dateformat.format(day, "M j, Y")


def format_instant(instant: datetime) -> str:
    return dateformat.format(timezone.localtime(instant), "D, M j, Y, g:i\u00a0A\u00a0T")


def format_wait(since: datetime) -> str:
    is_under_one_minute = (timezone.now() - since).total_seconds() < 60
    return "Just now" if is_under_one_minute else timesince(since, depth=1)


def format_patient_name(patient: User) -> str:
    """A patient can send a message or raise an alert before they have a profile."""
    if hasattr(patient, "profile"):
        return patient.profile.legal_name
    return patient.email if patient.is_active else "Deleted account"


def format_assigned_clinician(patient: User) -> str:
    clinician = patient.profile.assigned_clinician if hasattr(patient, "profile") else None
    return clinician.display_name if clinician else "No clinician yet"


def render_pill(label: str, tone: Tone) -> str:
    return format_html('<span class="pill {}">{}</span>', tone, label)


def render_link(label: str, url: str) -> str:
    return format_html('<a href="{}">{}</a>', url, label)


def render_phone_link(phone: str) -> str:
    return render_link(format_phone(phone), f"tel:{phone}")


def build_url_name(model: type[Model], view_name: str) -> str:
    return f"{model._meta.app_label}_{model._meta.model_name}_{view_name}"


def build_list_url(model: type[Model], **query: str) -> str:
    url = reverse(f"admin:{build_url_name(model, 'changelist')}")
    return f"{url}?{urlencode(query)}" if query else url


def build_record_url(record: Model) -> str:
    return reverse(f"admin:{build_url_name(type(record), 'detail')}", args=[record.pk])
