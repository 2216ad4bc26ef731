from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.models import User
from fernwell.accounts.permissions import IsClinician, IsPatient
from fernwell.clinicians.models import Clinician
from fernwell.core.serializers import validate_input
from fernwell.patients.chart_access import get_patient_or_404
from fernwell.scheduling.models import VISIT_DURATION_MINUTES
from fernwell.scheduling.selectors import get_next_visit_type, get_slot_page, get_slots
from fernwell.scheduling.serializers.slots import (
    SlotHoldSerializer,
    SlotSerializer,
    StartDateSerializer,
)
from fernwell.scheduling.services.holds import hold_slot


def _serialize_slot_page(
    *, request: AuthenticatedRequest, clinician_id: UUID, patient: User
) -> list[dict[str, object]]:
    """Build SlotSerializer's output from plain rows, which costs a fraction of its CPU time."""
    filters = validate_input(StartDateSerializer, request.query_params)
    visit_type = get_next_visit_type(patient=patient)
    slots = get_slot_page(
        clinician_id=clinician_id,
        patient=patient,
        visit_type=visit_type,
        start_date=filters.get("start_date"),
        time_zone=request.user.time_zone,
    )
    return [
        {"id": slot_id, "start": start, "duration_min": VISIT_DURATION_MINUTES[visit_type]}
        for slot_id, start in slots.values_list("id", "start")
    ]


class ClinicianSlotListView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="list_clinician_slots",
        summary="List 14 days of a clinician's open slots for the patient's next visit type",
        parameters=[StartDateSerializer],
        responses=SlotSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest, clinician_id: UUID) -> Response:
        slots = _serialize_slot_page(
            request=request, clinician_id=clinician_id, patient=request.user
        )
        # A slot proves that its clinician exists, which saves the usual request a query.
        if not slots:
            get_object_or_404(Clinician, id=clinician_id)
        return Response(slots)


class PatientSlotListView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="list_patient_slots",
        summary="List 14 days of the clinician's own open slots for a patient's next visit type",
        parameters=[StartDateSerializer],
        responses=SlotSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        clinician = request.user.clinician
        patient = get_patient_or_404(actor=request.user, patient_id=patient_id)
        return Response(
            _serialize_slot_page(request=request, clinician_id=clinician.id, patient=patient)
        )


class SlotHoldView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="hold_slot",
        summary="Hold a slot before booking it",
        request=None,
        responses=SlotHoldSerializer,
    )
    def post(self, request: AuthenticatedRequest, slot_id: UUID) -> Response:
        slot = get_object_or_404(get_slots(), id=slot_id)
        return Response(SlotHoldSerializer(hold_slot(slot=slot, patient=request.user)).data)
