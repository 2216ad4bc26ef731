from rest_framework import serializers

from fernwell.clinicians.serializers import ClinicianSummarySerializer


class PlanInputSerializer(serializers.Serializer):
    summary = serializers.CharField(max_length=5000, allow_blank=True)
    goals = serializers.ListField(child=serializers.CharField(max_length=120), max_length=10)


class PlanSerializer(PlanInputSerializer):
    clinician = ClinicianSummarySerializer(allow_null=True)
    updated_at = serializers.DateTimeField(
        allow_null=True, help_text="Null until a clinician has edited the plan."
    )
