from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fernwell.prescriptions.serializers.medications import MedicationSummarySerializer


@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class ClockTimeField(serializers.TimeField):
    """HH:MM with no offset, which OpenAPI's time format cannot describe."""

    format = "%H:%M"
    input_formats = ["%H:%M"]


class DoseLogSerializer(serializers.Serializer):
    date = serializers.DateField()
    taken_at = serializers.DateTimeField(source="created_at")


class DoseStatusSerializer(serializers.Serializer):
    date = serializers.DateField(help_text="Today or yesterday in the patient's time zone.")
    is_taken = serializers.BooleanField()


class DoseTimeSerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    time = ClockTimeField()


class DoseTimeWithLogsSerializer(DoseTimeSerializer):
    logs = DoseLogSerializer(many=True)


class MedicationDosesSerializer(MedicationSummarySerializer):
    dose_times = DoseTimeWithLogsSerializer(many=True)
