import uuid

import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.audit.models import AuditEvent
from fernwell.core.tests.responses import get_error
from fernwell.notifications.tests.queries import get_notification_kinds
from fernwell.patients.errors import RejectionReasonRequiredError
from fernwell.patients.selectors import get_pending_insurance
from fernwell.patients.services.insurance import reject_insurance, verify_insurance
from fernwell.patients.tests.api_requests import put_insurance
from fernwell.patients.tests.factories import PatientFactory

pytestmark = pytest.mark.django_db


def test_insurance_has_no_content_until_saved():
    assert create_client(PatientFactory(insurance=None)).get("/insurance").status_code == 204


@pytest.mark.parametrize("member_id", ["w284 119 730", "W284-119–730", "\u200bW284\u00a0119730\n"])
def test_member_id_is_accepted_as_printed(member_id):
    assert (
        put_insurance(PatientFactory(insurance=None), memberId=member_id).json()["memberId"]
        == "W284119730"
    )


@pytest.mark.parametrize("member_id", ["A-1", "A" * 31, "W284#119", "Ñ284119"])
def test_invalid_member_id_is_refused(member_id):
    response = put_insurance(PatientFactory(insurance=None), memberId=member_id)

    assert response.json()["fields"] == {"memberId": ["invalid_member_id"]}


@pytest.mark.parametrize("payer_id", [str(uuid.UUID(int=1)), "aetna", 7, {}])
def test_unknown_payer_is_refused(payer_id):
    assert list(
        put_insurance(PatientFactory(insurance=None), payerId=payer_id).json()["fields"]
    ) == ["payerId"]


def test_insurance_needs_a_profile():
    response = put_insurance(UserFactory())

    assert get_error(response) == (422, "profile_required")


def test_unlisted_insurer_is_saved_by_name():
    insurance = put_insurance(
        PatientFactory(insurance=None), payerId=None, unlistedPayerName="Acme Health"
    ).json()

    assert (insurance["payerId"], insurance["payerName"]) == (None, "Acme Health")


def test_unlisted_insurer_needs_a_name():
    response = put_insurance(PatientFactory(insurance=None), payerId=None)

    assert response.json()["fields"] == {"unlistedPayerName": ["required"]}


@pytest.mark.parametrize("status", ["verified", "rejected"])
def test_edit_returns_insurance_to_pending(status):
    patient = PatientFactory(insurance__verified=status, insurance__rejection_reason="Expired")

    insurance = put_insurance(patient, groupNumber="77").json()

    assert (insurance["verified"], insurance["rejectionReason"]) == ("pending", "")


def test_saving_unchanged_details_keeps_the_verification():
    patient = PatientFactory(insurance__verified="verified")

    assert put_insurance(patient, groupNumber=None).json()["verified"] == "verified"


def test_verification_notifies_the_patient_once(staff_member):
    patient = PatientFactory()

    verify_insurance(insurance=patient.insurance, actor=staff_member)
    verify_insurance(insurance=patient.insurance, actor=staff_member)

    assert get_notification_kinds(patient) == ["insurance_verified"]


def test_verification_is_audited_as_staff(staff_member):
    verify_insurance(insurance=PatientFactory().insurance, actor=staff_member)

    assert AuditEvent.objects.get(action="insurance.verify").actor_id == staff_member.id


def test_patient_reads_the_reason_for_a_rejection(patient, patient_client, staff_member):
    reject_insurance(insurance=patient.insurance, actor=staff_member, reason="The plan ended.")

    assert patient_client.get("/insurance").json()["rejectionReason"] == "The plan ended."


def test_rejection_notifies_the_patient(patient, staff_member):
    reject_insurance(insurance=patient.insurance, actor=staff_member, reason="The plan ended.")

    assert get_notification_kinds(patient) == ["insurance_rejected"]


def test_new_details_withdraw_the_rejection_notification(staff_member):
    patient = PatientFactory()
    reject_insurance(
        insurance=patient.insurance, actor=staff_member, reason="The plan ended in May."
    )

    put_insurance(patient, memberId="NEW123")

    assert get_notification_kinds(patient) == []


def test_rejection_needs_a_reason(staff_member):
    with pytest.raises(RejectionReasonRequiredError):
        reject_insurance(insurance=PatientFactory().insurance, actor=staff_member, reason=" ")


def test_staff_queue_holds_pending_insurance_of_active_patients():
    patient = PatientFactory()
    PatientFactory(insurance__verified="verified")
    PatientFactory(is_active=False)

    assert list(get_pending_insurance()) == [patient.insurance]
