from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsClinician
from fernwell.core.serializers import validate_input
from fernwell.dashboard.schedule.selectors import get_schedule_summary, get_week_schedule
from fernwell.dashboard.schedule.serializers import (
    ScheduleEntrySerializer,
    ScheduleSummarySerializer,
)
from fernwell.scheduling.serializers.slots import StartDateSerializer


class ScheduleView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="get_schedule",
        summary="List 7 days of the clinician's visits",
        parameters=[StartDateSerializer],
        responses=ScheduleEntrySerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        start_date = validate_input(StartDateSerializer, request.query_params).get("start_date")
        visits = get_week_schedule(clinician=request.user.clinician, start_date=start_date)
        return Response(ScheduleEntrySerializer(visits, many=True).data)


class ScheduleSummaryView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="get_schedule_summary",
        summary="Get the work that is waiting for the clinician today",
        responses=ScheduleSummarySerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        summary = get_schedule_summary(clinician=request.user.clinician)
        return Response(ScheduleSummarySerializer(summary).data)
