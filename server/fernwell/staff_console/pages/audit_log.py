from typing import Any

from django.contrib import admin
from django.db.models import OuterRef, Q, QuerySet, Subquery, TextField
from django.db.models.functions import Coalesce
from django.http import HttpRequest

from fernwell.accounts.models import User
from fernwell.audit.models import AuditEvent
from fernwell.clinicians.models import Clinician, Payer
from fernwell.prescriptions.models import Drug
from fernwell.records.models import EducationMaterial
from fernwell.staff_console.base.admins import ConsoleAdmin
from fernwell.staff_console.base.lists import BoundedPaginator, DayFilter, Tab, TabFilter
from fernwell.staff_console.formats import format_instant
from fernwell.staff_console.pages.audit_labels import describe_action, search_actions
from fernwell.staff_console.selectors import search_patients, search_workforce

IS_READ = Q(action__endswith=".read")
EMPTY_MESSAGE = "Nothing has been recorded yet."


def _select_value(rows: QuerySet, *, id_field: str, value_field: str) -> Subquery:
    """Audit rows hold ids without foreign keys, so names come from subqueries."""
    return Subquery(rows.filter(id=OuterRef(id_field)).order_by().values(value_field))


class EventDayFilter(DayFilter):
    field_name = "created_at"


class AuditEventAdmin(ConsoleAdmin):
    title = "Audit log"
    description = "Who viewed or changed what. Nobody can edit or delete these entries."
    icon = "history"
    tabs = {
        "all": Tab("All", AuditEvent.objects.all, EMPTY_MESSAGE),
        "changes": Tab("Changes", lambda: AuditEvent.objects.exclude(IS_READ), EMPTY_MESSAGE),
        "views": Tab("Views", lambda: AuditEvent.objects.filter(IS_READ), EMPTY_MESSAGE),
    }
    list_display = ["format_time", "format_actor", "format_action", "format_patient"]
    list_display_links = None
    list_filter = [TabFilter, EventDayFilter]
    paginator = BoundedPaginator
    ordering = ["-created_at"]
    search_help_text = "Name, email or what happened"

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        name = Coalesce("profile__legal_name", "clinician__name", "email", output_field=TextField())
        users = User.objects.annotate(name=name)
        targets: list[tuple[QuerySet, str]] = [
            (Clinician.objects.all(), "name"),
            (Payer.objects.all(), "name"),
            (Drug.objects.all(), "name"),
            (EducationMaterial.objects.all(), "title"),
            (User.objects.filter(role=User.Role.STAFF), "email"),
        ]
        target_names = [
            _select_value(rows, id_field="target_id", value_field=field) for rows, field in targets
        ]
        return AuditEvent.objects.annotate(
            actor_name=_select_value(users, id_field="actor_id", value_field="name"),
            actor_role=_select_value(users, id_field="actor_id", value_field="role"),
            patient_name=_select_value(users, id_field="patient_id", value_field="name"),
            target_name=Coalesce(*target_names, output_field=TextField()),
        )

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet, search_term: str
    ) -> tuple[QuerySet, bool]:
        search = search_term.strip()
        if not search:
            return queryset, False
        # With lists PostgreSQL uses both id indexes; with subqueries under OR it scans the table.
        patient_ids = list(search_patients(search=search).values_list("id", flat=True))
        actor_ids = list(search_workforce(search=search).values_list("id", flat=True))
        is_match = (
            Q(patient_id__in=patient_ids)
            | Q(actor_id__in=actor_ids)
            | Q(action__in=search_actions(search))
        )
        return queryset.filter(is_match), False

    @admin.display(description="When")
    def format_time(self, event: AuditEvent) -> str:
        return format_instant(event.created_at)

    @admin.display(description="Who")
    def format_actor(self, event: Any) -> str:
        return f"{event.actor_name} ({event.actor_role})" if event.actor_name else "Fernwell"

    @admin.display(description="What happened")
    def format_action(self, event: Any) -> str:
        label = describe_action(event.action)
        return f"{label}: {event.target_name}" if event.target_name else label

    @admin.display(description="Patient", empty_value="")
    def format_patient(self, event: Any) -> str | None:
        return event.patient_name
