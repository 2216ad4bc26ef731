from celery import shared_task

from fernwell.calls.services.termination import remove_expired_presences


@shared_task
def purge_expired_presences() -> None:
    remove_expired_presences()
