from rest_framework import serializers

from fernwell.clinicians.serializers import ClinicianSummarySerializer
from fernwell.patients.serializers.profiles import PatientSummarySerializer
from fernwell.scheduling.models import Appointment, VisitType
from fernwell.scheduling.timing import REMINDER_LEAD_TIMES


class VisitReminderSerializer(serializers.Serializer):
    kind = serializers.ChoiceField([kind.value for kind in REMINDER_LEAD_TIMES])
    remind_at = serializers.DateTimeField()


class AppointmentSerializer(serializers.Serializer):
    """Serializes a row of get_visible_appointments without further queries."""

    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    clinician_id = serializers.UUIDField()
    slot_id = serializers.UUIDField(allow_null=True)
    call_id = serializers.UUIDField()
    patient = PatientSummarySerializer()
    clinician = ClinicianSummarySerializer()
    is_patient_assigned = serializers.BooleanField(
        help_text="Whether this visit's clinician is still the patient's clinician."
    )
    type = serializers.ChoiceField(VisitType.values)
    status = serializers.ChoiceField(Appointment.Status.values)
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    duration_min = serializers.IntegerField()
    change_deadline = serializers.DateTimeField()
    join_opens_at = serializers.DateTimeField()
    join_closes_at = serializers.DateTimeField()
    no_show_opens_at = serializers.DateTimeField(allow_null=True)
    reminders = VisitReminderSerializer(many=True)
    is_held_by_phone = serializers.BooleanField()
    cancellation_reason = serializers.ChoiceField(
        Appointment.CancellationReason.values, allow_null=True
    )
    cancellation_note = serializers.CharField()
    is_earlier_opening_alert_enabled = serializers.BooleanField()
    earlier_opening_start = serializers.DateTimeField(
        allow_null=True, help_text="The start of the slot that the latest alert offered."
    )
    created_at = serializers.DateTimeField()


class AppointmentFilterSerializer(serializers.Serializer):
    period = serializers.ChoiceField(["all", "upcoming", "past"], default="all")


class BookingSerializer(serializers.Serializer):
    slot_id = serializers.UUIDField()


class RescheduleSerializer(BookingSerializer):
    previous_slot_id = serializers.UUIDField()


class CancellationSerializer(serializers.Serializer):
    note = serializers.CharField(
        max_length=500, allow_blank=True, default="", help_text="Required from a clinician."
    )


class VisitEndSerializer(serializers.Serializer):
    is_held_by_phone = serializers.BooleanField(default=False)


class EarlierOpeningAlertSerializer(serializers.Serializer):
    is_enabled = serializers.BooleanField()
