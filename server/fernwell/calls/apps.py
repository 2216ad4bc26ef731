from django.apps import AppConfig


class CallsConfig(AppConfig):
    name = "fernwell.calls"

    def ready(self) -> None:
        from fernwell.accounts.signals import sessions_revoked
        from fernwell.calls.services.termination import disconnect_sessions, end_call
        from fernwell.scheduling.signals import appointment_closed

        appointment_closed.connect(end_call)
        sessions_revoked.connect(disconnect_sessions)
