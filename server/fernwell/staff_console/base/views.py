from typing import Any

from django.http import HttpRequest
from django.views.generic.base import ContextMixin


class ConsolePageMixin(ContextMixin):
    """Gives a class-based view the console's sidebar. Pass `site` to as_view."""

    site: Any = None
    request: HttpRequest

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return {**self.site.each_context(self.request), **super().get_context_data(**kwargs)}
