from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.models import User
from fernwell.accounts.permissions import IsClinician, IsPatient
from fernwell.core.serializers import serialize_output, validate_input
from fernwell.patients.chart_access import authorize_chart_read, get_patient_or_404
from fernwell.prescriptions.models import MAX_REFILL_COUNTS, Drug, Medication
from fernwell.prescriptions.selectors import get_visible_medications
from fernwell.prescriptions.serializers.medications import (
    ChangeMedicationSerializer,
    FormularySerializer,
    MedicationChartSerializer,
    MedicationSerializer,
    RenewMedicationSerializer,
    StartMedicationSerializer,
    StopMedicationSerializer,
)
from fernwell.prescriptions.services.medications import (
    change_medication,
    renew_medication,
    start_medication,
    stop_medication,
)


def _get_medication_to_change(*, user: User, medication_id: UUID) -> Medication:
    """Skip the related rows, which build_medication_response loads after the change."""
    medications = get_visible_medications(user=user).select_related(None).prefetch_related(None)
    return get_object_or_404(medications, id=medication_id)


def _build_medication_response(*, user: User, medication_id: UUID, status: int = 200) -> Response:
    medication = get_visible_medications(user=user).get(id=medication_id)
    return Response(serialize_output(MedicationSerializer, medication), status=status)


class FormularyView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="get_formulary",
        summary="Get the drug table and the refill limit of each DEA schedule",
        responses=FormularySerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        dea_schedules = [
            {"id": schedule, "max_refill_count": max_refill_count}
            for schedule, max_refill_count in MAX_REFILL_COUNTS.items()
        ]
        formulary = {"drugs": Drug.objects.all(), "dea_schedules": dea_schedules}
        return Response(FormularySerializer(formulary).data)


class MedicationListView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="list_medications",
        summary="List the patient's active and stopped medications",
        responses=MedicationSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        medications = get_visible_medications(user=request.user)
        return Response(MedicationSerializer(medications, many=True).data)


class MedicationDetailView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_medication", summary="Get a medication", responses=MedicationSerializer
    )
    def get(self, request: AuthenticatedRequest, medication_id: UUID) -> Response:
        medication = get_object_or_404(get_visible_medications(user=request.user), id=medication_id)
        return Response(serialize_output(MedicationSerializer, medication))


class MedicationChartView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="get_medication_chart",
        summary="Get a patient's medications, allergies and pharmacy",
        responses=MedicationChartSerializer,
    )
    def get(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = authorize_chart_read(
            actor=request.user, patient_id=patient_id, action="medications.read"
        )
        medications = get_visible_medications(user=request.user).filter(patient=patient)
        chart = {"profile": patient.profile, "medications": medications}
        return Response(MedicationChartSerializer(chart).data)

    @extend_schema(
        operation_id="start_medication",
        summary="Start a medication",
        request=StartMedicationSerializer,
        responses={201: MedicationSerializer},
    )
    def post(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        clinician = request.user.clinician
        patient = get_patient_or_404(actor=request.user, patient_id=patient_id)
        values = validate_input(StartMedicationSerializer, request.data)
        medication = start_medication(patient=patient, clinician=clinician, **values)
        return _build_medication_response(
            user=request.user, medication_id=medication.id, status=201
        )


class ChangeMedicationView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="change_medication",
        summary="Change a medication's dose, directions or quantity",
        request=ChangeMedicationSerializer,
        responses=MedicationSerializer,
    )
    def post(self, request: AuthenticatedRequest, medication_id: UUID) -> Response:
        medication = _get_medication_to_change(user=request.user, medication_id=medication_id)
        values = validate_input(ChangeMedicationSerializer, request.data)
        change_medication(medication=medication, clinician=request.user.clinician, **values)
        return _build_medication_response(user=request.user, medication_id=medication.id)


class RenewMedicationView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="renew_medication",
        summary="Issue a new prescription for an unchanged medication",
        request=RenewMedicationSerializer,
        responses=MedicationSerializer,
    )
    def post(self, request: AuthenticatedRequest, medication_id: UUID) -> Response:
        medication = _get_medication_to_change(user=request.user, medication_id=medication_id)
        values = validate_input(RenewMedicationSerializer, request.data)
        renew_medication(medication=medication, clinician=request.user.clinician, **values)
        return _build_medication_response(user=request.user, medication_id=medication.id)


class StopMedicationView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="stop_medication",
        summary="Stop a medication",
        request=StopMedicationSerializer,
        responses=MedicationSerializer,
    )
    def post(self, request: AuthenticatedRequest, medication_id: UUID) -> Response:
        medication = _get_medication_to_change(user=request.user, medication_id=medication_id)
        values = validate_input(StopMedicationSerializer, request.data)
        stop_medication(medication=medication, clinician=request.user.clinician, **values)
        return _build_medication_response(user=request.user, medication_id=medication.id)
