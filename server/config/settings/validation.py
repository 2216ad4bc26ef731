"""Checks the production environment at startup, where an error can name its variable."""

import os
import re

from django.core.exceptions import ImproperlyConfigured

EMAIL_ADDRESS_FORMAT = (r"[^@\s,;<>]+@[\w.-]+", "one email address")
TURN_URL_PATTERN = r"(stun|turn)s?:[^/\s,]+"

# The pattern that each required variable must match, and the pattern's description.
REQUIRED_FORMATS = {
    "SECRET_KEY": (r".{50,}", "at least 50 characters long"),
    "PUBLIC_URL": (r"https://[\w.-]+(:\d+)?/?", "https://HOST, without a path"),
    "DATABASE_URL": (r"postgres(ql)?://.+", "a postgres:// URL"),
    "REDIS_URL": (r"rediss?://.+", "a redis:// or rediss:// URL"),
    # Emails hold sign-in codes and prescriptions, so none is logged or leaves the host in clear.
    "EMAIL_URL": (
        r"smtp\+(tls|ssl)://.+|smtp://(localhost|127\.0\.0\.1)(:\d+)?",
        "an smtp+tls:// or smtp+ssl:// URL, or smtp://localhost",
    ),
    "PRACTICE_PHONE": (r"\+[1-9]\d{7,14}", "an E.164 number, like +15185550142"),
    "PRACTICE_EMAIL": EMAIL_ADDRESS_FORMAT,
    "REFILL_DISPATCH_EMAIL": EMAIL_ADDRESS_FORMAT,
    "SAFETY_ALERT_EMAIL": EMAIL_ADDRESS_FORMAT,
    "TURN_URLS": (
        rf"{TURN_URL_PATTERN}(,{TURN_URL_PATTERN})*",
        "like turn:HOST:3478,turns:HOST:5349, without spaces",
    ),
    "TURN_SECRET": (r".{32,}", "at least 32 characters long"),
}


def require_variable(name: str) -> str:
    """Unlike env.str, this also refuses a variable that is set to an empty string."""
    if value := os.environ.get(name, "").strip():
        return value
    raise ImproperlyConfigured(f"Set the {name} environment variable.")


def validate_environment() -> None:
    for name, (pattern, description) in REQUIRED_FORMATS.items():
        require_variable(name)
        if not re.fullmatch(pattern, os.environ[name]):
            raise ImproperlyConfigured(f"{name} must be {description}.")
