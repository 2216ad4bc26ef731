from django.http import HttpRequest, HttpResponse, JsonResponse
from django.template.loader import render_to_string
from django.urls import reverse

from fernwell.core.middleware import RequestHandler

TEMPLATE_BY_STATUS = {
    413: "staff_console/upload_too_large.html",
    500: "staff_console/server_error.html",
}


def render_console_errors(get_response: RequestHandler) -> RequestHandler:
    """Replace the API's JSON error body with a page, for a request to the console."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        if (
            response.status_code in TEMPLATE_BY_STATUS
            and isinstance(response, JsonResponse)
            and request.path.startswith(reverse("admin:index"))
        ):
            # Rendered without request, whose session is unreadable during a database outage.
            response.content = render_to_string(TEMPLATE_BY_STATUS[response.status_code])
            response["Content-Type"] = "text/html; charset=utf-8"
        return response

    return handle_request
