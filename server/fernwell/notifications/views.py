from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.core.pagination import HistoryPagination
from fernwell.core.serializers import validate_input
from fernwell.notifications.content import get_kinds
from fernwell.notifications.delivery import acknowledge_notifications, sync_notifications
from fernwell.notifications.models import Notification
from fernwell.notifications.selectors import (
    get_notifications,
    get_preferences,
    get_unread_notifications,
)
from fernwell.notifications.serializers import (
    DeliveryAcknowledgementSerializer,
    DeliveryBatchSerializer,
    NotificationPreferencesSerializer,
    NotificationSerializer,
    NotificationTargetSerializer,
    UnreadCountSerializer,
)
from fernwell.notifications.services import mark_notifications_read, update_preferences


@extend_schema_view(
    get=extend_schema(operation_id="list_notifications", summary="List notifications, newest first")
)
class NotificationListView(ListAPIView):
    request: AuthenticatedRequest
    serializer_class = NotificationSerializer
    pagination_class = HistoryPagination

    def get_queryset(self) -> QuerySet[Notification]:
        return get_notifications(user=self.request.user)


class UnreadNotificationCountView(APIView):
    @extend_schema(
        operation_id="count_unread_notifications",
        summary="Count unread notifications",
        responses=UnreadCountSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response({"count": get_unread_notifications(user=request.user).count()})


class SyncView(APIView):
    @extend_schema(
        operation_id="sync_notifications",
        summary="Get the notifications after this device's cursor, oldest first",
        request=None,
        responses=DeliveryBatchSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        batch = sync_notifications(device_session=request.auth)
        return Response(DeliveryBatchSerializer(batch).data)


class AcknowledgeView(APIView):
    @extend_schema(
        operation_id="acknowledge_notifications",
        summary="Advance this device's cursor",
        request=DeliveryAcknowledgementSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        acknowledgement = validate_input(DeliveryAcknowledgementSerializer, request.data)
        acknowledge_notifications(device_session=request.auth, **acknowledgement)
        return Response(status=204)


class ReadTargetView(APIView):
    @extend_schema(
        operation_id="mark_notifications_read",
        summary="Mark the notifications about one target read",
        request=NotificationTargetSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        target = validate_input(NotificationTargetSerializer, request.data)
        kinds = get_kinds(target_type=target["type"])
        mark_notifications_read(user=request.user, target_id=target["id"], kinds=kinds)
        return Response(status=204)


class ReadAllView(APIView):
    @extend_schema(
        operation_id="mark_all_notifications_read",
        summary="Mark every notification read",
        request=None,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        mark_notifications_read(user=request.user)
        return Response(status=204)


class PreferencesView(APIView):
    @extend_schema(
        operation_id="get_notification_preferences",
        summary="Get the notification toggles",
        responses=NotificationPreferencesSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(NotificationPreferencesSerializer(get_preferences(user=request.user)).data)

    @extend_schema(
        operation_id="update_notification_preferences",
        summary="Change notification toggles",
        request=NotificationPreferencesSerializer,
        responses=NotificationPreferencesSerializer,
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        changes = validate_input(NotificationPreferencesSerializer, request.data, is_partial=True)
        preferences = update_preferences(user=request.user, changes=changes)
        return Response(NotificationPreferencesSerializer(preferences).data)
