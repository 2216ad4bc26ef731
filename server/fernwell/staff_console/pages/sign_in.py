"""Sign-in has two steps: a password starts the session, and an authenticator code verifies it."""

import re
import textwrap
from base64 import b32encode
from typing import Any

import django_otp
import segno
from django import forms
from django.conf import settings
from django.contrib.auth.views import LoginView, RedirectURLMixin, redirect_to_login
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect
from django.views.generic import FormView
from django_otp.plugins.otp_totp.models import TOTPDevice

from fernwell.accounts.models import User
from fernwell.audit.services import record_audit_event
from fernwell.staff_console.base.requests import find_staff_user, get_actor
from fernwell.staff_console.fields import AccountEmailField
from fernwell.staff_console.refusals import convert_refusals
from fernwell.staff_console.services.staff_accounts import (
    authenticate_staff,
    get_or_create_authenticator,
    verify_authenticator_code,
)


def is_verified(request: HttpRequest) -> bool:
    """OTPMiddleware sets otp_device for a session that has passed the second factor."""
    return getattr(request.user, "otp_device", None) is not None


def _audit_sign_in(request: HttpRequest) -> None:
    record_audit_event(actor=get_actor(request), action="staff.sign_in", patient_id=None)


class SignInForm(forms.Form):
    email = AccountEmailField(
        widget=forms.EmailInput({"autocomplete": "username", "autofocus": True})
    )
    password = forms.CharField(
        strip=False, widget=forms.PasswordInput({"autocomplete": "current-password"})
    )

    def __init__(self, request: HttpRequest, **kwargs: Any) -> None:
        """LoginView passes request, which this form does not need."""
        super().__init__(**kwargs)

    def clean(self) -> None:
        if not self.errors:
            with convert_refusals():
                self.user = authenticate_staff(**self.cleaned_data)

    def get_user(self) -> User:
        return self.user


class SignInView(LoginView):
    form_class: Any = SignInForm
    template_name = "staff_console/sign_in.html"
    next_page = "admin:index"
    extra_context = {"title": "Sign in"}

    def form_valid(self, form: Any) -> HttpResponse:
        response = super().form_valid(form)
        if settings.STAFF_SECOND_FACTOR_REQUIRED:
            return redirect_to_login(self.get_success_url(), "admin:verify")
        _audit_sign_in(self.request)
        return response


class CodeForm(forms.Form):
    code = forms.CharField(
        label="6-digit code",
        max_length=16,
        widget=forms.TextInput(
            {"autocomplete": "one-time-code", "inputmode": "numeric", "autofocus": True}
        ),
    )

    def __init__(self, authenticator: TOTPDevice, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.authenticator = authenticator

    def clean_code(self) -> str:
        code = re.sub(r"[\s-]", "", self.cleaned_data["code"])
        with convert_refusals():
            verify_authenticator_code(authenticator=self.authenticator, code=code)
        return code


class SecondFactorView(RedirectURLMixin, FormView):
    """Asks for a code. Until the authenticator is confirmed, it also shows the key to enroll."""

    form_class = CodeForm
    template_name = "staff_console/second_factor.html"
    next_page = "admin:index"

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        user = find_staff_user(request)
        if user is None or is_verified(request):
            return redirect("admin:login")
        self.authenticator = get_or_create_authenticator(user=user)
        return super().dispatch(request, *args, **kwargs)

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "authenticator": self.authenticator}

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        if self.authenticator.confirmed:
            return super().get_context_data(title="Enter your code", **kwargs)
        return super().get_context_data(
            title="Set up your authenticator",
            qr_code_url=segno.make(self.authenticator.config_url).svg_data_uri(light="white"),
            setup_key=" ".join(textwrap.wrap(b32encode(self.authenticator.bin_key).decode(), 4)),
            **kwargs,
        )

    def form_valid(self, form: CodeForm) -> HttpResponse:
        self.request.session.cycle_key()
        django_otp.login(self.request, self.authenticator)
        _audit_sign_in(self.request)
        return super().form_valid(form)
