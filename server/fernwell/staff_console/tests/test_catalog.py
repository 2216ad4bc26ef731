import uuid

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from fernwell.audit.models import AuditEvent
from fernwell.check_ins.tests.fhir_files import build_file, build_item
from fernwell.clinicians.models import Payer
from fernwell.clinicians.tests.factories import PayerFactory
from fernwell.core.tests.pdfs import build_blank_pdf
from fernwell.patients.tests.factories import PatientFactory
from fernwell.prescriptions.models import Drug
from fernwell.records.selectors import get_education_library

pytestmark = pytest.mark.django_db

PAYERS_URL = "/staff/clinicians/payer/"
EDUCATION_URL = "/staff/records/educationmaterial/"


def upload_pdf(console, content):
    fields = {"title": "Sleep basics", "file": SimpleUploadedFile("sleep.pdf", content)}
    return console.post(f"{EDUCATION_URL}add/", fields, follow=True)


def import_gad7(console, *, item_count):
    file = SimpleUploadedFile("gad7.json", build_file([build_item("Feeling tense")] * item_count))
    fields = {"instrument": "gad7", "language": "en", "file": file}
    return console.post("/staff/check_ins/questionnaire/add/", fields, follow=True)


def test_added_payer_is_audited(console, staff_member):
    console.post(f"{PAYERS_URL}add/", {"name": "Oscar Health"})

    event = AuditEvent.objects.get(action="payer.create", actor_id=staff_member.id)
    assert event.target_id == Payer.objects.get(name="Oscar Health").id


def test_payer_name_is_unique_whatever_its_case_and_spacing(console):
    PayerFactory(name="Oscar Health")

    assert (
        "already on the list" in console.post(f"{PAYERS_URL}add/", {"name": "oscar  health"}).text
    )


def test_unused_payer_can_be_deleted(console):
    console.post(f"{PAYERS_URL}{PayerFactory().id}/delete/", {"post": "yes"})

    assert not Payer.objects.exists()


def test_payer_of_a_patient_cannot_be_deleted(console):
    payer = PatientFactory().insurance.payer

    assert console.post(f"{PAYERS_URL}{payer.id}/delete/", {"post": "yes"}).status_code == 403


def test_drug_label_is_read_from_a_pasted_link(console):
    set_id = uuid.uuid4()
    link = f"https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid={set_id}&audience=consumer"
    fields = {"name": "Vilazodone", "dea_schedule": "none", "label_title": "Viibryd"}

    console.post("/staff/prescriptions/drug/add/", {**fields, "label_set_id": link})

    assert Drug.objects.get(name="Vilazodone").label_set_id == set_id


def test_controlled_drug_cannot_be_deleted(console):
    drug = Drug.objects.create(name="Zaleplon", dea_schedule="IV", label_set_id=uuid.uuid4())

    response = console.post(f"/staff/prescriptions/drug/{drug.id}/delete/", {"post": "yes"})

    assert response.status_code == 403


def test_uploaded_pdf_joins_the_library(console):
    content = build_blank_pdf(page_count=2)

    upload_pdf(console, content)

    material = get_education_library().get(page_count=2)
    assert console.get(f"{EDUCATION_URL}{material.id}/pdf/").getvalue() == content


def test_unreadable_pdf_is_explained(console):
    assert "isn’t a PDF that we can open" in upload_pdf(console, b"text").text


def test_archived_pdf_leaves_the_library(console):
    upload_pdf(console, build_blank_pdf())
    material = get_education_library().get()

    console.post(f"{EDUCATION_URL}{material.id}/change/", {"title": "Sleep", "is_archived": True})

    assert not get_education_library().exists()


def test_import_shows_the_wording(console):
    assert import_gad7(console, item_count=7).text.count("Feeling tense") == 7


def test_import_of_the_wrong_instrument_is_explained(console):
    assert "GAD-7 has 7 scored items" in import_gad7(console, item_count=9).text
