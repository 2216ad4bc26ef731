from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsClinician, IsPatient
from fernwell.core.pagination import HistoryPagination
from fernwell.core.serializers import validate_input
from fernwell.notifications.live_updates import Topic
from fernwell.patients.chart_access import authorize_chart_read, get_patient_or_404
from fernwell.records import selectors
from fernwell.records.models import LabResult
from fernwell.records.serializers.labs import (
    ChartLabResultSerializer,
    LabResultDetailSerializer,
    LabResultInputSerializer,
    LabResultSerializer,
)
from fernwell.records.serializers.posted_records import (
    RetractionSerializer,
)
from fernwell.records.services.labs import post_lab_result
from fernwell.records.services.posted_records import retract_record
from fernwell.records.services.read_state import mark_record_read


@extend_schema_view(
    get=extend_schema(operation_id="list_lab_results", summary="List the patient's lab results")
)
class LabResultListView(ListAPIView):
    request: AuthenticatedRequest
    permission_classes = [IsPatient]
    serializer_class = LabResultSerializer
    pagination_class = HistoryPagination

    def get_queryset(self) -> QuerySet[LabResult]:
        return selectors.get_lab_results(user=self.request.user)


class LabResultView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_lab_result",
        summary="Get a lab result with the earlier results of the same test",
        responses=LabResultDetailSerializer,
    )
    def get(self, request: AuthenticatedRequest, lab_result_id: UUID) -> Response:
        lab_result = get_object_or_404(
            selectors.get_lab_results(user=request.user), id=lab_result_id
        )
        return Response(LabResultDetailSerializer(lab_result).data)


class LabResultReadView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="mark_lab_result_read",
        summary="Record that the patient opened a lab result",
        request=None,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, lab_result_id: UUID) -> Response:
        lab_result = get_object_or_404(
            selectors.get_lab_results(user=request.user), id=lab_result_id
        )
        mark_record_read(record=lab_result, topic=Topic.LABS)
        return Response(status=204)


@extend_schema_view(
    get=extend_schema(
        operation_id="list_chart_lab_results", summary="List an assigned patient's lab results"
    )
)
class ChartLabResultListView(ListAPIView):
    request: AuthenticatedRequest
    permission_classes = [IsClinician]
    serializer_class = ChartLabResultSerializer
    pagination_class = HistoryPagination

    def get_queryset(self) -> QuerySet[LabResult]:
        patient = authorize_chart_read(
            actor=self.request.user, patient_id=self.kwargs["patient_id"], action="lab_results.read"
        )
        return selectors.get_lab_results(user=patient)

    @extend_schema(
        operation_id="post_lab_result",
        summary="Post a lab result to an assigned patient",
        request=LabResultInputSerializer,
        responses={201: ChartLabResultSerializer},
    )
    def post(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = get_patient_or_404(actor=request.user, patient_id=patient_id)
        fields = validate_input(LabResultInputSerializer, request.data)
        lab_result = post_lab_result(patient=patient, clinician=request.user.clinician, **fields)
        return Response(ChartLabResultSerializer(lab_result).data, status=201)


class LabResultRetractionView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="retract_lab_result",
        summary="Retract a lab result that was posted in error",
        request=RetractionSerializer,
        responses=ChartLabResultSerializer,
    )
    def post(self, request: AuthenticatedRequest, lab_result_id: UUID) -> Response:
        lab_result = get_object_or_404(
            selectors.get_lab_results(user=request.user), id=lab_result_id
        )
        retraction = validate_input(RetractionSerializer, request.data)
        retract_record(record=lab_result, actor=request.user, **retraction)
        return Response(ChartLabResultSerializer(lab_result).data)
