from typing import Any

from rest_framework import serializers

from fernwell.clinicians.serializers import ClinicianSummarySerializer
from fernwell.records.models import PostedRecord


class PostedRecordSerializer(serializers.Serializer):
    # A retracted record may be about another patient, so a patient's serializer nulls its content.
    redacted_fields: tuple[str, ...] = ()

    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    clinician = ClinicianSummarySerializer()
    created_at = serializers.DateTimeField()
    is_unread = serializers.BooleanField(help_text="Whether the patient has yet to open it.")
    retracted_at = serializers.DateTimeField(allow_null=True)
    retraction_reason = serializers.CharField()

    def to_representation(self, record: PostedRecord) -> dict[str, Any]:
        data = super().to_representation(record)
        return data | dict.fromkeys(self.redacted_fields) if record.retracted_at else data


class RetractionSerializer(serializers.Serializer):
    reason = serializers.CharField(max_length=500, help_text="Shown to the patient.")


class UnreadRecordCountsSerializer(serializers.Serializer):
    visits = serializers.IntegerField()
    labs = serializers.IntegerField()
    documents = serializers.IntegerField()
