from urllib.parse import urlsplit

from config.settings.base import *

ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]

SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
