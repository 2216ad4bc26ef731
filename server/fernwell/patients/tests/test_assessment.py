from functools import partial

import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.core.tests.responses import get_error
from fernwell.patients.models import Assessment
from fernwell.patients.questions import describe_answers
from fernwell.patients.services.assessments import save_answers
from fernwell.patients.tests.factories import PatientFactory, build_answers

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return create_client(UserFactory())


def test_assessment_has_ten_questions(client):
    assert len(client.get("/assessment/questions").json()) == 10


def test_question_lists_its_options(client):
    question = client.get("/assessment/questions").json()[0]

    assert question["options"][0] == {"id": "anxiety", "text": "Anxiety"}


def test_question_states_that_it_takes_several_options(client):
    assert client.get("/assessment/questions").json()[0]["isMultiSelect"] is True


def test_questions_are_in_the_patients_language():
    questions = create_client(UserFactory(language="es")).get("/assessment/questions").json()

    assert questions[0]["options"][0]["text"] == "Ansiedad"


def test_new_patient_has_an_empty_draft(client):
    assessment = client.get("/assessment").json()

    assert (assessment["status"], assessment["answers"]) == ("draft", {})


def test_each_step_is_merged_into_the_saved_answers(client):
    client.patch("/assessment", {"answers": {"concerns": ["mood_swings"]}})
    client.patch("/assessment", {"answers": {"duration": ["weeks"]}})

    answers = client.get("/assessment").json()["answers"]

    assert answers == {"concerns": ["mood_swings"], "duration": ["weeks"]}


def test_repeated_option_is_stored_once(client):
    response = client.patch("/assessment", {"answers": {"concerns": ["sleep", "sleep"]}})

    assert response.json()["answers"] == {"concerns": ["sleep"]}


@pytest.mark.parametrize(
    ("answers", "expected_code"),
    [
        ({"color": ["green"]}, "unknown_question"),
        ({"concerns": ["green"]}, "unknown_option"),
        ({"duration": ["weeks", "years"]}, "too_many_options"),
    ],
)
def test_invalid_answer_is_refused(client, answers, expected_code):
    response = client.patch("/assessment", {"answers": answers})

    assert (response.status_code, response.json()["fields"]) == (400, {"answers": [expected_code]})


@pytest.mark.parametrize("option_ids", [[], [None], "sleep"])
def test_malformed_answer_is_refused(client, option_ids):
    assert client.patch("/assessment", {"answers": {"concerns": option_ids}}).status_code == 400


def test_incomplete_assessment_cannot_be_submitted(client):
    response = client.post("/assessment/submit", {"answers": {"concerns": ["sleep"]}})

    assert get_error(response) == (422, "assessment_incomplete")


def test_saved_answers_are_submitted_without_a_body(client):
    client.patch("/assessment", {"answers": build_answers()})

    assert client.post("/assessment/submit").json()["status"] == "submitted"


def test_repeated_submission_returns_the_same_assessment(client):
    first_response = client.post("/assessment/submit", {"answers": build_answers()})

    assert client.post("/assessment/submit").json() == first_response.json()


def test_edited_assessment_stays_submitted():
    client = create_client(PatientFactory())

    assessment = client.patch("/assessment", {"answers": {"language": ["es"]}}).json()

    assert (assessment["status"], assessment["answers"]["language"]) == ("submitted", ["es"])


def test_answers_are_described_in_words():
    assert describe_answers(answers={"concerns": ["mood_swings", "other"]}) == [
        {"id": "concerns", "topic": "Concerns", "answer": "Mood swings · Something else"}
    ]


@pytest.mark.django_db(transaction=True)
def test_concurrent_steps_are_all_kept():
    patient = UserFactory()
    answers = build_answers()

    run_concurrently(
        [partial(save_answers, patient=patient, answers={key: answers[key]}) for key in answers]
    )

    assert Assessment.objects.get(patient=patient).answers == answers
