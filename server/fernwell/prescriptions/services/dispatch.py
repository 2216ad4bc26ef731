"""Emails an approved order at most once.

attempt_started_at is committed before the message is handed over, and cleared only when the mail
server's answer is known. A crash or a lost answer leaves it set, which stops every retry until
staff resolve the order.
"""

import logging
from contextlib import suppress
from smtplib import SMTPRecipientsRefused, SMTPResponseException

from django.core.mail import EmailMessage, get_connection
from django.db import transaction
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.notifications.kinds import NotificationKind
from fernwell.prescriptions.models import RefillRequest
from fernwell.prescriptions.order_email import build_order_email
from fernwell.prescriptions.selectors import get_dispatchable_orders
from fernwell.prescriptions.services.changes import record_prescription_change
from fernwell.prescriptions.services.locks import lock_medication, lock_refill_request

logger = logging.getLogger(__name__)


def email_order(*, order: RefillRequest) -> None:
    message = build_order_email(order=order)
    connection = get_connection()
    message.connection = connection
    try:
        connection.open()
    except OSError as error:
        logger.warning("Connection failed for order_id=%s: %s", order.id, type(error).__name__)
    else:
        if claim_order(order=order):
            send_claimed_order(order=order, message=message)
    finally:
        # A failed QUIT does not change the outcome of the message.
        with suppress(OSError):
            connection.close()


@transaction.atomic
def claim_order(*, order: RefillRequest) -> bool:
    """Return False if order is no longer approved or another attempt has claimed it."""
    lock_medication(medication_id=order.medication_id)
    unclaimed_order = get_dispatchable_orders().filter(id=order.id)
    return unclaimed_order.update(attempt_started_at=timezone.now()) == 1


def send_claimed_order(*, order: RefillRequest, message: EmailMessage) -> None:
    try:
        message.send()
    except (SMTPResponseException, SMTPRecipientsRefused) as error:
        logger.warning("Mail server refused order_id=%s: %s", order.id, type(error).__name__)
        RefillRequest.objects.filter(id=order.id).update(attempt_started_at=None)
    except OSError as error:
        logger.error("Unknown outcome for order_id=%s: %s", order.id, type(error).__name__)
    else:
        # This overrides a denial made during the attempt, because the pharmacy has the order.
        with transaction.atomic():
            record_order_sent(order=lock_refill_request(refill_request=order), actor=None)


def record_order_sent(*, order: RefillRequest, actor: User | None) -> None:
    """The caller holds the medication's lock."""
    order.status = RefillRequest.Status.SENT
    order.sent_at = timezone.now()
    order.attempt_started_at = None
    order.denial_cause = ""
    order.save()
    record_prescription_change(
        action="refill.send",
        actor=actor,
        patient=order.patient,
        target_id=order.id,
        patient_notification=NotificationKind.REFILL_SENT,
    )
