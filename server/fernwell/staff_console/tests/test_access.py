import re
import uuid

import pytest
from django.db import connection
from django.test import Client
from django.test.utils import CaptureQueriesContext
from django.urls import URLResolver

from fernwell.accounts.tests.clients import create_client
from fernwell.audit.models import AuditEvent
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.core.tests.photos import build_photo_upload
from fernwell.patients.services.insurance import set_card_photo
from fernwell.patients.tests.factories import PatientFactory
from fernwell.staff_console.formats import build_list_url, build_record_url
from fernwell.staff_console.tests.clients import create_console_client
from fernwell.staff_console.tests.factories import create_stuck_order, create_waiting_records
from fernwell.staff_console.urls import staff_site

pytestmark = pytest.mark.django_db

OUTSIDER_CLIENT_FACTORIES = {
    "signed_out": Client,
    "patient_session": lambda: create_console_client(PatientFactory()),
    "clinician_session": lambda: create_console_client(ClinicianFactory().user),
    "patient_token": lambda: create_client(PatientFactory()),
    "clinician_token": lambda: create_client(ClinicianFactory().user),
}


def list_paths(patterns, prefix="/staff/"):
    for pattern in patterns:
        path = prefix + re.sub(r"<[^>]+>", str(uuid.uuid4()), str(pattern.pattern))
        if isinstance(pattern, URLResolver):
            yield from list_paths(pattern.url_patterns, path)
        elif pattern.name != "login":
            yield path


@pytest.fixture
def insurance():
    return set_card_photo(
        insurance=PatientFactory().insurance, side="card_front", upload=build_photo_upload()
    )


@pytest.mark.parametrize("outsider", OUTSIDER_CLIENT_FACTORIES)
@pytest.mark.parametrize("method", ["get", "post"])
def test_every_console_route_sends_an_outsider_to_sign_in(outsider, method):
    send_request = getattr(OUTSIDER_CLIENT_FACTORIES[outsider](), method)

    final_paths = {
        send_request(path, follow=True).request["PATH_INFO"]
        for path in list_paths(staff_site.get_urls())
    }

    assert final_paths == {"/staff/login/"}


def test_staff_and_owner_get_the_same_card_photo(console, insurance):
    staff_response = console.get(f"{build_record_url(insurance)}card-front/")
    owner_response = create_client(insurance.patient).get("/insurance/card-front")

    assert staff_response.getvalue() == owner_response.getvalue() == insurance.card_front.read()


def test_card_photo_is_not_cached(console, insurance):
    assert "no-store" in console.get(f"{build_record_url(insurance)}card-front/")["Cache-Control"]


def test_card_photo_view_is_audited(console, insurance):
    console.get(f"{build_record_url(insurance)}card-front/")

    assert AuditEvent.objects.get(action="insurance_card.read").patient_id == insurance.patient_id


def test_each_patient_page_adds_an_audit_row(console, staff_member):
    records = create_waiting_records().values()

    for record in records:
        console.get(build_record_url(record))

    events = AuditEvent.objects.filter(actor_id=staff_member.id).exclude(patient_id=None)
    assert {event.target_id for event in events} == {record.pk for record in records}


@pytest.mark.parametrize("view_path", ["add/", "{id}/change/", "{id}/delete/"])
def test_clinical_and_audit_rows_have_no_write_view(console, view_path):
    records = [*create_waiting_records().values(), AuditEvent.objects.first()]

    status_codes = {
        console.post(build_list_url(type(record)) + view_path.format(id=record.pk)).status_code
        for record in records
    }

    assert status_codes == {404}


def test_bulk_deletion_is_disabled(console):
    order = create_stuck_order()
    fields = {"action": "delete_selected", "_selected_action": order.id, "post": "yes"}

    console.post(build_list_url(type(order)), fields)

    assert type(order).objects.filter(id=order.id).exists()


def test_list_cannot_be_filtered_by_a_clinical_column(console):
    response = console.get("/staff/patients/patientprofile/?allergies__contains=latex")

    assert response.status_code == 400


def test_get_of_an_action_shows_the_unchanged_record(console):
    response = console.get(f"{build_record_url(create_stuck_order())}void/", follow=True)

    assert response.context["record"].status == "approved"


def test_action_requires_a_csrf_token(staff_member):
    client = create_console_client(staff_member, enforce_csrf_checks=True)

    assert client.post(f"{build_record_url(create_stuck_order())}void/").status_code == 403


def test_console_session_does_not_open_the_api(console):
    assert console.get("/payers").status_code == 401


def test_console_cookie_adds_no_query_or_cookie_to_an_api_request(console):
    client = create_client(PatientFactory())
    client.cookies = console.cookies

    with CaptureQueriesContext(connection) as queries:
        response = client.get("/account")

    assert (response.status_code, len(queries), dict(response.cookies)) == (200, 1, {})
