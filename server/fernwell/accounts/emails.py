from django.conf import settings
from django.core.mail import send_mail
from django.utils import translation
from django.utils.translation import gettext as _


def send_code_email(*, email: str, code: str, lifetime_minutes: int, language: str) -> None:
    with translation.override(language):
        subject = _("Your Fernwell code")
        paragraphs = [
            _("Your Fernwell code is %(code)s.") % {"code": code},
            _("It works once, for %(minutes)d minutes. We will never ask you to share it.")
            % {"minutes": lifetime_minutes},
            _("If you didn’t ask for a code, you can ignore this email."),
        ]
    send_mail(subject, "\n\n".join(paragraphs), from_email=None, recipient_list=[email])


def send_email_change_notice(*, previous_email: str, language: str) -> None:
    with translation.override(language):
        subject = _("Your Fernwell email address was changed")
        body = _(
            "Your Fernwell account now uses a different email address. "
            "If you didn’t make this change, write to %(practice_email)s right away."
        ) % {"practice_email": settings.PRACTICE_EMAIL}
    send_mail(subject, body, from_email=None, recipient_list=[previous_email])
