"""The payloads that a socket may send. Undeclared keys are not relayed."""

from typing import Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework import serializers

MAX_SDP_LENGTH = 32_000


class AuthenticationSerializer(serializers.Serializer):
    token = serializers.CharField(max_length=2_000)


class JoinSerializer(serializers.Serializer):
    call_id = serializers.UUIDField()
    connection_id = serializers.CharField(max_length=64, allow_null=True, default=None)


class DescriptionSerializer(serializers.Serializer):
    connection_id = serializers.CharField(max_length=64)
    # An SDP parser requires the final line break.
    sdp = serializers.CharField(max_length=MAX_SDP_LENGTH, trim_whitespace=False)


class CandidateSerializer(serializers.Serializer):
    connection_id = serializers.CharField(max_length=64)
    candidate = serializers.CharField(max_length=1_000)
    sdp_mid = serializers.CharField(max_length=32)


class MediaStateSerializer(serializers.Serializer):
    is_microphone_on = serializers.BooleanField()
    is_camera_on = serializers.BooleanField()
    is_audio_only = serializers.BooleanField()


RELAYED_EVENT_SERIALIZERS: dict[str, type[serializers.Serializer]] = {
    "offer": DescriptionSerializer,
    "answer": DescriptionSerializer,
    "ice": CandidateSerializer,
    "media": MediaStateSerializer,
}


def parse_payload(
    serializer_class: type[serializers.Serializer], payload: Any
) -> dict[str, Any] | None:
    """Return payload with snake_case keys, or None if serializer_class rejects it."""
    serializer = serializer_class(data=underscoreize(payload))
    return dict(serializer.validated_data) if serializer.is_valid() else None
