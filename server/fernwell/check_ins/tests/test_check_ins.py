import uuid
from datetime import date, timedelta

import pytest
from django.utils import timezone

from fernwell.accounts.tests.clients import create_client
from fernwell.check_ins.models import CheckIn, MoodEntry, SafetyAlert
from fernwell.check_ins.selectors.check_ins import get_check_in_status
from fernwell.check_ins.tests.factories import (
    CheckInFactory,
    MoodEntryFactory,
    QuestionnaireFactory,
)
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.tests.factories import AppointmentFactory

pytestmark = pytest.mark.django_db


def build_body(kind, answers):
    return {"attemptId": uuid.uuid4(), "kind": kind, "answers": answers}


def test_second_mood_of_the_day_replaces_the_first(patient_client):
    patient_client.put("/mood", {"mood": 2})

    patient_client.put("/mood", {"mood": 4})

    assert MoodEntry.objects.get().mood == 4


def test_mood_is_dated_in_patient_time_zone():
    client = create_client(PatientFactory(time_zone="Pacific/Guam"))

    assert client.put("/mood", {"mood": 3}).json()["date"] == "2030-01-15"


def test_status_omits_mood_of_yesterday(patient, patient_client):
    MoodEntryFactory(patient=patient, date=date(2030, 1, 13))

    assert patient_client.get("/check-ins/status").json()["mood"] is None


@pytest.mark.parametrize(
    ("kind", "answers"), [("phq9", [3] * 8 + [0]), ("gad7", [3] * 7), ("weekly", [3] * 6 + [0])]
)
def test_high_answers_without_self_harm_raise_no_alert(patient_client, kind, answers):
    response = patient_client.post("/check-ins", build_body(kind, answers))

    assert response.status_code == 201
    assert not SafetyAlert.objects.exists()


def test_phq9_item_9_counts_toward_the_score(patient_client):
    response = patient_client.post("/check-ins", build_body("phq9", [0] * 8 + [1]))

    assert response.json()["score"] == 1


def test_phq9_item_9_alone_raises_alert(patient_client):
    patient_client.post("/check-ins", build_body("phq9", [0] * 8 + [1]))

    assert SafetyAlert.objects.get().answer == 1


def test_weekly_check_in_has_no_score(patient_client):
    check_in = patient_client.post("/check-ins", build_body("weekly", [1] * 6 + [0])).json()

    assert (check_in["score"], check_in["band"]) == (None, None)


def test_repeated_submission_stores_one_check_in(patient_client):
    body = build_body("gad7", [1] * 7)
    patient_client.post("/check-ins", body)

    response = patient_client.post("/check-ins", body)

    assert response.json()["id"] == str(CheckIn.objects.get().id)


def test_submission_with_wrong_answer_count_is_refused(patient_client):
    response = patient_client.post("/check-ins", build_body("phq9", [0] * 8))

    assert response.json()["fields"] == {"answers": ["invalid_answer_count"]}


@pytest.mark.parametrize(("day", "expected_due"), [(7, ["weekly"]), (8, [])])
def test_weekly_check_in_is_due_seven_days_after_the_last(patient, day, expected_due):
    CheckInFactory(patient=patient, kind="weekly", date=date(2030, 1, day))

    assert get_check_in_status(patient=patient).due == expected_due


@pytest.mark.parametrize(
    ("day_count", "status", "is_due"),
    [(6, "scheduled", True), (7, "scheduled", False), (2, "cancelled", False)],
)
def test_questionnaire_is_due_in_the_week_before_a_visit(patient, day_count, status, is_due):
    QuestionnaireFactory()
    AppointmentFactory(
        patient=patient, start=timezone.now() + timedelta(days=day_count), status=status
    )

    assert ("phq9" in get_check_in_status(patient=patient).due) == is_due


def test_questionnaire_is_not_due_until_imported(patient):
    AppointmentFactory(patient=patient)

    assert get_check_in_status(patient=patient).due == ["weekly"]


def test_questionnaire_is_due_at_most_weekly(patient):
    QuestionnaireFactory()
    AppointmentFactory(patient=patient)
    CheckInFactory(patient=patient, date=date(2030, 1, 8))

    assert "phq9" not in get_check_in_status(patient=patient).due


def test_status_takes_one_query(patient, django_assert_num_queries):
    with django_assert_num_queries(1):
        get_check_in_status(patient=patient)


def test_questionnaires_use_patient_language_where_imported():
    QuestionnaireFactory(instrument="gad7", language="en", instructions="English")
    QuestionnaireFactory(instrument="phq9", language="en", instructions="English")
    QuestionnaireFactory(instrument="phq9", language="es", instructions="Español")

    response = create_client(PatientFactory(language="es")).get("/questionnaires")

    assert [row["instructions"] for row in response.json()] == ["English", "Español"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "/mood"),
        ("POST", "/check-ins"),
        ("GET", "/check-ins/status"),
        ("GET", "/trends"),
        ("POST", "/self-harm-answers"),
        ("GET", "/dose-schedule"),
    ],
)
def test_clinician_cannot_use_patient_routes(clinician_client, method, path):
    assert clinician_client.generic(method, path).status_code == 403
