from typing import Any

from django import forms
from django.http import HttpResponse, QueryDict

from fernwell.accounts.models import User


class ActionForm(forms.Form):
    """A staff action on a record, shown as a card on the record's page.

    A hidden field is always rendered with its initial value, so it describes the record as shown.
    """

    slug: str
    title: str
    description: str
    submit_label: str
    is_primary = False
    is_destructive = False
    card_template = "staff_console/includes/action.html"

    def __init__(self, data: QueryDict | None = None, *, record: Any, query: QueryDict) -> None:
        self.record = record
        self.query = query
        super().__init__(data, initial=self.get_initial(), auto_id=f"{self.slug}-%s")

    def get_initial(self) -> dict[str, Any]:
        return {}

    def is_available(self) -> bool:
        """Whether the page offers the action. The service decides whether it is allowed."""
        return True

    def perform_action(self, *, actor: User) -> str | HttpResponse:
        """Call the service and return a success message or a download, or raise DomainError."""
        raise NotImplementedError
