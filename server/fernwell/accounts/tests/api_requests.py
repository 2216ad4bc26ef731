"""Shortcuts for the public authentication routes."""

import re

from django.contrib.auth.hashers import make_password
from django.core import mail
from rest_framework.test import APIClient

from fernwell.accounts.tests.factories import UserFactory

EMAIL = "maya@example.com"
PASSWORD = "quiet-harbor-42"
NEW_PASSWORD = "amber-meadow-17"


def create_user_with_password(**attributes):
    return UserFactory(email=EMAIL, password=make_password(PASSWORD), **attributes)


def sign_up(**values):
    return APIClient().post("/auth/signup", {"email": EMAIL, "password": PASSWORD, **values})


def sign_in(**values):
    return APIClient().post("/auth/login", {"email": EMAIL, "password": PASSWORD, **values})


def request_code(**values):
    return APIClient().post("/auth/code/request", {"email": EMAIL, **values})


def read_last_code():
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def obtain_code(**values):
    request_code(**values)
    return read_last_code()


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def verify_code(code, **values):
    return APIClient().post("/auth/code/verify", {"email": EMAIL, "code": code, **values})


def reset_password(code, **values):
    body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD, **values}
    return APIClient().post("/auth/password/reset", body)


def refresh_tokens(refresh_token):
    return APIClient().post("/auth/refresh", {"refresh": refresh_token})


def create_session_client(session):
    return APIClient(headers={"Authorization": f"Bearer {session['access']}"})
