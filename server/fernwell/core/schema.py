from typing import Any

from drf_spectacular.openapi import AutoSchema

from fernwell.core.serializers import ErrorSerializer


class ErrorAwareSchema(AutoSchema):
    """Declares the error body for every status that an operation does not list itself."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_component = self.resolve_serializer(ErrorSerializer, "response")
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": error_component.ref}},
            }
        return operation
