import pytest

from fernwell.prescriptions.tests.mail_server import HOST, MailServer


@pytest.fixture
def mail_server(settings):
    """Send email to a MailServer, and run Celery tasks in the calling thread."""
    server = MailServer()
    server.start()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = HOST
    settings.EMAIL_PORT = server.port
    settings.CELERY_TASK_ALWAYS_EAGER = True
    yield server
    server.stop()
