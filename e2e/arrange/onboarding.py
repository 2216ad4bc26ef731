from datetime import datetime, timedelta

from django.db.models import F

from fernwell.accounts.models import User
from fernwell.clinicians.tests.factories import ClinicianFactory, PayerFactory
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.models import Slot
from fernwell.scheduling.services.holds import hold_slot
from fernwell.scheduling.tests.factories import SlotFactory

MISSING_ROWS_BY_STEP = {
    "assessment": ["assessment", "profile", "insurance"],
    "details": ["profile", "insurance"],
    "insurance": ["insurance"],
}


def create_network(*, clinician_name, slot_start):
    """Create a payer whose only clinician has two consecutive evaluation slots."""
    payer = PayerFactory()
    clinician = ClinicianFactory(name=clinician_name, payers=[payer])
    slot = SlotFactory(clinician=clinician, start=datetime.fromisoformat(slot_start))
    SlotFactory(clinician=clinician, start=slot.end)
    return {"payer_name": payer.name, "slot_id": slot.id}


def create_insured_patient(*, payer_name, state="NY", rejection_reason="", **fields):
    patient = PatientFactory(
        profile__state=state,
        insurance__payer=PayerFactory(name=payer_name),
        insurance__verified="rejected" if rejection_reason else "pending",
        insurance__rejection_reason=rejection_reason,
        **fields,
    )
    return {"email": patient.email}


def create_patient_at_step(*, step, **fields):
    return {"email": PatientFactory(**dict.fromkeys(MISSING_ROWS_BY_STEP[step]), **fields).email}


def create_hold(*, email, slot_id):
    hold_slot(slot=Slot.objects.get(id=slot_id), patient=User.objects.get(email=email))


def age_hold(*, slot_id, minutes):
    """Make the hold on slot_id look as if it had been placed that many minutes earlier."""
    earlier_expiry = F("hold_expires") - timedelta(minutes=minutes)
    Slot.objects.filter(id=slot_id).update(hold_expires=earlier_expiry)
