from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.urls import reverse

from fernwell.check_ins.models import SafetyAlert
from fernwell.patients.selectors import find_assigned_clinician


def send_escalation_email(*, alert: SafetyAlert) -> None:
    """Tell staff that alert is unattended. The email omits the patient's name."""
    console_path = reverse("admin:check_ins_safetyalert_detail", args=[alert.id])
    context = {
        "alert": alert,
        "url": settings.PUBLIC_URL + console_path,
        "has_clinician": find_assigned_clinician(patient_id=alert.patient_id) is not None,
    }
    send_mail(
        subject="Urgent: a Fernwell safety alert needs staff",
        message=render_to_string("check_ins/escalation_email.txt", context),
        from_email=None,
        recipient_list=[settings.SAFETY_ALERT_EMAIL],
    )
