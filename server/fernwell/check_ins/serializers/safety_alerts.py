from typing import Any

from rest_framework import serializers

from fernwell.accounts.models import User
from fernwell.check_ins.models import MAX_ANSWER, MAX_ATTEMPT_ID_LENGTH, SafetyAlert
from fernwell.check_ins.scoring import SELF_HARM_INDEXES, get_self_harm_answer
from fernwell.patients.serializers.profiles import PatientSummarySerializer


class SelfHarmAnswerSerializer(serializers.Serializer):
    attempt_id = serializers.CharField(
        max_length=MAX_ATTEMPT_ID_LENGTH, help_text="The attemptId of the form being answered."
    )
    kind = serializers.ChoiceField(list(SELF_HARM_INDEXES))
    answer = serializers.IntegerField(min_value=1, max_value=MAX_ANSWER)
    answered_at = serializers.DateTimeField()


class AlertAcknowledgementSerializer(serializers.Serializer):
    note = serializers.CharField(max_length=5000)


class SafetyAlertSummarySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    patient = PatientSummarySerializer()
    kind = serializers.ChoiceField(list(SELF_HARM_INDEXES))
    answer = serializers.IntegerField(help_text="The answer that opened the alert.")
    answered_at = serializers.DateTimeField()


class AlertEmergencyContactSerializer(serializers.Serializer):
    name = serializers.CharField()
    phone = serializers.CharField()


class SafetyAlertSerializer(SafetyAlertSummarySerializer):
    """Serializes a row of get_safety_alert_details."""

    patient_phone = serializers.CharField(source="patient.profile.phone")
    emergency_contact = AlertEmergencyContactSerializer(allow_null=True)
    submitted_answer = serializers.SerializerMethodField(help_text="Null for an unfinished form.")
    created_at = serializers.DateTimeField()
    escalated_at = serializers.DateTimeField(allow_null=True)
    acknowledged_at = serializers.DateTimeField(allow_null=True)
    acknowledged_by = serializers.SerializerMethodField(help_text="Null unless by a clinician.")
    note = serializers.CharField()

    def get_submitted_answer(self, alert: Any) -> int | None:
        if alert.submitted_answers is None:
            return None
        return get_self_harm_answer(kind=alert.kind, answers=alert.submitted_answers)

    def get_acknowledged_by(self, alert: SafetyAlert) -> str | None:
        actor = alert.acknowledged_by
        if actor is None or actor.role != User.Role.CLINICIAN:
            return None
        return actor.clinician.display_name
