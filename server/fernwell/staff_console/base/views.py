from typing import Any

from django.http import HttpRequest
from django.views.generic.base import ContextMixin

from fernwell.staff_console.base.drafts import has_draft, restore_draft


class ConsolePageMixin(ContextMixin):
    """Gives a class-based view the console's sidebar and drafts. Pass `site` to as_view."""

    site: Any = None
    request: HttpRequest

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        context = super().get_context_data(**kwargs)
        if "form" in context and has_draft(self.request):
            restore_draft(self.request, context["form"])
        return {**self.site.each_context(self.request), **context}
