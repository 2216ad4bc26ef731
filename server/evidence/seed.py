"""Runs in a cluster's Django process, which care_teams.py starts, and prints JSON."""

import json
from datetime import timedelta
from typing import Any

from django.utils import timezone

from fernwell.accounts.models import User
from fernwell.accounts.services.sessions import start_session
from fernwell.calls.tests.factories import JoinableAppointmentFactory, VisitLocationFactory
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory, PharmacyFactory
from fernwell.prescriptions.tests.factories import MedicationFactory
from fernwell.scheduling.tests.factories import AppointmentFactory, SlotFactory


def print_care_teams(*, team_count: int, round_count: int) -> None:
    print(json.dumps([create_care_team(round_count) for _ in range(team_count)]))


def create_care_team(round_count: int) -> dict[str, Any]:
    clinician = ClinicianFactory()
    patient = PatientFactory(clinician=clinician)
    last_month = timezone.now() - timedelta(days=30)
    AppointmentFactory(patient=patient, clinician=clinician, start=last_month, status="completed")
    visit = JoinableAppointmentFactory(patient=patient, clinician=clinician)
    VisitLocationFactory(appointment=visit)
    slots = SlotFactory.create_batch(round_count, clinician=clinician, visit_type="follow_up")
    medications = [
        MedicationFactory(patient=patient, name=f"Sertraline {index}")
        for index in range(round_count)
    ]
    return {
        "patient_tokens": create_tokens(patient),
        "clinician_tokens": create_tokens(clinician.user),
        "ids": {
            "patient_id": str(patient.id),
            "pharmacy_id": str(PharmacyFactory(patient=patient).id),
            "visit_id": str(visit.id),
            "call_id": str(visit.call_id),
            "slot_ids": [str(slot.id) for slot in slots],
            "medication_ids": [str(medication.id) for medication in medications],
        },
    }


def create_tokens(user: User) -> dict[str, str]:
    session = start_session(user=user)
    return {"access": session["access"], "refresh": session["refresh"]}
