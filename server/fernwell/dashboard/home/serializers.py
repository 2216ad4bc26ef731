from rest_framework import serializers

from fernwell.check_ins.serializers.check_ins import CheckInStatusSerializer
from fernwell.patients.selectors import CoverageMismatch
from fernwell.prescriptions.serializers.refills import RefillRequestSerializer
from fernwell.records.serializers.documents import DocumentSerializer
from fernwell.records.serializers.plans import PlanSerializer
from fernwell.scheduling.models import VisitType
from fernwell.scheduling.serializers.appointments import AppointmentSerializer


class LabResultOverviewSerializer(serializers.Serializer):
    unread_count = serializers.IntegerField()
    last_posted_at = serializers.DateTimeField(allow_null=True)


class HomeSerializer(serializers.Serializer):
    name = serializers.CharField(allow_null=True, help_text="Null until the profile is saved.")
    next_visit = AppointmentSerializer(allow_null=True)
    next_visit_type = serializers.ChoiceField(
        VisitType.values, help_text="The type of the next visit that the patient can book."
    )
    is_health_history_due = serializers.BooleanField()
    insurance_rejection_reason = serializers.CharField(allow_null=True)
    coverage_mismatch = serializers.ChoiceField(CoverageMismatch.values, allow_null=True)
    check_ins = CheckInStatusSerializer()
    latest_refill = RefillRequestSerializer(allow_null=True)
    lab_results = LabResultOverviewSerializer()
    plan = PlanSerializer()
    education = DocumentSerializer(many=True)
    has_portal = serializers.BooleanField()
