from rest_framework import serializers

from fernwell.patients.models import Insurance
from fernwell.patients.serializers.profiles import PatientSummarySerializer
from fernwell.prescriptions.serializers.medications import MedicationSummarySerializer
from fernwell.records.serializers.notes import VisitSerializer, VisitSummarySerializer
from fernwell.records.serializers.plans import PlanSerializer


class ChartPatientSerializer(PatientSummarySerializer):
    dob = serializers.DateField(source="profile.dob")
    phone = serializers.CharField(source="profile.phone")
    allergies = serializers.CharField(
        source="profile.allergies",
        allow_null=True,
        help_text="Null means not recorded, and an empty string means none.",
    )
    current_medications = serializers.CharField(
        source="profile.current_medications",
        allow_null=True,
        help_text="As reported by the patient. Null means not recorded.",
    )


class ChartInsuranceSerializer(serializers.Serializer):
    payer_name = serializers.CharField()
    verified = serializers.ChoiceField(Insurance.Verification.values)


class ChartAnswerSerializer(serializers.Serializer):
    id = serializers.CharField()
    topic = serializers.CharField()
    answer = serializers.CharField()


class UnsignedVisitSerializer(VisitSerializer):
    has_draft = serializers.BooleanField()


class ChartSerializer(serializers.Serializer):
    patient = ChartPatientSerializer()
    insurance = ChartInsuranceSerializer(allow_null=True)
    assessment = ChartAnswerSerializer(many=True)
    plan = PlanSerializer()
    medications = MedicationSummarySerializer(many=True)
    last_note = VisitSummarySerializer(allow_null=True)
    upcoming_visits = VisitSerializer(many=True)
    unsigned_visits = UnsignedVisitSerializer(many=True)
