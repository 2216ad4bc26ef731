import json

from fernwell.check_ins.tests.factories import OPTION_LABELS


def build_extensions(score, name="ordinalValue"):
    return [{"url": f"http://hl7.org/fhir/StructureDefinition/{name}", "valueDecimal": score}]


def build_item(text="Sample item", labels=OPTION_LABELS, scores=(0, 1, 2, 3), **extension):
    options = [
        {"valueCoding": {"display": label}, "extension": build_extensions(score, **extension)}
        for label, score in zip(labels, scores, strict=True)
    ]
    return {"type": "choice", "text": text, "answerOption": options}


def build_file(items, **fields):
    return json.dumps({"resourceType": "Questionnaire", "item": items, **fields}).encode()
