"""Writes to the practice's lists of payers, drugs and education PDFs."""

from django.db import transaction

from fernwell.accounts.models import User
from fernwell.audit.services import record_audit_event
from fernwell.clinicians.models import Payer
from fernwell.prescriptions.models import Drug
from fernwell.records.models import EducationMaterial

CatalogEntry = Payer | Drug | EducationMaterial

AUDIT_NOUN_BY_MODEL = {Payer: "payer", Drug: "drug", EducationMaterial: "education_material"}


@transaction.atomic
def save_catalog_entry(*, entry: CatalogEntry, actor: User) -> None:
    _record_change(entry, actor=actor, verb="create" if entry._state.adding else "update")
    entry.save()


@transaction.atomic
def delete_catalog_entry(*, entry: CatalogEntry, actor: User) -> None:
    _record_change(entry, actor=actor, verb="delete")
    entry.delete()


def _record_change(entry: CatalogEntry, *, actor: User, verb: str) -> None:
    action = f"{AUDIT_NOUN_BY_MODEL[type(entry)]}.{verb}"
    record_audit_event(actor=actor, action=action, patient_id=None, target_id=entry.id)
