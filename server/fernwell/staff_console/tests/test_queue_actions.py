import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.audit.models import AuditEvent
from fernwell.check_ins.services.safety_alerts import acknowledge_safety_alert
from fernwell.check_ins.tests.factories import SafetyAlertFactory
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.messaging.selectors import get_threads_awaiting_reply
from fernwell.messaging.tests.factories import create_message
from fernwell.patients.services.insurance import save_insurance
from fernwell.patients.tests.factories import PatientFactory
from fernwell.staff_console.formats import build_record_url
from fernwell.staff_console.tests.clients import RecordPage
from fernwell.staff_console.tests.factories import create_stuck_order

pytestmark = pytest.mark.django_db


@pytest.fixture
def patient():
    return PatientFactory()


@pytest.fixture
def thread(patient):
    return create_message(patient=patient).thread


def fetch_insurance(patient):
    return create_client(patient).get("/insurance").json()


def test_verification_reaches_the_patient(console, patient):
    RecordPage(console, patient.insurance).submit_action("verify")

    assert fetch_insurance(patient)["verified"] == "verified"


def test_action_is_audited_with_the_staff_actor(console, staff_member, patient):
    RecordPage(console, patient.insurance).submit_action("verify")

    assert AuditEvent.objects.get(action="insurance.verify").actor_id == staff_member.id


def test_rejection_reason_reaches_the_patient(console, patient):
    RecordPage(console, patient.insurance).submit_action("reject", reason="Expired.\r\nCall us. ")

    assert fetch_insurance(patient)["rejectionReason"] == "Expired.\nCall us."


def test_insurance_edited_during_review_is_not_verified(console, patient):
    page = RecordPage(console, patient.insurance)
    save_insurance(patient=patient, payer=patient.insurance.payer, member_id="NEW12345")

    response = page.submit_action("verify")

    assert "changed while you had it open" in response.text
    assert fetch_insurance(patient)["verified"] == "pending"


def test_reply_submitted_twice_is_sent_once(console, staff_member, thread):
    page = RecordPage(console, thread)

    page.submit_action("reply", body="We can help.")
    page.submit_action("reply", body="We can help.")

    assert thread.messages.get(sender=staff_member).body == "We can help."


def test_message_markup_is_shown_as_text(console, patient):
    message = create_message(patient=patient, body="<b>Hi</b>")

    assert "&lt;b&gt;Hi&lt;/b&gt;" in RecordPage(console, message.thread).text


def test_handled_thread_leaves_the_queue(console, thread):
    RecordPage(console, thread).submit_action("resolve")

    assert not get_threads_awaiting_reply().exists()


def test_unseen_message_cannot_be_marked_as_handled(console, thread):
    page = RecordPage(console, thread)
    create_message(patient=thread.patient, body="A second question.")

    page.submit_action("resolve")

    assert get_threads_awaiting_reply().exists()


def test_staff_acknowledge_an_alert_with_a_note(console, staff_member):
    alert = SafetyAlertFactory()

    RecordPage(console, alert).submit_action("acknowledge", note="Called her.")

    alert.refresh_from_db()
    assert (alert.acknowledged_by, alert.note) == (staff_member, "Called her.")


def test_alert_links_to_the_other_open_alerts_of_its_patient(console, patient):
    alert, other_alert = SafetyAlertFactory.create_batch(2, patient=patient)

    assert build_record_url(other_alert) in RecordPage(console, alert).text


def test_refusal_is_explained_and_keeps_the_typed_text(console):
    alert = SafetyAlertFactory()
    page = RecordPage(console, alert)
    acknowledge_safety_alert(alert=alert, actor=ClinicianFactory().user, note="Seen.")

    response = page.submit_action("acknowledge", note="Called her.")

    assert "Someone else has already acknowledged" in response.text
    assert "Called her.</textarea>" in response.text


@pytest.mark.parametrize(("slug", "expected_status"), [("mark-sent", "sent"), ("void", "denied")])
def test_resolved_order_reaches_the_patient(console, slug, expected_status):
    order = create_stuck_order()

    RecordPage(console, order).submit_action(slug)

    refill = create_client(order.patient).get(f"/refills/{order.id}").json()
    assert refill["status"] == expected_status


def test_sent_order_cannot_be_voided(console):
    page = RecordPage(console, create_stuck_order())
    page.submit_action("mark-sent")

    assert "has just been sent or voided" in page.submit_action("void").text
