from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsPatient
from fernwell.audit.services import record_audit_event
from fernwell.calls.access import build_ice_servers, require_joinable
from fernwell.calls.selectors import get_visit_room
from fernwell.calls.serializers.rooms import (
    CallAccessSerializer,
    VisitLocationSerializer,
    VisitRoomSerializer,
)
from fernwell.calls.services.locations import confirm_location
from fernwell.core.serializers import validate_input
from fernwell.scheduling.selectors import get_visible_appointments


class CallAccessView(APIView):
    @extend_schema(
        operation_id="get_call_access",
        summary="Get the call room and ICE servers, inside the join window",
        responses=CallAccessSerializer,
    )
    def get(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        appointment = get_object_or_404(
            get_visible_appointments(user=request.user), id=appointment_id
        )
        require_joinable(appointment=appointment)
        ice_servers = build_ice_servers(appointment=appointment)
        call_access = {"call_id": appointment.call_id, "ice_servers": ice_servers}
        return Response(CallAccessSerializer(call_access).data)


class VisitRoomView(APIView):
    @extend_schema(
        operation_id="get_visit_room",
        summary="Get who is present and where the patient is",
        responses=VisitRoomSerializer,
    )
    def get(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        appointment = get_object_or_404(
            get_visible_appointments(user=request.user), id=appointment_id
        )
        if request.user.id != appointment.patient_id:
            record_audit_event(
                actor=request.user,
                action="visit_room.read",
                patient_id=appointment.patient_id,
                target_id=appointment.id,
            )
        visit_room = get_visit_room(appointment=appointment, user=request.user)
        return Response(VisitRoomSerializer(visit_room).data)


class VisitLocationView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="confirm_visit_location",
        summary="Confirm where the patient is during an upcoming visit",
        request=VisitLocationSerializer,
        responses=VisitLocationSerializer,
    )
    def put(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        appointment = get_object_or_404(
            get_visible_appointments(user=request.user), id=appointment_id
        )
        fields = validate_input(VisitLocationSerializer, request.data)
        location = confirm_location(appointment=appointment, **fields)
        return Response(VisitLocationSerializer(location).data)
