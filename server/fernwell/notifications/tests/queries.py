from fernwell.notifications.selectors import get_notifications


def get_notification_kinds(user):
    return list(get_notifications(user=user).order_by("created_at").values_list("kind", flat=True))
