from typing import Any

from django.contrib import admin
from django.db.models import Count, Q, QuerySet
from django.db.models.functions import Lower
from django.http import HttpRequest

from fernwell.clinicians.models import Payer
from fernwell.patients.models import Insurance
from fernwell.staff_console.base.admins import CatalogAdmin, UniqueNameForm


class PayerForm(UniqueNameForm):
    class Meta:
        model = Payer
        fields = ["name"]
        help_texts = {"name": "As it’s printed on the insurance card."}


class PayerAdmin(CatalogAdmin):
    title = "Payers"
    description = "The insurance companies that patients choose from in the app."
    icon = "building"
    add_label = "Add payer"
    empty_message = "Add the insurance companies that your practice works with."
    form = PayerForm
    list_display = ["name", "get_clinician_count"]
    ordering = [Lower("name")]
    search_fields = ["name"]
    search_help_text = "Name"

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        clinician_count = Count("clinicians", filter=Q(clinicians__user__is_active=True))
        return super().get_queryset(request).annotate(clinician_count=clinician_count)

    def has_delete_permission(self, request: HttpRequest, obj: Payer | None = None) -> bool:
        if obj is None:
            return False
        return not obj.clinicians.exists() and not Insurance.objects.filter(payer=obj).exists()

    @admin.display(description="Clinicians in network")
    def get_clinician_count(self, payer: Any) -> int:
        return payer.clinician_count
