import re

import pytest
from django.conf import settings

from fernwell.audit.models import AuditEvent
from fernwell.audit.services import record_audit_event
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory
from fernwell.staff_console.formats import build_list_url
from fernwell.staff_console.pages.audit_labels import ACTION_LABELS

pytestmark = pytest.mark.django_db


@pytest.fixture
def event():
    clinician = ClinicianFactory(name="Wei Chen", user__email="chen@example.com")
    patient = PatientFactory(profile__legal_name="Luis Ortega")
    record_audit_event(actor=None, action="refill.send", patient_id=PatientFactory().id)
    record_audit_event(actor=clinician.user, action="chart.read", patient_id=patient.id)
    return AuditEvent.objects.get(action="chart.read")


@pytest.mark.parametrize(
    "expected_text", ["Wei Chen (clinician)", "Viewed the chart", "Luis Ortega"]
)
def test_entry_is_shown_in_words(console, event, expected_text):
    assert expected_text in console.get(build_list_url(AuditEvent)).text


@pytest.mark.parametrize("search", ["ortega", "Dr. Chen", "chen@example.com", "viewed chart"])
def test_search_finds_an_entry(console, event, search):
    response = console.get(build_list_url(AuditEvent, q=search))

    assert list(response.context["cl"].result_list) == [event]


def test_second_page_keeps_the_search(console):
    AuditEvent.objects.bulk_create(AuditEvent(action="chart.read") for _ in range(51))

    assert 'href="?q=chart&amp;p=2"' in console.get(build_list_url(AuditEvent, q="chart")).text


def test_every_literal_action_has_a_label():
    paths = (settings.BASE_DIR / "fernwell").rglob("*.py")
    source = "".join(path.read_text() for path in paths if "tests" not in path.parts)

    actions = set(re.findall(r'action="(\w+\.\w+)"', source))

    assert actions - ACTION_LABELS.keys() == set()
