from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsPatient
from fernwell.check_ins.selectors.doses import get_dose_schedule, get_dose_times
from fernwell.check_ins.serializers.doses import (
    DoseStatusSerializer,
    DoseTimeSerializer,
    MedicationDosesSerializer,
)
from fernwell.check_ins.services.doses import (
    add_dose_time,
    change_dose_time,
    remove_dose_time,
    set_dose_taken,
)
from fernwell.core.serializers import validate_input
from fernwell.prescriptions.selectors import get_active_medications


class DoseScheduleView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_dose_schedule",
        summary="List the active medications with their dose times and recent logs",
        responses=MedicationDosesSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        medications = get_dose_schedule(patient=request.user)
        return Response(MedicationDosesSerializer(medications, many=True).data)


class MedicationDoseTimesView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="add_dose_time",
        summary="Add a daily dose time to a medication",
        request=DoseTimeSerializer,
        responses={201: DoseTimeSerializer},
    )
    def post(self, request: AuthenticatedRequest, medication_id: UUID) -> Response:
        medications = get_active_medications(patient=request.user)
        medication = get_object_or_404(medications, id=medication_id)
        values = validate_input(DoseTimeSerializer, request.data)
        dose_time = add_dose_time(medication=medication, **values)
        return Response(DoseTimeSerializer(dose_time).data, status=201)


class DoseTimeView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="change_dose_time",
        summary="Change a dose time",
        request=DoseTimeSerializer,
        responses=DoseTimeSerializer,
    )
    def put(self, request: AuthenticatedRequest, dose_time_id: UUID) -> Response:
        dose_time = get_object_or_404(get_dose_times(patient=request.user), id=dose_time_id)
        values = validate_input(DoseTimeSerializer, request.data)
        return Response(DoseTimeSerializer(change_dose_time(dose_time=dose_time, **values)).data)

    @extend_schema(
        operation_id="remove_dose_time", summary="Remove a dose time", responses={204: None}
    )
    def delete(self, request: AuthenticatedRequest, dose_time_id: UUID) -> Response:
        dose_time = get_object_or_404(get_dose_times(patient=request.user), id=dose_time_id)
        remove_dose_time(dose_time=dose_time)
        return Response(status=204)


class DoseLogView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="set_dose_taken",
        summary="Log a dose, or undo its log",
        request=DoseStatusSerializer,
        responses={204: None},
    )
    def put(self, request: AuthenticatedRequest, dose_time_id: UUID) -> Response:
        dose_time = get_object_or_404(get_dose_times(patient=request.user), id=dose_time_id)
        set_dose_taken(dose_time=dose_time, **validate_input(DoseStatusSerializer, request.data))
        return Response(status=204)
