"""Converts every failure to the API's error body: {code, detail, fields?}."""

from typing import Any

from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from fernwell.core.errors import DomainError, RateLimitedError


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, DomainError):
        return _build_domain_error_response(error)
    if isinstance(error, Http404):
        error = exceptions.NotFound()

    response = exception_handler(error, context)
    if response is None or not isinstance(error, exceptions.APIException):
        return response

    if isinstance(error, exceptions.ValidationError):
        codes = error.get_codes()
        response.data = {
            "code": "invalid_input",
            "detail": "One or more fields are invalid.",
            "fields": codes if isinstance(codes, dict) else {"non_field_errors": codes},
        }
    else:
        response.data = {"code": error.default_code, "detail": str(error.default_detail)}
    return response


def _build_domain_error_response(error: DomainError) -> Response:
    response = Response({"code": error.code, "detail": str(error)}, status=error.status_code)
    if isinstance(error, RateLimitedError):
        response["Retry-After"] = str(error.retry_after_seconds)
    return response


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "detail": "No route matches the path."}, status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "detail": "Internal server error."}, status=500)
