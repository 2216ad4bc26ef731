from typing import Any

from rest_framework import serializers

from fernwell.clinicians.serializers import ClinicianSummarySerializer
from fernwell.patients.serializers.profiles import PatientSummarySerializer
from fernwell.prescriptions.models import MAX_REFILL_COUNT, DeaSchedule, RefillRequest

MAX_NOTE_LENGTH = 500
DECISIONS = [
    RefillRequest.Status.APPROVED.value,
    RefillRequest.Status.DENIED.value,
    RefillRequest.Status.NEEDS_VISIT.value,
]


class RefillRequestSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    status = serializers.ChoiceField(RefillRequest.Status.choices)
    medication_id = serializers.UUIDField()
    medication_name = serializers.CharField(source="medication.name")
    dose = serializers.CharField()
    sig = serializers.CharField()
    quantity = serializers.CharField()
    pharmacy_id = serializers.UUIDField()
    pharmacy_name = serializers.CharField()
    pharmacy_address = serializers.CharField()
    pharmacy_phone = serializers.CharField()
    note = serializers.CharField()
    reason = serializers.CharField()
    denial_cause = serializers.ChoiceField(RefillRequest.DenialCause.choices, allow_blank=True)
    is_requested_by_patient = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    decided_at = serializers.DateTimeField(
        allow_null=True, help_text="Null while the request is in the clinician's queue."
    )
    decided_by = ClinicianSummarySerializer(allow_null=True)
    sent_at = serializers.DateTimeField(allow_null=True)


class RefillDetailSerializer(RefillRequestSerializer):
    patient = PatientSummarySerializer()


class PendingRefillSerializer(RefillDetailSerializer):
    allergies = serializers.CharField(
        source="patient.profile.allergies",
        allow_null=True,
        help_text="Null if not recorded, and empty if there are none.",
    )
    dea_schedule = serializers.ChoiceField(DeaSchedule.choices, source="medication.dea_schedule")
    refills_left = serializers.IntegerField(source="medication.usable_refill_count")
    max_refill_count = serializers.IntegerField(source="medication.max_refill_count")
    last_visit_at = serializers.DateTimeField(allow_null=True)
    last_sent_at = serializers.DateTimeField(allow_null=True)
    is_overdue = serializers.BooleanField()


class NewRefillSerializer(serializers.Serializer):
    medication_id = serializers.UUIDField()
    pharmacy_id = serializers.UUIDField()
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class RefillDecisionSerializer(serializers.Serializer):
    status = serializers.ChoiceField(DECISIONS)
    reason = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, allow_blank=True, default="", help_text="Required to deny."
    )
    refills_left = serializers.IntegerField(
        min_value=0,
        max_value=MAX_REFILL_COUNT,
        required=False,
        help_text="Approves as a new prescription with this many refills after the first fill.",
    )
    is_sent_externally = serializers.BooleanField(
        default=False, help_text="Required to approve a controlled medication."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["status"] == RefillRequest.Status.DENIED and not attrs["reason"]:
            raise serializers.ValidationError(
                {"reason": "status=denied requires a reason."}, code="required"
            )
        return attrs
