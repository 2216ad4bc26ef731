from django.conf import settings
from django.core.mail import send_mail
from django.utils import translation
from django.utils.translation import gettext as _

from fernwell.clinicians.models import Clinician
from fernwell.staff_console.errors import InvitationNotSentError


def send_invitation_email(*, clinician: Clinician) -> None:
    """Explain the first sign-in. The email holds no link or credential, so it never expires."""
    email = clinician.user.email
    with translation.override(clinician.user.language):
        subject = _("Welcome to Fernwell")
        steps = [
            _("1. Open the Fernwell app on your phone and choose “Sign in”."),
            _("2. Enter %(email)s and choose “Email me a code instead”.") % {"email": email},
            _("3. On Schedule, choose “Set hours”. Patients can book you once you save them."),
        ]
        paragraphs = [
            _("Hello %(name)s,") % {"name": clinician.short_name},
            _("Your practice has added you to Fernwell. To start seeing patients:"),
            "\n".join(steps),
            _("If you need the app or any help, write to %(practice_email)s.")
            % {"practice_email": settings.PRACTICE_EMAIL},
        ]
    try:
        send_mail(subject, "\n\n".join(paragraphs), from_email=None, recipient_list=[email])
    except OSError as error:
        raise InvitationNotSentError(
            f"The mail server did not accept the invitation for clinician_id={clinician.id}."
        ) from error
