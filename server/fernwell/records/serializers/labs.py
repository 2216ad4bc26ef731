from datetime import date, timedelta
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fernwell.records.models import LabResult
from fernwell.records.selectors import get_earlier_results
from fernwell.records.serializers.posted_records import PostedRecordSerializer

EARLIEST_COLLECTION_DATE = date(1900, 1, 1)
MAX_UTC_OFFSET = timedelta(hours=14)


class LabResultInputSerializer(serializers.Serializer):
    test = serializers.CharField(max_length=120)
    value = serializers.CharField(max_length=60)
    unit = serializers.CharField(max_length=30, allow_blank=True, default="")
    range = serializers.CharField(max_length=60, allow_blank=True, default="")
    flag = serializers.ChoiceField(LabResult.Flag.values)
    collected_at = serializers.DateField()
    comment = serializers.CharField(max_length=2000, allow_blank=True, default="")

    def validate_collected_at(self, collected_at: date) -> date:
        if collected_at > (timezone.now() + MAX_UTC_OFFSET).date():
            raise serializers.ValidationError("The date is in the future.", "future_date")
        if collected_at < EARLIEST_COLLECTION_DATE:
            raise serializers.ValidationError("The date is before 1900.", "invalid")
        return collected_at


class ChartLabResultSerializer(PostedRecordSerializer):
    test = serializers.CharField(allow_null=True)
    value = serializers.CharField(allow_null=True)
    unit = serializers.CharField(allow_null=True)
    range = serializers.CharField(allow_null=True)
    flag = serializers.ChoiceField(LabResult.Flag.values, allow_null=True)
    collected_at = serializers.DateField(allow_null=True)
    comment = serializers.CharField(allow_null=True)


class LabResultSerializer(ChartLabResultSerializer):
    """A result as its patient sees it. Its content is null once it is retracted."""

    redacted_fields = ("test", "value", "unit", "range", "flag", "collected_at", "comment")


class EarlierResultSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    value = serializers.CharField()
    unit = serializers.CharField()
    flag = serializers.ChoiceField(LabResult.Flag.values)
    collected_at = serializers.DateField()


class LabResultDetailSerializer(LabResultSerializer):
    earlier_results = serializers.SerializerMethodField()

    @extend_schema_field(EarlierResultSerializer(many=True))
    def get_earlier_results(self, lab_result: LabResult) -> Any:
        return EarlierResultSerializer(get_earlier_results(lab_result=lab_result), many=True).data
