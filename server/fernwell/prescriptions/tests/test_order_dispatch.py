from datetime import date

import pytest

from fernwell.core.tests.concurrency import run_concurrently
from fernwell.core.tests.pdfs import extract_pdf_text
from fernwell.notifications.models import Notification
from fernwell.prescriptions.models import RefillRequest
from fernwell.prescriptions.order_email import build_order_email
from fernwell.prescriptions.services.dispatch import claim_order, email_order, send_claimed_order
from fernwell.prescriptions.tasks import dispatch_order, dispatch_pending_orders
from fernwell.prescriptions.tests.api_requests import patch_refill, post_stop
from fernwell.prescriptions.tests.factories import RefillRequestFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def approve_and_commit(django_capture_on_commit_callbacks):
    def approve_refill(refill_request, **body):
        with django_capture_on_commit_callbacks(execute=True):
            return patch_refill(refill_request, status="approved", **body).json()

    return approve_refill


def get_status(order):
    return RefillRequest.objects.get(id=order.id).status


def extract_attachment_text(message):
    [attachment] = message.iter_attachments()
    return extract_pdf_text(attachment.get_content())


def test_approved_refill_is_sent_only_after_mail_server_accepts_it(mail_server, approve_and_commit):
    order = RefillRequestFactory()

    approval = approve_and_commit(order)

    assert (approval["status"], approval["sentAt"]) == ("approved", None)
    assert [message["To"] for message in mail_server.messages] == ["orders@fernwell.example"]
    assert get_status(order) == "sent"


def test_order_pdf_identifies_order_medication_patient_pharmacy_and_prescriber(mail_server):
    order = RefillRequestFactory(
        is_approved=True,
        pharmacy__npi="1987654328",
        medication__patient__profile__dob=date(1991, 7, 1),
    )
    prescriber = order.decided_by

    dispatch_order(order.id)

    text = extract_attachment_text(mail_server.messages[0])
    expected_values = [
        *[str(order.id), "Sertraline 50 mg", "1 tablet each morning", "30 tablets"],
        *["Maya Reyes", "July 1, 1991", "Not recorded"],
        *["Elm Street Pharmacy", "214 Elm St", "(518) 555-0177", "1987654328"],
        *[prescriber.name, prescriber.npi],
    ]
    assert [value for value in expected_values if value not in text] == []


@pytest.mark.parametrize("legal_name", ["Siobhán D’Arcy-Núñez", "Nguyễn Thị Ánh"])
def test_accented_name_is_intact_in_email_and_pdf(mail_server, legal_name):
    order = RefillRequestFactory(
        is_approved=True, medication__patient__profile__legal_name=legal_name
    )

    dispatch_order(order.id)

    [message] = mail_server.messages
    assert legal_name in message.get_body().get_content()
    assert legal_name in extract_attachment_text(message)


def test_markup_characters_in_directions_are_printed_literally(mail_server):
    sig = "½ tablet if sleep <6 h & <b>not</b> driving"
    order = RefillRequestFactory(is_approved=True, medication__sig=sig)

    dispatch_order(order.id)

    assert sig in extract_attachment_text(mail_server.messages[0])


def test_sent_order_notifies_patient(mail_server):
    order = RefillRequestFactory(is_approved=True)

    dispatch_order(order.id)

    assert Notification.objects.get(user=order.patient).kind == "refill_sent"


def test_order_stays_approved_until_mail_server_is_back(mail_server, approve_and_commit):
    order = RefillRequestFactory()
    mail_server.stop()
    approve_and_commit(order)
    assert get_status(order) == "approved"

    mail_server.start()
    dispatch_pending_orders()

    assert (get_status(order), len(mail_server.messages)) == ("sent", 1)


def test_refused_order_is_retried(mail_server):
    order = RefillRequestFactory(is_approved=True)
    mail_server.is_refusing = True
    dispatch_order(order.id)
    assert get_status(order) == "approved"

    mail_server.is_refusing = False
    dispatch_pending_orders()

    assert (get_status(order), len(mail_server.messages)) == ("sent", 1)


def test_order_with_lost_reply_is_not_retried(mail_server):
    order = RefillRequestFactory(is_approved=True)
    mail_server.is_dropping_reply = True
    dispatch_order(order.id)

    mail_server.is_dropping_reply = False
    dispatch_pending_orders()

    assert (get_status(order), len(mail_server.messages)) == ("approved", 1)


def test_controlled_medication_is_never_emailed(mail_server, approve_and_commit):
    order = RefillRequestFactory(medication__dea_schedule="IV")

    approve_and_commit(order, isSentExternally=True)
    dispatch_pending_orders()

    assert (get_status(order), mail_server.messages) == ("sent", [])


def test_order_is_not_emailed_if_medication_stops_before_claim(mail_server):
    order = RefillRequestFactory(is_approved=True)
    post_stop(order.medication)

    email_order(order=order)

    assert (get_status(order), mail_server.messages) == ("denied", [])


def test_order_is_recorded_as_sent_if_medication_stops_after_claim(mail_server):
    order = RefillRequestFactory(is_approved=True)
    claim_order(order=order)
    post_stop(order.medication)

    send_claimed_order(order=order, message=build_order_email(order=order))

    assert get_status(order) == "sent"


@pytest.mark.django_db(transaction=True)
def test_concurrent_jobs_send_one_email(mail_server):
    order = RefillRequestFactory(is_approved=True)

    results = run_concurrently([lambda: dispatch_order(order.id)] * 3)

    assert results == [None, None, None]
    assert len(mail_server.messages) == 1
