from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from fernwell.accounts.fields import TimeZoneField
from fernwell.clinicians.states import US_STATES
from fernwell.core.fields import PhoneNumberField
from fernwell.patients.ages import calculate_age
from fernwell.patients.fields import LegalNameField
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
