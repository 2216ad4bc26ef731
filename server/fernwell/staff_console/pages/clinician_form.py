import re
from typing import Any

from django import forms
from django.conf import settings
from django.core.files import File

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician, Specialty, SpokenLanguage
from fernwell.clinicians.selectors import get_payers
from fernwell.clinicians.services import PHOTO_EDGE_PIXELS
from fernwell.clinicians.states import US_STATES
from fernwell.core.images import convert_photo
from fernwell.staff_console.fields import US_TIME_ZONES, AccountEmailField, MultilineField
from fernwell.staff_console.refusals import MESSAGE_BY_CODE, convert_refusals

TITLE_OR_CREDENTIAL = re.compile(r"^dr\.?\s|,\s*(md|do|np|pa)$", re.IGNORECASE)


class ClinicianForm(forms.ModelForm):
    email = AccountEmailField(help_text="They sign in to the app with a code sent to this address.")
    npi = forms.CharField(label="NPI", help_text="10 digits. It’s printed on refill orders.")
    bio = MultilineField(max_length=2000, help_text="Patients read this when they choose.")
    photo_upload = forms.FileField(
        label="Photo",
        required=False,
        help_text="A square portrait works best.",
        widget=forms.FileInput({"accept": "image/*,.heic"}),
    )
    licensed_states = forms.MultipleChoiceField(
        label="Licensed in", choices=US_STATES, widget=forms.CheckboxSelectMultiple
    )
    payers = forms.ModelMultipleChoiceField(
        get_payers(),
        label="In network with",
        help_text="If a payer is missing, add it under Payers first.",
        widget=forms.CheckboxSelectMultiple,
    )
    specialties = forms.MultipleChoiceField(
        choices=Specialty.choices, widget=forms.CheckboxSelectMultiple
    )
    languages = forms.MultipleChoiceField(
        choices=SpokenLanguage.choices, widget=forms.CheckboxSelectMultiple
    )

    class Meta:
        model = Clinician
        fields = ["name", "family_name", "credential", "gender", "accepting_new"]
        labels = {"name": "Full name", "accepting_new": "Taking new patients"}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.user_id:
            self.initial["email"] = self.instance.user.email

    def clean_name(self) -> str:
        name = " ".join(self.cleaned_data["name"].split())
        if TITLE_OR_CREDENTIAL.search(name):
            raise forms.ValidationError("Leave out “Dr.” and the credential. Fernwell adds them.")
        return name

    def clean_email(self) -> str:
        email = self.cleaned_data["email"]
        if User.objects.filter(email=email).exclude(id=self.instance.user_id).exists():
            raise forms.ValidationError(MESSAGE_BY_CODE["email_taken"])
        return email

    def clean_npi(self) -> str:
        return re.sub(r"[\s-]", "", self.cleaned_data["npi"])

    def clean_photo_upload(self) -> File | None:
        """Decode the photo here, because the admin cannot show an error raised while saving."""
        if upload := self.cleaned_data["photo_upload"]:
            with convert_refusals():
                convert_photo(upload=upload, max_edge_pixels=PHOTO_EDGE_PIXELS)
            upload.seek(0)
        return upload


class NewClinicianForm(ClinicianForm):
    time_zone = forms.ChoiceField(
        choices=US_TIME_ZONES, help_text="For their working hours. They can change it in the app."
    )
    language = forms.ChoiceField(
        label="App language",
        choices=settings.LANGUAGES,
        help_text="For their invitation and the app, where they can change it.",
    )
