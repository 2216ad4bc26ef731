from django.conf import settings
from rest_framework import serializers

from fernwell.accounts.fields import (
    CodeField,
    EmailAddressField,
    NewPasswordField,
    PasswordField,
    TimeZoneField,
)
from fernwell.accounts.models import DeviceSession, User


class UserSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    role = serializers.ChoiceField(choices=[User.Role.PATIENT.value, User.Role.CLINICIAN.value])
    is_email_verified = serializers.BooleanField()
    has_password = serializers.BooleanField()
    language = serializers.ChoiceField(choices=settings.LANGUAGES)
    time_zone = serializers.CharField()


class PreferencesSerializer(serializers.Serializer):
    language = serializers.ChoiceField(choices=settings.LANGUAGES, required=False)
    time_zone = TimeZoneField(required=False)


class PasswordConfirmationSerializer(serializers.Serializer):
    current_password = PasswordField(
        default="", allow_blank=True, help_text="Ignored if the account has no password."
    )


class PasswordChangeSerializer(PasswordConfirmationSerializer):
    new_password = NewPasswordField()


class VerificationCodeSerializer(PasswordConfirmationSerializer):
    email = EmailAddressField()


class EmailVerificationSerializer(serializers.Serializer):
    email = EmailAddressField()
    code = CodeField()


class DeviceSessionSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    device_name = serializers.CharField()
    created_at = serializers.DateTimeField()
    last_used_at = serializers.DateTimeField()
    is_current = serializers.SerializerMethodField()

    def get_is_current(self, device_session: DeviceSession) -> bool:
        return device_session == self.context["current_session"]
