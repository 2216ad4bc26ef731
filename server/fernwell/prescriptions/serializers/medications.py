import re
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fernwell.clinicians.serializers import ClinicianSummarySerializer
from fernwell.core.serializers import serialize_output
from fernwell.prescriptions.models import (
    MAX_REFILL_COUNT,
    DeaSchedule,
    MedicationChange,
)
from fernwell.prescriptions.serializers.refills import MAX_NOTE_LENGTH, RefillRequestSerializer


class DoseField(serializers.CharField):
    """Requires a unit, and puts one space between it and the number."""

    default_error_messages = {"missing_unit": "Expected a dose with its unit, such as 50 mg."}

    def to_internal_value(self, data: Any) -> str:
        dose = " ".join(super().to_internal_value(data).split())
        if not re.search(r"[A-Za-z%]", dose):
            self.fail("missing_unit")
        # On a fax, ".5 mg" is easily read as "5 mg".
        dose = re.sub(r"(?<!\w)\.(\d)", r"0.\1", dose)
        return re.sub(r"(\d)([A-Za-z])", r"\1 \2", dose)


class DrugSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    label_title = serializers.CharField()
    dea_schedule = serializers.ChoiceField(DeaSchedule.choices)


class DeaScheduleSerializer(serializers.Serializer):
    id = serializers.ChoiceField(DeaSchedule.choices)
    max_refill_count = serializers.IntegerField()


class FormularySerializer(serializers.Serializer):
    drugs = DrugSerializer(many=True)
    dea_schedules = DeaScheduleSerializer(many=True)


class MedicationChangeSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(MedicationChange.Kind.choices)
    dose = serializers.CharField()
    sig = serializers.CharField()
    quantity = serializers.CharField()
    refill_count = serializers.IntegerField()
    note = serializers.CharField()
    clinician_name = serializers.CharField(source="clinician.short_name")
    created_at = serializers.DateTimeField()


class MedicationSummarySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    dose = serializers.CharField()
    sig = serializers.CharField()


class MedicationSerializer(MedicationSummarySerializer):
    """Serializes a row of get_visible_medications. `changes` is ordered newest first."""

    patient_id = serializers.UUIDField()
    quantity = serializers.CharField()
    dea_schedule = serializers.ChoiceField(DeaSchedule.choices)
    refills_left = serializers.IntegerField(source="usable_refill_count")
    max_refill_count = serializers.IntegerField()
    label_set_id = serializers.UUIDField(source="drug.label_set_id", allow_null=True)
    label_title = serializers.CharField(source="drug.label_title", allow_null=True)
    label_url = serializers.CharField(source="drug.label_url", allow_null=True)
    prescriber = ClinicianSummarySerializer()
    stopped_at = serializers.DateTimeField(allow_null=True)
    revision = serializers.IntegerField()
    changes = MedicationChangeSerializer(many=True)
    latest_refill = serializers.SerializerMethodField()

    @extend_schema_field(RefillRequestSerializer(allow_null=True))
    def get_latest_refill(self, medication: Any) -> dict[str, Any] | None:
        if not medication.latest_refill_requests:
            return None
        return serialize_output(RefillRequestSerializer, medication.latest_refill_requests[0])


class MedicationChartSerializer(serializers.Serializer):
    patient_name = serializers.CharField(source="profile.legal_name")
    allergies = serializers.CharField(source="profile.allergies", allow_null=True)
    reported_medications = serializers.CharField(
        source="profile.current_medications", allow_null=True
    )
    preferred_pharmacy_name = serializers.CharField(
        source="profile.preferred_pharmacy.name", allow_null=True
    )
    medications = MedicationSerializer(many=True)


class PrescriptionInputSerializer(serializers.Serializer):
    refills_left = serializers.IntegerField(min_value=0, max_value=MAX_REFILL_COUNT)
    send_to_pharmacy = serializers.BooleanField(default=False)
    is_sent_externally = serializers.BooleanField(
        default=False, help_text="Required with sendToPharmacy for a controlled medication."
    )


class DosageInputSerializer(PrescriptionInputSerializer):
    dose = DoseField(max_length=60)
    sig = serializers.CharField(max_length=300)
    quantity = serializers.CharField(max_length=60)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class StartMedicationSerializer(DosageInputSerializer):
    name = serializers.CharField(max_length=100)
    dea_schedule = serializers.ChoiceField(DeaSchedule.choices)


class ChangeMedicationSerializer(DosageInputSerializer):
    revision = serializers.IntegerField(help_text="The revision that the clinician saw.")


class RenewMedicationSerializer(PrescriptionInputSerializer):
    revision = serializers.IntegerField(help_text="The revision that the clinician saw.")


class StopMedicationSerializer(serializers.Serializer):
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")
