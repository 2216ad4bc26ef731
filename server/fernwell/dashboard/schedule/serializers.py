from rest_framework import serializers

from fernwell.clinicians.serializers import ClinicianSummarySerializer
from fernwell.scheduling.serializers.appointments import AppointmentSerializer


class ScheduleEntrySerializer(AppointmentSerializer):
    is_patient_waiting = serializers.BooleanField()
    patient_state = serializers.CharField(
        allow_null=True, help_text="The state that the patient confirmed before joining."
    )
    is_note_due = serializers.BooleanField()


class ScheduleSummarySerializer(serializers.Serializer):
    clinician = ClinicianSummarySerializer()
    has_weekly_hours = serializers.BooleanField()
    today_visit_count = serializers.IntegerField()
    pending_refill_count = serializers.IntegerField()
    open_alert_count = serializers.IntegerField()
    overdue_notes = AppointmentSerializer(
        many=True, help_text="The oldest visits before today that have no signed note."
    )
