"""Settings for a server behind a TLS-terminating proxy. See docs/deployment.md."""

from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *

MIN_SECRET_LENGTHS = {"SECRET_KEY": 50, "TURN_SECRET": 32}
REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "PRACTICE_EMAIL",
    "PRACTICE_PHONE",
    "REDIS_URL",
    "REFILL_DISPATCH_EMAIL",
    "SAFETY_ALERT_EMAIL",
    "TURN_URLS",
]


def require_variable(name: str) -> str:
    """Unlike env.str, this also refuses a variable that is set to an empty string."""
    if value := env.str(name, default="").strip():
        return value
    raise ImproperlyConfigured(f"Set the {name} environment variable.")


def validate_environment() -> None:
    for name in REQUIRED_VARIABLES:
        require_variable(name)
    for name, min_length in MIN_SECRET_LENGTHS.items():
        if len(require_variable(name)) < min_length:
            raise ImproperlyConfigured(f"{name} must have at least {min_length} characters.")
    if urlsplit(PUBLIC_URL).scheme != "https":
        raise ImproperlyConfigured(f"PUBLIC_URL must start with https://, got {PUBLIC_URL!r}.")
    # The other backends write sign-in codes and prescriptions to a log, or discard them.
    if not require_variable("EMAIL_URL").startswith("smtp"):
        raise ImproperlyConfigured("EMAIL_URL must name an SMTP server.")


def build_file_storage() -> dict[str, Any]:
    if bucket_name := env.str("S3_BUCKET", default=""):
        return {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": bucket_name,
                "endpoint_url": require_variable("S3_ENDPOINT_URL"),
                "region_name": require_variable("S3_REGION"),
                "access_key": require_variable("S3_ACCESS_KEY_ID"),
                "secret_key": require_variable("S3_SECRET_ACCESS_KEY"),
                "file_overwrite": False,
            },
        }
    return {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {
            "location": require_variable("MEDIA_ROOT"),
            "file_permissions_mode": 0o600,
            "directory_permissions_mode": 0o700,
        },
    }


validate_environment()

ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
REST_FRAMEWORK["NUM_PROXIES"] = env.int("PROXY_COUNT", default=1)

SECURE_SSL_REDIRECT = True
# A health probe reaches a process directly, without TLS or the public host name.
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

STATIC_ROOT = Path(env.str("STATIC_ROOT", default=str(STATIC_ROOT)))
STORAGES = {
    "default": build_file_storage(),
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

# Replaces uvicorn's own handlers, which print query strings and exception messages.
LOGGING["loggers"]["uvicorn"] = {"level": "WARNING", "propagate": True}
