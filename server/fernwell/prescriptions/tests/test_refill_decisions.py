import pytest

from fernwell.audit.models import AuditEvent
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.core.tests.responses import get_error
from fernwell.notifications.models import Notification
from fernwell.prescriptions.models import Medication
from fernwell.prescriptions.services.refills import decide_refill
from fernwell.prescriptions.tests.api_requests import patch_refill
from fernwell.prescriptions.tests.factories import RefillRequestFactory

pytestmark = pytest.mark.django_db


def get_refills_left(refill_request):
    return Medication.objects.get(id=refill_request.medication_id).refills_left


def test_approval_uses_one_refill():
    refill_request = RefillRequestFactory(medication__refills_left=2)

    response = patch_refill(refill_request, status="approved")

    assert response.json()["status"] == "approved"
    assert get_refills_left(refill_request) == 1


def test_repeated_approval_succeeds_without_using_another_refill():
    refill_request = RefillRequestFactory(is_sent=True, medication__refills_left=2)

    response = patch_refill(refill_request, status="approved")

    assert response.json()["status"] == "sent"
    assert get_refills_left(refill_request) == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_approvals_use_one_refill(mail_server):
    refill_request = RefillRequestFactory(medication__refills_left=3)
    clinician = refill_request.medication.prescriber

    def approve_refill():
        decide_refill(refill_request=refill_request, clinician=clinician, status="approved")

    results = run_concurrently([approve_refill] * 2)

    assert results == [None, None]
    assert get_refills_left(refill_request) == 2
    assert AuditEvent.objects.filter(action="refill.approve").count() == 1


def test_conflicting_decision_is_refused():
    response = patch_refill(RefillRequestFactory(is_denied=True), status="approved")

    assert get_error(response) == (409, "refill_already_decided")


def test_denial_requires_reason():
    response = patch_refill(RefillRequestFactory(), status="denied", reason="  ")

    assert response.json()["fields"] == {"reason": ["required"]}


def test_denial_stores_reason():
    body = patch_refill(RefillRequestFactory(), status="denied", reason="Too early.").json()

    assert (body["status"], body["reason"]) == ("denied", "Too early.")


def test_status_cannot_be_set_to_sent():
    response = patch_refill(RefillRequestFactory(), status="sent")

    assert response.json()["fields"] == {"status": ["invalid_choice"]}


@pytest.mark.parametrize("status", ["denied", "needs_visit"])
def test_declining_uses_no_refill(status):
    refill_request = RefillRequestFactory(medication__refills_left=2)

    patch_refill(refill_request, status=status, reason="Too early.")

    assert get_refills_left(refill_request) == 2


@pytest.mark.parametrize("status", ["approved", "denied", "needs_visit"])
def test_decision_notifies_patient(status):
    refill_request = RefillRequestFactory()

    patch_refill(refill_request, status=status, reason="Too early.")

    assert Notification.objects.get(user=refill_request.patient).kind == "refill_decided"


def test_approval_without_refills_requires_new_prescription():
    refill_request = RefillRequestFactory(status="needs_visit", medication__refills_left=0)

    response = patch_refill(refill_request, status="approved")

    assert get_error(response) == (422, "new_prescription_required")


def test_approval_as_new_prescription_sets_refills_left():
    refill_request = RefillRequestFactory(status="needs_visit", medication__refills_left=0)

    response = patch_refill(refill_request, status="approved", refillsLeft=3)

    assert response.json()["status"] == "approved"
    assert get_refills_left(refill_request) == 3


def test_new_schedule_ii_prescription_cannot_have_refills():
    refill_request = RefillRequestFactory(
        status="needs_visit", medication__dea_schedule="II", medication__refills_left=0
    )

    response = patch_refill(refill_request, status="approved", refillsLeft=1, isSentExternally=True)

    assert get_error(response) == (422, "too_many_refills")


def test_controlled_approval_without_confirmation_changes_nothing():
    refill_request = RefillRequestFactory(medication__dea_schedule="IV", medication__refills_left=2)

    response = patch_refill(refill_request, status="approved")

    assert get_error(response) == (422, "external_send_required")
    assert get_refills_left(refill_request) == 2


def test_confirmation_does_not_mark_uncontrolled_order_sent():
    response = patch_refill(RefillRequestFactory(), status="approved", isSentExternally=True)

    assert response.json()["status"] == "approved"
