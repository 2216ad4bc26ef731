from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation
from django.views.decorators.http import require_safe

from fernwell.notifications.kinds import TargetType


@require_safe
def render_link_page(request: HttpRequest, target_type: str, target_id: UUID) -> HttpResponse:
    """Forward to fernwell://, which mail clients do not make clickable. It reads no data."""
    if target_type not in TargetType.values:
        raise Http404
    app_url = f"fernwell://{target_type}/{target_id}"
    with translation.override(translation.get_language_from_request(request)):
        return render(request, "notifications/link_page.html", {"app_url": app_url})
