from django.db.models import QuerySet

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.patients.models import Pharmacy


def get_assigned_patients(*, clinician: Clinician) -> QuerySet[User]:
    return User.objects.filter(profile__assigned_clinician=clinician).select_related("profile")


def get_pharmacies(*, patient: User) -> QuerySet[Pharmacy]:
    return Pharmacy.objects.filter(patient=patient, removed_at=None)
