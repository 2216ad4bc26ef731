from datetime import timedelta

from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.core.models import BaseModel
from fernwell.patients.models import Pharmacy


class DeaSchedule(models.TextChoices):
    NONE = "none", "Not controlled"
    II = "II", "Schedule II"
    III = "III", "Schedule III"
    IV = "IV", "Schedule IV"
    V = "V", "Schedule V"


MAX_REFILL_COUNT = 11
# 21 CFR 1306.12 and 1306.22.
MAX_REFILL_COUNTS: dict[str, int] = {
    DeaSchedule.NONE: MAX_REFILL_COUNT,
    DeaSchedule.II: 0,
    DeaSchedule.III: 5,
    DeaSchedule.IV: 5,
    DeaSchedule.V: MAX_REFILL_COUNT,
}
# 21 CFR 1306.22 allows six months from issue, and six months are never shorter than this.
SCHEDULE_III_IV_REFILL_PERIOD = timedelta(days=180)
OVERDUE_REQUEST_AGE = timedelta(days=2)


class Drug(BaseModel):
    name = models.CharField(max_length=100)
    label_title = models.CharField(max_length=200)
    label_set_id = models.UUIDField(help_text="The set id of the label on DailyMed.")
    dea_schedule = models.CharField("DEA schedule", max_length=4, choices=DeaSchedule)

    class Meta:
        ordering = ["name"]
        constraints = [models.UniqueConstraint(Lower("name"), name="drug_name_is_unique")]

    def __str__(self) -> str:
        return self.name

    @property
    def label_url(self) -> str:
        return f"https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid={self.label_set_id}"


class Dosage(models.Model):
    dose = models.CharField(max_length=60)
    sig = models.CharField(max_length=300, help_text="The directions for the patient.")
    quantity = models.CharField(max_length=60, help_text='For one fill, such as "30 tablets".')

    class Meta:
        abstract = True


class Medication(BaseModel, Dosage):
    patient = models.ForeignKey(User, on_delete=models.PROTECT, related_name="medications")
    prescriber = models.ForeignKey(Clinician, on_delete=models.PROTECT, related_name="+")
    drug = models.ForeignKey(Drug, on_delete=models.PROTECT, null=True, related_name="+")
    name = models.CharField(max_length=100)
    dea_schedule = models.CharField("DEA schedule", max_length=4, choices=DeaSchedule)
    refills_left = models.PositiveSmallIntegerField()
    prescribed_at = models.DateTimeField(
        default=timezone.now, help_text="When the current prescription was issued."
    )
    stopped_at = models.DateTimeField(null=True)
    revision = models.PositiveIntegerField(
        default=1, help_text="Incremented by each change and renewal."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                "patient",
                Lower("name"),
                Lower("dose"),
                name="active_medication_is_unique",
                condition=Q(stopped_at=None),
            ),
            *(
                models.CheckConstraint(
                    name=f"schedule_{schedule.lower()}_refill_limit",
                    condition=~Q(dea_schedule=schedule) | Q(refills_left__lte=max_refill_count),
                )
                for schedule, max_refill_count in MAX_REFILL_COUNTS.items()
            ),
        ]

    @property
    def is_controlled(self) -> bool:
        return self.dea_schedule != DeaSchedule.NONE

    @property
    def max_refill_count(self) -> int:
        return MAX_REFILL_COUNTS[self.dea_schedule]

    @property
    def usable_refill_count(self) -> int:
        """refills_left, or 0 once a Schedule III or IV prescription has expired."""
        can_expire = self.dea_schedule in (DeaSchedule.III, DeaSchedule.IV)
        if can_expire and timezone.now() > self.prescribed_at + SCHEDULE_III_IV_REFILL_PERIOD:
            return 0
        return self.refills_left


class MedicationChange(BaseModel, Dosage):
    """One entry of a medication's history, with the values that applied after it."""

    class Kind(models.TextChoices):
        STARTED = "started"
        CHANGED = "changed"
        RENEWED = "renewed"
        STOPPED = "stopped"

    medication = models.ForeignKey(Medication, on_delete=models.PROTECT, related_name="changes")
    clinician = models.ForeignKey(Clinician, on_delete=models.PROTECT, related_name="+")
    kind = models.CharField(max_length=8, choices=Kind)
    refill_count = models.PositiveSmallIntegerField()
    note = models.TextField(blank=True, help_text="Shown to the patient.")


class RefillRequest(BaseModel, Dosage):
    """A request for one fill, which becomes the pharmacy's order once it is approved.

    The dosage and pharmacy_* columns are snapshots, so later edits never rewrite a past request.
    """

    class Status(models.TextChoices):
        SUBMITTED = "submitted"
        APPROVED = "approved"
        DENIED = "denied"
        NEEDS_VISIT = "needs_visit"
        SENT = "sent"

    class DenialCause(models.TextChoices):
        MEDICATION_CHANGED = "medication_changed"
        MEDICATION_STOPPED = "medication_stopped"
        ORDER_VOIDED = "order_voided"

    patient = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="refill_requests", db_index=False
    )
    medication = models.ForeignKey(
        Medication, on_delete=models.PROTECT, related_name="refill_requests"
    )
    note = models.TextField(blank=True)
    status = models.CharField(max_length=16, choices=Status)
    is_requested_by_patient = models.BooleanField(default=True)

    pharmacy = models.ForeignKey(Pharmacy, on_delete=models.PROTECT, related_name="+")
    pharmacy_name = models.TextField()
    pharmacy_address = models.TextField()
    pharmacy_phone = models.TextField()
    pharmacy_npi = models.TextField(blank=True)

    decided_at = models.DateTimeField(null=True, help_text="Empty while it is in the queue.")
    decided_by = models.ForeignKey(Clinician, on_delete=models.PROTECT, null=True, related_name="+")
    reason = models.TextField(blank=True)
    denial_cause = models.CharField(
        max_length=24, choices=DenialCause, blank=True, help_text="Empty for a denial in the queue."
    )
    is_new_prescription = models.BooleanField(
        default=False, help_text="The first fill of a prescription, which uses no refill."
    )

    attempt_started_at = models.DateTimeField(
        null=True, help_text="Set while the outcome of an email attempt is unknown."
    )
    sent_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_unsent_request_per_medication",
                fields=["medication"],
                condition=Q(decided_at=None) | Q(status="approved"),
            ),
            models.CheckConstraint(
                name="sent_at_matches_status",
                condition=Q(status="sent", sent_at__isnull=False)
                | (~Q(status="sent") & Q(sent_at=None)),
            ),
            models.CheckConstraint(
                name="denial_has_reason_or_cause",
                condition=~Q(status="denied", reason="", denial_cause=""),
            ),
        ]
        indexes = [
            models.Index(name="refill_history", fields=["patient", "-created_at"]),
            models.Index(name="refill_pending", fields=["patient"], condition=Q(decided_at=None)),
            models.Index(
                name="refill_undelivered",
                fields=["decided_at"],
                condition=Q(status="approved") | Q(attempt_started_at__isnull=False),
            ),
        ]

    @property
    def is_pending(self) -> bool:
        """Whether it is in the clinician's queue: submitted, or needs_visit automatically."""
        return self.decided_at is None

    @property
    def is_overdue(self) -> bool:
        return self.is_pending and timezone.now() >= self.created_at + OVERDUE_REQUEST_AGE
