import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory
from fernwell.patients.views.assigned_patients import PatientPagination

pytestmark = pytest.mark.django_db

SORTED_NAMES = ["Đặng Łukasz", "Nguyễn Thị Ánh", "Siobhán D’Arcy-Núñez"]


@pytest.fixture
def client():
    clinician = ClinicianFactory()
    for name in reversed(SORTED_NAMES):
        PatientFactory(clinician=clinician, profile__legal_name=name)
    return create_client(clinician.user)


def fetch_names(client, **query):
    return [patient["name"] for patient in client.get("/patients", query).json()["results"]]


@pytest.mark.parametrize(
    ("search", "expected_name"),
    [
        ("darcy", "Siobhán D’Arcy-Núñez"),
        ("d'arcy", "Siobhán D’Arcy-Núñez"),
        (" NUNEZ,  siobhan ", "Siobhán D’Arcy-Núñez"),
        ("nguyen", "Nguyễn Thị Ánh"),
        ("Nguye\u0302\u0303n", "Nguyễn Thị Ánh"),
        ("dang lukasz", "Đặng Łukasz"),
    ],
)
def test_search_ignores_case_accents_punctuation_and_word_order(client, search, expected_name):
    assert fetch_names(client, search=search) == [expected_name]


def test_list_is_sorted_without_accents(client):
    assert fetch_names(client) == SORTED_NAMES


def test_cursor_continues_the_list(client, monkeypatch):
    monkeypatch.setattr(PatientPagination, "page_size", 2)
    cursor = client.get("/patients").json()["next"]

    assert fetch_names(client, cursor=cursor) == SORTED_NAMES[2:]


def test_search_omits_another_clinicians_patient(client):
    PatientFactory(clinician=ClinicianFactory(), profile__legal_name="Theo Walsh")

    assert fetch_names(client, search="walsh") == []


def test_list_does_not_query_per_patient(client, django_assert_max_num_queries):
    with django_assert_max_num_queries(3):
        client.get("/patients")


def test_patient_cannot_list_patients():
    assert create_client(PatientFactory()).get("/patients").status_code == 403
