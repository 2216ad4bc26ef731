from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from fernwell.accounts.models import User
from fernwell.scheduling.models import VisitType
from fernwell.scheduling.selectors import get_next_visit_type, get_scheduled_appointments
from fernwell.scheduling.timing import CHANGE_NOTICE, JOIN_LEAD_TIME


@dataclass(frozen=True, kw_only=True)
class BookingTerms:
    """The rules of the patient's next visit, for display before it is booked."""

    visit_type: VisitType
    scheduled_evaluation_id: UUID | None
    join_lead_min: int
    change_notice_min: int


def get_booking_terms(*, patient: User) -> BookingTerms:
    evaluations = get_scheduled_appointments(patient=patient).filter(type=VisitType.EVALUATION)
    return BookingTerms(
        visit_type=get_next_visit_type(patient=patient),
        scheduled_evaluation_id=evaluations.values_list("id", flat=True).first(),
        join_lead_min=JOIN_LEAD_TIME // timedelta(minutes=1),
        change_notice_min=CHANGE_NOTICE // timedelta(minutes=1),
    )
