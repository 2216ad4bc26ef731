from datetime import timedelta

import pytest
from django.db import IntegrityError
from django.utils import timezone

from fernwell.accounts.tests.clients import create_client
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.core.tests.responses import get_error
from fernwell.notifications.models import Notification
from fernwell.patients.tests.factories import PharmacyFactory
from fernwell.prescriptions.tests.api_requests import patch_refill, post_refill
from fernwell.prescriptions.tests.factories import MedicationFactory, RefillRequestFactory

pytestmark = pytest.mark.django_db


def test_request_with_refills_left_is_submitted():
    response = post_refill(MedicationFactory(refills_left=1))

    assert (response.status_code, response.json()["status"]) == (201, "submitted")


def test_request_without_refills_needs_visit():
    response = post_refill(MedicationFactory(refills_left=0))

    assert response.json()["status"] == "needs_visit"


@pytest.mark.parametrize(
    ("dea_schedule", "age_in_days", "expected_status"),
    [("IV", 179, "submitted"), ("IV", 181, "needs_visit"), ("none", 181, "submitted")],
)
def test_schedule_iv_refills_expire_after_180_days(dea_schedule, age_in_days, expected_status):
    prescribed_at = timezone.now() - timedelta(days=age_in_days)
    medication = MedicationFactory(dea_schedule=dea_schedule, prescribed_at=prescribed_at)

    assert post_refill(medication).json()["status"] == expected_status


def test_request_notifies_assigned_clinician():
    medication = MedicationFactory()

    post_refill(medication)

    assert Notification.objects.get(user=medication.prescriber.user).kind == "refill_requested"


@pytest.mark.parametrize("is_approved", [False, True])
def test_second_request_is_refused_while_one_is_open(is_approved):
    medication = RefillRequestFactory(is_approved=is_approved).medication

    assert get_error(post_refill(medication)) == (409, "refill_already_open")


def test_repeated_request_without_refills_returns_same_request():
    medication = MedicationFactory(refills_left=0)

    assert post_refill(medication).json()["id"] == post_refill(medication).json()["id"]


@pytest.mark.parametrize("status", ["denied", "needs_visit"])
def test_new_request_is_allowed_after_clinician_declines(status):
    declined_request = RefillRequestFactory()
    patch_refill(declined_request, status=status, reason="Too early.")

    assert post_refill(declined_request.medication).json()["status"] == "submitted"


def test_request_for_stopped_medication_is_refused():
    medication = MedicationFactory(stopped_at=timezone.now())

    assert get_error(post_refill(medication)) == (422, "medication_stopped")


def test_request_to_removed_pharmacy_is_not_found():
    medication = MedicationFactory()
    pharmacy = PharmacyFactory(patient=medication.patient, removed_at=timezone.now())

    assert post_refill(medication, pharmacyId=pharmacy.id).status_code == 404


def test_request_keeps_pharmacy_details_after_pharmacy_is_edited():
    medication = MedicationFactory()
    refill_request = post_refill(medication).json()
    client = create_client(medication.patient)

    edit_response = client.patch(f"/pharmacies/{refill_request['pharmacyId']}", {"name": "Harbor"})

    assert edit_response.status_code == 200
    assert client.get("/refills").json()["results"][0]["pharmacyName"] == "Elm Street Pharmacy"


def test_database_rejects_second_open_request():
    medication = RefillRequestFactory(is_approved=True).medication

    with pytest.raises(IntegrityError, match="one_unsent_request_per_medication"):
        RefillRequestFactory(medication=medication)


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_leave_one_open():
    medication = MedicationFactory()

    responses = run_concurrently([lambda: post_refill(medication)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert medication.refill_requests.count() == 1
