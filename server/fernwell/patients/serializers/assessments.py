from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from fernwell.patients.models import Assessment
from fernwell.patients.questions import QUESTIONS_BY_ID, Answers, Question


class AssessmentOptionSerializer(serializers.Serializer):
    id = serializers.CharField()
    text = serializers.CharField()


class AssessmentQuestionSerializer(serializers.Serializer):
    id = serializers.CharField()
    title = serializers.CharField()
    topic = serializers.CharField(help_text="A short name for the answer in a summary.")
    is_multi_select = serializers.BooleanField()
    options = serializers.SerializerMethodField()

    @extend_schema_field(AssessmentOptionSerializer(many=True))
    def get_options(self, question: Question) -> list[dict[str, str]]:
        return [
            {"id": option_id, "text": str(text)} for option_id, text in question.options.items()
        ]


class AnswersSerializer(serializers.Serializer):
    answers = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField(), min_length=1, max_length=20),
        default=dict,
    )

    def validate_answers(self, answers: Answers) -> Answers:
        unique_answers = {key: list(dict.fromkeys(values)) for key, values in answers.items()}
        for question_id, option_ids in unique_answers.items():
            question = QUESTIONS_BY_ID.get(question_id)
            if question is None:
                raise ValidationError("A key is not a question id.", "unknown_question")
            if not question.options.keys() >= set(option_ids):
                raise ValidationError(f"{question_id} has no such option.", "unknown_option")
            if len(option_ids) > 1 and not question.is_multi_select:
                raise ValidationError(f"{question_id} takes one option.", "too_many_options")
        return unique_answers


class AssessmentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    answers = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))
    status = serializers.ChoiceField(Assessment.Status.choices)
    submitted_at = serializers.DateTimeField(allow_null=True)
