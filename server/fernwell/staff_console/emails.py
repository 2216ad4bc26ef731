from django.conf import settings
from django.core.mail import send_mail

from fernwell.clinicians.models import Clinician
from fernwell.staff_console.errors import InvitationNotSentError


def send_invitation_email(*, clinician: Clinician) -> None:
    """Explain the first sign-in. The email holds no link or credential, so it never expires."""
    email = clinician.user.email
    paragraphs = [
        f"Hello {clinician.short_name},",
        "Your practice has added you to Fernwell. To start seeing patients:",
        "1. Open the Fernwell app on your phone and choose “Sign in”.\n"
        f"2. Enter {email} and choose “Email me a code instead”.\n"
        "3. On Schedule, choose “Set hours”. Patients can book you once you save them.",
        f"If you need the app or any help, write to {settings.PRACTICE_EMAIL}.",
    ]
    try:
        send_mail(
            "Welcome to Fernwell", "\n\n".join(paragraphs), from_email=None, recipient_list=[email]
        )
    except OSError as error:
        raise InvitationNotSentError(
            f"The mail server did not accept the invitation for clinician_id={clinician.id}."
        ) from error
