from django.conf import settings
from django.db import transaction

from fernwell.accounts.models import User
from fernwell.audit.services import record_audit_event
from fernwell.check_ins.errors import InvalidQuestionnaireError
from fernwell.check_ins.fhir import ScoredItem, parse_questionnaire
from fernwell.check_ins.models import MAX_ANSWER, CheckInKind, Questionnaire
from fernwell.check_ins.scoring import ITEM_COUNTS, SELF_HARM_INDEXES

SELF_HARM_LOINC_CODE = "44260-8"
EXPECTED_SCORES = list(range(MAX_ANSWER + 1))


@transaction.atomic
def import_questionnaire(
    *, instrument: str, content: bytes, language: str = "", actor: User | None = None
) -> Questionnaire:
    """Create or replace the wording of instrument, or raise InvalidQuestionnaireError.

    content is a FHIR Questionnaire in JSON. language defaults to the file's, then to English.
    """
    source = parse_questionnaire(content)
    language = language or source.language or settings.LANGUAGE_CODE
    _validate_language(language)
    items = _exclude_difficulty_item(source.items, instrument=instrument)
    _validate_item_count(items, instrument=instrument)
    for index, item in enumerate(items):
        _validate_item(item, index=index, instrument=instrument)

    questionnaire, _ = Questionnaire.objects.update_or_create(
        instrument=instrument,
        language=language,
        defaults={
            "instructions": items[0].instructions,
            "items": [{"text": item.text, "options": item.labels} for item in items],
            "copyright": source.copyright,
        },
    )
    record_audit_event(
        actor=actor, action="questionnaire.import", patient_id=None, target_id=questionnaire.id
    )
    return questionnaire


def _exclude_difficulty_item(items: list[ScoredItem], *, instrument: str) -> list[ScoredItem]:
    """Some files score the closing difficulty item, the only one with its own answer list."""
    has_difficulty_item = (
        len(items) == ITEM_COUNTS[instrument] + 1 and items[-1].labels != items[0].labels
    )
    return items[:-1] if has_difficulty_item else items


def _validate_language(language: str) -> None:
    languages = dict(settings.LANGUAGES)
    if language not in languages:
        raise InvalidQuestionnaireError(
            f'The language is "{language}"; expected one of: {", ".join(languages)}.'
        )


def _validate_item_count(items: list[ScoredItem], *, instrument: str) -> None:
    if not items:
        raise InvalidQuestionnaireError(
            "The file has no scores. Each answer needs an ordinalValue or itemWeight extension, "
            "in answerOption or in a contained ValueSet."
        )
    if len(items) != ITEM_COUNTS[instrument]:
        raise InvalidQuestionnaireError(
            f"{CheckInKind(instrument).label} has {ITEM_COUNTS[instrument]} scored items, "
            f"but the file has {len(items)}."
        )


def _validate_item(item: ScoredItem, *, index: int, instrument: str) -> None:
    item_number = index + 1
    if not item.text or not all(item.labels):
        raise InvalidQuestionnaireError(f"Item {item_number} or one of its answers has no text.")

    scores = [option.score for option in item.options]
    if scores != EXPECTED_SCORES:
        formatted_scores = ", ".join(f"{score:g}" for score in scores)
        raise InvalidQuestionnaireError(
            f"Item {item_number} has the scores [{formatted_scores}]; expected {EXPECTED_SCORES}."
        )
    if SELF_HARM_LOINC_CODE in item.codes and index != SELF_HARM_INDEXES.get(instrument):
        raise InvalidQuestionnaireError(
            f"Item {item_number} is the self-harm item (LOINC {SELF_HARM_LOINC_CODE}), "
            "which must be item 9 of PHQ-9."
        )
