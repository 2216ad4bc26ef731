"""The durations behind the booking and visit rules. The app receives only resulting instants."""

from datetime import timedelta

HOLD_DURATION = timedelta(minutes=5)
CHANGE_NOTICE = timedelta(hours=24)

JOIN_LEAD_TIME = timedelta(minutes=10)
FIRST_ENTRY_GRACE_PERIOD = timedelta(minutes=30)
REJOIN_GRACE_PERIOD = timedelta(minutes=30)
NO_SHOW_DELAY = timedelta(minutes=15)

EARLIER_OPENING_ALERT_INTERVAL = timedelta(hours=24)

BOOKING_HORIZON = timedelta(days=90)
SLOT_PAGE_DURATION = timedelta(days=14)
