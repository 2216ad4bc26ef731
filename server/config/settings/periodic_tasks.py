"""The interval of each task that Celery beat runs. Every task is idempotent."""

from datetime import timedelta

PERIODIC_TASKS = {
    "fernwell.core.tasks.purge_expired_rate_limits": timedelta(hours=1),
    "fernwell.accounts.tasks.purge_expired_credentials": timedelta(hours=1),
    "fernwell.notifications.tasks.email_unacknowledged_notifications": timedelta(minutes=1),
    "fernwell.scheduling.tasks.extend_slots": timedelta(hours=6),
    "fernwell.scheduling.tasks.close_overdue_appointments": timedelta(minutes=1),
    "fernwell.scheduling.tasks.send_due_reminders": timedelta(minutes=1),
    "fernwell.calls.tasks.purge_expired_presences": timedelta(seconds=30),
    "fernwell.prescriptions.tasks.dispatch_pending_orders": timedelta(minutes=1),
    "fernwell.check_ins.tasks.escalate_safety_alerts": timedelta(minutes=1),
    "fernwell.staff_console.tasks.purge_expired_sessions": timedelta(hours=1),
}
