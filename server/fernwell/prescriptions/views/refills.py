from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsClinician, IsPatient
from fernwell.core.pagination import HistoryPagination
from fernwell.core.serializers import validate_input
from fernwell.patients.selectors import get_pharmacies
from fernwell.prescriptions.models import RefillRequest
from fernwell.prescriptions.selectors import (
    get_decided_refill_requests,
    get_refill_queue,
    get_visible_medications,
    get_visible_refill_requests,
)
from fernwell.prescriptions.serializers.refills import (
    NewRefillSerializer,
    PendingRefillSerializer,
    RefillDecisionSerializer,
    RefillDetailSerializer,
    RefillRequestSerializer,
)
from fernwell.prescriptions.services.read_audit import audit_refill_reads
from fernwell.prescriptions.services.refills import decide_refill, request_refill


class AuditedRefillListView(ListAPIView):
    request: AuthenticatedRequest

    def paginate_queryset(self, queryset: Any) -> Any:
        page = super().paginate_queryset(queryset)
        audit_refill_reads(actor=self.request.user, refill_requests=page or [])
        return page


@extend_schema_view(
    get=extend_schema(operation_id="list_refills", summary="List refill requests, newest first")
)
class RefillListView(AuditedRefillListView):
    serializer_class = RefillRequestSerializer
    pagination_class = HistoryPagination

    def get_permissions(self) -> list[BasePermission]:
        return [IsPatient() if self.request.method == "POST" else IsAuthenticated()]

    def get_queryset(self) -> QuerySet[RefillRequest]:
        return get_visible_refill_requests(user=self.request.user)

    @extend_schema(
        operation_id="request_refill",
        summary="Request a refill",
        request=NewRefillSerializer,
        responses={201: RefillRequestSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        values = validate_input(NewRefillSerializer, request.data)
        medications = get_visible_medications(user=request.user)
        pharmacies = get_pharmacies(patient=request.user)
        refill_request = request_refill(
            medication=get_object_or_404(medications, id=values["medication_id"]),
            pharmacy=get_object_or_404(pharmacies, id=values["pharmacy_id"]),
            note=values["note"],
        )
        return Response(RefillRequestSerializer(refill_request).data, status=201)


class RefillDetailView(APIView):
    def get_permissions(self) -> list[BasePermission]:
        return [IsClinician() if self.request.method == "PATCH" else IsAuthenticated()]

    @extend_schema(
        operation_id="get_refill", summary="Get a refill request", responses=RefillDetailSerializer
    )
    def get(self, request: AuthenticatedRequest, refill_id: UUID) -> Response:
        refill_requests = get_visible_refill_requests(user=request.user)
        refill_request = get_object_or_404(refill_requests, id=refill_id)
        audit_refill_reads(actor=request.user, refill_requests=[refill_request])
        return Response(RefillDetailSerializer(refill_request).data)

    @extend_schema(
        operation_id="decide_refill",
        summary="Approve or deny a refill request, or ask for a visit",
        request=RefillDecisionSerializer,
        responses=RefillRequestSerializer,
    )
    def patch(self, request: AuthenticatedRequest, refill_id: UUID) -> Response:
        refill_requests = get_visible_refill_requests(user=request.user)
        refill_request = get_object_or_404(refill_requests, id=refill_id)
        values = validate_input(RefillDecisionSerializer, request.data)
        decided_request = decide_refill(
            refill_request=refill_request, clinician=request.user.clinician, **values
        )
        return Response(RefillRequestSerializer(decided_request).data)


class PendingRefillListView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="list_pending_refills",
        summary="List the clinician's refill queue, oldest first",
        responses=PendingRefillSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        refill_requests = get_refill_queue(clinician=request.user.clinician)
        audit_refill_reads(actor=request.user, refill_requests=refill_requests)
        return Response(PendingRefillSerializer(refill_requests, many=True).data)


class DecisionPagination(HistoryPagination):
    ordering = ("-decided_at", "-id")


@extend_schema_view(
    get=extend_schema(
        operation_id="list_decided_refills", summary="List decided requests, latest decision first"
    )
)
class DecidedRefillListView(AuditedRefillListView):
    permission_classes = [IsClinician]
    serializer_class = RefillDetailSerializer
    pagination_class = DecisionPagination

    def get_queryset(self) -> QuerySet[RefillRequest]:
        return get_decided_refill_requests(user=self.request.user)
