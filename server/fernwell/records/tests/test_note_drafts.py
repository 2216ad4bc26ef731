import pytest

from fernwell.accounts.tests.clients import create_client
from fernwell.core.tests.concurrency import run_concurrently
from fernwell.core.tests.responses import get_error
from fernwell.records.models import VisitNote
from fernwell.records.tests.factories import VisitNoteFactory


def save_draft(client, visit, body, *, revision=0):
    return client.put(f"/appointments/{visit.id}/note", {"body": body, "revision": revision})


def test_unsaved_note_is_an_empty_draft(visit, clinician_client):
    note = clinician_client.get(f"/appointments/{visit.id}/note").json()

    assert (note["id"], note["body"], note["revision"]) == (str(visit.id), "", 0)


def test_draft_is_stored_exactly_as_typed(visit, clinician_client):
    save_draft(clinician_client, visit, " Mood:\n\n")

    assert clinician_client.get(f"/appointments/{visit.id}/note").json()["body"] == " Mood:\n\n"


def test_draft_is_not_a_visit_summary(visit, clinician_client, patient_client):
    save_draft(clinician_client, visit, "Draft")

    assert patient_client.get(f"/visit-summaries/{visit.id}").status_code == 404


def test_device_that_lost_a_response_can_save_again(visit, clinician_client):
    save_draft(clinician_client, visit, "First")

    assert save_draft(clinician_client, visit, "First, then more").json()["revision"] == 2


def test_stale_save_from_another_device_is_refused(visit, clinician, clinician_client):
    save_draft(clinician_client, visit, "From the phone")

    response = save_draft(create_client(clinician.user), visit, "From the tablet")

    assert get_error(response) == (409, "note_changed_elsewhere")
    assert VisitNote.objects.get().body == "From the phone"


def test_another_device_continues_from_the_current_revision(visit, clinician, clinician_client):
    save_draft(clinician_client, visit, "From the phone")

    response = save_draft(create_client(clinician.user), visit, "From the tablet", revision=1)

    assert response.json()["body"] == "From the tablet"


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_first_saves_succeeds(visit, clinician):
    phone, tablet = create_client(clinician.user), create_client(clinician.user)

    responses = run_concurrently(
        [lambda: save_draft(phone, visit, "Phone"), lambda: save_draft(tablet, visit, "Tablet")]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_signed_note_refuses_a_late_autosave(visit, clinician_client):
    VisitNoteFactory(appointment=visit)

    response = save_draft(clinician_client, visit, "Late text", revision=1)

    assert get_error(response) == (409, "note_already_signed")
