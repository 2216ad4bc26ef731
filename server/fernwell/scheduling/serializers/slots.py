from datetime import date

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

# Date arithmetic overflows near the ends of Python's range.
DATE_VALIDATORS = [MinValueValidator(date(2000, 1, 1)), MaxValueValidator(date(2999, 12, 31))]


class StartDateSerializer(serializers.Serializer):
    start_date = serializers.DateField(
        required=False,
        validators=DATE_VALIDATORS,
        help_text="The first day, in the user's time zone. The default is today.",
    )


class SlotSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    start = serializers.DateTimeField()
    duration_min = serializers.IntegerField()


class SlotHoldSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    hold_expires = serializers.DateTimeField(
        allow_null=True, help_text="Null if this patient has already booked the slot."
    )
