from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsClinician, IsPatient
from fernwell.core.serializers import serialize_output, validate_input
from fernwell.scheduling.selectors import get_slots
from fernwell.scheduling.serializers.appointments import (
    AppointmentSerializer,
    CancellationSerializer,
    EarlierOpeningAlertSerializer,
    RescheduleSerializer,
    VisitEndSerializer,
)
from fernwell.scheduling.services.booking import reschedule_appointment
from fernwell.scheduling.services.cancellation import cancel_appointment
from fernwell.scheduling.services.earlier_openings import set_earlier_opening_alert
from fernwell.scheduling.services.visits import end_visit, mark_no_show
from fernwell.scheduling.views.appointments import get_appointment_or_404


class RescheduleView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="reschedule_appointment",
        summary="Move an appointment to another slot of the same clinician",
        request=RescheduleSerializer,
        responses=AppointmentSerializer,
    )
    def post(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        appointment = get_appointment_or_404(request=request, appointment_id=appointment_id)
        values = validate_input(RescheduleSerializer, request.data)
        appointment = reschedule_appointment(
            appointment=appointment,
            slot=get_object_or_404(get_slots(), id=values["slot_id"]),
            previous_slot_id=values["previous_slot_id"],
            actor=request.user,
        )
        return Response(serialize_output(AppointmentSerializer, appointment))


class CancelView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="cancel_appointment",
        summary="Cancel an appointment",
        request=CancellationSerializer,
        responses=AppointmentSerializer,
    )
    def post(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        appointment = get_appointment_or_404(request=request, appointment_id=appointment_id)
        values = validate_input(CancellationSerializer, request.data)
        appointment = cancel_appointment(appointment=appointment, actor=request.user, **values)
        return Response(serialize_output(AppointmentSerializer, appointment))


class EarlierOpeningAlertView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="set_earlier_opening_alert",
        summary="Turn the alert for an earlier slot on or off",
        request=EarlierOpeningAlertSerializer,
        responses=AppointmentSerializer,
    )
    def put(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        appointment = get_appointment_or_404(request=request, appointment_id=appointment_id)
        values = validate_input(EarlierOpeningAlertSerializer, request.data)
        appointment = set_earlier_opening_alert(appointment=appointment, **values)
        return Response(serialize_output(AppointmentSerializer, appointment))


class VisitEndView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="end_visit",
        summary="Complete a visit",
        request=VisitEndSerializer,
        responses=AppointmentSerializer,
    )
    def post(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        appointment = get_appointment_or_404(request=request, appointment_id=appointment_id)
        values = validate_input(VisitEndSerializer, request.data)
        appointment = end_visit(appointment=appointment, actor=request.user, **values)
        return Response(serialize_output(AppointmentSerializer, appointment))


class NoShowView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="mark_no_show",
        summary="Record that the patient did not join",
        request=None,
        responses=AppointmentSerializer,
    )
    def post(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        appointment = get_appointment_or_404(request=request, appointment_id=appointment_id)
        appointment = mark_no_show(appointment=appointment, actor=request.user)
        return Response(serialize_output(AppointmentSerializer, appointment))
