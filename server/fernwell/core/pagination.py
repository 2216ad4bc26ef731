from typing import Any
from urllib.parse import parse_qs, urlsplit

from rest_framework.pagination import CursorPagination
from rest_framework.response import Response


class HistoryPagination(CursorPagination):
    """Pages as {next, results}. `next` is the value of the next request's `cursor` parameter."""

    page_size = 50
    ordering: tuple[str, ...] = ("-created_at", "-id")

    def get_paginated_response(self, data: Any) -> Response:
        next_link = self.get_next_link()
        next_cursor = parse_qs(urlsplit(next_link).query)["cursor"][0] if next_link else None
        return Response({"next": next_cursor, "results": data})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["next", "results"],
            "properties": {"next": {"type": "string", "nullable": True}, "results": schema},
        }
