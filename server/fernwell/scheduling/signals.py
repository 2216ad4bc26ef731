"""Lets the apps above scheduling, which it may not import, react to its changes."""

from django.dispatch import Signal

# Sent on commit when a visit becomes completed, cancelled or no_show. Arguments: appointment_id.
appointment_closed = Signal()
