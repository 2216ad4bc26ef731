from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.models import User
from fernwell.accounts.permissions import IsClinician, IsPatient
from fernwell.audit.services import record_audit_event
from fernwell.check_ins.models import CheckIn
from fernwell.check_ins.selectors.check_ins import get_check_ins
from fernwell.check_ins.selectors.trends import get_progress, get_trends
from fernwell.check_ins.serializers.check_ins import CheckInSerializer
from fernwell.check_ins.serializers.trends import ProgressSerializer, TrendsSerializer
from fernwell.core.pagination import HistoryPagination
from fernwell.patients.selectors import get_assigned_patients


class TrendsView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_trends",
        summary="Get the score and mood trends with medication changes",
        responses=TrendsSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(TrendsSerializer(get_trends(patient=request.user)).data)


class PatientProgressView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="get_patient_progress",
        summary="Get a patient's trends, adherence and recent safety alerts",
        responses=ProgressSerializer,
    )
    def get(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = access_patient(actor=request.user, patient_id=patient_id)
        return Response(ProgressSerializer(get_progress(patient=patient)).data)


@extend_schema_view(
    get=extend_schema(operation_id="list_patient_check_ins", summary="List a patient's check-ins")
)
class PatientCheckInsView(ListAPIView):
    permission_classes = [IsClinician]
    pagination_class = HistoryPagination
    serializer_class = CheckInSerializer
    request: AuthenticatedRequest

    def get_queryset(self) -> QuerySet[CheckIn]:
        patient = access_patient(actor=self.request.user, patient_id=self.kwargs["patient_id"])
        return get_check_ins(patient=patient)


def access_patient(*, actor: User, patient_id: UUID) -> User:
    """Return actor's assigned patient and audit the read, or raise Http404."""
    patient = get_object_or_404(get_assigned_patients(clinician=actor.clinician), id=patient_id)
    record_audit_event(actor=actor, action="check_ins.read", patient_id=patient.id)
    return patient
