from typing import Any, ClassVar

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.urls import URLPattern

from fernwell.staff_console.base.drafts import has_draft, restore_draft
from fernwell.staff_console.base.lists import DeferredJoinPaginator, Tab, TabFilter
from fernwell.staff_console.base.requests import get_actor
from fernwell.staff_console.formats import build_url_name
from fernwell.staff_console.services.catalog import delete_catalog_entry, save_catalog_entry


class ConsoleAdmin(admin.ModelAdmin):
    """A read-only list. Of the admin's add, change and delete views, only `write_views` exist."""

    title: str
    description: str
    icon: str
    empty_message = ""
    add_label = ""
    tabs: dict[str, Tab] = {}
    write_views: tuple[str, ...] = ()
    related_fields: tuple[str, ...] = ()

    actions = None
    list_filter: ClassVar[list[Any]] = [TabFilter]
    list_per_page = 50
    paginator = DeferredJoinPaginator
    show_facets = admin.ShowFacets.NEVER
    show_full_result_count = False
    sortable_by = ()

    def get_urls(self) -> list[URLPattern]:
        names = {build_url_name(self.model, view) for view in ("changelist", *self.write_views)}
        return [pattern for pattern in super().get_urls() if pattern.name in names]

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        queryset = super().get_queryset(request)
        return queryset.select_related(*self.related_fields) if self.related_fields else queryset

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        return super().changelist_view(request, {"title": self.title})

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        if has_draft(request):
            restore_draft(request, context["adminform"].form)
        return super().render_change_form(request, context, *args, **kwargs)

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        """By default a query string can filter on any column, which would reveal its content."""
        return lookup in {list_filter.parameter_name for list_filter in self.list_filter}

    def has_view_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return True

    def has_add_permission(self, request: HttpRequest) -> bool:
        return "add" in self.write_views

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return "change" in self.write_views

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return "delete" in self.write_views


class CatalogAdmin(ConsoleAdmin):
    """A list that belongs to the practice and not to a patient, which staff edit directly."""

    write_views: tuple[str, ...] = ("add", "change", "delete")

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        save_catalog_entry(entry=obj, actor=get_actor(request))

    def delete_model(self, request: HttpRequest, obj: Any) -> None:
        delete_catalog_entry(entry=obj, actor=get_actor(request))


class UniqueNameForm(forms.ModelForm):
    """Rejects a name that differs from another entry's only in case or spacing."""

    def clean_name(self) -> str:
        name = " ".join(self.cleaned_data["name"].split())
        other_entries = type(self.instance).objects.exclude(id=self.instance.id)
        if other_entries.filter(name__iexact=name).exists():
            raise forms.ValidationError(f"{name} is already on the list.")
        return name
