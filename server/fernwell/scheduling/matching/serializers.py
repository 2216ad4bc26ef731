from dataclasses import asdict
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fernwell.clinicians.models import Clinician
from fernwell.clinicians.serializers import ClinicianProfileSerializer
from fernwell.scheduling.matching.selectors import EmptyReason
from fernwell.scheduling.models import VisitType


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


class BookingTermsSerializer(serializers.Serializer):
    visit_type = serializers.ChoiceField(VisitType.choices)
    scheduled_evaluation_id = serializers.UUIDField(
        allow_null=True, help_text="While it is set, the patient cannot book another visit."
    )
    join_lead_min = serializers.IntegerField(help_text="How early a visit can be joined.")
    change_notice_min = serializers.IntegerField(help_text="The notice that a change needs.")


class ClinicianDetailSerializer(ClinicianProfileSerializer):
    is_in_network = serializers.BooleanField()
    booking_terms = serializers.SerializerMethodField()

    @extend_schema_field(BookingTermsSerializer)
    def get_booking_terms(self, clinician: Clinician) -> dict[str, Any]:
        return asdict(self.context["booking_terms"])
