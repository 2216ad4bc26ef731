from datetime import timedelta

import pytest
from django.contrib.auth.hashers import make_password
from django.db import models
from django.utils import timezone
from rest_framework.test import APIClient

from fernwell.accounts.models import User
from fernwell.accounts.services.sessions import start_session
from fernwell.accounts.tests.api_requests import (
    EMAIL,
    PASSWORD,
    create_session_client,
    refresh_tokens,
    sign_in,
    sign_up,
)
from fernwell.accounts.tests.clients import create_client
from fernwell.audit.models import AuditEvent
from fernwell.core.tests.responses import get_error
from fernwell.notifications.tests.factories import NotificationFactory
from fernwell.patients.models import Assessment
from fernwell.patients.tests.factories import AssessmentFactory, PatientFactory
from fernwell.records.selectors import get_lab_results
from fernwell.records.tests.factories import LabResultFactory
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.tests.factories import AppointmentFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def patient(clinician):
    return PatientFactory(email=EMAIL, password=make_password(PASSWORD), clinician=clinician)


def delete_account(user, password=PASSWORD):
    return create_client(user).post("/account/delete", {"currentPassword": password})


def test_incorrect_password_keeps_the_account(patient):
    assert get_error(delete_account(patient, "incorrect")) == (400, "incorrect_password")
    assert sign_in().status_code == 200


def test_account_without_a_password_needs_none():
    assert delete_account(PatientFactory(), "").status_code == 204


def test_clinician_cannot_delete_their_account(clinician):
    assert delete_account(clinician.user).status_code == 403


def test_deletion_erases_the_email_and_password(patient):
    delete_account(patient)

    patient.refresh_from_db()
    assert (patient.email, patient.has_password) == (f"{patient.id}@deleted.invalid", False)


def test_second_phone_cannot_refresh(patient):
    second_session = start_session(user=patient)

    delete_account(patient)

    assert get_error(refresh_tokens(second_session["refresh"])) == (401, "refresh_refused")


def test_second_phone_loses_access_at_once(patient):
    second_client = create_client(patient)

    delete_account(patient)

    assert second_client.get("/account").status_code == 401


def test_address_signs_up_again_without_the_old_record(patient):
    delete_account(patient)

    assert create_session_client(sign_up().json()).get("/profile").status_code == 204


@pytest.mark.parametrize("hours_ahead", [2, 72])
def test_future_visit_is_cancelled(patient, clinician, hours_ahead):
    start = timezone.now() + timedelta(hours=hours_ahead)
    AppointmentFactory(patient=patient, clinician=clinician, start=start)

    delete_account(patient)

    assert patient.appointments.get().status == Appointment.Status.CANCELLED


def test_clinician_can_still_read_the_record(patient, clinician):
    lab_result = LabResultFactory(patient=patient)

    delete_account(patient)

    assert list(get_lab_results(user=clinician.user)) == [lab_result]


@pytest.mark.parametrize(("status", "expected_count"), [("draft", 0), ("submitted", 1)])
def test_only_a_submitted_assessment_is_retained(status, expected_count):
    delete_account(PatientFactory(assessment__status=status))

    assert Assessment.objects.count() == expected_count


def test_assessment_without_a_profile_is_deleted():
    delete_account(AssessmentFactory().patient)

    assert not Assessment.objects.exists()


def test_notifications_are_deleted(patient):
    NotificationFactory(user=patient)

    delete_account(patient)

    assert not patient.notifications.exists()


def test_deletion_is_audited(patient):
    delete_account(patient)

    assert AuditEvent.objects.get(action="account.delete").patient_id == patient.id


def test_no_clinical_row_cascades_from_a_user():
    cascading_models = {
        relation.related_model.__name__
        for relation in User._meta.get_fields(include_hidden=True)
        if getattr(relation, "on_delete", None) is models.CASCADE
        and relation.related_model.__module__.startswith("fernwell.")
    }

    assert cascading_models == {
        "CallPresence",
        "DeviceSession",
        "Notification",
        "NotificationPreferences",
    }


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [("en-US", "Delete your Fernwell account"), ("es-MX", "Elimina tu cuenta de Fernwell")],
)
def test_public_page_uses_the_browsers_language(language, expected_title):
    response = APIClient().get("/account-deletion", headers={"Accept-Language": language})

    assert expected_title in response.text


def test_public_page_offers_deletion_without_the_app(settings):
    assert f"mailto:{settings.PRACTICE_EMAIL}" in APIClient().get("/account-deletion").text
