import pytest

from fernwell.scheduling.models import VisitType
from fernwell.scheduling.tests.scenarios import NOW, book_visit, build_block, create_clinician


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(NOW, tick=False)
    return time_machine


@pytest.fixture
def clinician(db, clock):
    """Works on Mondays, in UTC: evaluations from 09:00 to 12:00, follow-ups from 13:00 to 15:00."""
    return create_clinician(
        [build_block(9, 12), build_block(13, 15, visit_type=VisitType.FOLLOW_UP)]
    )


@pytest.fixture
def evaluation(clinician):
    """Scheduled for 2027-02-08 from 10:00 to 11:00 UTC."""
    return book_visit(clinician, "2027-02-08T10:00Z")
