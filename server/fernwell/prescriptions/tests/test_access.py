import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.audit.models import AuditEvent
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory, PharmacyFactory
from fernwell.prescriptions.tests.api_requests import post_refill
from fernwell.prescriptions.tests.factories import MedicationFactory, RefillRequestFactory

pytestmark = pytest.mark.django_db

CLINICIAN_ROUTES = [
    ("GET", "/patients/{0.patient_id}/medications"),
    ("POST", "/patients/{0.patient_id}/medications"),
    ("POST", "/medications/{0.medication_id}/change"),
    ("POST", "/medications/{0.medication_id}/renew"),
    ("POST", "/medications/{0.medication_id}/stop"),
    ("PATCH", "/refills/{0.id}"),
]
CLINICIAN_LISTS = [("GET", "/formulary"), ("GET", "/refills/pending"), ("GET", "/refills/decided")]


@pytest.mark.parametrize(("method", "path"), CLINICIAN_ROUTES)
def test_unrelated_clinician_gets_404(method, path):
    client = create_client(ClinicianFactory().user)

    assert client.generic(method, path.format(RefillRequestFactory())).status_code == 404


@pytest.mark.parametrize(("method", "path"), CLINICIAN_ROUTES + CLINICIAN_LISTS)
def test_patient_cannot_use_clinician_route(method, path):
    refill_request = RefillRequestFactory()
    client = create_client(refill_request.patient)

    assert client.generic(method, path.format(refill_request)).status_code == 403


def test_clinician_cannot_request_refill():
    assert create_client(ClinicianFactory().user).post("/refills").status_code == 403


@pytest.mark.parametrize("route", ["/refills/{0.id}", "/medications/{0.medication_id}"])
def test_detail_is_visible_only_to_its_patient(route):
    refill_request = RefillRequestFactory()
    path = route.format(refill_request)

    assert create_client(refill_request.patient).get(path).status_code == 200
    assert create_client(PatientFactory()).get(path).status_code == 404


def test_patient_lists_omit_other_patients():
    RefillRequestFactory()
    client = create_client(PatientFactory())

    assert client.get("/medications").json() == []
    assert client.get("/refills").json()["results"] == []


def test_patient_cannot_request_medication_of_another_patient():
    response = post_refill(MedicationFactory(), medicationId=MedicationFactory().id)

    assert response.status_code == 404


def test_patient_cannot_use_pharmacy_of_another_patient():
    assert post_refill(MedicationFactory(), pharmacyId=PharmacyFactory().id).status_code == 404


def test_pending_request_follows_assigned_clinician():
    refill_request = RefillRequestFactory()
    profile = refill_request.patient.profile
    previous_client = create_client(profile.assigned_clinician.user)

    profile.assigned_clinician = ClinicianFactory()
    profile.save()

    assert previous_client.get("/refills/pending").json() == []
    assert len(create_client(profile.assigned_clinician.user).get("/refills/pending").json()) == 1


def test_reading_medication_chart_is_audited():
    medication = MedicationFactory()

    create_client(medication.prescriber.user).get(f"/patients/{medication.patient_id}/medications")

    assert AuditEvent.objects.get(patient_id=medication.patient_id).action == "medications.read"


@pytest.mark.parametrize(
    ("path", "is_sent"),
    [
        ("/refills", False),
        ("/refills/{0.id}", False),
        ("/refills/pending", False),
        ("/refills/decided", True),
    ],
)
def test_clinician_reading_a_request_is_audited(path, is_sent):
    refill_request = RefillRequestFactory(is_sent=is_sent)
    actor = refill_request.medication.prescriber.user

    create_client(actor).get(path.format(refill_request))

    event = AuditEvent.objects.get(action="refill.read", patient_id=refill_request.patient_id)
    assert (event.actor_id, event.target_id) == (actor.id, refill_request.id)


def test_patient_reading_their_own_requests_is_not_audited():
    create_client(RefillRequestFactory().patient).get("/refills")

    assert not AuditEvent.objects.filter(action="refill.read").exists()
