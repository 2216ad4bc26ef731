from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.core.models import BaseModel
from fernwell.prescriptions.models import Medication

MAX_ANSWER = 3
MAX_ATTEMPT_ID_LENGTH = 64


class CheckInKind(models.TextChoices):
    WEEKLY = "weekly", "Weekly check-in"
    PHQ9 = "phq9", "PHQ-9"
    GAD7 = "gad7", "GAD-7"


INSTRUMENT_CHOICES = [(kind.value, kind.label) for kind in (CheckInKind.PHQ9, CheckInKind.GAD7)]


class MoodEntry(BaseModel):
    class Mood(models.IntegerChoices):
        AWFUL = 1
        LOW = 2
        OKAY = 3
        GOOD = 4
        GREAT = 5

    patient = models.ForeignKey(User, on_delete=models.PROTECT, related_name="mood_entries")
    date = models.DateField(help_text="In the patient's time zone.")
    mood = models.PositiveSmallIntegerField(choices=Mood)

    class Meta:
        verbose_name_plural = "mood entries"
        constraints = [
            models.UniqueConstraint(name="one_mood_per_day", fields=["patient", "date"]),
        ]


class Questionnaire(BaseModel):
    """The imported wording of an instrument in one language. Scores do not depend on it."""

    instrument = models.CharField(max_length=16, choices=INSTRUMENT_CHOICES)
    language = models.CharField(max_length=8, choices=settings.LANGUAGES)
    instructions = models.TextField(blank=True)
    items = models.JSONField(help_text="[{text, options}]. An option's index is its score.")
    copyright = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_questionnaire_per_language", fields=["instrument", "language"]
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_instrument_display()} ({self.get_language_display()})"


class CheckIn(BaseModel):
    """A completed weekly check-in, PHQ-9 or GAD-7."""

    patient = models.ForeignKey(User, on_delete=models.PROTECT, related_name="check_ins")
    attempt_id = models.CharField(
        max_length=MAX_ATTEMPT_ID_LENGTH, help_text="The app's idempotency key for one form."
    )
    kind = models.CharField(max_length=16, choices=CheckInKind)
    date = models.DateField(help_text="In the patient's time zone.")
    answers = ArrayField(models.PositiveSmallIntegerField())
    score = models.PositiveSmallIntegerField(null=True, help_text="Empty for a weekly check-in.")

    class Meta:
        indexes = [models.Index(fields=["patient", "kind", "-created_at"])]
        constraints = [
            models.UniqueConstraint(
                name="one_check_in_per_attempt", fields=["patient", "attempt_id"]
            ),
        ]


class SafetyAlert(BaseModel):
    """A self-harm answer above zero. It belongs to the patient's current clinician."""

    patient = models.ForeignKey(User, on_delete=models.PROTECT, related_name="safety_alerts")
    attempt_id = models.CharField(
        max_length=MAX_ATTEMPT_ID_LENGTH,
        help_text="Equals CheckIn.attempt_id if the form was finished.",
    )
    kind = models.CharField(max_length=16, choices=CheckInKind)
    answer = models.PositiveSmallIntegerField()
    answered_at = models.DateTimeField(help_text="Precedes created_at if the phone was offline.")
    notified_clinician = models.ForeignKey(
        Clinician, null=True, on_delete=models.PROTECT, related_name="+"
    )
    escalated_at = models.DateTimeField(null=True, help_text="When staff were emailed.")
    acknowledged_at = models.DateTimeField(null=True)
    acknowledged_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    note = models.TextField(blank=True)

    class Meta:
        indexes = [
            models.Index(
                name="open_safety_alerts", fields=["created_at"], condition=Q(acknowledged_at=None)
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                name="one_open_safety_alert_per_answer",
                fields=["patient", "attempt_id", "answer"],
                condition=Q(acknowledged_at=None),
            ),
            models.CheckConstraint(
                name="safety_alert_answer_is_positive", condition=Q(answer__range=(1, MAX_ANSWER))
            ),
            models.CheckConstraint(
                name="acknowledgement_has_actor_and_note",
                condition=Q(acknowledged_at=None) | (~Q(acknowledged_by=None) & ~Q(note="")),
            ),
        ]


class DoseTime(BaseModel):
    """A daily time for one medication. A removed time is kept for the adherence figure."""

    medication = models.ForeignKey(Medication, on_delete=models.PROTECT, related_name="dose_times")
    time = models.TimeField(help_text="In the patient's time zone.")
    removed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="distinct_dose_times",
                fields=["medication", "time"],
                condition=Q(removed_at=None),
            ),
        ]


class DoseLog(BaseModel):
    dose_time = models.ForeignKey(DoseTime, on_delete=models.PROTECT, related_name="logs")
    date = models.DateField(help_text="The day on which the dose was due.")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_log_per_dose", fields=["dose_time", "date"]),
        ]
