"""Settings for a server behind a TLS-terminating proxy. See docs/deployment.md."""

from urllib.parse import urlsplit

from config.settings.validation import require_variable, validate_environment

# Before base parses the variables, because its errors do not name them.
validate_environment()

from config.settings.base import *  # noqa: E402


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
