from unittest.mock import patch

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.clinicians.models import Clinician
from fernwell.clinicians.tests.factories import ClinicianFactory, PayerFactory
from fernwell.core.tests.photos import build_photo_upload
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.tests.factories import WeeklyHoursFactory
from fernwell.staff_console.tests.clients import RecordPage

pytestmark = pytest.mark.django_db


def submit_form(console, clinician=None, **overrides):
    fields = {
        "name": "Ines Varga",
        "credential": "MD",
        "npi": "1234-567-893",
        "email": clinician.user.email if clinician else "Varga@Example.com",
        "time_zone": "America/Chicago",
        "language": "en",
        "gender": "female",
        "bio": "I help adults with anxiety.",
        "specialties": ["anxiety"],
        "languages": ["en"],
        "accepting_new": True,
        "payers": [PayerFactory(name="Cigna").id],
        "licensed_states": ["NJ", "TX"],
        **overrides,
    }
    view_path = f"{clinician.id}/change" if clinician else "add"
    return console.post(f"/staff/clinicians/clinician/{view_path}/", fields, follow=True)


@pytest.fixture
def unreachable_mail_server():
    with patch("fernwell.staff_console.emails.send_mail", side_effect=ConnectionRefusedError):
        yield


def test_staff_add_a_clinician(console):
    submit_form(console)

    clinician = Clinician.objects.get(user__email="varga@example.com", payers__name="Cigna")
    assert (clinician.npi, clinician.licensed_states) == ("1234567893", ["NJ", "TX"])
    assert clinician.user.time_zone == "America/Chicago"


def test_new_clinician_is_invited(console, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        submit_form(console)

    [invitation] = mailoutbox
    assert invitation.to == ["varga@example.com"]
    assert "Email me a code instead" in invitation.body


def test_invitation_is_in_the_chosen_language(
    console, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        submit_form(console, language="es")

    [invitation] = mailoutbox
    assert invitation.subject == "Te damos la bienvenida a Fernwell"
    assert "Escribe varga@example.com" in invitation.body


@pytest.mark.django_db(transaction=True)
@pytest.mark.usefixtures("unreachable_mail_server")
def test_clinician_is_added_with_a_warning_when_the_invitation_fails(console):
    response = submit_form(console)

    assert "Dr. Ines Varga was added. We couldn’t email the invitation." in response.text


def test_staff_send_the_invitation_again(console, mailoutbox):
    clinician = ClinicianFactory()

    RecordPage(console, clinician).submit_action("invite")

    assert [email.to for email in mailoutbox] == [[clinician.user.email]]


@pytest.mark.usefixtures("unreachable_mail_server")
def test_failure_to_send_the_invitation_again_is_explained(console):
    response = RecordPage(console, ClinicianFactory()).submit_action("invite")

    assert "We couldn’t email the invitation." in response.text


def test_uploaded_photo_is_served_to_the_app(console, client):
    submit_form(console, photo_upload=build_photo_upload(image_format="PNG"))

    assert client.get(f"/clinicians/{Clinician.objects.get().id}/photo").status_code == 200


def test_staff_remove_a_photo(console):
    submit_form(console, photo_upload=build_photo_upload())

    RecordPage(console, Clinician.objects.get()).submit_action("remove-photo")

    assert not Clinician.objects.get().photo


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"npi": "12345"}, "An NPI has 10 digits."),
        ({"name": "Dr. Ines Varga"}, "Leave out “Dr.”"),
        ({"email": "TAKEN@example.com"}, "already uses this email"),
        ({"licensed_states": []}, "This field is required."),
        ({"photo_upload": SimpleUploadedFile("photo.jpg", b"text")}, "Choose a JPEG"),
    ],
)
def test_invalid_field_is_explained(console, fields, expected_message):
    UserFactory(email="taken@example.com")

    assert expected_message in submit_form(console, **fields).text
    assert not Clinician.objects.exists()


def test_staff_change_licenses_and_payers(console):
    clinician = ClinicianFactory()

    submit_form(console, clinician)

    clinician.refresh_from_db()
    assert (clinician.licensed_states, clinician.payers.get().name) == (["NJ", "TX"], "Cigna")


def test_email_change_signs_the_clinician_out(console):
    clinician = ClinicianFactory()
    client = create_client(clinician.user)

    submit_form(console, clinician, email="corrected@example.com")

    assert client.get("/account").status_code == 401


def test_deactivation_signs_the_clinician_out(console):
    clinician = ClinicianFactory()
    client = create_client(clinician.user)

    RecordPage(console, clinician).submit_action("deactivate")

    assert client.get("/account").status_code == 401


def test_clinician_with_patients_stays_active(console):
    clinician = ClinicianFactory()
    PatientFactory(clinician=clinician)

    response = RecordPage(console, clinician).submit_action("deactivate")

    assert "This clinician still has patients" in response.text
    assert Clinician.objects.get().user.is_active


def test_reactivation_reopens_the_saved_hours(console):
    clinician = WeeklyHoursFactory(clinician__user__is_active=False).clinician

    RecordPage(console, clinician).submit_action("reactivate")

    assert clinician.slots.exists()
