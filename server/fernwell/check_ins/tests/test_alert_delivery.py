from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import patch

import pytest
from django.utils import timezone

from fernwell.accounts.tests.factories import UserFactory
from fernwell.check_ins.models import SafetyAlert
from fernwell.check_ins.selectors.safety_alerts import get_open_safety_alerts
from fernwell.check_ins.services.safety_alerts import acknowledge_safety_alert, raise_safety_alert
from fernwell.check_ins.tasks import escalate_safety_alerts
from fernwell.check_ins.tests.factories import SafetyAlertFactory
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.notifications.models import Notification, NotificationPreferences
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.services.transfers import transfer_patient

pytestmark = pytest.mark.django_db


@pytest.fixture
def commit_alert(django_capture_on_commit_callbacks):
    def raise_and_commit(patient, answer=1):
        with django_capture_on_commit_callbacks(execute=True):
            raise_safety_alert(
                patient=patient,
                attempt_id="first",
                kind="phq9",
                answer=answer,
                answered_at=timezone.now(),
            )

    return raise_and_commit


def transfer_to_new_clinician(patient):
    clinician = ClinicianFactory()
    transfer_patient(patient=patient, clinician=clinician, actor=UserFactory(role="staff"))
    return clinician


def test_alert_notifies_clinician(patient, clinician, commit_alert):
    commit_alert(patient)

    assert Notification.objects.get(kind="safety_alert").user == clinician.user


def test_alert_emails_clinician_who_muted_everything(patient, clinician, commit_alert, mailoutbox):
    NotificationPreferences.objects.create(
        user=clinician.user, reminders=False, refills=False, results=False, messages=False
    )

    commit_alert(patient)

    assert [email.to for email in mailoutbox] == [[clinician.user.email]]


def test_alert_without_clinician_emails_staff_at_once(commit_alert, mailoutbox, settings):
    commit_alert(PatientFactory())

    assert [email.to for email in mailoutbox] == [[settings.SAFETY_ALERT_EMAIL]]


def test_alert_without_profile_emails_staff_at_once(commit_alert, mailoutbox, settings):
    commit_alert(UserFactory())

    assert [email.to for email in mailoutbox] == [[settings.SAFETY_ALERT_EMAIL]]


def test_higher_answer_without_clinician_emails_staff_again(commit_alert, mailoutbox):
    patient = PatientFactory()
    commit_alert(patient, answer=1)

    commit_alert(patient, answer=3)

    assert len(mailoutbox) == 2


def test_staff_email_links_to_alert_in_console(mailoutbox, settings):
    alert = SafetyAlertFactory()

    escalate_safety_alerts()

    assert f"{settings.PUBLIC_URL}/staff/check_ins/safetyalert/{alert.id}/" in mailoutbox[0].body


def test_staff_email_omits_patient_name(commit_alert, mailoutbox):
    commit_alert(PatientFactory(profile__legal_name="Jordan Beck"))

    assert "Beck" not in mailoutbox[0].subject + mailoutbox[0].body


@pytest.mark.parametrize(("minute_count", "expected_email_count"), [(239, 0), (240, 1)])
def test_open_alert_goes_to_staff_after_four_hours(
    patient, time_machine, mailoutbox, minute_count, expected_email_count
):
    SafetyAlertFactory(patient=patient)
    time_machine.shift(timedelta(minutes=minute_count))

    escalate_safety_alerts()

    assert len(mailoutbox) == expected_email_count


def test_higher_answer_does_not_postpone_escalation(patient, time_machine, mailoutbox):
    alert = SafetyAlertFactory(patient=patient, answer=1)
    time_machine.shift(timedelta(hours=4))
    SafetyAlertFactory(patient=patient, attempt_id=alert.attempt_id, answer=3)

    escalate_safety_alerts()

    assert len(mailoutbox) == 1


def test_acknowledged_alert_is_not_escalated(patient, clinician, time_machine, mailoutbox):
    alert = SafetyAlertFactory(patient=patient)
    acknowledge_safety_alert(alert=alert, actor=clinician.user, note="Called.")
    time_machine.shift(timedelta(hours=5))

    escalate_safety_alerts()

    assert mailoutbox == []


def test_alert_is_escalated_once(mailoutbox):
    SafetyAlertFactory()

    escalate_safety_alerts()
    escalate_safety_alerts()

    assert len(mailoutbox) == 1


def test_failed_escalation_is_retried(mailoutbox):
    SafetyAlertFactory()
    with patch("django.core.mail.EmailMessage.send", side_effect=SMTPException):
        escalate_safety_alerts()

    escalate_safety_alerts()

    assert len(mailoutbox) == 1


def test_failed_escalation_does_not_block_next_alert():
    SafetyAlertFactory.create_batch(2)

    with patch("django.core.mail.EmailMessage.send", side_effect=[ValueError, 1]):
        escalate_safety_alerts()

    assert SafetyAlert.objects.exclude(escalated_at=None).count() == 1


def test_open_alert_follows_transfer(patient, clinician):
    alert = SafetyAlertFactory(patient=patient)

    new_clinician = transfer_to_new_clinician(patient)

    assert list(get_open_safety_alerts(clinician=new_clinician)) == [alert]
    assert list(get_open_safety_alerts(clinician=clinician)) == []


def test_new_clinician_is_notified_once_after_transfer(patient):
    SafetyAlertFactory(patient=patient)
    new_clinician = transfer_to_new_clinician(patient)

    escalate_safety_alerts()
    escalate_safety_alerts()

    assert Notification.objects.get(kind="safety_alert").user == new_clinician.user


def test_first_clinician_is_notified_of_earlier_alert(patient, clinician):
    SafetyAlertFactory(patient=patient, notified_clinician=None)

    escalate_safety_alerts()

    assert Notification.objects.get(kind="safety_alert").user == clinician.user
