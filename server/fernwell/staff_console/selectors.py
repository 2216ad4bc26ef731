import re
from contextlib import suppress

from django import forms
from django.db.models import Q, QuerySet

from fernwell.accounts.models import User
from fernwell.core.search import build_name_filter

PHONE_PATTERN = re.compile(r"[\s()+.-]*(?:[0-9][\s()+.-]*){4,}")


def search_patients(*, search: str) -> QuerySet[User]:
    """Match search as an email, a date of birth, a phone number or the words of a name."""
    patients = User.objects.filter(role=User.Role.PATIENT)
    if "@" in search:
        return patients.filter(email__startswith=search.lower())
    with suppress(forms.ValidationError):
        return patients.filter(profile__dob=forms.DateField().clean(search))
    if PHONE_PATTERN.fullmatch(search):
        return patients.filter(profile__phone__contains=re.sub(r"[^0-9]", "", search))
    return patients.filter(build_name_filter(field_path="profile__legal_name", search=search))


def search_workforce(*, search: str) -> QuerySet[User]:
    """Match search against the emails of clinicians and staff, and the names of clinicians."""
    name = re.sub(r"^dr\.?\s+|,\s*(np|pa)$", "", search, flags=re.IGNORECASE)
    return User.objects.exclude(role=User.Role.PATIENT).filter(
        Q(email__startswith=search.lower())
        | build_name_filter(field_path="clinician__name", search=name)
    )
