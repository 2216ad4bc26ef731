import re
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from rest_framework import serializers


@cache
def get_time_zone_names() -> set[str]:
    # Both are files in a system's zone database, but neither is a zone that the app can display.
    return available_timezones() - {"Factory", "localtime"}


class TimeZoneField(serializers.CharField):
    default_error_messages = {"invalid_time_zone": "Expected an IANA time zone name."}

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in get_time_zone_names():
            self.fail("invalid_time_zone")
        return name


class EmailAddressField(serializers.EmailField):
    """Returns the address trimmed and in lower case."""

    default_error_messages = {"invalid_email": "Expected an unquoted ASCII email address."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        address = super().to_internal_value(data)
        try:
            validate_email(address)
        except ValidationError:
            self.fail("invalid_email")
        # validate_email accepts Unicode domains and quoted local parts that the mailer can reject.
        if not address.isascii() or '"' in address:
            self.fail("invalid_email")
        return address.lower()


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, trim_whitespace=False, **kwargs)


class NewPasswordField(PasswordField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validators=[validate_password], **kwargs)


class CodeField(serializers.CharField):
    """Accepts six digits with any spaces or dashes between them."""

    default_error_messages = {"invalid_code": "Expected 6 digits."}

    def to_internal_value(self, data: Any) -> str:
        code = re.sub(r"[\s-]", "", super().to_internal_value(data))
        if not re.fullmatch(r"[0-9]{6}", code):
            self.fail("invalid_code")
        return code
