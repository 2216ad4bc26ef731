from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from fernwell.clinicians.models import Payer
from fernwell.core.images import build_photo_url
from fernwell.patients.fields import MemberIdField, OptionalTextField
from fernwell.patients.models import Insurance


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
