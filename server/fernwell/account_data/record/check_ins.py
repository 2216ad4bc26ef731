from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, Max, Min
from django.db.models.functions import TruncMonth
from django.utils.formats import date_format
from django.utils.translation import gettext as _
from django.utils.translation import gettext_noop, pgettext_lazy

from fernwell.account_data.record.tables import add_table_section
from fernwell.accounts.models import User
from fernwell.check_ins.models import CheckInKind, MoodEntry
from fernwell.check_ins.scoring import WEEKLY_TOPICS, get_max_score
from fernwell.check_ins.selectors.check_ins import get_check_ins
from fernwell.core.pdf.builder import PdfBuilder
from fernwell.core.pdf.dates import format_date

TOPIC_LABELS = {
    "mood": gettext_noop("Mood"),
    "worry": gettext_noop("Worry"),
    "sleep": gettext_noop("Sleep"),
    "focus": gettext_noop("Focus"),
    "side_effects": gettext_noop("Side effects"),
    "goals": gettext_noop("Goals"),
    "self_harm": gettext_noop("Thoughts of self-harm"),
}
MOOD_LABELS = {
    MoodEntry.Mood.AWFUL.value: pgettext_lazy("mood", "Awful"),
    MoodEntry.Mood.LOW.value: pgettext_lazy("mood", "Low"),
    MoodEntry.Mood.OKAY.value: pgettext_lazy("mood", "Okay"),
    MoodEntry.Mood.GOOD.value: pgettext_lazy("mood", "Good"),
    MoodEntry.Mood.GREAT.value: pgettext_lazy("mood", "Great"),
}


def add_questionnaires(pdf: PdfBuilder, *, patient: User) -> None:
    rows = [
        [
            format_date(check_in.date),
            check_in.get_kind_display(),
            f"{check_in.score} / {get_max_score(instrument=check_in.kind)}",
            _join_numbers(check_in.answers),
        ]
        for check_in in get_check_ins(patient=patient).exclude(kind=CheckInKind.WEEKLY)
    ]
    headers = [_("Date"), _("Questionnaire"), _("Score"), _("Answers")]
    add_table_section(pdf, heading=_("Questionnaires"), headers=headers, rows=rows)


def add_weekly_check_ins(pdf: PdfBuilder, *, patient: User) -> None:
    if check_ins := get_check_ins(patient=patient).filter(kind=CheckInKind.WEEKLY):
        pdf.add_heading(_("Weekly check-ins"))
        pdf.add_caption(_("Each answer is from 0 (best) to 3 (hardest)."))
        pdf.add_fields(
            (format_date(check_in.date), _describe_weekly_answers(check_in.answers))
            for check_in in check_ins
        )


def add_moods(pdf: PdfBuilder, *, patient: User) -> None:
    groups = (
        patient.mood_entries.values("mood", month=TruncMonth("date"))
        .annotate(days=ArrayAgg("date__day", order_by="date"))
        .order_by("-month", "-mood")
    )
    rows = [
        [
            date_format(group["month"], "YEAR_MONTH_FORMAT"),
            str(MOOD_LABELS[group["mood"]]),
            _join_numbers(group["days"]),
        ]
        for group in groups
    ]
    headers = [_("Month"), _("Mood"), _("Days of the month")]
    add_table_section(pdf, heading=_("Daily mood"), headers=headers, rows=rows)


def add_logged_doses(pdf: PdfBuilder, *, patient: User) -> None:
    medications = patient.medications.annotate(
        log_count=Count("dose_times__logs"),
        first_date=Min("dose_times__logs__date"),
        last_date=Max("dose_times__logs__date"),
    )
    rows = [
        [
            medication.name,
            str(medication.log_count),
            format_date(medication.first_date),
            format_date(medication.last_date),
        ]
        for medication in medications.filter(log_count__gt=0).order_by("created_at")
    ]
    headers = [_("Medication"), _("Doses"), _("First dose"), _("Latest dose")]
    add_table_section(pdf, heading=_("Logged doses"), headers=headers, rows=rows)


def _describe_weekly_answers(answers: list[int]) -> str:
    labels = [_(TOPIC_LABELS[topic]) for topic in WEEKLY_TOPICS]
    return " · ".join(f"{label} {answer}" for label, answer in zip(labels, answers, strict=True))


def _join_numbers(numbers: list[int]) -> str:
    return ", ".join(map(str, numbers))
