import os
import warnings
from pathlib import Path

import environ

environ.Env.read_env(Path(__file__).with_name("development.env"))
os.environ.setdefault("MEDIA_ROOT", str(Path(__file__).resolve().parents[3] / ".local" / "media"))

from config.settings.base import *  # noqa: E402

DEBUG = True
ALLOWED_HOSTS = ["127.0.0.1", "localhost", "10.0.2.2", env.str("DEV_HOST", default="127.0.0.1")]

STAFF_SECOND_FACTOR_REQUIRED = False

# Serve static files from the source tree, also in tests, where DEBUG is off.
WHITENOISE_AUTOREFRESH = WHITENOISE_USE_FINDERS = True

# Only in development does uvicorn serve files, which it buffers with a warning each time.
warnings.filterwarnings("ignore", message="StreamingHttpResponse must consume synchronous")

# The browser preview is the only cross-origin client.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGINS = env.list(
    "PREVIEW_ORIGINS", default=["http://127.0.0.1:8081", "http://localhost:8081"]
)
CORS_EXPOSE_HEADERS = ["Date", "Retry-After"]

# Development data is fictional, so exception messages are logged in full.
LOGGING["formatters"]["redacting"]["class"] = "logging.Formatter"
