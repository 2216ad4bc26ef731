from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fernwell.scheduling.models import MINUTES_PER_DAY, VISIT_DURATION_MINUTES, TimeOff, VisitType
from fernwell.scheduling.serializers.appointments import AppointmentSerializer

MAX_BLOCK_COUNT = 100
MAX_TIME_OFF_DISTANCE = timedelta(days=2 * 365)


class HoursBlockSerializer(serializers.Serializer):
    weekday = serializers.IntegerField(min_value=1, max_value=7, help_text="1 is Monday.")
    start_minute = serializers.IntegerField(min_value=0, max_value=MINUTES_PER_DAY)
    end_minute = serializers.IntegerField(min_value=0, max_value=MINUTES_PER_DAY)
    visit_type = serializers.ChoiceField(VisitType.values)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        duration_min = VISIT_DURATION_MINUTES[attrs["visit_type"]]
        if attrs["end_minute"] - attrs["start_minute"] < duration_min:
            raise serializers.ValidationError(
                {"end_minute": f"Expected at least start_minute + {duration_min}."},
                code="block_too_short",
            )
        return attrs


class VisitDurationSerializer(serializers.Serializer):
    visit_type = serializers.ChoiceField(VisitType.values)
    duration_min = serializers.IntegerField()


class WeeklyHoursSerializer(serializers.Serializer):
    blocks = serializers.ListField(child=HoursBlockSerializer(), max_length=MAX_BLOCK_COUNT)
    visit_durations = VisitDurationSerializer(many=True, read_only=True)


def _validate_time_off_instant(instant: datetime) -> None:
    if abs(instant - timezone.now()) > MAX_TIME_OFF_DISTANCE:
        raise serializers.ValidationError(
            f"Expected an instant within {MAX_TIME_OFF_DISTANCE.days} days.", code="date_too_far"
        )


class TimeOffSerializer(serializers.Serializer):
    """For output, the context needs `appointments`, from get_appointments_during_time_off."""

    id = serializers.UUIDField(read_only=True)
    start = serializers.DateTimeField(validators=[_validate_time_off_instant])
    end = serializers.DateTimeField(validators=[_validate_time_off_instant])
    overlapping_appointments = serializers.SerializerMethodField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end"] <= max(attrs["start"], timezone.now()):
            raise serializers.ValidationError(
                {"end": "Expected a future instant after start."}, code="end_too_early"
            )
        return attrs

    @extend_schema_field(AppointmentSerializer(many=True))
    def get_overlapping_appointments(self, time_off: TimeOff) -> Any:
        appointments = [
            appointment
            for appointment in self.context["appointments"]
            if appointment.start < time_off.end and time_off.start < appointment.end
        ]
        return AppointmentSerializer(appointments, many=True).data
