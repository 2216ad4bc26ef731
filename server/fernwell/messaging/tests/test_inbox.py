from fernwell.accounts.tests.clients import create_client
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.messaging.tests.factories import create_message
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.services.transfers import transfer_patient


def get_inbox_rows(clinician):
    results = create_client(clinician.user).get("/threads").json()["results"]
    return [(thread["lastMessage"]["body"], thread["unreadCount"]) for thread in results]


def test_inbox_lists_the_latest_thread_first(patient, clinician):
    create_message(patient=patient, body="First")
    create_message(
        patient=PatientFactory(clinician=clinician), sender=clinician.user, body="Second"
    )
    create_message(patient=patient, body="Third")

    assert get_inbox_rows(clinician) == [("Third", 2), ("Second", 0)]


def test_thread_follows_a_transfer(patient, clinician, staff_member):
    create_message(patient=patient, body="First")
    new_clinician = ClinicianFactory()

    transfer_patient(patient=patient, clinician=new_clinician, actor=staff_member)

    assert (get_inbox_rows(clinician), get_inbox_rows(new_clinician)) == ([], [("First", 1)])


def test_inbox_query_count_is_independent_of_row_count(clinician, django_assert_max_num_queries):
    for patient in PatientFactory.create_batch(5, clinician=clinician):
        create_message(patient=patient)
    client = create_client(clinician.user)

    with django_assert_max_num_queries(3):
        assert len(client.get("/threads").json()["results"]) == 5
