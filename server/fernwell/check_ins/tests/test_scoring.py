import pytest

from fernwell.check_ins.scoring import get_band, get_outcome


@pytest.mark.parametrize(
    ("instrument", "score", "expected_band"),
    [
        ("phq9", 0, "minimal"),
        ("phq9", 4, "minimal"),
        ("phq9", 5, "mild"),
        ("phq9", 9, "mild"),
        ("phq9", 10, "moderate"),
        ("phq9", 14, "moderate"),
        ("phq9", 15, "moderately_severe"),
        ("phq9", 19, "moderately_severe"),
        ("phq9", 20, "severe"),
        ("phq9", 27, "severe"),
        ("gad7", 0, "minimal"),
        ("gad7", 4, "minimal"),
        ("gad7", 5, "mild"),
        ("gad7", 9, "mild"),
        ("gad7", 10, "moderate"),
        ("gad7", 14, "moderate"),
        ("gad7", 15, "severe"),
        ("gad7", 21, "severe"),
    ],
)
def test_band_boundaries(instrument, score, expected_band):
    assert get_band(instrument=instrument, score=score) == expected_band


@pytest.mark.parametrize(
    ("instrument", "baseline_score", "latest_score", "expected_outcome"),
    [
        ("phq9", 17, 9, None),
        ("phq9", 17, 8, "response"),
        ("phq9", 10, 5, "response"),
        ("phq9", 10, 4, "remission"),
        ("phq9", 9, 2, None),
        ("gad7", 14, 11, None),
        ("gad7", 14, 10, "improved"),
        ("gad7", 10, 13, None),
        ("gad7", 10, 14, "worsened"),
    ],
)
def test_outcome_boundaries(instrument, baseline_score, latest_score, expected_outcome):
    outcome = get_outcome(
        instrument=instrument, baseline_score=baseline_score, latest_score=latest_score
    )

    assert outcome == expected_outcome
