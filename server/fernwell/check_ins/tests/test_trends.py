from datetime import date, timedelta

import pytest
from django.utils import timezone

from fernwell.accounts.tests.clients import create_client
from fernwell.audit.models import AuditEvent
from fernwell.check_ins.selectors.trends import get_trends
from fernwell.check_ins.tests.factories import (
    CheckInFactory,
    DoseLogFactory,
    MoodEntryFactory,
    SafetyAlertFactory,
)
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.prescriptions.tests.factories import MedicationChangeFactory, MedicationFactory


def test_trend_compares_latest_score_with_baseline(patient, patient_client):
    CheckInFactory(patient=patient, date=date(2029, 12, 10), total=17)
    CheckInFactory(patient=patient, date=date(2030, 1, 7), total=8)

    assert patient_client.get("/trends").json()["phq9"] == {
        "points": [{"date": "2029-12-10", "value": 17}, {"date": "2030-01-07", "value": 8}],
        "baseline": {"date": "2029-12-10", "value": 17},
        "maxScore": 27,
        "band": "mild",
        "outcome": "response",
    }


def test_baseline_is_kept_when_it_is_no_longer_plotted(patient):
    for day in range(1, 14):
        CheckInFactory(patient=patient, date=date(2030, 1, day))

    trend = get_trends(patient=patient).phq9

    assert (trend.baseline.date.day, trend.points[0].date.day) == (1, 2)


def test_trend_uses_last_score_of_each_day(patient, time_machine):
    CheckInFactory(patient=patient, total=3)
    time_machine.shift(timedelta(hours=1))
    CheckInFactory(patient=patient, total=12)

    assert [point.value for point in get_trends(patient=patient).phq9.points] == [12]


def test_mood_trend_covers_30_days(patient):
    MoodEntryFactory(patient=patient, date=date(2029, 12, 15))
    MoodEntryFactory(patient=patient, date=date(2029, 12, 16))

    assert [point.date for point in get_trends(patient=patient).moods] == [date(2029, 12, 16)]


@pytest.mark.parametrize(
    ("dose", "expected_kind"),
    [("100mg", "raised"), ("12.5 MG", "lowered"), ("1 g", "changed"), ("25 mg", "updated")],
)
def test_marker_states_direction_of_dose_change(patient, dose, expected_kind):
    medication = MedicationFactory(patient=patient, dose=dose)
    MedicationChangeFactory(
        medication=medication, dose="25 mg", created_at=timezone.now() - timedelta(days=90)
    )
    MedicationChangeFactory(medication=medication, kind="changed")

    markers = get_trends(patient=patient).medication_markers

    assert [marker.kind for marker in markers] == [expected_kind]


def test_progress_shows_doses_logged(patient, clinician_client):
    DoseLogFactory(dose_time__medication__patient=patient)

    [adherence] = clinician_client.get(f"/patients/{patient.id}/progress").json()["adherence"]

    assert (adherence["medication"]["name"], adherence["loggedCount"]) == ("Sertraline", 1)


def test_clinician_lists_check_ins_newest_first(patient, clinician_client):
    CheckInFactory(patient=patient, kind="gad7", created_at=timezone.now() - timedelta(days=1))
    CheckInFactory(patient=patient, kind="weekly")

    page = clinician_client.get(f"/patients/{patient.id}/check-ins").json()

    assert [check_in["kind"] for check_in in page["results"]] == ["weekly", "gad7"]


@pytest.mark.parametrize("resource", ["progress", "check-ins"])
def test_clinician_read_is_audited(patient, clinician_client, resource):
    clinician_client.get(f"/patients/{patient.id}/{resource}")

    assert AuditEvent.objects.get(patient_id=patient.id).action == "check_ins.read"


@pytest.mark.parametrize("resource", ["progress", "check-ins"])
def test_other_clinician_gets_404(patient, resource):
    client = create_client(ClinicianFactory().user)

    assert client.get(f"/patients/{patient.id}/{resource}").status_code == 404


def test_progress_lists_safety_alerts(patient, clinician_client):
    alert = SafetyAlertFactory(patient=patient)

    progress = clinician_client.get(f"/patients/{patient.id}/progress").json()

    assert [row["id"] for row in progress["safetyAlerts"]] == [str(alert.id)]
