from datetime import UTC, date, datetime
from io import BytesIO

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from pypdf import PdfReader

from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.audit.models import AuditEvent
from fernwell.check_ins.models import CheckInKind
from fernwell.check_ins.tests.factories import CheckInFactory, DoseLogFactory, MoodEntryFactory
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.core.tests.pdfs import build_blank_pdf, extract_pdf_text
from fernwell.messaging.tests.factories import create_message
from fernwell.patients.tests.factories import PatientFactory
from fernwell.prescriptions.tests.factories import (
    MedicationChangeFactory,
    MedicationFactory,
    RefillRequestFactory,
)
from fernwell.records.models import Document
from fernwell.records.tests.factories import (
    AddendumFactory,
    DocumentFactory,
    LabResultFactory,
    TreatmentPlanFactory,
    VisitNoteFactory,
)
from fernwell.scheduling.tests.factories import AppointmentFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """A record prints today's date, so two records differ across midnight."""
    time_machine.move_to("2030-01-14T17:00:00Z")


def download_record(user):
    return create_client(user).get("/account/record")


def read_record(user):
    return extract_pdf_text(download_record(user).content)


def count_pages(user):
    return len(PdfReader(BytesIO(download_record(user).content)).pages)


def count_queries(user):
    with CaptureQueriesContext(connection) as queries:
        download_record(user)
    return len(queries)


def create_history(patient, medication_name):
    medication = MedicationFactory(patient=patient, name=medication_name)
    MedicationChangeFactory(medication=medication, note="Take with food.")
    RefillRequestFactory(medication=medication, note="Running low.")
    DoseLogFactory(dose_time__medication=medication)
    AddendumFactory(note__appointment__patient=patient, note__body="Worry has eased.")
    LabResultFactory(patient=patient, value="<0.1")
    DocumentFactory(patient=patient, title="Referral letter", kind=Document.Kind.OTHER)
    CheckInFactory(patient=patient, total=12)
    CheckInFactory(patient=patient, kind=CheckInKind.WEEKLY, answers=[1, 2, 3, 0, 0, 1, 0])
    create_message(patient=patient, body="Is <b>nausea</b> normal?")


def test_record_has_every_part_of_the_chart(patient):
    create_history(patient, "Lithium")
    TreatmentPlanFactory(patient=patient, summary="Review sleep in March.")
    expected_texts = [
        "May 17, 1994",
        "W284119730",
        "Anxiety · Sleep",
        "Review sleep in March.",
        "Lithium",
        "Take with food.",
        "Running low.",
        "214 Elm St",
        "Worry has eased.",
        "Addendum",
        "<0.1",
        "12 / 27",
        "Mood 1 · Worry 2 · Sleep 3",
        "Logged doses",
        "Is <b>nausea</b> normal?",
        "Referral letter",
    ]

    record = read_record(patient)

    assert [text for text in expected_texts if text not in record] == []


def test_moods_are_grouped_by_month(patient):
    for day in (9, 3):
        MoodEntryFactory(patient=patient, date=date(2026, 12, day))

    assert "December 2026 Good 3, 9" in read_record(patient)


def test_record_has_nothing_of_another_patient(patient):
    expected_record = read_record(patient)

    create_history(PatientFactory(clinician=patient.profile.assigned_clinician), "Lithium")

    assert read_record(patient) == expected_record


def test_record_omits_a_draft_note(patient):
    VisitNoteFactory(appointment__patient=patient, body="Unfinished thought", signed_at=None)

    assert "Unfinished thought" not in read_record(patient)


def test_record_omits_retracted_results_and_documents(patient):
    expected_record = read_record(patient)

    LabResultFactory(patient=patient, is_retracted=True)
    DocumentFactory(patient=patient, is_retracted=True, kind=Document.Kind.OTHER)

    assert read_record(patient) == expected_record


@pytest.mark.parametrize("password", [None, ""])
def test_pages_of_an_uploaded_document_are_attached(patient, password):
    content = build_blank_pdf(page_count=3, password=password)
    DocumentFactory(patient=patient, kind=Document.Kind.EDUCATION, file__data=content)
    page_count_without_attachment = count_pages(patient)

    Document.objects.update(kind=Document.Kind.OTHER)

    assert count_pages(patient) == page_count_without_attachment + 3


@pytest.mark.parametrize("name", ["Siobhán D’Arcy-Núñez", "Nguyễn Thị Ánh"])
def test_name_is_intact(name):
    assert name in read_record(PatientFactory(profile__legal_name=name))


def test_record_uses_the_patients_language():
    assert "Expediente médico" in read_record(PatientFactory(language="es"))


def test_record_uses_the_patients_time_zone():
    patient = PatientFactory(time_zone="America/Los_Angeles")
    AppointmentFactory(patient=patient, start=datetime(2027, 1, 15, 1, 30, tzinfo=UTC))

    assert "14, 2027 5:30 PM PST" in read_record(patient)


def test_new_account_gets_an_explanation():
    assert "You haven’t added your personal details yet." in read_record(UserFactory())


def test_query_count_is_independent_of_row_count(patient):
    create_history(patient, "Lithium")
    expected_count = count_queries(patient)

    create_history(patient, "Buspirone")

    assert count_queries(patient) == expected_count


def test_export_is_audited(patient):
    download_record(patient)

    assert AuditEvent.objects.get(action="record.export").patient_id == patient.id


def test_clinician_has_no_record_to_download():
    assert download_record(ClinicianFactory().user).status_code == 403
