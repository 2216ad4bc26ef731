from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.dispatch import receiver

from fernwell.accounts.models import User
from fernwell.accounts.signals import account_updated, sessions_revoked
from fernwell.notifications.live_updates import Topic, publish_changes, publish_revocation


@receiver(sessions_revoked)
def close_revoked_sockets(*, session_ids: Iterable[UUID], **kwargs: Any) -> None:
    publish_revocation(session_ids=session_ids)


@receiver(account_updated)
def publish_account_change(*, user: User, **kwargs: Any) -> None:
    # Notification text follows the account's language and time zone.
    publish_changes(user_ids=[user.id], topics=[Topic.ACCOUNT, Topic.PROFILE, Topic.NOTIFICATIONS])
