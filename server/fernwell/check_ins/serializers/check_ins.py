from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fernwell.check_ins.models import (
    INSTRUMENT_CHOICES,
    MAX_ANSWER,
    MAX_ATTEMPT_ID_LENGTH,
    CheckIn,
    CheckInKind,
    MoodEntry,
    Questionnaire,
)
from fernwell.check_ins.scoring import (
    ITEM_COUNTS,
    SELF_HARM_INDEXES,
    WEEKLY_TOPICS,
    Band,
    get_band,
    get_max_score,
)


class MoodSerializer(serializers.Serializer):
    date = serializers.DateField(read_only=True)
    mood = serializers.ChoiceField(MoodEntry.Mood.choices)


class CheckInStatusSerializer(serializers.Serializer):
    date = serializers.DateField(help_text="Today in the patient's time zone.")
    mood = serializers.IntegerField(allow_null=True)
    due = serializers.ListField(child=serializers.ChoiceField(CheckInKind.choices))
    next_weekly_date = serializers.DateField()


class CheckInSerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    attempt_id = serializers.CharField(
        max_length=MAX_ATTEMPT_ID_LENGTH, write_only=True, help_text="Idempotency key."
    )
    kind = serializers.ChoiceField(CheckInKind.choices)
    answers = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=MAX_ANSWER),
        min_length=min(ITEM_COUNTS.values()),
        max_length=max(ITEM_COUNTS.values()),
        help_text=f"One per item; 0 is best. Weekly order: {', '.join(WEEKLY_TOPICS)}.",
    )
    date = serializers.DateField(read_only=True)
    score = serializers.IntegerField(read_only=True, allow_null=True)
    max_score = serializers.SerializerMethodField()
    band = serializers.SerializerMethodField()
    self_harm_index = serializers.SerializerMethodField()

    def get_max_score(self, check_in: CheckIn) -> int | None:
        return None if check_in.score is None else get_max_score(instrument=check_in.kind)

    def get_self_harm_index(self, check_in: CheckIn) -> int | None:
        return SELF_HARM_INDEXES.get(check_in.kind)

    @extend_schema_field(serializers.ChoiceField(Band.choices, allow_null=True))
    def get_band(self, check_in: CheckIn) -> Band | None:
        if check_in.score is None:
            return None
        return get_band(instrument=check_in.kind, score=check_in.score)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        item_count = ITEM_COUNTS[attrs["kind"]]
        if len(attrs["answers"]) != item_count:
            raise serializers.ValidationError(
                {"answers": f"kind={attrs['kind']} has {item_count} items."},
                code="invalid_answer_count",
            )
        return attrs


class QuestionnaireItemSerializer(serializers.Serializer):
    text = serializers.CharField()
    options = serializers.ListField(
        child=serializers.CharField(), help_text="An option's index is its answer value."
    )


class QuestionnaireSerializer(serializers.Serializer):
    instrument = serializers.ChoiceField(INSTRUMENT_CHOICES)
    instructions = serializers.CharField()
    items = QuestionnaireItemSerializer(many=True)
    self_harm_index = serializers.SerializerMethodField()
    copyright = serializers.CharField()

    def get_self_harm_index(self, questionnaire: Questionnaire) -> int | None:
        return SELF_HARM_INDEXES.get(questionnaire.instrument)
