from typing import Any

from django import forms
from django.contrib.auth.views import PasswordChangeView
from django.contrib.messages.views import SuccessMessageMixin
from django.http import HttpResponse
from django.urls import reverse_lazy
from django.views.generic import FormView

from fernwell.accounts.services.users import update_user
from fernwell.staff_console.base.requests import get_actor
from fernwell.staff_console.base.views import ConsolePageMixin
from fernwell.staff_console.fields import US_TIME_ZONES


class PasswordView(ConsolePageMixin, SuccessMessageMixin, PasswordChangeView):
    template_name = "staff_console/form_page.html"
    extra_context = {"title": "Change password", "submit_label": "Save password"}
    success_url = reverse_lazy("admin:index")
    success_message = "Password changed."


class TimeZoneForm(forms.Form):
    time_zone = forms.ChoiceField(label="Show times in", choices=US_TIME_ZONES)


class TimeZoneView(ConsolePageMixin, SuccessMessageMixin, FormView):
    form_class = TimeZoneForm
    template_name = "staff_console/form_page.html"
    extra_context = {"title": "Time zone", "submit_label": "Save"}
    success_url = reverse_lazy("admin:index")
    success_message = "Time zone saved."

    def get_initial(self) -> dict[str, Any]:
        return {"time_zone": get_actor(self.request).time_zone}

    def form_valid(self, form: TimeZoneForm) -> HttpResponse:
        update_user(user=get_actor(self.request), **form.cleaned_data)
        return super().form_valid(form)
