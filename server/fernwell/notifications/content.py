"""The title, body and target type of each NotificationKind.

The text appears on lock screens and in email, so it names no condition, medication, result or
person. Its only variable is the start of a visit.
"""

from dataclasses import dataclass
from zoneinfo import ZoneInfo

from django.utils import dateformat, translation
from django.utils.translation import gettext
from django.utils.translation import gettext_noop as _

from fernwell.notifications.kinds import NotificationKind as Kind
from fernwell.notifications.kinds import TargetType
from fernwell.notifications.models import Notification


@dataclass(frozen=True)
class Content:
    target_type: TargetType
    title: str
    body: str


CONTENT_BY_KIND = {
    Kind.VISIT_TOMORROW: Content(
        TargetType.APPOINTMENT, _("Your visit is coming up"), _("It starts %(start)s.")
    ),
    Kind.VISIT_SOON: Content(
        TargetType.APPOINTMENT, _("Your visit starts soon"), _("It starts %(start)s.")
    ),
    Kind.VISIT_BOOKED: Content(
        TargetType.APPOINTMENT, _("A visit was booked"), _("See the day and time.")
    ),
    Kind.VISIT_RESCHEDULED: Content(
        TargetType.APPOINTMENT, _("A visit was moved"), _("See the new time.")
    ),
    Kind.VISIT_CANCELLED: Content(
        TargetType.APPOINTMENT, _("A visit was cancelled"), _("See the details.")
    ),
    Kind.VISIT_NOT_HELD: Content(
        TargetType.APPOINTMENT, _("A visit didn’t take place"), _("It can be booked again.")
    ),
    Kind.VISIT_MISSED: Content(
        TargetType.APPOINTMENT, _("We missed you"), _("Book a new time whenever you’re ready.")
    ),
    Kind.PATIENT_WAITING: Content(
        TargetType.VISIT, _("Your patient is waiting"), _("Join when you’re ready.")
    ),
    Kind.CLINICIAN_WAITING: Content(
        TargetType.VISIT, _("Your visit is ready to start"), _("Join when you’re ready.")
    ),
    Kind.EARLIER_OPENING: Content(
        TargetType.EARLIER_OPENING,
        _("An earlier time opened"),
        _("Move your visit if it suits you."),
    ),
    Kind.REFILL_REQUESTED: Content(
        TargetType.REFILL, _("New refill request"), _("It’s waiting in your queue.")
    ),
    Kind.REFILL_DECIDED: Content(
        TargetType.REFILL, _("Your refill request has an update"), _("See what happens next.")
    ),
    Kind.REFILL_SENT: Content(
        TargetType.REFILL, _("Sent to your pharmacy"), _("Check with them before you go.")
    ),
    Kind.MEDICATION_CHANGED: Content(
        TargetType.MEDICATION, _("Your care team made a change"), _("Please take a look today.")
    ),
    Kind.LAB_RESULT_POSTED: Content(
        TargetType.LAB, _("You have a new result"), _("It’s ready in your records.")
    ),
    Kind.DOCUMENT_POSTED: Content(
        TargetType.DOCUMENT, _("You have a new document"), _("It’s ready in your records.")
    ),
    Kind.VISIT_SUMMARY_POSTED: Content(
        TargetType.VISIT_SUMMARY,
        _("Your visit summary is ready"),
        _("Read it when you have a moment."),
    ),
    Kind.SAFETY_ALERT: Content(
        TargetType.ALERT, _("Urgent: an alert needs your review"), _("Please open it now.")
    ),
    Kind.PLAN_UPDATED: Content(TargetType.PLAN, _("Your plan was updated"), _("See what changed.")),
    Kind.RECORD_RETRACTED: Content(
        TargetType.RECORDS,
        _("Your records were corrected"),
        _("Something posted by mistake was withdrawn."),
    ),
    Kind.MESSAGE_RECEIVED: Content(
        TargetType.MESSAGES, _("You have a new message"), _("Read it when you have a moment.")
    ),
    Kind.INSURANCE_VERIFIED: Content(
        TargetType.INSURANCE, _("Your insurance is verified"), _("There’s nothing more to do.")
    ),
    Kind.INSURANCE_REJECTED: Content(
        TargetType.INSURANCE,
        _("We couldn’t verify your insurance"),
        _("Please check your details."),
    ),
    Kind.COVERAGE_MISMATCH: Content(
        TargetType.INSURANCE,
        _("Your coverage needs a look"),
        _("Visits you’ve already booked stay as they are."),
    ),
    Kind.CLINICIAN_CHANGED: Content(
        TargetType.PATIENT,
        _("Your care team has changed"),
        _("Your records and messages stay with you."),
    ),
    Kind.PATIENT_ASSIGNED: Content(
        TargetType.PATIENT, _("A patient was transferred to you"), _("Their chart is ready.")
    ),
}


def get_kinds(*, target_type: TargetType) -> list[Kind]:
    return [kind for kind, content in CONTENT_BY_KIND.items() if content.target_type == target_type]


def render_content(notification: Notification) -> Content:
    """Return the content of notification in its user's language and time zone."""
    content = CONTENT_BY_KIND[Kind(notification.kind)]
    with translation.override(notification.user.language):
        body = gettext(content.body)
        if notification.visit_start is not None:
            start = notification.visit_start.astimezone(ZoneInfo(notification.user.time_zone))
            # Translators: a Django date format, such as "Tuesday, February 9 at 10:00 AM EST".
            body %= {"start": dateformat.format(start, gettext("l, F j \\a\\t g:i A T"))}
        return Content(content.target_type, gettext(content.title), body)
