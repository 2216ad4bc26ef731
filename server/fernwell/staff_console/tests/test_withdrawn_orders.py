"""A stuck order whose medication the clinician stopped after the send attempt."""

import pytest

from fernwell.prescriptions.selectors import get_stuck_orders
from fernwell.prescriptions.services.medications import stop_medication
from fernwell.staff_console.tests.clients import RecordPage
from fernwell.staff_console.tests.factories import create_stuck_order

pytestmark = pytest.mark.django_db


def withdraw_order(order):
    stop_medication(medication=order.medication, clinician=order.decided_by)


@pytest.fixture
def order():
    order = create_stuck_order()
    withdraw_order(order)
    return order


def test_page_asks_whether_the_order_was_filled(console, order):
    text = RecordPage(console, order).text

    assert "The pharmacy won’t fill it" in text
    assert "The pharmacy has it" not in text


def test_unfilled_order_leaves_the_queue(console, order):
    RecordPage(console, order).submit_action("confirm-unfilled")

    assert not get_stuck_orders().exists()


@pytest.mark.parametrize(
    ("is_clinician_informed", "expected_status"), [(True, "sent"), (False, "denied")]
)
def test_filled_order_is_marked_sent_only_once_the_clinician_is_informed(
    console, order, is_clinician_informed, expected_status
):
    page = RecordPage(console, order)

    page.submit_action("confirm-filled", is_clinician_informed=is_clinician_informed)

    order.refresh_from_db()
    assert order.status == expected_status


@pytest.mark.parametrize("slug", ["mark-sent", "void"])
def test_page_loaded_before_the_withdrawal_cannot_resolve_the_order(console, slug):
    order = create_stuck_order()
    page = RecordPage(console, order)
    withdraw_order(order)

    response = page.submit_action(slug)

    assert "changed or stopped while you had the page open" in response.text
    assert list(get_stuck_orders()) == [order]
