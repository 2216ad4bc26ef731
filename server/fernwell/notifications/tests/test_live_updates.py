import uuid
from queue import SimpleQueue
from threading import Event
from unittest.mock import AsyncMock, patch

import pytest
from redis import ConnectionError as RedisConnectionError

from fernwell.notifications.live_updates import Topic, build_user_group, publish_changes

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
def channel_layer():
    layer = AsyncMock()
    with patch("fernwell.notifications.live_updates.get_channel_layer", return_value=layer):
        yield layer


def test_caller_does_not_wait_for_redis(channel_layer):
    has_caller_returned, was_sent_afterwards = Event(), Event()

    def block_until_caller_returns(group, event):
        if has_caller_returned.wait(TIMEOUT_SECONDS):
            was_sent_afterwards.set()

    channel_layer.group_send.side_effect = block_until_caller_returns

    publish_changes(user_ids=[uuid.uuid4()], topics=[Topic.LABS])
    has_caller_returned.set()

    assert was_sent_afterwards.wait(TIMEOUT_SECONDS)


def test_publishing_resumes_after_a_redis_error(channel_layer):
    was_second_event_sent = Event()

    def refuse_first_event(group, event):
        if event["topics"] != ["Refills"]:
            raise RedisConnectionError
        was_second_event_sent.set()

    channel_layer.group_send.side_effect = refuse_first_event

    publish_changes(user_ids=[uuid.uuid4()], topics=[Topic.LABS])
    publish_changes(user_ids=[uuid.uuid4()], topics=[Topic.REFILLS])

    assert was_second_event_sent.wait(TIMEOUT_SECONDS)


def test_event_is_sent_again_after_a_stale_connection(channel_layer):
    was_sent = Event()

    def refuse_first_attempt(group, event):
        if channel_layer.group_send.await_count == 1:
            raise RedisConnectionError
        was_sent.set()

    channel_layer.group_send.side_effect = refuse_first_attempt

    publish_changes(user_ids=[uuid.uuid4()], topics=[Topic.LABS])

    assert was_sent.wait(TIMEOUT_SECONDS)


def test_queued_events_of_one_user_are_merged(channel_layer):
    user_ids = [uuid.uuid4()]
    sent_topics, are_events_queued = SimpleQueue(), Event()

    def block_until_events_are_queued(group, event):
        if group == build_user_group(user_ids[0]):
            sent_topics.put(event["topics"])
            are_events_queued.wait(TIMEOUT_SECONDS)

    channel_layer.group_send.side_effect = block_until_events_are_queued
    publish_changes(user_ids=user_ids, topics=[Topic.PLAN])
    sent_topics.get(timeout=TIMEOUT_SECONDS)

    publish_changes(user_ids=user_ids, topics=[Topic.LABS])
    publish_changes(user_ids=user_ids, topics=[Topic.LABS, Topic.REFILLS])
    are_events_queued.set()

    assert sent_topics.get(timeout=TIMEOUT_SECONDS) == ["Labs", "Refills"]
