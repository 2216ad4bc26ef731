from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsClinician
from fernwell.core.serializers import serialize_output
from fernwell.dashboard.chart.selectors import get_chart
from fernwell.dashboard.chart.serializers import ChartSerializer
from fernwell.patients.chart_access import authorize_chart_read


class ChartView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="get_chart",
        summary="Get an assigned patient's pre-visit summary",
        responses=ChartSerializer,
    )
    def get(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = authorize_chart_read(
            actor=request.user, patient_id=patient_id, action="chart.read"
        )
        chart = get_chart(patient=patient, clinician=request.user.clinician)
        return Response(serialize_output(ChartSerializer, chart))
