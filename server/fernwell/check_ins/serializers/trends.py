from rest_framework import serializers

from fernwell.check_ins.scoring import Band, Outcome
from fernwell.check_ins.selectors.medication_markers import MarkerKind
from fernwell.prescriptions.serializers.medications import MedicationSummarySerializer


class TrendPointSerializer(serializers.Serializer):
    date = serializers.DateField()
    value = serializers.IntegerField()


class ScoreTrendSerializer(serializers.Serializer):
    points = TrendPointSerializer(many=True)
    baseline = TrendPointSerializer()
    max_score = serializers.IntegerField()
    band = serializers.ChoiceField(Band.choices, help_text="Of the latest score.")
    outcome = serializers.ChoiceField(Outcome.choices, allow_null=True)


class MedicationMarkerSerializer(serializers.Serializer):
    date = serializers.DateField()
    kind = serializers.ChoiceField(MarkerKind.choices)
    name = serializers.CharField()
    dose = serializers.CharField()


class TrendsSerializer(serializers.Serializer):
    phq9 = ScoreTrendSerializer(allow_null=True)
    gad7 = ScoreTrendSerializer(allow_null=True)
    moods = TrendPointSerializer(many=True)
    medication_markers = MedicationMarkerSerializer(many=True)


class AdherenceSerializer(serializers.Serializer):
    medication = MedicationSummarySerializer()
    logged_count = serializers.IntegerField()
    scheduled_count = serializers.IntegerField()


class PastSafetyAlertSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    answered_at = serializers.DateTimeField()
    acknowledged_at = serializers.DateTimeField(allow_null=True)


class ProgressSerializer(serializers.Serializer):
    trends = TrendsSerializer()
    adherence = AdherenceSerializer(many=True)
    latest_weekly_date = serializers.DateField(allow_null=True)
    safety_alerts = PastSafetyAlertSerializer(many=True)
