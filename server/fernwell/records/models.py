from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.core.models import BaseModel
from fernwell.scheduling.models import Appointment


class TreatmentPlan(BaseModel):
    """A row exists only once a clinician has edited the plan; read it with get_plan()."""

    patient = models.OneToOneField(User, on_delete=models.PROTECT, related_name="treatment_plan")
    clinician = models.ForeignKey(Clinician, on_delete=models.PROTECT, related_name="+")
    summary = models.TextField(blank=True)
    goals = ArrayField(models.CharField(max_length=120))
    updated_at = models.DateTimeField(auto_now=True)


class VisitNote(models.Model):
    """A draft until it is signed, then the patient's visit summary.

    A trigger rejects any change to a signed row except to read_at.
    """

    appointment = models.OneToOneField(
        Appointment, primary_key=True, on_delete=models.PROTECT, related_name="note"
    )
    patient = models.ForeignKey(User, on_delete=models.PROTECT, related_name="visit_notes")
    clinician = models.ForeignKey(Clinician, on_delete=models.PROTECT, related_name="+")
    body = models.TextField(blank=True)
    next_steps = models.TextField(blank=True)
    revision = models.PositiveIntegerField(default=0, help_text="Incremented by each save.")
    device_session_id = models.UUIDField(null=True, help_text="The device that saved last.")
    signed_at = models.DateTimeField(null=True)
    read_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="signed_note_has_body", condition=Q(signed_at=None) | ~Q(body="")
            ),
        ]

    def __str__(self) -> str:
        return str(self.pk)

    @property
    def is_unread(self) -> bool:
        return self.read_at is None

    @property
    def can_sign(self) -> bool:
        return self.signed_at is None and self.appointment.status in Appointment.STARTED_STATUSES


class Addendum(BaseModel):
    """A correction to a signed note. A trigger rejects UPDATE and DELETE."""

    note = models.ForeignKey(VisitNote, on_delete=models.PROTECT, related_name="addenda")
    clinician = models.ForeignKey(Clinician, on_delete=models.PROTECT, related_name="+")
    body = models.TextField()

    class Meta:
        ordering = ["created_at"]
        verbose_name_plural = "addenda"


class PostedRecord(BaseModel):
    """A record that a clinician posts to a patient. A trigger rejects DELETE."""

    patient = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    clinician = models.ForeignKey(Clinician, on_delete=models.PROTECT, related_name="+")
    read_at = models.DateTimeField(null=True)
    retracted_at = models.DateTimeField(null=True)
    retraction_reason = models.CharField(max_length=500, blank=True)

    class Meta:
        abstract = True
        indexes = [models.Index(name="%(class)s_history", fields=["patient", "-created_at"])]
        constraints = [
            models.CheckConstraint(
                name="%(class)s_retraction_has_reason",
                condition=Q(retracted_at=None) ^ ~Q(retraction_reason=""),
            ),
        ]

    @property
    def is_unread(self) -> bool:
        return self.read_at is None and self.retracted_at is None


class LabResult(PostedRecord):
    class Flag(models.TextChoices):
        NORMAL = "normal"
        HIGH = "high"
        LOW = "low"

    test = models.CharField(max_length=120)
    value = models.CharField(max_length=60, help_text='As reported, such as "<0.1" or "Negative".')
    unit = models.CharField(max_length=30, blank=True)
    range = models.CharField(max_length=60, blank=True)
    flag = models.CharField(max_length=8, choices=Flag)
    collected_at = models.DateField()
    comment = models.TextField(blank=True)


class EducationMaterial(BaseModel):
    """A PDF in the practice's library. Its file never changes, as shared documents use it."""

    title = models.CharField(max_length=120)
    file = models.FileField(upload_to="education")
    page_count = models.PositiveIntegerField()
    is_archived = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.title


class Document(PostedRecord):
    class Kind(models.TextChoices):
        VISIT_SUMMARY = "visit_summary"
        EDUCATION = "education"
        OTHER = "other"

    title = models.CharField(max_length=120)
    kind = models.CharField(max_length=16, choices=Kind)
    file = models.FileField(upload_to="documents")
    page_count = models.PositiveIntegerField()
    checksum = models.CharField(max_length=64, blank=True, help_text="SHA-256 of an upload.")
    education_material = models.ForeignKey(
        EducationMaterial, null=True, on_delete=models.PROTECT, related_name="+"
    )
