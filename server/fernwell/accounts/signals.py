"""Lets the apps above accounts, which it may not import, react to its changes."""

from django.dispatch import Signal

# Sent on commit. Arguments: session_ids, the ids of the deleted DeviceSession rows.
sessions_revoked = Signal()

# Sent inside the transaction. Arguments: user; field_names, the fields whose value changed.
account_updated = Signal()
