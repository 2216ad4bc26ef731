"""Recognizes a typed controlled drug, so that it cannot be declared uncontrolled and emailed."""

import re

from fernwell.prescriptions.models import DeaSchedule, Drug

# Names that occur in psychiatry, as a supplement to the drug table. The list is not exhaustive.
CONTROLLED_NAMES = {
    DeaSchedule.II: (
        "adderall adzenys amphetamine aptensio azstarys concerta daytrana dexedrine "
        "dexmethylphenidate dextroamphetamine dyanavel evekeo focalin jornay lisdexamfetamine "
        "metadate methylin methylphenidate mydayis quillivant ritalin vyvanse zenzedi"
    ),
    DeaSchedule.III: "buprenorphine esketamine ketamine spravato suboxone",
    DeaSchedule.IV: (
        "alprazolam ambien armodafinil ativan belsomra clonazepam clorazepate daridorexant "
        "dayvigo diazepam eszopiclone halcion klonopin lemborexant librium lorazepam lunesta "
        "modafinil nuvigil oxazepam provigil quviviq restoril sonata suvorexant temazepam "
        "triazolam valium xanax zaleplon zolpidem"
    ),
    DeaSchedule.V: "lyrica pregabalin",
}


def find_dea_schedule(*, typed_name: str) -> str | None:
    """Return the schedule of a controlled drug whose generic or brand name is in typed_name."""
    typed_words = set(_split_words(typed_name))
    for drug in Drug.objects.exclude(dea_schedule=DeaSchedule.NONE):
        first_words = _split_words(drug.name)[:1] + _split_words(drug.label_title)[:1]
        if typed_words.intersection(first_words):
            return drug.dea_schedule
    for schedule, names in CONTROLLED_NAMES.items():
        if typed_words.intersection(names.split()):
            return schedule
    return None


def _split_words(text: str) -> list[str]:
    return re.findall(r"[a-z]+", text.lower())
