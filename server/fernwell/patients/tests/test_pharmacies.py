import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.patients.models import Pharmacy
from fernwell.patients.services.pharmacies import MAX_PHARMACY_COUNT
from fernwell.patients.tests.factories import PatientFactory, PharmacyFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return create_client(PatientFactory())


def post_pharmacy(client, **overrides):
    body = {"name": "Elm", "address": "214 Elm St\nAlbany, NY", "phone": "(518) 555-0177"}
    return client.post("/pharmacies", body | overrides).json()


def fetch_preferences(client):
    pharmacies = client.get("/pharmacies").json()
    return [(pharmacy["name"], pharmacy["isPreferred"]) for pharmacy in pharmacies]


def test_first_pharmacy_becomes_preferred(client):
    post_pharmacy(client, name="Elm")
    post_pharmacy(client, name="Harbor")

    assert fetch_preferences(client) == [("Elm", True), ("Harbor", False)]


def test_preference_moves_to_the_chosen_pharmacy(client):
    post_pharmacy(client, name="Elm")
    pharmacy = post_pharmacy(client, name="Harbor")

    client.patch(f"/pharmacies/{pharmacy['id']}", {"isPreferred": True})

    assert fetch_preferences(client) == [("Harbor", True), ("Elm", False)]


def test_removing_the_preferred_pharmacy_prefers_the_next(client):
    pharmacy = post_pharmacy(client, name="Elm")
    post_pharmacy(client, name="Harbor")

    client.delete(f"/pharmacies/{pharmacy['id']}")

    assert fetch_preferences(client) == [("Harbor", True)]


def test_removed_pharmacy_keeps_its_row(client):
    pharmacy = post_pharmacy(client)

    client.delete(f"/pharmacies/{pharmacy['id']}")

    assert Pharmacy.objects.get(id=pharmacy["id"]).removed_at is not None


def test_edit_keeps_the_fields_that_it_omits(client):
    pharmacy = post_pharmacy(client, npi="1234567893")

    response = client.patch(f"/pharmacies/{pharmacy['id']}", {"name": "Elm Drug"})

    assert response.json() == {**pharmacy, "name": "Elm Drug"}


@pytest.mark.parametrize(
    ("npi", "expected_npi"),
    [("123-456 7893", "1234567893"), ("123.456.7893", "1234567893"), ("", ""), (None, "")],
)
def test_npi_is_optional_and_accepted_with_punctuation(client, npi, expected_npi):
    assert post_pharmacy(client, npi=npi)["npi"] == expected_npi


@pytest.mark.parametrize("npi", ["123456789", "12345678901", "12345678AB", "--"])
def test_npi_without_ten_digits_is_refused(client, npi):
    assert post_pharmacy(client, npi=npi)["fields"] == {"npi": ["invalid_npi"]}


def test_pharmacy_count_is_limited():
    patient = PatientFactory()
    PharmacyFactory.create_batch(MAX_PHARMACY_COUNT, patient=patient)

    assert post_pharmacy(create_client(patient))["code"] == "too_many_pharmacies"


def test_list_omits_another_patients_pharmacy(client):
    PharmacyFactory()

    assert fetch_preferences(client) == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_another_patients_pharmacy_is_not_found(client, method):
    assert client.generic(method, f"/pharmacies/{PharmacyFactory().id}").status_code == 404
