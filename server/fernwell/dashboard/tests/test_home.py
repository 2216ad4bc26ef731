from datetime import timedelta

import pytest
from django.utils import timezone

from fernwell.accounts.tests.clients import create_client
from fernwell.accounts.tests.factories import UserFactory
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.models import PatientProfile
from fernwell.patients.tests.factories import PatientFactory, PharmacyFactory
from fernwell.prescriptions.tests.factories import MedicationFactory, RefillRequestFactory
from fernwell.records.tests.factories import DocumentFactory, LabResultFactory, TreatmentPlanFactory
from fernwell.scheduling.tests.factories import AppointmentFactory

pytestmark = pytest.mark.django_db


def get_home(user):
    return create_client(user).get("/home").json()


def create_visit(patient, *, days_ahead=3, **fields):
    return AppointmentFactory(
        patient=patient,
        clinician=patient.profile.assigned_clinician,
        start=timezone.now() + timedelta(days=days_ahead),
        **fields,
    )


def test_home_before_onboarding_offers_an_evaluation():
    home = get_home(UserFactory())

    assert (home["nextVisit"], home["nextVisitType"]) == (None, "evaluation")


def test_next_visit_is_the_earliest_upcoming_one(patient):
    create_visit(patient, days_ahead=9, type="follow_up")
    earliest_visit = create_visit(patient, days_ahead=2, type="follow_up")

    assert get_home(patient)["nextVisit"]["id"] == str(earliest_visit.id)


def test_unread_count_omits_read_and_retracted_results(patient):
    LabResultFactory(patient=patient)
    LabResultFactory(patient=patient, read_at=timezone.now())
    LabResultFactory(patient=patient, retracted_at=timezone.now(), retraction_reason="Wrong chart")

    assert get_home(patient)["labResults"]["unreadCount"] == 1


def test_health_history_is_due_before_the_evaluation(patient):
    create_visit(patient, type="evaluation")

    assert get_home(patient)["isHealthHistoryDue"]


def test_answering_none_completes_the_health_history(patient):
    create_visit(patient, type="evaluation")
    PatientProfile.objects.update(
        allergies="", current_medications="", preferred_pharmacy=PharmacyFactory(patient=patient)
    )

    assert not get_home(patient)["isHealthHistoryDue"]


def test_home_gives_the_reason_for_rejected_insurance():
    patient = PatientFactory(
        insurance__verified="rejected", insurance__rejection_reason="The plan has ended."
    )

    assert get_home(patient)["insuranceRejectionReason"] == "The plan has ended."


def test_full_home_takes_at_most_ten_queries(patient, django_assert_max_num_queries):
    create_visit(patient, type="evaluation")
    TreatmentPlanFactory(patient=patient)
    LabResultFactory.create_batch(3, patient=patient)
    DocumentFactory.create_batch(3, patient=patient, kind="education")
    RefillRequestFactory(medication=MedicationFactory(patient=patient), is_sent=True)
    client = create_client(patient)

    with django_assert_max_num_queries(10):
        assert client.get("/home").status_code == 200


def test_clinician_has_no_home():
    assert create_client(ClinicianFactory().user).get("/home").status_code == 403
