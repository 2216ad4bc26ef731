from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.settings import api_settings
from djangorestframework_camel_case.util import camelize
from drf_orjson_renderer.renderers import ORJSONRenderer

IGNORED_FIELDS = api_settings.JSON_UNDERSCOREIZE["ignore_fields"]


class CamelCaseRenderer(ORJSONRenderer):
    """Converts each distinct key once, where the library's renderer converts it in every row."""

    def render(
        self, data: Any, media_type: str | None = None, renderer_context: Any = None
    ) -> bytes:
        return super().render(_camelize_keys(data), media_type, renderer_context)


def _camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {
            _camelize_key(key): value if key in IGNORED_FIELDS else _camelize_keys(value)
            for key, value in data.items()
        }
    if isinstance(data, (list, tuple)):
        return [_camelize_keys(item) for item in data]
    return data


# Bounded, because a validation error can repeat a key from the request.
@lru_cache(maxsize=1024)
def _camelize_key(key: str | int) -> str | int:
    (camel_case_key,) = camelize({key: None})
    return camel_case_key
