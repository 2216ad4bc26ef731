import uuid
from datetime import datetime, timedelta

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, IntegerRangeField, RangeOperators
from django.db import models
from django.db.models import F, Q

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.core.models import BaseModel
from fernwell.scheduling import timing

MINUTES_PER_DAY = 24 * 60


class VisitType(models.TextChoices):
    EVALUATION = "evaluation"
    FOLLOW_UP = "follow_up", "Follow-up"


VISIT_DURATION_MINUTES: dict[str, int] = {VisitType.EVALUATION: 60, VisitType.FOLLOW_UP: 30}


class DateTimeRange(models.Func):
    function = "TSTZRANGE"
    output_field = DateTimeRangeField()


class IntegerRange(models.Func):
    function = "INT4RANGE"
    output_field = IntegerRangeField()


class WeeklyHours(BaseModel):
    """A recurring block of one visit type, in minutes after the clinician's local midnight."""

    clinician = models.ForeignKey(Clinician, on_delete=models.CASCADE, related_name="weekly_hours")
    weekday = models.PositiveSmallIntegerField(help_text="1 is Monday and 7 is Sunday.")
    start_minute = models.PositiveSmallIntegerField()
    end_minute = models.PositiveSmallIntegerField()
    visit_type = models.CharField(max_length=16, choices=VisitType)

    class Meta:
        ordering = ["weekday", "start_minute"]
        verbose_name_plural = "weekly hours"
        constraints = [
            models.CheckConstraint(
                name="weekly_hours_within_one_day",
                condition=Q(
                    weekday__range=(1, 7),
                    start_minute__lt=F("end_minute"),
                    end_minute__lte=MINUTES_PER_DAY,
                ),
            ),
            ExclusionConstraint(
                name="weekly_hours_do_not_overlap",
                expressions=[
                    ("clinician", RangeOperators.EQUAL),
                    ("weekday", RangeOperators.EQUAL),
                    (IntegerRange("start_minute", "end_minute"), RangeOperators.OVERLAPS),
                ],
            ),
        ]


class TimeOff(BaseModel):
    clinician = models.ForeignKey(Clinician, on_delete=models.CASCADE, related_name="time_off")
    start = models.DateTimeField()
    end = models.DateTimeField()

    class Meta:
        verbose_name_plural = "time off"
        constraints = [
            models.CheckConstraint(
                name="time_off_ends_after_start", condition=Q(end__gt=F("start"))
            ),
        ]


class Slot(BaseModel):
    class Status(models.TextChoices):
        OPEN = "open"
        HELD = "held"
        BOOKED = "booked"

    clinician = models.ForeignKey(
        Clinician, on_delete=models.CASCADE, related_name="slots", db_index=False
    )
    visit_type = models.CharField(max_length=16, choices=VisitType)
    start = models.DateTimeField()
    end = models.DateTimeField()
    status = models.CharField(max_length=8, choices=Status, default=Status.OPEN)
    held_by = models.OneToOneField(
        User, null=True, blank=True, on_delete=models.PROTECT, related_name="+"
    )
    hold_expires = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [models.Index(fields=["clinician", "visit_type", "start"])]
        constraints = [
            models.CheckConstraint(name="slot_ends_after_start", condition=Q(end__gt=F("start"))),
            ExclusionConstraint(
                name="slots_do_not_overlap",
                expressions=[
                    ("clinician", RangeOperators.EQUAL),
                    (DateTimeRange("start", "end"), RangeOperators.OVERLAPS),
                ],
            ),
        ]


class Appointment(BaseModel):
    class Status(models.TextChoices):
        SCHEDULED = "scheduled"
        IN_PROGRESS = "in_progress"
        COMPLETED = "completed"
        CANCELLED = "cancelled"
        NO_SHOW = "no_show"

    class CancellationReason(models.TextChoices):
        PATIENT = "patient"
        CLINICIAN = "clinician"
        STAFF = "staff"
        NOT_HELD = "not_held"
        TRANSFER = "transfer"

    UPCOMING_STATUSES = (Status.SCHEDULED, Status.IN_PROGRESS)
    STARTED_STATUSES = (Status.IN_PROGRESS, Status.COMPLETED)

    patient = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="appointments", db_index=False
    )
    clinician = models.ForeignKey(
        Clinician, on_delete=models.PROTECT, related_name="appointments", db_index=False
    )
    # A vacated slot can be deleted, so the appointment keeps its own start and duration.
    slot = models.ForeignKey(Slot, null=True, on_delete=models.SET_NULL, related_name="+")
    start = models.DateTimeField()
    duration_min = models.PositiveSmallIntegerField()
    type = models.CharField(max_length=16, choices=VisitType)
    status = models.CharField(max_length=16, choices=Status, default=Status.SCHEDULED)
    call_id = models.UUIDField(default=uuid.uuid4, unique=True, editable=False)
    patient_joined_at = models.DateTimeField(null=True, blank=True)
    is_held_by_phone = models.BooleanField(default=False)
    cancellation_reason = models.CharField(
        max_length=16, choices=CancellationReason, null=True, blank=True
    )
    cancellation_note = models.CharField(max_length=500, blank=True)
    next_reminder_at = models.DateTimeField(null=True, blank=True)
    is_earlier_opening_alert_enabled = models.BooleanField(default=False)
    earlier_opening_start = models.DateTimeField(
        null=True, blank=True, help_text="The start of the slot that the latest alert offered."
    )
    earlier_opening_alerted_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["patient", "start"]),
            models.Index(fields=["clinician", "start"]),
            models.Index(fields=["status", "start"]),
            models.Index(
                name="appointment_reminder_due",
                fields=["next_reminder_at"],
                condition=Q(status="scheduled"),
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                name="one_appointment_per_slot", fields=["slot"], condition=~Q(status="cancelled")
            ),
            models.UniqueConstraint(
                name="one_scheduled_evaluation_per_patient",
                fields=["patient"],
                condition=Q(type="evaluation", status="scheduled"),
            ),
            models.CheckConstraint(
                name="appointment_has_slot_unless_cancelled",
                condition=Q(slot__isnull=False) | Q(status="cancelled"),
            ),
        ]

    @property
    def end(self) -> datetime:
        return self.start + timedelta(minutes=self.duration_min)

    @property
    def change_deadline(self) -> datetime:
        return self.start - timing.CHANGE_NOTICE

    @property
    def join_opens_at(self) -> datetime:
        return self.start - timing.JOIN_LEAD_TIME

    @property
    def join_closes_at(self) -> datetime:
        if self.status == self.Status.IN_PROGRESS:
            return self.rejoin_closes_at
        return self.start + timing.FIRST_ENTRY_GRACE_PERIOD

    @property
    def rejoin_closes_at(self) -> datetime:
        return self.end + timing.REJOIN_GRACE_PERIOD

    @property
    def no_show_opens_at(self) -> datetime | None:
        """When the clinician may mark a no-show. Null once the patient has joined."""
        if self.status != self.Status.SCHEDULED or self.patient_joined_at is not None:
            return None
        return self.start + timing.NO_SHOW_DELAY

    @property
    def reminders(self) -> list[timing.Reminder]:
        is_scheduled = self.status == self.Status.SCHEDULED
        return timing.get_reminders(start=self.start) if is_scheduled else []

    @property
    def is_patient_assigned(self) -> bool:
        return self.patient.profile.assigned_clinician_id == self.clinician_id

    def is_joinable(self, *, now: datetime) -> bool:
        is_upcoming = self.status in self.UPCOMING_STATUSES
        return is_upcoming and self.join_opens_at <= now <= self.join_closes_at
