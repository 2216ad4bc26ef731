from functools import cache
from typing import Any

from rest_framework import serializers


class ErrorSerializer(serializers.Serializer):
    code = serializers.CharField(help_text="Stable identifier that the app translates.")
    detail = serializers.CharField(help_text="Explanation for developers.")
    fields = serializers.DictField(  # type: ignore[assignment]
        required=False, help_text="For invalid_input: the error codes of each invalid field."
    )


class HealthSerializer(serializers.Serializer):
    database = serializers.BooleanField()
    redis = serializers.BooleanField()


class PracticeSerializer(serializers.Serializer):
    phone = serializers.CharField()
    email = serializers.EmailField()
    portal_url = serializers.CharField(allow_null=True)


def validate_input(
    serializer_class: type[serializers.Serializer], data: Any, *, is_partial: bool = False
) -> dict[str, Any]:
    """Return the validated data, or raise ValidationError."""
    serializer = serializer_class(data=data, partial=is_partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def serialize_output(serializer_class: type[serializers.Serializer], instance: Any) -> Any:
    """Equal to serializer_class(instance).data, but builds the fields once per process.

    Use it for a deeply nested serializer that reads no context.
    """
    return _get_shared_serializer(serializer_class).to_representation(instance)


@cache
def _get_shared_serializer(
    serializer_class: type[serializers.Serializer],
) -> serializers.Serializer:
    return serializer_class()
