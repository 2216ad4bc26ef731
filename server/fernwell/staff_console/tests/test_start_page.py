from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from fernwell.accounts.tests.factories import UserFactory
from fernwell.check_ins.tests.factories import SafetyAlertFactory
from fernwell.dashboard.staff.selectors import get_unheld_visits
from fernwell.messaging.tests.factories import create_message
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.tests.factories import AppointmentFactory
from fernwell.staff_console.formats import build_list_url
from fernwell.staff_console.tests.clients import RecordPage
from fernwell.staff_console.tests.factories import create_unheld_visit, create_waiting_records
from fernwell.staff_console.urls import staff_site

pytestmark = pytest.mark.django_db

LIST_URLS = [
    build_list_url(model, **query)
    for admins in staff_site.sections.values()
    for model, admin_class in admins.items()
    for query in [{"show": slug} for slug in admin_class.tabs] or [{}]
]


def count_queries(console, url):
    with CaptureQueriesContext(connection) as queries:
        assert console.get(url).status_code == 200
    return len(queries)


def test_each_kind_of_work_is_in_its_queue(console):
    records = create_waiting_records()

    queues = console.get("/staff/").context["waiting_queues"]

    assert {queue.title: queue.rows.get() for queue in queues} == records


def test_total_includes_rows_beyond_the_preview(console):
    PatientFactory.create_batch(5)

    assert "5 things are waiting" in console.get("/staff/").text


def test_empty_practice_gets_the_setup_steps(console):
    assert "Set up your practice" in console.get("/staff/").text


def test_patient_without_a_profile_is_identified_by_email(console):
    patient = UserFactory()
    alert = SafetyAlertFactory(patient=patient, notified_clinician=None)
    thread = create_message(patient=patient).thread

    assert console.get("/staff/").text.count(patient.email) == 2
    assert patient.email in RecordPage(console, alert).text
    assert patient.email in RecordPage(console, thread).text


def test_unheld_visit_leaves_the_queue_when_the_patient_books_again():
    visit = create_unheld_visit()

    AppointmentFactory(patient=visit.patient, clinician=visit.clinician)

    assert not get_unheld_visits().exists()


def test_unheld_visit_leaves_the_queue_after_fourteen_days():
    create_unheld_visit(age=timedelta(days=15))

    assert not get_unheld_visits().exists()


@pytest.mark.parametrize("url", ["/staff/", *LIST_URLS])
def test_query_count_is_independent_of_row_count(console, url):
    create_waiting_records()
    console.get("/staff/")
    expected_count = count_queries(console, url)
    create_waiting_records()

    assert count_queries(console, url) == expected_count
