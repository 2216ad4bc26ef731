"""Publishes events to open sockets. An event only prompts a fetch, so it may be dropped."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from enum import StrEnum
from queue import SimpleQueue
from typing import Any
from uuid import UUID

from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 5

# One thread with one long-lived event loop publishes for the whole process, so a request never
# waits for Redis and the Redis connection is reused.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="live-updates")
_runner = asyncio.Runner()
_queued_events: SimpleQueue[tuple[str, str, set[str]]] = SimpleQueue()


class Topic(StrEnum):
    """The app's cache tags."""

    ACCOUNT = "Account"
    PROFILE = "Profile"
    INSURANCE = "Insurance"
    MATCHES = "Matches"
    SLOTS = "Slots"
    APPOINTMENTS = "Appointments"
    AVAILABILITY = "Availability"
    PATIENTS = "Patients"
    PLAN = "Plan"
    NOTES = "Notes"
    LABS = "Labs"
    DOCUMENTS = "Documents"
    MEDICATIONS = "Medications"
    REFILLS = "Refills"
    PHARMACIES = "Pharmacies"
    CHECK_INS = "CheckIns"
    DOSES = "Doses"
    SAFETY_ALERTS = "SafetyAlerts"
    MESSAGES = "Messages"
    NOTIFICATIONS = "Notifications"


def build_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def build_session_group(session_id: UUID) -> str:
    return f"session.{session_id}"


def publish_changes(*, user_ids: Iterable[UUID | None], topics: Iterable[Topic]) -> None:
    """After commit, tell every socket of user_ids to refetch topics. None is skipped."""
    groups = {build_user_group(user_id) for user_id in user_ids if user_id}
    topic_names = {str(topic) for topic in topics}
    transaction.on_commit(lambda: _queue_event(groups, "send.changes", topic_names), robust=True)


def publish_revocation(*, session_ids: Iterable[UUID]) -> None:
    """Close the sockets of session_ids, on every server instance."""
    groups = {build_session_group(session_id) for session_id in session_ids}
    _queue_event(groups, "close.revoked", topics=set())


def _queue_event(groups: set[str], event_type: str, topics: set[str]) -> None:
    for group in groups:
        _queued_events.put((group, event_type, topics))
    _executor.submit(_send_queued_events)


def _send_queued_events() -> None:
    """Empty the queue, merging each group's events, since one write often publishes several."""
    topics_by_event: dict[tuple[str, str], set[str]] = defaultdict(set)
    while not _queued_events.empty():
        group, event_type, topics = _queued_events.get()
        topics_by_event[group, event_type] |= topics
    if topics_by_event:
        _runner.run(_send_events(topics_by_event))


async def _send_events(topics_by_event: dict[tuple[str, str], set[str]]) -> None:
    # One deadline covers the whole batch, which bounds the queue during an outage.
    deadline = asyncio.get_running_loop().time() + PUBLISH_TIMEOUT_SECONDS
    for (group, event_type), topics in topics_by_event.items():
        try:
            async with asyncio.timeout_at(deadline):
                await _send_to_group(group, {"type": event_type, "topics": sorted(topics)})
        except (RedisError, OSError) as error:
            logger.warning("Dropped event type=%s: %s", event_type, type(error).__name__)


async def _send_to_group(group: str, event: dict[str, Any]) -> None:
    try:
        await get_channel_layer().group_send(group, event)
    except RedisError:
        # The first attempt after a Redis restart uses the old connection.
        await get_channel_layer().group_send(group, event)
