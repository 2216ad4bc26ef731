"""Reads the scored items of a FHIR Questionnaire in JSON."""

import json
import re
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

from fernwell.check_ins.errors import InvalidQuestionnaireError

Element = dict[str, Any]

# R4 calls the score extension ordinalValue, and R5 itemWeight.
SCORE_EXTENSION_SUFFIXES = ("ordinalValue", "itemWeight")
# Files generated from LOINC use the term's catalog name as the item text.
LOINC_NAME_SUFFIX = re.compile(r"( in last 2 weeks)? \[Reported[^\]]*\]$")


@dataclass(frozen=True)
class Option:
    label: str
    score: float


@dataclass(frozen=True)
class ScoredItem:
    text: str
    codes: list[str]
    instructions: str
    options: list[Option]

    @property
    def labels(self) -> list[str]:
        return [option.label for option in self.options]


@dataclass(frozen=True)
class FhirQuestionnaire:
    language: str
    copyright: str
    items: list[ScoredItem]


def parse_questionnaire(content: bytes) -> FhirQuestionnaire:
    """Return the scored items in document order, or raise InvalidQuestionnaireError."""
    try:
        resource = json.loads(content)
    except (ValueError, RecursionError) as error:
        raise InvalidQuestionnaireError(f"The file is not valid JSON: {error}.") from error
    if not isinstance(resource, dict) or resource.get("resourceType") != "Questionnaire":
        raise InvalidQuestionnaireError('Expected one resource with resourceType "Questionnaire".')

    try:
        return FhirQuestionnaire(
            language=_get_text(resource, "language").partition("-")[0].lower(),
            copyright=_get_text(resource, "copyright"),
            items=list(_find_scored_items(resource, contained=resource.get("contained", []))),
        )
    except (AttributeError, KeyError, TypeError) as error:
        raise InvalidQuestionnaireError(
            f"The file does not have the structure of a FHIR Questionnaire: {error!r}."
        ) from error


def _find_scored_items(
    parent: Element, *, contained: list[Element], instructions: str = ""
) -> Iterator[ScoredItem]:
    """An item's instructions are the text of its group, or of the display item before it."""
    for item in parent.get("item", []):
        text = LOINC_NAME_SUFFIX.sub("", _get_text(item, "text"))
        if item.get("type") == "display":
            instructions = text
        elif item.get("type") == "group":
            yield from _find_scored_items(
                item, contained=contained, instructions=text or instructions
            )
        elif options := _find_scored_options(item, contained=contained):
            codes = [coding.get("code") for coding in item.get("code", [])]
            yield ScoredItem(text=text, codes=codes, instructions=instructions, options=options)


def _find_scored_options(item: Element, *, contained: list[Element]) -> list[Option]:
    """Return the answers of item that have a score, lowest score first."""
    if "answerValueSet" in item:
        answers = _find_concepts(reference=item["answerValueSet"], contained=contained)
    else:
        answers = item.get("answerOption", [])

    options = []
    for answer in answers:
        coding = answer.get("valueCoding", answer)
        score = _find_score([*answer.get("extension", []), *coding.get("extension", [])])
        if score is not None:
            label = _get_text(coding, "display") or _get_text(answer, "valueString")
            options.append(Option(label=label, score=score))
    return sorted(options, key=lambda option: option.score)


def _find_concepts(*, reference: str, contained: list[Element]) -> list[Element]:
    """Return the concepts of a contained ValueSet. An external one is never downloaded."""
    for value_set in contained:
        if reference in (f"#{value_set.get('id')}", value_set.get("url")):
            includes = value_set.get("compose", {}).get("include", [])
            concepts = [concept for include in includes for concept in include.get("concept", [])]
            return concepts or value_set.get("expansion", {}).get("contains", [])
    return []


def _find_score(extensions: list[Element]) -> float | None:
    for extension in extensions:
        if extension["url"].endswith(SCORE_EXTENSION_SUFFIXES):
            return _parse_score(extension.get("valueDecimal", extension.get("valueInteger")))
    return None


def _parse_score(value: Any) -> float:
    try:
        return float(value)
    except (TypeError, ValueError) as error:
        raise InvalidQuestionnaireError(
            f"An answer has the score {json.dumps(value)}; expected a number."
        ) from error


def _get_text(element: Element, key: str) -> str:
    return " ".join((element.get(key) or "").split())
