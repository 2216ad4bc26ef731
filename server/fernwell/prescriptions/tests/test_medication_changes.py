import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.audit.models import AuditEvent
from fernwell.core.tests.responses import get_error
from fernwell.notifications.models import Notification, NotificationPreferences
from fernwell.prescriptions.tests.api_requests import post_change, post_renewal, post_stop
from fernwell.prescriptions.tests.factories import (
    MedicationChangeFactory,
    MedicationFactory,
    RefillRequestFactory,
    add_preferred_pharmacy,
)

pytestmark = pytest.mark.django_db


def test_change_keeps_previous_dose_in_history():
    medication = MedicationChangeFactory(medication__dose="50 mg").medication

    changes = post_change(medication, dose="100 mg").json()["changes"]

    history = [(change["kind"], change["dose"]) for change in changes]
    assert history == [("changed", "100 mg"), ("started", "50 mg")]


def test_change_leaves_sent_request_as_it_was():
    medication = RefillRequestFactory(is_sent=True, medication__dose="50 mg").medication

    sent_request = post_change(medication, dose="100 mg").json()["latestRefill"]

    assert (sent_request["status"], sent_request["dose"]) == ("sent", "50 mg")


def test_change_replaces_unsent_order_with_new_dose():
    medication = RefillRequestFactory(is_approved=True).medication
    add_preferred_pharmacy(medication.patient)

    post_change(medication, dose="100 mg", sendToPharmacy=True)

    assert medication.refill_requests.get(status="approved").dose == "100 mg"


def test_change_without_difference_is_refused():
    medication = MedicationFactory()

    assert get_error(post_change(medication, dose=medication.dose)) == (422, "medication_unchanged")


@pytest.mark.parametrize("post_update", [post_change, post_renewal])
def test_update_with_stale_revision_is_refused(post_update):
    medication = MedicationFactory()
    post_update(medication, revision=1)

    assert get_error(post_update(medication, revision=1)) == (409, "medication_outdated")


@pytest.mark.parametrize("post_update", [post_change, post_renewal])
def test_stopped_medication_cannot_be_updated(post_update):
    medication = MedicationFactory()
    post_stop(medication)

    assert get_error(post_update(medication)) == (422, "medication_stopped")


@pytest.mark.parametrize("request_values", [{}, {"status": "needs_visit"}, {"is_approved": True}])
@pytest.mark.parametrize(
    ("post_update", "expected_cause"),
    [(post_change, "medication_changed"), (post_stop, "medication_stopped")],
)
def test_change_or_stop_denies_unsent_request(post_update, expected_cause, request_values):
    medication = RefillRequestFactory(**request_values).medication

    denied_request = post_update(medication).json()["latestRefill"]

    assert (denied_request["status"], denied_request["denialCause"]) == ("denied", expected_cause)


@pytest.mark.parametrize("post_update", [post_change, post_stop])
def test_change_or_stop_notifies_patient_who_muted_refills(post_update):
    medication = MedicationFactory()
    NotificationPreferences.objects.create(user=medication.patient, refills=False)

    post_update(medication)

    assert Notification.objects.get(user=medication.patient).kind == "medication_changed"


@pytest.mark.parametrize(
    ("post_update", "expected_action"),
    [
        (post_change, "medication.change"),
        (post_renewal, "medication.renew"),
        (post_stop, "medication.stop"),
    ],
)
def test_update_is_audited(post_update, expected_action):
    medication = MedicationFactory()

    post_update(medication)

    assert AuditEvent.objects.get(target_id=medication.id).action == expected_action


def test_repeated_stop_adds_one_history_entry():
    medication = MedicationFactory()
    post_stop(medication)

    assert [change["kind"] for change in post_stop(medication).json()["changes"]] == ["stopped"]


def test_renewal_sets_refills_left():
    medication = MedicationFactory(refills_left=0)

    assert post_renewal(medication, refillsLeft=5).json()["refillsLeft"] == 5


@pytest.mark.parametrize(
    ("send_to_pharmacy", "expected_status"), [(False, "submitted"), (True, "approved")]
)
def test_renewal_updates_pending_needs_visit_request(send_to_pharmacy, expected_status):
    medication = RefillRequestFactory(status="needs_visit", medication__refills_left=0).medication

    post_renewal(medication, sendToPharmacy=send_to_pharmacy)

    assert medication.refill_requests.get().status == expected_status


def test_renewal_cannot_send_while_an_order_is_unsent():
    medication = RefillRequestFactory(is_approved=True).medication

    assert get_error(post_renewal(medication, sendToPharmacy=True)) == (409, "refill_already_open")


def test_medication_list_query_count_is_independent_of_row_count(django_assert_max_num_queries):
    patient = MedicationFactory().patient
    for name in ["Trazodone", "Buspirone", "Lithium"]:
        medication = MedicationFactory(patient=patient, name=name)
        MedicationChangeFactory(medication=medication)
        RefillRequestFactory(medication=medication, is_sent=True)
    client = create_client(patient)

    with django_assert_max_num_queries(4):
        assert len(client.get("/medications").json()) == 4
