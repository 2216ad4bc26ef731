from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsClinician, IsPatient
from fernwell.core.serializers import validate_input
from fernwell.patients.chart_access import get_patient_or_404
from fernwell.records import selectors
from fernwell.records.serializers.plans import PlanInputSerializer, PlanSerializer
from fernwell.records.services.plans import save_plan


class PlanView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_plan",
        summary="Get the patient's treatment plan",
        responses=PlanSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(PlanSerializer(selectors.get_plan(patient=request.user)).data)


class ChartPlanView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="save_plan",
        summary="Replace an assigned patient's plan summary and goals",
        request=PlanInputSerializer,
        responses=PlanSerializer,
    )
    def put(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = get_patient_or_404(actor=request.user, patient_id=patient_id)
        content = validate_input(PlanInputSerializer, request.data)
        save_plan(patient=patient, clinician=request.user.clinician, **content)
        return Response(PlanSerializer(selectors.get_plan(patient=patient)).data)
