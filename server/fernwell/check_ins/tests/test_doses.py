from datetime import date, time, timedelta

import pytest
from django.utils import timezone

from fernwell.accounts.tests.clients import create_client
from fernwell.check_ins.models import DoseLog
from fernwell.check_ins.selectors.doses import get_adherence
from fernwell.check_ins.tests.factories import DoseLogFactory, DoseTimeFactory
from fernwell.patients.tests.factories import PatientFactory
from fernwell.prescriptions.tests.factories import MedicationFactory


@pytest.fixture
def medication(patient):
    return MedicationFactory(patient=patient)


@pytest.fixture
def dose_time(medication):
    return DoseTimeFactory(medication=medication, time=time(8, 0))


def fetch_dose_times(client):
    return client.get("/dose-schedule").json()[0]["doseTimes"]


def log_dose(client, dose_time, day="2030-01-14", is_taken=True):
    return client.put(f"/dose-times/{dose_time.id}/log", {"date": day, "isTaken": is_taken})


def get_dose_counts(patient):
    return [(row.logged_count, row.scheduled_count) for row in get_adherence(patient=patient)]


def subtract_days(day_count):
    return timezone.now() - timedelta(days=day_count)


def test_schedule_lists_each_added_time_once_in_order(medication, patient_client):
    for clock_time in ("22:00", "08:00", "22:00"):
        patient_client.post(f"/medications/{medication.id}/dose-times", {"time": clock_time})

    assert [row["time"] for row in fetch_dose_times(patient_client)] == ["08:00", "22:00"]


def test_seventh_time_is_refused(medication, patient_client):
    for hour in range(6):
        DoseTimeFactory(medication=medication, time=time(hour))

    response = patient_client.post(f"/medications/{medication.id}/dose-times", {"time": "09:00"})

    assert response.json()["code"] == "too_many_dose_times"


def test_changed_time_keeps_log_of_today(dose_time, patient_client):
    DoseLogFactory(dose_time=dose_time)

    patient_client.put(f"/dose-times/{dose_time.id}", {"time": "20:00"})

    [row] = fetch_dose_times(patient_client)
    assert (row["time"], len(row["logs"])) == ("20:00", 1)


def test_change_to_existing_time_is_refused(dose_time, patient_client):
    DoseTimeFactory(medication=dose_time.medication, time=time(20, 0))

    response = patient_client.put(f"/dose-times/{dose_time.id}", {"time": "20:00"})

    assert response.json()["code"] == "duplicate_dose_time"


def test_removed_time_leaves_schedule(dose_time, patient_client):
    patient_client.delete(f"/dose-times/{dose_time.id}")

    assert fetch_dose_times(patient_client) == []


def test_stopped_medication_leaves_schedule(patient, patient_client):
    DoseTimeFactory(medication=MedicationFactory(patient=patient, stopped_at=timezone.now()))

    assert patient_client.get("/dose-schedule").json() == []


def test_repeated_log_stores_one_row(dose_time, patient_client):
    log_dose(patient_client, dose_time)
    log_dose(patient_client, dose_time)

    assert DoseLog.objects.count() == 1


def test_log_can_be_undone(dose_time, patient_client):
    DoseLogFactory(dose_time=dose_time)

    log_dose(patient_client, dose_time, is_taken=False)

    assert not DoseLog.objects.exists()


@pytest.mark.parametrize(
    ("day", "expected_status"), [("2030-01-12", 422), ("2030-01-13", 204), ("2030-01-15", 422)]
)
def test_only_today_and_yesterday_can_be_logged(dose_time, patient_client, day, expected_status):
    assert log_dose(patient_client, dose_time, day).status_code == expected_status


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/medications/{0.medication_id}/dose-times"),
        ("PUT", "/dose-times/{0.id}"),
        ("DELETE", "/dose-times/{0.id}"),
        ("PUT", "/dose-times/{0.id}/log"),
    ],
)
def test_other_patient_gets_404(dose_time, method, path):
    client = create_client(PatientFactory())

    assert client.generic(method, path.format(dose_time)).status_code == 404


def test_adherence_covers_28_days(patient, medication):
    dose_time = DoseTimeFactory(medication=medication, created_at=subtract_days(60))
    DoseLogFactory(dose_time=dose_time, date=date(2029, 12, 17))
    DoseLogFactory(dose_time=dose_time, date=date(2029, 12, 18))

    assert get_dose_counts(patient) == [(1, 28)]


def test_adherence_counts_only_days_on_which_the_time_existed(patient, medication):
    DoseTimeFactory(
        medication=medication, created_at=subtract_days(10), removed_at=subtract_days(7)
    )

    assert get_dose_counts(patient) == [(0, 3)]


def test_adherence_omits_dose_that_is_not_yet_due(patient, medication):
    DoseTimeFactory(medication=medication, time=time(22, 0))

    assert get_dose_counts(patient) == []


def test_adherence_counts_dose_logged_early(patient, medication):
    DoseLogFactory(dose_time=DoseTimeFactory(medication=medication, time=time(22, 0)))

    assert get_dose_counts(patient) == [(1, 1)]
