from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from fernwell.accounts.fields import TimeZoneField
from fernwell.clinicians.models import Payer
from fernwell.clinicians.states import US_STATES
from fernwell.core.fields import PhoneNumberField
from fernwell.core.images import build_photo_url
from fernwell.patients.ages import calculate_age
from fernwell.patients.fields import LegalNameField, MemberIdField, NpiField, OptionalTextField
from fernwell.patients.models import Assessment, Insurance
from fernwell.patients.questions import QUESTIONS_BY_ID, Answers, Question
from fernwell.patients.selectors import CoverageMismatch, OnboardingStep

MIN_AGE = 18
MAX_AGE = 120


class PatientSummarySerializer(serializers.Serializer):
    # The instance is a User, queried with select_related("profile").
    id = serializers.UUIDField()
    name = serializers.CharField(source="profile.legal_name")
    age = serializers.IntegerField(source="profile.age")
    state = serializers.CharField(source="profile.state")


class PatientSearchSerializer(serializers.Serializer):
    search = serializers.CharField(max_length=120, default="", allow_blank=True)


class OnboardingSerializer(serializers.Serializer):
    step = serializers.ChoiceField(OnboardingStep.choices)
    assigned_clinician_id = serializers.UUIDField(allow_null=True)
    coverage_mismatch = serializers.ChoiceField(
        CoverageMismatch.choices,
        allow_null=True,
        help_text="What no longer fits the assigned clinician.",
    )


class ProfileInputSerializer(serializers.Serializer):
    legal_name = LegalNameField(max_length=120)
    dob = serializers.DateField()
    state = serializers.ChoiceField(list(US_STATES))
    phone = PhoneNumberField()
    time_zone = TimeZoneField()
    telehealth_consent = serializers.BooleanField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        age = calculate_age(dob=attrs["dob"], time_zone=attrs["time_zone"])
        if not 0 <= age <= MAX_AGE:
            raise ValidationError({"dob": f"Expected an age up to {MAX_AGE}."}, "invalid_dob")
        if age < MIN_AGE:
            raise ValidationError({"dob": f"Expected an age of {MIN_AGE} or over."}, "under_age")
        if not attrs.pop("telehealth_consent"):
            raise ValidationError({"telehealth_consent": "Expected true."}, "consent_required")
        return attrs


class ProfileSerializer(serializers.Serializer):
    user_id = serializers.UUIDField()
    legal_name = serializers.CharField()
    dob = serializers.DateField()
    state = serializers.CharField()
    phone = serializers.CharField()
    time_zone = serializers.CharField(source="user.time_zone")
    telehealth_consent = serializers.BooleanField(source="has_current_consent")
    consent_version = serializers.CharField()
    consented_at = serializers.DateTimeField()
    assigned_clinician_id = serializers.UUIDField(allow_null=True)
    preferred_pharmacy_id = serializers.UUIDField(allow_null=True)


class AllergiesSerializer(serializers.Serializer):
    allergies = serializers.CharField(max_length=2000, allow_blank=True)


class HealthHistorySerializer(serializers.Serializer):
    """Null means not recorded, and an empty string means none. A PUT ignores a null."""

    allergies = serializers.CharField(
        max_length=2000, allow_blank=True, allow_null=True, default=None
    )
    current_medications = serializers.CharField(
        max_length=2000, allow_blank=True, allow_null=True, default=None
    )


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


class InsuranceInputSerializer(serializers.Serializer):
    payer_id = serializers.PrimaryKeyRelatedField(
        source="payer",
        queryset=Payer.objects.all(),
        pk_field=serializers.UUIDField(),
        allow_null=True,
    )
    unlisted_payer_name = OptionalTextField(
        max_length=100, help_text="Required if payerId is null, and otherwise ignored."
    )
    member_id = MemberIdField()
    group_number = OptionalTextField(max_length=30)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["payer"] is not None:
            return {**attrs, "unlisted_payer_name": ""}
        if not attrs["unlisted_payer_name"]:
            raise ValidationError({"unlisted_payer_name": "payerId is null."}, "required")
        return attrs


class InsuranceSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    payer_id = serializers.UUIDField(allow_null=True, help_text="Null for an unlisted insurer.")
    payer_name = serializers.CharField()
    member_id = serializers.CharField()
    group_number = serializers.CharField()
    card_front_url = serializers.SerializerMethodField()
    card_back_url = serializers.SerializerMethodField()
    verified = serializers.ChoiceField(Insurance.Verification.choices)
    rejection_reason = serializers.CharField()

    def get_card_front_url(self, insurance: Insurance) -> str | None:
        return build_photo_url(path="/insurance/card-front", photo=insurance.card_front)

    def get_card_back_url(self, insurance: Insurance) -> str | None:
        return build_photo_url(path="/insurance/card-back", photo=insurance.card_back)


class CardPhotoSerializer(serializers.Serializer):
    file = serializers.FileField()


class PharmacySerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    name = serializers.CharField(max_length=120)
    address = serializers.CharField(max_length=300, help_text="Lines separated by line breaks.")
    phone = PhoneNumberField()
    npi = NpiField()
    is_preferred = serializers.BooleanField(
        default=False, help_text="True moves the preference here. False changes nothing."
    )
