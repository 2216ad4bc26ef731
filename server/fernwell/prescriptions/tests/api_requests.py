"""Requests made as the medication's own patient or prescriber."""

from fernwell.accounts.tests.clients import create_client
from fernwell.patients.tests.factories import PharmacyFactory


def post_refill(medication, **overrides):
    pharmacy = PharmacyFactory(patient=medication.patient)
    body = {"medicationId": medication.id, "pharmacyId": pharmacy.id, **overrides}
    return create_client(medication.patient).post("/refills", body)


def patch_refill(refill_request, **body):
    client = create_client(refill_request.medication.prescriber.user)
    return client.patch(f"/refills/{refill_request.id}", body)


def post_medication(patient, **overrides):
    body = {
        "name": "Sertraline",
        "deaSchedule": "none",
        "dose": "50 mg",
        "sig": "1 tablet each morning",
        "quantity": "30 tablets",
        "refillsLeft": 2,
        **overrides,
    }
    client = create_client(patient.profile.assigned_clinician.user)
    return client.post(f"/patients/{patient.id}/medications", body)


def post_change(medication, **overrides):
    body = {
        "revision": medication.revision,
        "dose": "100 mg",
        "sig": medication.sig,
        "quantity": medication.quantity,
        "refillsLeft": 1,
        **overrides,
    }
    return post_action(medication, "change", body)


def post_renewal(medication, **overrides):
    body = {"revision": medication.revision, "refillsLeft": 5, **overrides}
    return post_action(medication, "renew", body)


def post_stop(medication, **body):
    return post_action(medication, "stop", body)


def post_action(medication, action, body):
    client = create_client(medication.prescriber.user)
    return client.post(f"/medications/{medication.id}/{action}", body)
