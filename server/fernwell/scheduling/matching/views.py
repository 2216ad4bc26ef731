from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsPatient
from fernwell.scheduling.matching.booking_terms import get_booking_terms
from fernwell.scheduling.matching.selectors import get_matches, get_visible_clinicians
from fernwell.scheduling.matching.serializers import ClinicianDetailSerializer, MatchListSerializer


class MatchListView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_matches",
        summary="Rank the clinicians who can take the patient, with reasons",
        responses=MatchListSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        matches = get_matches(patient=request.user)
        context = {"reasons_by_clinician": matches.reasons_by_clinician}
        return Response(MatchListSerializer(matches, context=context).data)


class ClinicianDetailView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_clinician",
        summary="Get the patient's own clinician or one in their network, with the booking terms",
        responses=ClinicianDetailSerializer,
    )
    def get(self, request: AuthenticatedRequest, clinician_id: UUID) -> Response:
        clinician = get_object_or_404(get_visible_clinicians(patient=request.user), id=clinician_id)
        context = {"booking_terms": get_booking_terms(patient=request.user)}
        return Response(ClinicianDetailSerializer(clinician, context=context).data)
