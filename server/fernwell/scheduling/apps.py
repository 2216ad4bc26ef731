from django.apps import AppConfig

from fernwell.accounts.signals import account_updated


class SchedulingConfig(AppConfig):
    name = "fernwell.scheduling"

    def ready(self) -> None:
        from fernwell.scheduling.services.availability import handle_account_update

        account_updated.connect(handle_account_update)
