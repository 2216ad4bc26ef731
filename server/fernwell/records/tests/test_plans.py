from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.notifications.models import Notification
from fernwell.patients.tests.factories import PatientFactory
from fernwell.records.selectors import get_plan
from fernwell.records.tests.factories import TreatmentPlanFactory

PLAN = {"summary": "Stay on sertraline.", "goals": ["Worry less"]}


def test_goals_default_to_the_assessment(patient_client):
    assert patient_client.get("/plan").json() == {
        "summary": "",
        "goals": ["Sleep through the night", "Worry less"],
        "clinician": None,
        "updatedAt": None,
    }


def test_default_goals_are_in_the_patients_language(db):
    assert get_plan(patient=PatientFactory(language="es")).goals[1] == "Preocuparme menos"


def test_plan_is_empty_before_the_assessment(db):
    assert create_client(UserFactory()).get("/plan").json()["goals"] == []


def test_patient_reads_the_saved_plan(patient, patient_client, clinician_client):
    clinician_client.put(f"/patients/{patient.id}/plan", PLAN)

    assert patient_client.get("/plan").json().items() >= PLAN.items()


def test_removing_every_goal_does_not_restore_the_defaults(patient, clinician_client):
    response = clinician_client.put(f"/patients/{patient.id}/plan", {**PLAN, "goals": []})

    assert response.json()["goals"] == []


def test_repeated_goal_is_saved_once(patient, clinician_client):
    body = {**PLAN, "goals": ["Rest", " Rest "]}

    assert clinician_client.put(f"/patients/{patient.id}/plan", body).json()["goals"] == ["Rest"]


def test_saving_the_same_plan_twice_notifies_once(patient, clinician_client):
    clinician_client.put(f"/patients/{patient.id}/plan", PLAN)
    clinician_client.put(f"/patients/{patient.id}/plan", PLAN)

    assert Notification.objects.get(user=patient).kind == "plan_updated"


def test_plan_is_read_with_one_query(patient, clinician, django_assert_num_queries):
    TreatmentPlanFactory(patient=patient)

    with django_assert_num_queries(1):
        assert get_plan(patient=patient).clinician == clinician
