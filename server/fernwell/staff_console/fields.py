from typing import Any

from django import forms
from django.utils.text import normalize_newlines
from rest_framework import serializers

from fernwell.accounts.fields import EmailAddressField

US_TIME_ZONES = {
    "America/New_York": "Eastern Time",
    "America/Chicago": "Central Time",
    "America/Denver": "Mountain Time",
    "America/Phoenix": "Arizona Time",
    "America/Los_Angeles": "Pacific Time",
    "America/Anchorage": "Alaska Time",
    "Pacific/Honolulu": "Hawaii Time",
}


def format_time_zone(time_zone: str) -> str:
    city = time_zone.rpartition("/")[2].replace("_", " ")
    return US_TIME_ZONES.get(time_zone, f"{city} time")


class AccountEmailField(forms.EmailField):
    """Applies the API's rules, so that the address can sign in to the app."""

    def clean(self, value: Any) -> str:
        try:
            return EmailAddressField().run_validation(super().clean(value))
        except serializers.ValidationError as error:
            raise forms.ValidationError("Enter a valid email address.") from error


class MultilineField(forms.CharField):
    """Browsers submit CRLF but count one character for it, and the app stores LF."""

    widget = forms.Textarea

    def to_python(self, value: Any) -> str:
        return normalize_newlines(super().to_python(value) or "")
