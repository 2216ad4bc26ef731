import pytest
from django.core.management import CommandError, call_command

from fernwell.check_ins.errors import InvalidQuestionnaireError
from fernwell.check_ins.models import Questionnaire
from fernwell.check_ins.services.questionnaires import import_questionnaire
from fernwell.check_ins.tests.factories import OPTION_LABELS
from fernwell.check_ins.tests.fhir_files import build_extensions, build_file, build_item

pytestmark = pytest.mark.django_db


def import_phq9(items, **fields):
    return import_questionnaire(instrument="phq9", content=build_file(items, **fields))


@pytest.mark.parametrize("extension_name", ["ordinalValue", "itemWeight"])
def test_imports_items_with_answer_options(extension_name):
    questionnaire = import_phq9([build_item(name=extension_name)] * 9)

    assert questionnaire.items == [{"text": "Sample item", "options": OPTION_LABELS}] * 9


def test_imports_answers_from_contained_value_set():
    concepts = [
        {"display": label, "extension": build_extensions(score)}
        for score, label in enumerate(OPTION_LABELS)
    ]
    value_set = {"id": "frequency", "compose": {"include": [{"concept": concepts}]}}
    item = {"type": "choice", "text": "Sample item", "answerValueSet": "#frequency"}

    questionnaire = import_phq9([item] * 9, contained=[value_set])

    assert questionnaire.items[0]["options"] == OPTION_LABELS


def test_uses_group_text_as_instructions():
    group = {"type": "group", "text": "How often?", "item": [build_item()] * 9}

    assert import_phq9([group]).instructions == "How often?"


def test_orders_options_by_score():
    item = build_item(labels=OPTION_LABELS[::-1], scores=(3, 2, 1, 0))

    assert import_phq9([item] * 9).items[0]["options"] == OPTION_LABELS


def test_removes_loinc_suffix_from_item_text():
    item = build_item("Sample item in last 2 weeks [Reported.PHQ]")

    assert import_phq9([item] * 9).items[0]["text"] == "Sample item"


@pytest.mark.parametrize(
    "closing_item",
    [
        {"type": "decimal", "text": "Total"},
        {"type": "choice", "text": "Difficulty", "answerOption": [{"valueString": "Easy"}]},
        build_item("Difficulty", labels=["Easy", "Fair", "Hard", "Very hard"]),
    ],
)
def test_excludes_total_and_difficulty_items(closing_item):
    assert len(import_phq9([build_item()] * 9 + [closing_item]).items) == 9


def test_second_import_replaces_wording():
    import_phq9([build_item("First")] * 9)

    import_phq9([build_item("Second")] * 9)

    assert Questionnaire.objects.get().items[0]["text"] == "Second"


def test_stores_each_language_separately():
    import_phq9([build_item()] * 9)

    import_phq9([build_item()] * 9, language="es-US")

    assert sorted(Questionnaire.objects.values_list("language", flat=True)) == ["en", "es"]


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        (build_file([build_item()] * 7), "PHQ-9 has 9 scored items, but the file has 7"),
        (build_file([build_item()] * 10), "but the file has 10"),
        (build_file([{"type": "choice", "text": "Sample item"}] * 9), "has no scores"),
        (build_file([build_item(scores=(1, 2, 3, 4))] * 9), "Item 1 has the scores"),
        (build_file([build_item(scores=(None, 1, 2, 3))] * 9), "has the score null"),
        (build_file([build_item(text=" ")] * 9), "has no text"),
        (build_file([build_item() | {"code": [{"code": "44260-8"}]}] * 9), "must be item 9"),
        (build_file([build_item()] * 9, language="de"), 'language is "de"'),
        (build_file(["Sample item"]), "structure of a FHIR Questionnaire"),
        (b'{"resourceType": "Patient"}', "resourceType"),
        (b"<Questionnaire/>", "not valid JSON"),
    ],
    ids=lambda value: value if isinstance(value, str) else "file",
)
def test_refuses_invalid_file_with_reason(content, expected_reason):
    with pytest.raises(InvalidQuestionnaireError, match=expected_reason):
        import_questionnaire(instrument="phq9", content=content)


def test_command_imports_file(tmp_path):
    path = tmp_path / "gad7.json"
    path.write_bytes(build_file([build_item()] * 7))

    call_command("import_questionnaire", "--instrument", "gad7", path)

    assert Questionnaire.objects.get().instrument == "gad7"


def test_command_reports_missing_file(tmp_path):
    with pytest.raises(CommandError, match="No such file"):
        call_command("import_questionnaire", "--instrument", "gad7", tmp_path / "missing.json")
