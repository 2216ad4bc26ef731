from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsClinician, IsPatient
from fernwell.check_ins.models import CheckIn
from fernwell.check_ins.selectors.check_ins import get_check_ins
from fernwell.check_ins.selectors.trends import get_progress, get_trends
from fernwell.check_ins.serializers.check_ins import CheckInSerializer
from fernwell.check_ins.serializers.trends import ProgressSerializer, TrendsSerializer
from fernwell.core.pagination import HistoryPagination
from fernwell.patients.chart_access import authorize_chart_read


class TrendsView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_trends",
        summary="Get the score and mood trends with medication changes",
        responses=TrendsSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(TrendsSerializer(get_trends(patient=request.user)).data)


class PatientProgressView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="get_patient_progress",
        summary="Get a patient's trends, adherence and recent safety alerts",
        responses=ProgressSerializer,
    )
    def get(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = authorize_chart_read(
            actor=request.user, patient_id=patient_id, action="check_ins.read"
        )
        return Response(ProgressSerializer(get_progress(patient=patient)).data)


@extend_schema_view(
    get=extend_schema(operation_id="list_patient_check_ins", summary="List a patient's check-ins")
)
class PatientCheckInsView(ListAPIView):
    permission_classes = [IsClinician]
    pagination_class = HistoryPagination
    serializer_class = CheckInSerializer
    request: AuthenticatedRequest

    def get_queryset(self) -> QuerySet[CheckIn]:
        patient = authorize_chart_read(
            actor=self.request.user, patient_id=self.kwargs["patient_id"], action="check_ins.read"
        )
        return get_check_ins(patient=patient)
