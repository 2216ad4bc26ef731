from rest_framework import serializers

from fernwell.core.fields import PhoneNumberField
from fernwell.patients.fields import NpiField


class PharmacySerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    name = serializers.CharField(max_length=120)
    address = serializers.CharField(max_length=300, help_text="Lines separated by line breaks.")
    phone = PhoneNumberField()
    npi = NpiField()
    is_preferred = serializers.BooleanField(
        default=False, help_text="True moves the preference here. False changes nothing."
    )
