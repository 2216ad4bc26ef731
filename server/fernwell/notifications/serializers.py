from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fernwell.notifications.content import CONTENT_BY_KIND, render_content
from fernwell.notifications.kinds import NotificationKind, TargetType
from fernwell.notifications.models import Notification


class NotificationTargetSerializer(serializers.Serializer):
    type = serializers.ChoiceField(TargetType.choices)
    id = serializers.UUIDField()


class NotificationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    display_id = serializers.CharField(help_text="Equals the id of a local reminder it replaces.")
    kind = serializers.ChoiceField(NotificationKind.choices)
    title = serializers.SerializerMethodField()
    body = serializers.SerializerMethodField()
    target = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()
    read_at = serializers.DateTimeField(allow_null=True)

    def get_title(self, notification: Notification) -> str:
        return render_content(notification).title

    def get_body(self, notification: Notification) -> str:
        return render_content(notification).body

    @extend_schema_field(NotificationTargetSerializer)
    def get_target(self, notification: Notification) -> dict[str, Any]:
        content = CONTENT_BY_KIND[NotificationKind(notification.kind)]
        return {"type": content.target_type.value, "id": notification.target_id}


class DeliveryBatchSerializer(serializers.Serializer):
    results = NotificationSerializer(many=True)
    cursor = serializers.IntegerField(help_text="Acknowledge it to receive the next batch.")
    has_more = serializers.BooleanField()


class DeliveryAcknowledgementSerializer(serializers.Serializer):
    cursor = serializers.IntegerField(min_value=0, max_value=2**31 - 1)
    is_displayed = serializers.BooleanField(help_text="False keeps the email fallback.")


class UnreadCountSerializer(serializers.Serializer):
    count = serializers.IntegerField()


class NotificationPreferencesSerializer(serializers.Serializer):
    reminders = serializers.BooleanField()
    refills = serializers.BooleanField()
    results = serializers.BooleanField()
    messages = serializers.BooleanField()
