from datetime import UTC, datetime

import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.core.tests.pdfs import extract_pdf_text
from fernwell.patients.tests.factories import PatientFactory
from fernwell.records.tests.factories import AddendumFactory, VisitNoteFactory

pytestmark = pytest.mark.django_db


def download_summary_text(note):
    response = create_client(note.patient).get(f"/visit-summaries/{note.pk}/file")
    return extract_pdf_text(response.content)


@pytest.mark.parametrize("name", ["Siobhán D’Arcy-Núñez", "Nguyễn Thị Ánh"])
def test_legal_name_is_intact(name):
    note = VisitNoteFactory(appointment__patient=PatientFactory(profile__legal_name=name))

    assert f"Patient {name}" in download_summary_text(note)


def test_addendum_follows_the_note():
    note = VisitNoteFactory(body="Original text.")
    AddendumFactory(note=note, body="Later text.")

    text = download_summary_text(note)

    assert text.index("Original text.") < text.index("Addendum Later text.")


def test_signature_time_is_in_the_patients_time_zone():
    note = VisitNoteFactory(
        appointment__patient=PatientFactory(time_zone="America/Los_Angeles"),
        signed_at=datetime(2027, 1, 15, 1, 30, tzinfo=UTC),
    )

    assert "Jan. 14, 2027, 5:30 PM PST" in download_summary_text(note)


def test_labels_are_in_the_patients_language():
    note = VisitNoteFactory(appointment__patient=PatientFactory(language="es"))

    assert "Resumen de la cita" in download_summary_text(note)
