from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from typing import Any

from django.db.models import Count, Model, QuerySet, Window
from django.http import HttpRequest, HttpResponse
from django.views.generic import TemplateView

from fernwell.accounts.models import User
from fernwell.audit.services import record_audit_event
from fernwell.dashboard.staff.selectors import WaitingWork, get_setup_progress, get_waiting_work
from fernwell.staff_console.base.requests import get_actor
from fernwell.staff_console.base.views import ConsolePageMixin
from fernwell.staff_console.formats import Tone, build_list_url, format_assigned_clinician
from fernwell.staff_console.pages.patients import describe_mismatch

PREVIEW_ROW_COUNT = 4


@dataclass(frozen=True)
class WorkItem:
    record: Model
    patient: User
    detail: str
    waiting_since: datetime | None = None


@dataclass(kw_only=True)
class Queue:
    title: str
    icon: str
    tone: Tone
    tab_slug: str
    rows: QuerySet
    build_item: Callable[[Any], WorkItem]

    @cached_property
    def preview_rows(self) -> list[Any]:
        """The window counts the whole queue, which saves a second scan."""
        return list(self.rows.annotate(queue_size=Window(Count("*")))[:PREVIEW_ROW_COUNT])

    @property
    def row_count(self) -> int:
        return self.preview_rows[0].queue_size if self.preview_rows else 0

    @property
    def preview_items(self) -> list[WorkItem]:
        return [self.build_item(row) for row in self.preview_rows]

    @property
    def list_url(self) -> str:
        return build_list_url(self.rows.model, show=self.tab_slug)


def _build_clinician_item(record: Any, waiting_since: datetime) -> WorkItem:
    return WorkItem(
        record, record.patient, format_assigned_clinician(record.patient), waiting_since
    )


def _build_queues(work: WaitingWork) -> list[Queue]:
    return [
        Queue(
            title="Safety alerts",
            icon="alert",
            tone="danger",
            tab_slug="open",
            rows=work.safety_alerts,
            build_item=lambda alert: _build_clinician_item(alert, alert.created_at),
        ),
        Queue(
            title="Messages to answer",
            icon="message",
            tone="info",
            tab_slug="unanswered",
            rows=work.threads,
            build_item=lambda thread: _build_clinician_item(thread, thread.awaiting_reply_since),
        ),
        Queue(
            title="Insurance to verify",
            icon="card",
            tone="info",
            tab_slug="pending",
            rows=work.insurance,
            build_item=lambda row: WorkItem(row, row.patient, row.payer_name, row.updated_at),
        ),
        Queue(
            title="Stuck refill orders",
            icon="send",
            tone="warning",
            tab_slug="stuck",
            rows=work.stuck_orders,
            build_item=lambda row: WorkItem(row, row.patient, row.pharmacy_name, row.decided_at),
        ),
        Queue(
            title="Refill requests over two days old",
            icon="clock",
            tone="warning",
            tab_slug="overdue",
            rows=work.overdue_refills,
            build_item=lambda refill: _build_clinician_item(refill, refill.created_at),
        ),
        Queue(
            title="Visits that weren’t held",
            icon="calendar",
            tone="warning",
            tab_slug="not-held",
            rows=work.unheld_visits,
            build_item=lambda row: WorkItem(row, row.patient, str(row.clinician), row.start),
        ),
        Queue(
            title="Payer or state no longer fits",
            icon="people",
            tone="warning",
            tab_slug="mismatched",
            rows=work.mismatched_profiles,
            build_item=lambda profile: WorkItem(profile, profile.user, describe_mismatch(profile)),
        ),
    ]


class StartView(ConsolePageMixin, TemplateView):
    template_name = "staff_console/start.html"

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        record_audit_event(actor=get_actor(request), action="patient_list.read", patient_id=None)
        queues = _build_queues(get_waiting_work())
        return super().get(
            request,
            title="Work waiting",
            waiting_queues=[queue for queue in queues if queue.row_count],
            empty_queues=[queue for queue in queues if not queue.row_count],
            total_count=sum(queue.row_count for queue in queues),
            setup=get_setup_progress(),
        )
