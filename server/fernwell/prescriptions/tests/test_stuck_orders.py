from datetime import timedelta

import pytest
from django.utils import timezone

from fernwell.notifications.models import Notification
from fernwell.prescriptions.errors import OrderNotResolvableError
from fernwell.prescriptions.selectors import get_overdue_refill_requests, get_stuck_orders
from fernwell.prescriptions.services.stuck_orders import mark_order_sent, void_order
from fernwell.prescriptions.tests.api_requests import post_renewal, post_stop
from fernwell.prescriptions.tests.factories import RefillRequestFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def unknown_order():
    """An order whose email attempt ended ten minutes ago with an unknown outcome."""
    started_at = timezone.now() - timedelta(minutes=10)
    return RefillRequestFactory(
        is_approved=True,
        decided_at=started_at,
        attempt_started_at=started_at,
        medication__refills_left=1,
    )


def test_order_with_unknown_outcome_is_stuck(unknown_order):
    assert list(get_stuck_orders()) == [unknown_order]


def test_unknown_outcome_stays_stuck_after_medication_stops(unknown_order):
    post_stop(unknown_order.medication)

    assert list(get_stuck_orders()) == [unknown_order]


@pytest.mark.parametrize(("age_in_minutes", "expected_count"), [(29, 0), (31, 1)])
def test_failing_order_is_stuck_after_thirty_minutes(age_in_minutes, expected_count):
    decided_at = timezone.now() - timedelta(minutes=age_in_minutes)
    RefillRequestFactory(is_approved=True, decided_at=decided_at)

    assert get_stuck_orders().count() == expected_count


@pytest.mark.parametrize(("age_in_hours", "expected_count"), [(47, 0), (49, 1)])
def test_pending_request_reaches_staff_after_two_days(age_in_hours, expected_count):
    RefillRequestFactory(created_at=timezone.now() - timedelta(hours=age_in_hours))

    assert get_overdue_refill_requests().count() == expected_count


def test_marking_sent_resolves_order(unknown_order, staff_member):
    mark_order_sent(order=unknown_order, actor=staff_member)

    unknown_order.refresh_from_db()
    assert unknown_order.status == "sent"
    assert not get_stuck_orders().exists()


def test_voiding_denies_order(unknown_order, staff_member):
    void_order(order=unknown_order, actor=staff_member)

    unknown_order.refresh_from_db()
    assert (unknown_order.status, unknown_order.denial_cause) == ("denied", "order_voided")


def test_voiding_notifies_patient(unknown_order, staff_member):
    void_order(order=unknown_order, actor=staff_member)

    assert Notification.objects.get(user=unknown_order.patient).kind == "refill_decided"


@pytest.mark.parametrize(("is_new_prescription", "expected_refills_left"), [(False, 2), (True, 1)])
def test_voiding_restores_only_a_used_refill(
    staff_member, is_new_prescription, expected_refills_left
):
    order = RefillRequestFactory(
        is_approved=True, is_new_prescription=is_new_prescription, medication__refills_left=1
    )

    void_order(order=order, actor=staff_member)

    order.medication.refresh_from_db()
    assert order.medication.refills_left == expected_refills_left


def test_voiding_adds_no_refill_to_later_prescription(unknown_order, staff_member):
    post_renewal(unknown_order.medication, refillsLeft=5)

    void_order(order=unknown_order, actor=staff_member)

    unknown_order.medication.refresh_from_db()
    assert unknown_order.medication.refills_left == 5


def test_voiding_resolves_order_of_stopped_medication(unknown_order, staff_member):
    post_stop(unknown_order.medication)

    void_order(order=unknown_order, actor=staff_member)

    assert not get_stuck_orders().exists()


@pytest.mark.parametrize("resolve_order", [mark_order_sent, void_order])
def test_staff_cannot_resolve_undecided_request(resolve_order, staff_member):
    with pytest.raises(OrderNotResolvableError, match="status=submitted"):
        resolve_order(order=RefillRequestFactory(), actor=staff_member)


@pytest.mark.parametrize("resolve_order", [mark_order_sent, void_order])
def test_staff_cannot_resolve_order_during_attempt(resolve_order, staff_member):
    order = RefillRequestFactory(is_approved=True, attempt_started_at=timezone.now())

    with pytest.raises(OrderNotResolvableError, match="attempt in progress"):
        resolve_order(order=order, actor=staff_member)
