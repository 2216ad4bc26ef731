from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser

from fernwell.check_ins.errors import InvalidQuestionnaireError
from fernwell.check_ins.models import INSTRUMENT_CHOICES, Questionnaire
from fernwell.check_ins.services.questionnaires import import_questionnaire


class Command(BaseCommand):
    help = "Load the wording of PHQ-9 or GAD-7 from a FHIR Questionnaire file in JSON."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--instrument", required=True, choices=dict(INSTRUMENT_CHOICES))
        parser.add_argument(
            "--language",
            choices=dict(settings.LANGUAGES),
            help="Default: the language that the file declares, otherwise en.",
        )
        parser.add_argument("file", type=Path)

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            questionnaire = import_questionnaire(
                instrument=options["instrument"],
                content=options["file"].read_bytes(),
                language=options["language"] or "",
            )
        except (OSError, InvalidQuestionnaireError) as error:
            raise CommandError(str(error)) from error
        self.print_wording(questionnaire)

    def print_wording(self, questionnaire: Questionnaire) -> None:
        self.stdout.write(self.style.SUCCESS(f"Imported {questionnaire}."))
        if questionnaire.instructions:
            self.stdout.write(questionnaire.instructions)
        for item_number, item in enumerate(questionnaire.items, start=1):
            self.stdout.write(f"{item_number}. {item['text']} [{' | '.join(item['options'])}]")
