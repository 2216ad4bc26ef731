from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.models import User
from fernwell.accounts.permissions import IsClinician, IsPatient
from fernwell.core.pagination import HistoryPagination
from fernwell.core.serializers import serialize_output, validate_input
from fernwell.patients.selectors import get_assigned_patients
from fernwell.scheduling import selectors
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.serializers.appointments import (
    AppointmentFilterSerializer,
    AppointmentSerializer,
    BookingSerializer,
)
from fernwell.scheduling.services.booking import book_appointment

SELECTOR_BY_PERIOD = {
    "all": selectors.get_visible_appointments,
    "upcoming": selectors.get_upcoming_appointments,
    "past": selectors.get_past_appointments,
}


def get_appointment_or_404(*, request: AuthenticatedRequest, appointment_id: UUID) -> Appointment:
    appointments = selectors.get_visible_appointments(user=request.user)
    return get_object_or_404(appointments, id=appointment_id)


def _create_booking_response(*, request: AuthenticatedRequest, patient: User) -> Response:
    booking = validate_input(BookingSerializer, request.data)
    slot = get_object_or_404(selectors.get_slots(), id=booking["slot_id"])
    appointment = book_appointment(slot=slot, patient=patient, actor=request.user)
    return Response(serialize_output(AppointmentSerializer, appointment), status=201)


class AppointmentListView(APIView):
    pagination_class = HistoryPagination

    def get_permissions(self) -> list[BasePermission]:
        return [IsPatient() if self.request.method == "POST" else IsAuthenticated()]

    @extend_schema(
        operation_id="list_appointments",
        summary="List the user's appointments: upcoming ones earliest first, others latest first",
        parameters=[AppointmentFilterSerializer],
        responses=AppointmentSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        period = validate_input(AppointmentFilterSerializer, request.query_params)["period"]
        paginator = self.pagination_class()
        paginator.ordering = ("start", "id") if period == "upcoming" else ("-start", "-id")
        page = paginator.paginate_queryset(SELECTOR_BY_PERIOD[period](user=request.user), request)
        return paginator.get_paginated_response(AppointmentSerializer(page, many=True).data)

    @extend_schema(
        operation_id="book_appointment",
        summary="Book a slot",
        request=BookingSerializer,
        responses={201: AppointmentSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        return _create_booking_response(request=request, patient=request.user)


class PatientAppointmentListView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="book_patient_appointment",
        summary="Book one of the clinician's slots for their patient",
        request=BookingSerializer,
        responses={201: AppointmentSerializer},
    )
    def post(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patients = get_assigned_patients(clinician=request.user.clinician)
        patient = get_object_or_404(patients, id=patient_id, is_active=True)
        return _create_booking_response(request=request, patient=patient)


class AppointmentDetailView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="get_appointment",
        summary="Get an appointment",
        responses=AppointmentSerializer,
    )
    def get(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        appointment = get_appointment_or_404(request=request, appointment_id=appointment_id)
        return Response(serialize_output(AppointmentSerializer, appointment))
