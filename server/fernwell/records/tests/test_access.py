import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.audit.models import AuditEvent
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory
from fernwell.records.tests.factories import (
    AddendumFactory,
    DocumentFactory,
    EducationMaterialFactory,
    LabResultFactory,
    VisitNoteFactory,
)
from fernwell.scheduling.services.transfers import transfer_patient

PATIENT_ROUTES = [
    "GET /labs/{lab}",
    "POST /labs/{lab}/read",
    "GET /documents/{document}",
    "GET /documents/{document}/file",
    "POST /documents/{document}/read",
    "GET /visit-summaries/{signed}",
    "GET /visit-summaries/{signed}/file",
    "POST /visit-summaries/{signed}/read",
]
AUDIT_ACTIONS_BY_CLINICIAN_ROUTE = {
    "PUT /patients/{patient}/plan": "plan.update",
    "GET /patients/{patient}/notes": "notes.read",
    "GET /patients/{patient}/labs": "lab_results.read",
    "POST /patients/{patient}/labs": "lab_result.post",
    "GET /patients/{patient}/documents": "documents.read",
    "GET /patients/{patient}/education": "education.read",
    "POST /patients/{patient}/education": "document.post",
    "POST /labs/{lab}/retract": "lab_result.retract",
    "GET /documents/{document}/file": "document.read",
    "POST /documents/{document}/retract": "document.retract",
    "GET /appointments/{signed}/note": "note.read",
    "PUT /appointments/{visit}/note": "note.save",
    "POST /appointments/{visit}/note/sign": "note.sign",
    "POST /appointments/{signed}/note/addenda": "note.amend",
}
LIST_PATHS = ["/labs", "/documents", "/visit-summaries"]


@pytest.fixture
def send_request(patient, clinician, visit):
    """Return a function that calls a route on patient's records, with a body valid for all."""
    ids = {
        "patient": patient.id,
        "visit": visit.id,
        "signed": VisitNoteFactory(
            appointment__patient=patient, appointment__clinician=clinician
        ).pk,
        "lab": LabResultFactory(patient=patient).id,
        "document": DocumentFactory(patient=patient).id,
    }
    body = {
        **dict.fromkeys(["body", "reason", "summary", "test", "value"], "Text"),
        "collectedAt": "2020-02-04",
        "flag": "normal",
        "goals": [],
        "materialId": EducationMaterialFactory().id,
        "revision": 0,
    }

    def send_as_user(user, route):
        method, path = route.format(**ids).split()
        return getattr(create_client(user), method.lower())(path, None if method == "GET" else body)

    return send_as_user


@pytest.fixture
def new_clinician(patient, send_request):
    successor = ClinicianFactory()
    transfer_patient(patient=patient, clinician=successor, actor=UserFactory(role="staff"))
    return successor


@pytest.mark.parametrize("route", PATIENT_ROUTES)
def test_patient_reaches_their_own_record(send_request, patient, route):
    assert send_request(patient, route).status_code in (200, 204)


@pytest.mark.parametrize("route", PATIENT_ROUTES)
def test_another_patient_gets_not_found(send_request, clinician, route):
    assert send_request(PatientFactory(clinician=clinician), route).status_code == 404


@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_omits_other_patients_records(send_request, path):
    assert send_request(PatientFactory(), f"GET {path}").json()["results"] == []


@pytest.mark.parametrize(("route", "action"), AUDIT_ACTIONS_BY_CLINICIAN_ROUTE.items())
def test_assigned_clinicians_request_is_audited(send_request, patient, clinician, route, action):
    send_request(clinician.user, route)

    event = AuditEvent.objects.get(action=action)
    assert (event.actor_id, event.patient_id) == (clinician.user_id, patient.id)


@pytest.mark.parametrize(
    "route", [*AUDIT_ACTIONS_BY_CLINICIAN_ROUTE, "POST /patients/{patient}/documents"]
)
def test_unrelated_clinician_gets_not_found(send_request, route):
    assert send_request(ClinicianFactory().user, route).status_code == 404


@pytest.mark.parametrize("route", sorted(AUDIT_ACTIONS_BY_CLINICIAN_ROUTE.keys() - PATIENT_ROUTES))
def test_patient_cannot_use_a_clinician_route(send_request, patient, route):
    assert send_request(patient, route).status_code == 403


@pytest.mark.parametrize("method", ["PUT", "PATCH", "DELETE"])
@pytest.mark.parametrize(
    "path", ["/labs/{lab}", "/documents/{document}", "/visit-summaries/{signed}"]
)
def test_patient_cannot_change_a_record(send_request, patient, method, path):
    assert send_request(patient, f"{method} {path}").status_code == 405


def test_new_clinician_can_amend_an_earlier_note(send_request, new_clinician):
    response = send_request(new_clinician.user, "POST /appointments/{signed}/note/addenda")

    assert response.json()["clinician"]["id"] == str(new_clinician.id)


def test_new_clinician_cannot_read_an_earlier_draft(send_request, visit, new_clinician):
    VisitNoteFactory(appointment=visit, signed_at=None)

    assert send_request(new_clinician.user, "GET /appointments/{visit}/note").status_code == 404


def test_former_clinician_loses_the_documents(send_request, clinician, new_clinician):
    assert send_request(clinician.user, "GET /documents/{document}/file").status_code == 404


def test_former_clinician_can_sign_the_note_of_their_own_visit(
    send_request, clinician, new_clinician
):
    assert send_request(clinician.user, "POST /appointments/{visit}/note/sign").status_code == 200


@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_takes_no_query_per_row(patient, patient_client, django_assert_max_num_queries, path):
    LabResultFactory.create_batch(4, patient=patient)
    DocumentFactory.create_batch(4, patient=patient)
    AddendumFactory.create_batch(4, note__appointment__patient=patient)

    with django_assert_max_num_queries(3):
        assert len(patient_client.get(path).json()["results"]) == 4
