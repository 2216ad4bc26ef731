from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import GenericAPIView, ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsClinician
from fernwell.audit.services import record_audit_event
from fernwell.core.pagination import HistoryPagination
from fernwell.core.serializers import validate_input
from fernwell.messaging.models import Thread
from fernwell.messaging.selectors import (
    count_unread_messages,
    get_inbox,
    get_messages,
    get_thread,
    get_thread_patients,
)
from fernwell.messaging.serializers import (
    InboxThreadSerializer,
    MessageInputSerializer,
    MessageSerializer,
    ReadReceiptSerializer,
    ThreadSerializer,
)
from fernwell.messaging.services import mark_messages_read, resolve_thread, send_message
from fernwell.notifications.serializers import UnreadCountSerializer


class InboxPagination(HistoryPagination):
    ordering = ("-last_message_at", "-patient_id")


@extend_schema_view(
    get=extend_schema(
        operation_id="list_threads", summary="List the clinician's threads, latest first"
    )
)
class InboxView(ListAPIView):
    request: AuthenticatedRequest
    permission_classes = [IsClinician]
    serializer_class = InboxThreadSerializer
    pagination_class = InboxPagination

    def get_queryset(self) -> QuerySet[Thread]:
        return get_inbox(clinician=self.request.user.clinician)


class UnreadMessageCountView(APIView):
    @extend_schema(
        operation_id="count_unread_messages",
        summary="Count unread messages",
        responses=UnreadCountSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response({"count": count_unread_messages(user=request.user)})


class ThreadView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="get_thread",
        summary="Get a thread's patient and whether it awaits a reply",
        responses=ThreadSerializer,
    )
    def get(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = get_object_or_404(get_thread_patients(user=request.user), id=patient_id)
        return Response(ThreadSerializer(get_thread(patient=patient)).data)


class MessageListView(GenericAPIView):
    serializer_class = MessageSerializer
    pagination_class = HistoryPagination

    @extend_schema(
        operation_id="list_messages",
        summary="List a thread's messages, newest first",
        responses=MessageSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = get_object_or_404(get_thread_patients(user=request.user), id=patient_id)
        messages = self.paginate_queryset(get_messages(patient=patient))
        if request.user != patient:
            record_audit_event(actor=request.user, action="thread.read", patient_id=patient.id)
        return self.get_paginated_response(MessageSerializer(messages, many=True).data)

    @extend_schema(
        operation_id="send_message",
        summary="Send a message",
        request=MessageInputSerializer,
        responses={201: MessageSerializer},
    )
    def post(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = get_object_or_404(get_thread_patients(user=request.user), id=patient_id)
        message_input = validate_input(MessageInputSerializer, request.data)
        message = send_message(patient=patient, actor=request.user, **message_input)
        return Response(MessageSerializer(message).data, status=201)


class ThreadReadView(APIView):
    @extend_schema(
        operation_id="mark_messages_read",
        summary="Mark a thread read up to one message",
        request=ReadReceiptSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = get_object_or_404(get_thread_patients(user=request.user), id=patient_id)
        receipt = validate_input(ReadReceiptSerializer, request.data)
        message = get_object_or_404(get_messages(patient=patient), id=receipt["last_message_id"])
        mark_messages_read(patient=patient, actor=request.user, last_message=message)
        return Response(status=204)


class ThreadResolveView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="resolve_thread",
        summary="Record that a thread needs no reply",
        request=None,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = get_object_or_404(get_thread_patients(user=request.user), id=patient_id)
        resolve_thread(patient=patient, actor=request.user)
        return Response(status=204)
