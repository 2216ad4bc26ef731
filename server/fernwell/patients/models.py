from django.db import models

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician, Payer
from fernwell.clinicians.states import US_STATES
from fernwell.core.models import BaseModel
from fernwell.patients.ages import calculate_age

# Change this with the consent text in the app's catalogs.
TELEHEALTH_CONSENT_VERSION = "2027-01"


class Pharmacy(BaseModel):
    """Removal only sets `removed_at`, because past refill requests refer to the row."""

    patient = models.ForeignKey(User, on_delete=models.PROTECT, related_name="pharmacies")
    name = models.CharField(max_length=120)
    address = models.TextField(max_length=300, help_text="Lines separated by line breaks.")
    phone = models.CharField(max_length=20)
    npi = models.CharField("NPI", max_length=10, blank=True)
    removed_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        verbose_name_plural = "pharmacies"

    def __str__(self) -> str:
        return self.name


class PatientProfile(BaseModel):
    user = models.OneToOneField(User, on_delete=models.PROTECT, related_name="profile")
    legal_name = models.CharField(max_length=120)
    dob = models.DateField("date of birth")
    state = models.CharField(max_length=2, choices=US_STATES)
    phone = models.CharField(max_length=20)
    consent_version = models.CharField(max_length=16)
    consented_at = models.DateTimeField()
    assigned_clinician = models.ForeignKey(
        Clinician, null=True, blank=True, on_delete=models.PROTECT, related_name="patient_profiles"
    )
    preferred_pharmacy = models.ForeignKey(
        Pharmacy, null=True, blank=True, on_delete=models.PROTECT, related_name="+"
    )
    # In both fields, NULL means "not recorded" and an empty string means "none".
    allergies = models.TextField(null=True, blank=True)
    current_medications = models.TextField(null=True, blank=True)

    def __str__(self) -> str:
        return self.legal_name

    @property
    def age(self) -> int:
        return calculate_age(dob=self.dob, time_zone=self.user.time_zone)

    @property
    def has_current_consent(self) -> bool:
        return self.consent_version == TELEHEALTH_CONSENT_VERSION


class Assessment(BaseModel):
    class Status(models.TextChoices):
        DRAFT = "draft"
        SUBMITTED = "submitted"

    patient = models.OneToOneField(User, on_delete=models.PROTECT, related_name="assessment")
    answers = models.JSONField(default=dict, help_text="Option ids by question id.")
    status = models.CharField(max_length=16, choices=Status, default=Status.DRAFT)
    submitted_at = models.DateTimeField(null=True, blank=True)


class Insurance(BaseModel):
    class Verification(models.TextChoices):
        PENDING = "pending"
        VERIFIED = "verified"
        REJECTED = "rejected"

    patient = models.OneToOneField(User, on_delete=models.PROTECT, related_name="insurance")
    payer = models.ForeignKey(
        Payer, null=True, blank=True, on_delete=models.PROTECT, related_name="+"
    )
    unlisted_payer_name = models.CharField(max_length=100, blank=True)
    member_id = models.CharField("member ID", max_length=30)
    group_number = models.CharField(max_length=30, blank=True)
    card_front = models.FileField(upload_to="insurance-cards", blank=True)
    card_back = models.FileField(upload_to="insurance-cards", blank=True)
    verified = models.CharField(max_length=16, choices=Verification, default=Verification.PENDING)
    rejection_reason = models.CharField(max_length=500, blank=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        verbose_name_plural = "insurance"
        indexes = [models.Index(fields=["verified", "updated_at"])]
        constraints = [
            models.CheckConstraint(
                name="insurance_has_listed_or_unlisted_payer",
                condition=models.Q(payer__isnull=True) ^ models.Q(unlisted_payer_name=""),
            ),
        ]

    def __str__(self) -> str:
        return self.payer_name

    @property
    def payer_name(self) -> str:
        return self.payer.name if self.payer else self.unlisted_payer_name
