"""Loads the production settings in a new process. No test connects to a server."""

import os
import secrets
import subprocess
import sys
from unittest.mock import patch

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from config.settings.validation import validate_environment

ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings.production",
    "SECRET_KEY": secrets.token_hex(32),
    "PUBLIC_URL": "https://api.fernwell.example",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://redis.invalid",
    "EMAIL_URL": "smtp+tls://mail.invalid",
    "TURN_URLS": "turn:turn.invalid",
    "TURN_SECRET": secrets.token_hex(32),
    "MEDIA_ROOT": "/var/lib/fernwell/media",
    "PRACTICE_PHONE": "+15185550142",
    "PRACTICE_EMAIL": "care@fernwell.example",
    "REFILL_DISPATCH_EMAIL": "orders@fernwell.example",
    "SAFETY_ALERT_EMAIL": "safety@fernwell.example",
}


def run_python(*arguments, **overrides):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=ENVIRONMENT | overrides,
        capture_output=True,
        text=True,
    )


def test_deployment_check_finds_no_issue():
    result = run_python("manage.py", "check", "--deploy")

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("TURN_SECRET", ""),
        ("TURN_URLS", "turn:turn.invalid, turns:turn.invalid"),
        ("SAFETY_ALERT_EMAIL", " "),
        ("SAFETY_ALERT_EMAIL", "first@fernwell.example,second@fernwell.example"),
        ("PRACTICE_PHONE", "555-0142"),
        ("PUBLIC_URL", "http://api.fernwell.example"),
        ("PUBLIC_URL", "https://fernwell.example/api"),
        ("EMAIL_URL", "consolemail://"),
        ("EMAIL_URL", "smtp://mail.invalid"),
    ],
)
def test_malformed_variable_is_refused_by_name(name, value):
    with (
        patch.dict(os.environ, ENVIRONMENT | {name: value}),
        pytest.raises(ImproperlyConfigured, match=name),
    ):
        validate_environment()


@pytest.mark.parametrize("name", ["EMAIL_URL", "MEDIA_ROOT"])
def test_empty_variable_prevents_startup(name):
    result = run_python("-m", "config.settings.production", **{name: ""})

    assert f"Set the {name} environment variable." in result.stderr


def test_bucket_without_its_other_settings_is_refused():
    result = run_python("-m", "config.settings.production", S3_BUCKET="records")

    assert "Set the S3_ENDPOINT_URL environment variable." in result.stderr
