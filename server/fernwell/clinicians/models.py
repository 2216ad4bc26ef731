from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.core.validators import RegexValidator
from django.db import models
from django.utils.translation import gettext_lazy as _

from fernwell.accounts.models import User
from fernwell.clinicians.states import US_STATES
from fernwell.core.models import BaseModel

validate_npi = RegexValidator(r"\A[0-9]{10}\Z", "An NPI has 10 digits.", code="invalid_npi")


class Specialty(models.TextChoices):
    ANXIETY = "anxiety", _("Anxiety")
    DEPRESSION = "depression", _("Depression")
    SLEEP = "sleep", _("Sleep")
    FOCUS = "focus", _("Focus")
    MOOD_SWINGS = "mood_swings", _("Mood swings")


class SpokenLanguage(models.TextChoices):
    ENGLISH = "en", _("English")
    SPANISH = "es", _("Spanish")
    MANDARIN = "zh", _("Mandarin")
    HINDI = "hi", _("Hindi")
    VIETNAMESE = "vi", _("Vietnamese")
    ARABIC = "ar", _("Arabic")


class Payer(BaseModel):
    name = models.CharField(max_length=100, unique=True)

    def __str__(self) -> str:
        return self.name


class Clinician(BaseModel):
    """A clinician is deactivated through `user.is_active`."""

    class Credential(models.TextChoices):
        MD = "MD", "MD"
        DO = "DO", "DO"
        NP = "NP", "NP"
        PA = "PA", "PA"

    class Gender(models.TextChoices):
        FEMALE = "female"
        MALE = "male"
        NONBINARY = "nonbinary"

    user = models.OneToOneField(User, on_delete=models.PROTECT, related_name="clinician")
    name = models.CharField(max_length=120, help_text="Without a title or a credential.")
    family_name = models.CharField(
        max_length=120, blank=True, help_text="Needed only if it is not the last word of the name."
    )
    credential = models.CharField(max_length=2, choices=Credential)
    npi = models.CharField("NPI", max_length=10, validators=[validate_npi])
    photo = models.FileField(upload_to="clinician-photos", blank=True)
    gender = models.CharField(max_length=16, choices=Gender)
    bio = models.TextField(max_length=2000)
    licensed_states = ArrayField(models.CharField(max_length=2, choices=US_STATES))
    payers = models.ManyToManyField(Payer, related_name="clinicians")
    specialties = ArrayField(models.CharField(max_length=32, choices=Specialty))
    languages = ArrayField(models.CharField(max_length=8, choices=SpokenLanguage))
    accepting_new = models.BooleanField("accepting new patients", default=True)

    class Meta:
        indexes = [GinIndex(fields=["licensed_states"])]

    def __str__(self) -> str:
        return self.display_name

    @property
    def is_physician(self) -> bool:
        return self.credential in (self.Credential.MD, self.Credential.DO)

    @property
    def display_name(self) -> str:
        return f"Dr. {self.name}" if self.is_physician else f"{self.name}, {self.credential}"

    @property
    def short_name(self) -> str:
        if not self.is_physician:
            return self.name
        return f"Dr. {self.family_name or self.name.split()[-1]}"
