"""The filters and the paginators that list pages share."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from django import forms
from django.contrib.admin import SimpleListFilter
from django.contrib.admin.options import IncorrectLookupParameters
from django.core.paginator import Page, Paginator
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone
from django.utils.functional import cached_property

from fernwell.core.local_time import convert_to_utc

MAX_COUNTED_ROWS = 10_000


@dataclass(frozen=True)
class Tab:
    label: str
    get_rows: Callable[[], QuerySet]
    empty_message: str


class TabFilter(SimpleListFilter):
    """Selects one of the admin's `tabs`, by default the first."""

    title = "Show"
    parameter_name = "show"
    template = "staff_console/includes/tabs.html"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        self.tabs: dict[str, Tab] = model_admin.tabs
        return [(slug, tab.label) for slug, tab in self.tabs.items()]

    def value(self) -> str:
        slug = super().value()
        return slug if slug in self.tabs else next(iter(self.tabs))

    @property
    def selected_tab(self) -> Tab:
        return self.tabs[self.value()]

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        return queryset & self.selected_tab.get_rows()


class DayFilter(SimpleListFilter):
    """Keeps the rows whose `field_name` falls on one day in the staff member's time zone."""

    title = "Day"
    parameter_name = "day"
    template = "staff_console/includes/day_filter.html"
    field_name: str

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return []

    def has_output(self) -> bool:
        return True

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        if not self.value():
            return queryset
        time_zone = timezone.get_current_timezone_name()
        try:
            day = forms.DateField().clean(self.value())
            start = convert_to_utc(day=day, time_zone=time_zone)
            end = convert_to_utc(day=day + timedelta(days=1), time_zone=time_zone)
        except (forms.ValidationError, OverflowError) as error:
            raise IncorrectLookupParameters from error
        return queryset.filter(**{f"{self.field_name}__gte": start, f"{self.field_name}__lt": end})


class DeferredJoinPaginator(Paginator):
    """Selects a page's ids first, so that joins and subqueries run only for the rows shown."""

    object_list: Any

    def page(self, number: int | str) -> Page:
        page: Any = super().page(number)
        row_ids = list(page.object_list.values_list("pk", flat=True))
        page.object_list = self.object_list.filter(pk__in=row_ids)
        return page


class BoundedPaginator(DeferredJoinPaginator):
    """Stops counting at MAX_COUNTED_ROWS, for a table that grows to millions of rows."""

    @cached_property
    def count(self) -> int:
        return self.object_list.order_by().values("pk")[:MAX_COUNTED_ROWS].count()

    @property
    def is_truncated(self) -> bool:
        return self.count == MAX_COUNTED_ROWS
