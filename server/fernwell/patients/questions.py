"""The intake assessment. Stored answers refer to these ids, so an id is never reused."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import TYPE_CHECKING

from django.utils.translation import gettext_lazy as _

from fernwell.clinicians.models import Clinician, Specialty, SpokenLanguage

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

Answers = dict[str, list[str]]


@dataclass(frozen=True, kw_only=True)
class Question:
    id: str
    title: "StrOrPromise"
    topic: "StrOrPromise"
    is_multi_select: bool = False
    options: Mapping[str, "StrOrPromise"]


QUESTIONS = (
    Question(
        id="concerns",
        title=_("What would you like help with?"),
        topic=_("Concerns"),
        is_multi_select=True,
        options={**dict(Specialty.choices), "other": _("Something else")},
    ),
    Question(
        id="duration",
        title=_("How long have you felt this way?"),
        topic=_("For how long"),
        options={
            "weeks": _("A few weeks"),
            "months": _("A few months"),
            "years": _("A year or more"),
            "recurring": _("It comes and goes"),
        },
    ),
    Question(
        id="impact",
        title=_("How much does it affect your days?"),
        topic=_("Effect on daily life"),
        options={
            "mild": _("I manage most things"),
            "moderate": _("Some days are hard"),
            "severe": _("Most days are hard"),
        },
    ),
    Question(
        id="goals",
        title=_("What would feeling better look like?"),
        topic=_("Goals"),
        is_multi_select=True,
        options={
            "worry_less": _("Worry less"),
            "sleep_better": _("Sleep through the night"),
            "enjoy_life": _("Enjoy things again"),
            "stay_focused": _("Stay focused"),
            "steady_mood": _("Feel more steady"),
            "feel_connected": _("Feel closer to people"),
        },
    ),
    Question(
        id="history",
        title=_("Have you had mental health care before?"),
        topic=_("Earlier care"),
        options={
            "never": _("This is my first time"),
            "past": _("I have in the past"),
            "current": _("I’m getting care now"),
        },
    ),
    Question(
        id="treatment",
        title=_("What kind of care are you open to?"),
        topic=_("Preferred care"),
        options={
            "medication": _("Medication"),
            "therapy": _("Therapy"),
            "both": _("Medication and therapy"),
            "unsure": _("I’m not sure yet"),
        },
    ),
    Question(
        id="gender",
        title=_("Who would you feel most at ease with?"),
        topic=_("Preferred clinician"),
        options={
            "no_preference": _("No preference"),
            Clinician.Gender.FEMALE.value: _("A woman"),
            Clinician.Gender.MALE.value: _("A man"),
            Clinician.Gender.NONBINARY.value: _("A nonbinary person"),
        },
    ),
    Question(
        id="language",
        title=_("Which language would you like to speak?"),
        topic=_("Preferred language"),
        options=dict(SpokenLanguage.choices),
    ),
    Question(
        id="days",
        title=_("Which days work for you?"),
        topic=_("Preferred days"),
        is_multi_select=True,
        options={"weekdays": _("Weekdays"), "weekends": _("Weekends")},
    ),
    Question(
        id="times",
        title=_("What time of day suits you?"),
        topic=_("Preferred times"),
        is_multi_select=True,
        options={
            "morning": _("Mornings, before noon"),
            "afternoon": _("Afternoons, until 5 PM"),
            "evening": _("Evenings, from 5 PM"),
        },
    ),
)
QUESTIONS_BY_ID = {question.id: question for question in QUESTIONS}


def get_answer_labels(*, answers: Answers, question_id: str) -> list[str]:
    """Return the labels of the options chosen for question_id, in the active language."""
    options = QUESTIONS_BY_ID[question_id].options
    return [str(options[option_id]) for option_id in answers.get(question_id, [])]


def describe_answers(*, answers: Answers) -> list[dict[str, str]]:
    """Return {id, topic, answer} for each answered question, in the active language."""
    return [
        {
            "id": question.id,
            "topic": str(question.topic),
            "answer": " · ".join(get_answer_labels(answers=answers, question_id=question.id)),
        }
        for question in QUESTIONS
        if answers.get(question.id)
    ]
