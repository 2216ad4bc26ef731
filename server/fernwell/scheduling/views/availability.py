from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsClinician
from fernwell.clinicians.models import Clinician
from fernwell.core.serializers import validate_input
from fernwell.scheduling.models import VISIT_DURATION_MINUTES
from fernwell.scheduling.selectors import get_appointments_during_time_off, get_current_time_off
from fernwell.scheduling.serializers.availability import TimeOffSerializer, WeeklyHoursSerializer
from fernwell.scheduling.services.availability import (
    add_time_off,
    remove_time_off,
    set_weekly_hours,
)


def _serialize_weekly_hours(*, clinician: Clinician) -> Any:
    visit_durations = [
        {"visit_type": visit_type, "duration_min": duration_min}
        for visit_type, duration_min in VISIT_DURATION_MINUTES.items()
    ]
    blocks = clinician.weekly_hours.all()
    return WeeklyHoursSerializer({"blocks": blocks, "visit_durations": visit_durations}).data


class WeeklyHoursView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="get_weekly_hours",
        summary="Get the clinician's weekly hours, in their time zone",
        responses=WeeklyHoursSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(_serialize_weekly_hours(clinician=request.user.clinician))

    @extend_schema(
        operation_id="set_weekly_hours",
        summary="Replace the clinician's weekly hours",
        request=WeeklyHoursSerializer,
        responses=WeeklyHoursSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        values = validate_input(WeeklyHoursSerializer, request.data)
        set_weekly_hours(clinician=request.user.clinician, **values)
        return Response(_serialize_weekly_hours(clinician=request.user.clinician))


class TimeOffListView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="list_time_off",
        summary="List current and future time off, with the visits that each period overlaps",
        responses=TimeOffSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        clinician = request.user.clinician
        time_off = get_current_time_off(clinician=clinician)
        context = {"appointments": get_appointments_during_time_off(clinician=clinician)}
        return Response(TimeOffSerializer(time_off, many=True, context=context).data)

    @extend_schema(
        operation_id="add_time_off",
        summary="Add time off",
        request=TimeOffSerializer,
        responses={201: TimeOffSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        clinician = request.user.clinician
        values = validate_input(TimeOffSerializer, request.data)
        time_off = add_time_off(clinician=clinician, **values)
        context = {"appointments": get_appointments_during_time_off(clinician=clinician)}
        serializer = TimeOffSerializer(time_off, context=context)
        return Response(serializer.data, status=201)


class TimeOffDetailView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(operation_id="remove_time_off", summary="Remove time off", responses={204: None})
    def delete(self, request: AuthenticatedRequest, time_off_id: UUID) -> Response:
        current_time_off = get_current_time_off(clinician=request.user.clinician)
        remove_time_off(time_off=get_object_or_404(current_time_off, id=time_off_id))
        return Response(status=204)
