"""Settings shared by every environment. A variable without a default is required."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
import orjson

from config.settings.periodic_tasks import PERIODIC_TASKS

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
PORTAL_URL = env.str("PORTAL_URL", default="")
PRACTICE_PHONE = env.str("PRACTICE_PHONE")
PRACTICE_EMAIL = env.str("PRACTICE_EMAIL")
REFILL_DISPATCH_EMAIL = env.str("REFILL_DISPATCH_EMAIL")
SAFETY_ALERT_EMAIL = env.str("SAFETY_ALERT_EMAIL")
TURN_URLS = env.list("TURN_URLS")
TURN_SECRET = env.str("TURN_SECRET")

INSTALLED_APPS = [
    "fernwell.core",
    "fernwell.accounts",
    "fernwell.audit",
    "fernwell.notifications",
    "fernwell.clinicians",
    "fernwell.patients",
    "fernwell.scheduling",
    "fernwell.calls",
    "fernwell.records",
    "fernwell.prescriptions",
    "fernwell.check_ins",
    "fernwell.messaging",
    "fernwell.dashboard",
    "fernwell.account_data",
    "fernwell.staff_console",
    # Without autodiscovery, which would add pages for groups and authenticator secrets.
    "django.contrib.admin.apps.SimpleAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "django_otp",
    "django_otp.plugins.otp_totp",
    "rest_framework",
    "drf_spectacular",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "fernwell.core.middleware.forbid_caching",
    "fernwell.staff_console.middleware.render_console_errors",
    "fernwell.core.middleware.limit_body_size",
    # These serve the staff console. They are lazy, so an API request gets no query or cookie.
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django_otp.middleware.OTPMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

ROOT_URLCONF = "config.urls"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

DATABASES = {"default": env.db_url("DATABASE_URL")}
# A pool inherited by a forked Celery worker times out, so workers set the size to 0.
if database_pool_size := env.int("DATABASE_POOL_SIZE", default=10):
    DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
    DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
        "min_size": 1,
        "max_size": database_pool_size,
        "timeout": 10,
        # Bounds the backoff between attempts, which can otherwise outlast an outage by minutes.
        "reconnect_timeout": 5,
    }
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL = env.str("REDIS_URL")
REDIS_PREFIX = env.str("REDIS_PREFIX", default="fernwell")

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1}],
            "prefix": f"{REDIS_PREFIX}:channels",
        },
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_PREFIX}:celery:",
    "max_retries": 0,
    "socket_connect_timeout": 1,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# A periodic sweep picks up a job that could not be queued, so a request never waits for Redis.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval}
    for task_name, interval in PERIODIC_TASKS.items()
}

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
}

# Only the staff console uses cookies.
STAFF_SECOND_FACTOR_REQUIRED = True
OTP_TOTP_ISSUER = "Fernwell"
# An idle timeout: every console request renews the session.
SESSION_COOKIE_AGE = 30 * 60
SESSION_EXPIRE_AT_BROWSER_CLOSE = True
SESSION_COOKIE_PATH = CSRF_COOKIE_PATH = "/staff/"
# A confirmation can name a patient, so it is never stored in a cookie.
MESSAGE_STORAGE = "django.contrib.messages.storage.session.SessionStorage"

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "fernwell.accounts.authentication.DeviceSessionAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["fernwell.core.renderers.CamelCaseRenderer"],
    "DEFAULT_PARSER_CLASSES": ["djangorestframework_camel_case.parser.CamelCaseJSONParser"],
    "DEFAULT_SCHEMA_CLASS": "fernwell.core.schema.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "fernwell.core.exception_handler.handle_exception",
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "fernwell.core.negotiation.AcceptIgnoringNegotiation",
    # The errors of a list field are keyed by index.
    "ORJSON_RENDERER_OPTIONS": (orjson.OPT_NON_STR_KEYS, orjson.OPT_UTC_Z),
    "NUM_PROXIES": 0,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}
JSON_CAMEL_CASE = {
    "JSON_UNDERSCOREIZE": {"no_underscore_before_number": True, "ignore_fields": ("answers",)},
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Fernwell API",
    "VERSION": "0.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "CAMELIZE_NAMES": True,
    # Without the default enum hook, enums stay inline and equal field names cannot collide.
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields"
    ],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default=f"Fernwell <{PRACTICE_EMAIL}>")

MEDIA_ROOT = env.str("MEDIA_ROOT", default="")
STATIC_URL = "/static/"
STATIC_ROOT = BASE_DIR / "collected-static"
STATICFILES_DIRS = [("fonts", BASE_DIR / "fernwell" / "core" / "pdf" / "fonts")]

LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("es", "Español")]
TIME_ZONE = "UTC"

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "fernwell.core.logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"level": "ERROR"},
        "fernwell": {"level": "INFO"},
        # pypdf quotes the bytes of a malformed upload.
        "pypdf": {"level": "CRITICAL"},
    },
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
