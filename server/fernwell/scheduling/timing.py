"""The durations behind the booking and visit rules. The app receives only resulting instants."""

from datetime import datetime, timedelta
from typing import NamedTuple

from fernwell.notifications.kinds import NotificationKind

HOLD_DURATION = timedelta(minutes=5)
CHANGE_NOTICE = timedelta(hours=24)

JOIN_LEAD_TIME = timedelta(minutes=10)
FIRST_ENTRY_GRACE_PERIOD = timedelta(minutes=30)
REJOIN_GRACE_PERIOD = timedelta(minutes=30)
NO_SHOW_DELAY = timedelta(minutes=15)

REMINDER_LEAD_TIMES = {
    NotificationKind.VISIT_TOMORROW: timedelta(hours=24),
    NotificationKind.VISIT_SOON: timedelta(minutes=15),
}
EARLIER_OPENING_ALERT_INTERVAL = timedelta(hours=24)
EARLIER_OPENING_LEAD_TIME = timedelta(hours=2)

BOOKING_HORIZON = timedelta(days=90)
SLOT_PAGE_DURATION = timedelta(days=14)


class Reminder(NamedTuple):
    kind: NotificationKind
    remind_at: datetime


def get_reminders(*, start: datetime) -> list[Reminder]:
    """Return the reminders of a visit at start, earliest first."""
    return [Reminder(kind, start - lead_time) for kind, lead_time in REMINDER_LEAD_TIMES.items()]


def get_next_reminder_time(*, start: datetime, now: datetime) -> datetime | None:
    times = [reminder.remind_at for reminder in get_reminders(start=start)]
    return min((time for time in times if time > now), default=None)
