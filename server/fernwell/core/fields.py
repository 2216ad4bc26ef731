from typing import Any

import phonenumbers
from rest_framework import serializers

from fernwell.core.phone_numbers import DEFAULT_REGION


class PhoneNumberField(serializers.CharField):
    """Accepts any usual punctuation and returns E.164. The default region is the US."""

    default_error_messages = {"invalid_phone": "Expected a phone number with its area code."}

    def to_internal_value(self, data: Any) -> str:
        try:
            number = phonenumbers.parse(super().to_internal_value(data), DEFAULT_REGION)
        except phonenumbers.NumberParseException:
            self.fail("invalid_phone")
        possibility = phonenumbers.is_possible_number_with_reason(number)
        if possibility != phonenumbers.ValidationResult.IS_POSSIBLE:
            self.fail("invalid_phone")
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
