from django.apps import AppConfig


class NotificationsConfig(AppConfig):
    name = "fernwell.notifications"

    def ready(self) -> None:
        from fernwell.notifications import receivers  # noqa: F401
