from dataclasses import asdict
from datetime import timedelta
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fernwell.clinicians.models import Clinician
from fernwell.clinicians.serializers import ClinicianProfileSerializer
from fernwell.scheduling.matching.selectors import EmptyReason
from fernwell.scheduling.timing import CHANGE_NOTICE, JOIN_LEAD_TIME


class MatchReasonsSerializer(serializers.Serializer):
    specialties = serializers.ListField(child=serializers.CharField())
    languages = serializers.ListField(child=serializers.CharField())
    is_preferred_gender = serializers.BooleanField()
    times = serializers.ListField(
        child=serializers.CharField(),
        help_text="The preferred times of day with an opening on a preferred day, within 14 days.",
    )


class MatchSerializer(ClinicianProfileSerializer):
    next_slot_start = serializers.DateTimeField(allow_null=True)
    reasons = serializers.SerializerMethodField()

    @extend_schema_field(MatchReasonsSerializer)
    def get_reasons(self, clinician: Clinician) -> dict[str, Any]:
        return asdict(self.context["reasons_by_clinician"][clinician.id])


class MatchListSerializer(serializers.Serializer):
    results = MatchSerializer(many=True)
    empty_reason = serializers.ChoiceField(EmptyReason.choices, allow_null=True)
    state = serializers.CharField()
    payer_name = serializers.CharField()


class ClinicianDetailSerializer(ClinicianProfileSerializer):
    is_in_network = serializers.BooleanField()
    join_lead_min = serializers.SerializerMethodField()
    change_notice_min = serializers.SerializerMethodField()

    def get_join_lead_min(self, clinician: Clinician) -> int:
        """How long before its start a visit can be joined."""
        return JOIN_LEAD_TIME // timedelta(minutes=1)

    def get_change_notice_min(self, clinician: Clinician) -> int:
        """How long before its start a visit can last be moved or cancelled."""
        return CHANGE_NOTICE // timedelta(minutes=1)
