from collections.abc import Callable

from django.http import HttpRequest, HttpResponse, JsonResponse

from fernwell.core.errors import BodyTooLargeError, UploadTooLargeError
from fernwell.core.size_limits import MAX_JSON_BYTES, MAX_MULTIPART_BYTES

RequestHandler = Callable[[HttpRequest], HttpResponse]


def forbid_caching(get_response: RequestHandler) -> RequestHandler:
    """React Native keeps a plaintext HTTP disk cache, which must never hold health data."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response.headers.setdefault("Cache-Control", "no-store")
        return response

    return handle_request


def limit_body_size(get_response: RequestHandler) -> RequestHandler:
    """Refuse an oversized request by its Content-Length, before the body is parsed."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        is_upload = request.content_type == "multipart/form-data"
        max_bytes = MAX_MULTIPART_BYTES if is_upload else MAX_JSON_BYTES
        content_length = str(request.META.get("CONTENT_LENGTH", ""))
        if not content_length.isdecimal() or int(content_length) <= max_bytes:
            return get_response(request)

        error_class = UploadTooLargeError if is_upload else BodyTooLargeError
        detail = f"Content-Length {content_length} exceeds the limit of {max_bytes} bytes."
        return JsonResponse(
            {"code": error_class.code, "detail": detail}, status=error_class.status_code
        )

    return handle_request
