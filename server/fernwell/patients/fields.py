import re
import unicodedata
from typing import Any

from rest_framework import serializers

from fernwell.clinicians.models import validate_npi

# Spaces, dashes, and the invisible format characters that come with pasted text.
SEPARATOR_CATEGORIES = ("Zs", "Cc", "Pd", "Cf")


def _remove_separators(text: str) -> str:
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if unicodedata.category(character) not in SEPARATOR_CATEGORIES
    )


class OptionalTextField(serializers.CharField):
    """Reads a missing or null value as an empty string."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(default="", allow_blank=True, allow_null=True, **kwargs)

    def validate_empty_values(self, data: Any) -> tuple[bool, Any]:
        return (True, "") if data is None else super().validate_empty_values(data)


class LegalNameField(serializers.CharField):
    """Returns the name on one line, with composed accents."""

    default_error_messages = {"invalid_name": "Expected at least one letter."}

    def to_internal_value(self, data: Any) -> str:
        name = unicodedata.normalize("NFC", " ".join(super().to_internal_value(data).split()))
        if not any(character.isalpha() for character in name):
            self.fail("invalid_name")
        return name


class MemberIdField(serializers.CharField):
    """Accepts a member ID as printed and returns it in upper case, without separators."""

    default_error_messages = {"invalid_member_id": "Expected 3 to 30 letters and digits."}

    def to_internal_value(self, data: Any) -> str:
        member_id = _remove_separators(super().to_internal_value(data))
        if not re.fullmatch(r"[A-Za-z0-9]{3,30}", member_id):
            self.fail("invalid_member_id")
        return member_id.upper()


class NpiField(OptionalTextField):
    """Accepts an NPI with any usual punctuation and returns its digits."""

    default_validators = [validate_npi]

    def to_internal_value(self, data: Any) -> str:
        return re.sub(r"[.,/()#]", "", _remove_separators(super().to_internal_value(data)))
