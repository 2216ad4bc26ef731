from typing import Any

from django.conf import settings
from rest_framework import serializers

from fernwell.accounts.fields import (
    CodeField,
    EmailAddressField,
    NewPasswordField,
    PasswordField,
    get_time_zone_names,
)
from fernwell.accounts.models import DEFAULT_TIME_ZONE
from fernwell.accounts.serializers.account import UserSerializer
from fernwell.accounts.services.sessions import Device


class DeviceFieldsSerializer(serializers.Serializer):
    device_name = serializers.CharField(max_length=100, allow_blank=True, default="")
    language = serializers.ChoiceField(choices=settings.LANGUAGES, default=settings.LANGUAGE_CODE)
    time_zone = serializers.CharField(max_length=64, default=DEFAULT_TIME_ZONE)

    def validate_time_zone(self, name: str) -> str:
        # A phone can report a zone such as "GMT+05:30", which must not prevent a sign-in.
        return name if name in get_time_zone_names() else DEFAULT_TIME_ZONE

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        device = Device(
            name=attrs.pop("device_name"),
            language=attrs.pop("language"),
            time_zone=attrs.pop("time_zone"),
        )
        return {**attrs, "device": device}


class SignUpSerializer(DeviceFieldsSerializer):
    email = EmailAddressField()
    password = NewPasswordField()


class PasswordSignInSerializer(DeviceFieldsSerializer):
    email = EmailAddressField()
    password = PasswordField()


class SignInCodeSerializer(serializers.Serializer):
    email = EmailAddressField()
    language = serializers.ChoiceField(choices=settings.LANGUAGES, default=settings.LANGUAGE_CODE)


class CodeCheckSerializer(serializers.Serializer):
    email = EmailAddressField()
    code = CodeField()
    dob = serializers.DateField(
        default=None, allow_null=True, help_text="Needed after a response with code=dob_required."
    )


class CodeSignInSerializer(CodeCheckSerializer, DeviceFieldsSerializer):
    pass


class PasswordResetSerializer(CodeSignInSerializer):
    password = NewPasswordField()


class RefreshSerializer(serializers.Serializer):
    refresh = serializers.CharField(max_length=1000)


class TokenPairSerializer(serializers.Serializer):
    access = serializers.CharField()
    refresh = serializers.CharField()


class SessionSerializer(TokenPairSerializer):
    user = UserSerializer()
