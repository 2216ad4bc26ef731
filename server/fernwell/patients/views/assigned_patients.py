from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.models import User
from fernwell.accounts.permissions import IsClinician
from fernwell.core.pagination import HistoryPagination
from fernwell.core.serializers import validate_input
from fernwell.patients.chart_access import get_patient_or_404
from fernwell.patients.selectors import search_assigned_patients
from fernwell.patients.serializers.profiles import (
    AllergiesSerializer,
    PatientSearchSerializer,
    PatientSummarySerializer,
)
from fernwell.patients.services.profiles import record_health_history


class PatientPagination(HistoryPagination):
    ordering = ("search_name", "id")


@extend_schema_view(
    get=extend_schema(
        operation_id="list_patients",
        summary="List or search the clinician's assigned patients, by name",
        parameters=[PatientSearchSerializer],
    )
)
class PatientListView(ListAPIView):
    request: AuthenticatedRequest
    permission_classes = [IsClinician]
    serializer_class = PatientSummarySerializer
    pagination_class = PatientPagination

    def get_queryset(self) -> QuerySet[User]:
        query = validate_input(PatientSearchSerializer, self.request.query_params)
        return search_assigned_patients(clinician=self.request.user.clinician, **query)


class PatientAllergiesView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="save_patient_allergies",
        summary="Record an assigned patient's allergies; an empty string means none",
        request=AllergiesSerializer,
        responses=AllergiesSerializer,
    )
    def put(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = get_patient_or_404(actor=request.user, patient_id=patient_id)
        history = validate_input(AllergiesSerializer, request.data)
        profile = record_health_history(profile=patient.profile, actor=request.user, **history)
        return Response(AllergiesSerializer(profile).data)
