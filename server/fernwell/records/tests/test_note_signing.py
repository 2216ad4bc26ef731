import pytest
from django.utils import timezone

from fernwell.core.tests.responses import get_error
from fernwell.notifications.models import Notification
from fernwell.records.models import Addendum
from fernwell.records.selectors import get_appointments_with_note_due
from fernwell.records.tests.factories import VisitNoteFactory
from fernwell.scheduling.tests.factories import AppointmentFactory


def sign_note(client, visit, body="Worry has eased."):
    return client.post(f"/appointments/{visit.id}/note/sign", {"body": body, "revision": 0})


def add_addendum(client, visit):
    return client.post(f"/appointments/{visit.id}/note/addenda", {"body": "The dose is 50 mg."})


def test_signing_publishes_the_visit_summary(visit, clinician_client, patient_client):
    sign_note(clinician_client, visit)

    [summary] = patient_client.get("/visit-summaries").json()["results"]
    assert (summary["id"], summary["body"]) == (str(visit.id), "Worry has eased.")


def test_repeated_signature_succeeds_and_notifies_once(visit, clinician_client):
    sign_note(clinician_client, visit)

    assert sign_note(clinician_client, visit).status_code == 200
    assert Notification.objects.get(kind="visit_summary_posted").target_id == visit.id


def test_signed_note_cannot_be_signed_with_other_text(visit, clinician_client):
    sign_note(clinician_client, visit)

    assert sign_note(clinician_client, visit, "Other").json()["code"] == "note_already_signed"


def test_blank_note_cannot_be_signed(visit, clinician_client):
    assert sign_note(clinician_client, visit, " \n").json()["fields"] == {"body": ["blank"]}


@pytest.mark.parametrize("status", ["scheduled", "cancelled", "no_show"])
def test_note_of_a_visit_that_has_not_started_cannot_be_signed(clinician, clinician_client, status):
    response = sign_note(clinician_client, AppointmentFactory(clinician=clinician, status=status))

    assert get_error(response) == (422, "note_visit_not_held")


def test_note_is_due_while_it_is_a_draft(visit, clinician):
    VisitNoteFactory(appointment=visit, signed_at=None)

    assert list(get_appointments_with_note_due(clinician=clinician)) == [visit]


def test_signed_note_is_not_due(visit, clinician):
    VisitNoteFactory(appointment=visit)

    assert not get_appointments_with_note_due(clinician=clinician).exists()


def test_addendum_makes_the_summary_unread_again(visit, clinician_client, patient_client):
    VisitNoteFactory(appointment=visit, read_at=timezone.now())

    add_addendum(clinician_client, visit)

    assert patient_client.get(f"/visit-summaries/{visit.id}").json()["isUnread"] is True


def test_repeated_addendum_is_stored_once(visit, clinician_client):
    VisitNoteFactory(appointment=visit)

    add_addendum(clinician_client, visit)
    add_addendum(clinician_client, visit)

    assert Addendum.objects.get().body == "The dose is 50 mg."


def test_draft_takes_no_addendum(visit, clinician_client):
    VisitNoteFactory(appointment=visit, signed_at=None)

    assert add_addendum(clinician_client, visit).status_code == 404
