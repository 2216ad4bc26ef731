from functools import wraps
from typing import Any

from django.conf import settings
from django.contrib import admin
from django.contrib.auth.views import LogoutView
from django.core.exceptions import PermissionDenied
from django.db.models import Model
from django.http import Http404, HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from django.urls import path
from django.utils import timezone
from django.views.generic import TemplateView

from fernwell.staff_console.base.admins import ConsoleAdmin
from fernwell.staff_console.base.drafts import save_draft
from fernwell.staff_console.base.requests import find_staff_user, get_actor
from fernwell.staff_console.fields import format_time_zone
from fernwell.staff_console.formats import build_list_url
from fernwell.staff_console.pages.account import PasswordView, TimeZoneView
from fernwell.staff_console.pages.sign_in import SecondFactorView, SignInView, is_verified
from fernwell.staff_console.pages.start import StartView

Sections = dict[str, dict[type[Model], type[ConsoleAdmin]]]

UNUSED_URL_NAMES = {"app_list", "autocomplete", "jsi18n", "password_change_done", "view_on_site"}


class StaffSite(admin.AdminSite):
    site_title = "Fernwell staff console"

    def __init__(self, sections: Sections) -> None:
        """Register the admins of sections, whose keys are the sidebar's headings."""
        super().__init__()
        self.sections = sections
        for admins in sections.values():
            for model, admin_class in admins.items():
                self.register(model, admin_class)

    def has_permission(self, request: HttpRequest) -> bool:
        if find_staff_user(request) is None:
            return False
        return is_verified(request) or not settings.STAFF_SECOND_FACTOR_REQUIRED

    def admin_view(self, view: Any, cacheable: bool = False) -> Any:
        """Also renew the idle timeout, use the staff member's time zone and save a draft."""

        @wraps(view)
        def render_view(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
            request.session.modified = True
            with timezone.override(get_actor(request).time_zone):
                try:
                    response = view(request, *args, **kwargs)
                except Http404:
                    response = self.render_unavailable(request, status=404)
                except PermissionDenied:
                    response = self.render_unavailable(request, status=403)
                return response.render() if isinstance(response, TemplateResponse) else response

        protected_view = super().admin_view(render_view)

        @wraps(protected_view)
        def handle_request(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
            if request.method == "POST" and not self.has_permission(request):
                save_draft(request)
            return protected_view(request, *args, **kwargs)

        return handle_request

    def get_urls(self) -> list[Any]:
        admin_urls = super().get_urls()
        too_large_view = TemplateView.as_view(template_name="staff_console/upload_too_large.html")
        return [
            path("verify/", SecondFactorView.as_view(), name="verify"),
            path("time-zone/", self.admin_view(TimeZoneView.as_view(site=self)), name="time_zone"),
            # The reverse proxy redirects here when it refuses an upload itself.
            path("upload-too-large/", self.admin_view(too_large_view)),
            *(url for url in admin_urls if getattr(url, "name", None) not in UNUSED_URL_NAMES),
        ]

    def get_app_list(self, request: HttpRequest, app_label: str | None = None) -> list[Any]:
        """The sidebar is grouped by `sections`, and not by Django app."""
        return []

    def each_context(self, request: HttpRequest) -> dict[str, Any]:
        navigation = {
            heading: [
                {"title": admin_class.title, "icon": admin_class.icon, "url": build_list_url(model)}
                for model, admin_class in admins.items()
            ]
            for heading, admins in self.sections.items()
        }
        links = [link for section in navigation.values() for link in section]
        current_link = next((link for link in links if request.path.startswith(link["url"])), None)
        return {
            **super().each_context(request),
            "navigation": navigation,
            "current_link": current_link,
            "time_zone_label": format_time_zone(timezone.get_current_timezone_name()),
        }

    def index(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return StartView.as_view(site=self)(request)

    def login(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return SignInView.as_view(redirect_authenticated_user=self.has_permission(request))(request)

    def logout(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return LogoutView.as_view(next_page="admin:login")(request)

    def password_change(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return PasswordView.as_view(site=self)(request)

    def render_unavailable(self, request: HttpRequest, *, status: int) -> TemplateResponse:
        context = {**self.each_context(request), "title": "This page isn’t available"}
        return TemplateResponse(request, "staff_console/unavailable.html", context, status=status)
