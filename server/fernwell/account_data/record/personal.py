from django.utils.translation import gettext as _

from fernwell.accounts.models import User
from fernwell.core.pdf.builder import PdfBuilder
from fernwell.core.pdf.dates import format_date, format_local_date
from fernwell.core.phone_numbers import format_phone
from fernwell.patients.questions import describe_answers


def add_details(pdf: PdfBuilder, *, patient: User) -> None:
    if not hasattr(patient, "profile"):
        pdf.add_paragraph(_("You haven’t added your personal details yet."))
        return
    profile = patient.profile
    clinician = profile.assigned_clinician
    pdf.add_heading(_("Personal details"))
    pdf.add_fields(
        [
            (_("Legal name"), profile.legal_name),
            (_("Date of birth"), format_date(profile.dob)),
            (_("State"), profile.get_state_display()),
            (_("Phone"), format_phone(profile.phone)),
            (_("Email"), patient.email if patient.is_active else ""),
            (_("Clinician"), clinician.display_name if clinician else ""),
            (
                _("Consent to telehealth"),
                format_local_date(profile.consented_at, patient.time_zone),
            ),
            (_("Allergies"), _describe_history(profile.allergies)),
            (_("Other medications"), _describe_history(profile.current_medications)),
        ]
    )


def add_insurance(pdf: PdfBuilder, *, patient: User) -> None:
    if not hasattr(patient, "insurance"):
        return
    pdf.add_heading(_("Insurance"))
    pdf.add_fields(
        [
            (_("Insurance company"), patient.insurance.payer_name),
            (_("Member ID"), patient.insurance.member_id),
            (_("Group number"), patient.insurance.group_number),
        ]
    )


def add_assessment(pdf: PdfBuilder, *, patient: User) -> None:
    answers = patient.assessment.answers if hasattr(patient, "assessment") else {}
    if descriptions := describe_answers(answers=answers):
        pdf.add_heading(_("Assessment"))
        pdf.add_fields((entry["topic"], entry["answer"]) for entry in descriptions)


def _describe_history(text: str | None) -> str:
    if text is None:
        return _("Not recorded")
    return text or _("None reported")
