"""The settings of `npm run dev`: the development settings, with readable email output."""

import os

from config.settings.development import *  # noqa: F403

if os.environ["EMAIL_URL"] == "consolemail://":
    EMAIL_BACKEND = "terminal_email.TerminalEmailBackend"

# Celery would log each printed email as a warning.
CELERY_WORKER_REDIRECT_STDOUTS = False
