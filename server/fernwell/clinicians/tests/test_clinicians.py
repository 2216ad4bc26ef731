import pytest
from rest_framework.test import APIClient

from fernwell.accounts.errors import EmailTakenError
from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.clinicians.models import Clinician
from fernwell.clinicians.serializers import ClinicianSummarySerializer
from fernwell.clinicians.services import create_clinician, set_clinician_photo
from fernwell.clinicians.tests.factories import ClinicianFactory, PayerFactory
from fernwell.core.tests.photos import build_photo_upload

pytestmark = pytest.mark.django_db


def create_clinician_as_staff(email):
    return create_clinician(
        actor=UserFactory(role="staff"),
        email=email,
        time_zone="America/Chicago",
        payers=[PayerFactory()],
        name="Lena Park",
        credential="MD",
        licensed_states=["IL"],
        specialties=["focus"],
        languages=["en"],
    )


@pytest.mark.parametrize(
    ("values", "expected_names"),
    [
        ({"name": "Amara Okafor", "credential": "MD"}, ("Dr. Amara Okafor", "Dr. Okafor")),
        ({"name": "Dan Lind", "credential": "NP"}, ("Dan Lind, NP", "Dan Lind")),
        (
            {"name": "Ana de la Cruz", "family_name": "de la Cruz", "credential": "DO"},
            ("Dr. Ana de la Cruz", "Dr. de la Cruz"),
        ),
    ],
)
def test_names_follow_the_credential(values, expected_names):
    clinician = Clinician(**values)

    assert (clinician.display_name, clinician.short_name) == expected_names


def test_new_clinician_has_an_account_without_a_password():
    user = create_clinician_as_staff(" Lena@Example.com ").user

    assert (user.email, user.role) == ("lena@example.com", "clinician")
    assert not user.has_usable_password()


def test_new_clinician_cannot_take_an_existing_address():
    with pytest.raises(EmailTakenError):
        create_clinician_as_staff(UserFactory().email)


def test_payers_are_sorted_without_case():
    for name in ("Oscar", "eHealth", "Aetna"):
        PayerFactory(name=name)

    payers = create_client(UserFactory()).get("/payers").json()

    assert [payer["name"] for payer in payers] == ["Aetna", "eHealth", "Oscar"]


def test_photo_url_serves_the_photo_without_a_sign_in():
    clinician = ClinicianFactory()
    set_clinician_photo(clinician=clinician, upload=build_photo_upload())
    photo_url = ClinicianSummarySerializer(clinician).data["photo_url"]

    response = APIClient().get(photo_url, headers={"Accept": "image/*"})

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


def test_removed_photo_is_not_found():
    clinician = ClinicianFactory()
    set_clinician_photo(clinician=clinician, upload=build_photo_upload())

    set_clinician_photo(clinician=clinician, upload=None)

    assert APIClient().get(f"/clinicians/{clinician.id}/photo").status_code == 404
