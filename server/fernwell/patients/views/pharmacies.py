from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.core.serializers import validate_input
from fernwell.patients.models import Pharmacy
from fernwell.patients.permissions import IsPatientWithProfile
from fernwell.patients.selectors import get_pharmacies
from fernwell.patients.serializers.pharmacies import PharmacySerializer
from fernwell.patients.services.pharmacies import add_pharmacy, remove_pharmacy, update_pharmacy


def _get_pharmacy_or_404(request: AuthenticatedRequest, pharmacy_id: UUID) -> Pharmacy:
    return get_object_or_404(get_pharmacies(patient=request.user), id=pharmacy_id)


class PharmacyListView(APIView):
    permission_classes = [IsPatientWithProfile]

    @extend_schema(
        operation_id="list_pharmacies",
        summary="List the patient's pharmacies, the preferred one first",
        responses=PharmacySerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(PharmacySerializer(get_pharmacies(patient=request.user), many=True).data)

    @extend_schema(
        operation_id="add_pharmacy",
        summary="Add a pharmacy; the first one becomes preferred",
        request=PharmacySerializer,
        responses={201: PharmacySerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        details = validate_input(PharmacySerializer, request.data)
        pharmacy_id = add_pharmacy(patient=request.user, **details).id
        pharmacy = _get_pharmacy_or_404(request, pharmacy_id)
        return Response(PharmacySerializer(pharmacy).data, status=201)


class PharmacyDetailView(APIView):
    permission_classes = [IsPatientWithProfile]

    @extend_schema(
        operation_id="update_pharmacy",
        summary="Edit a pharmacy or make it preferred",
        request=PharmacySerializer,
        responses=PharmacySerializer,
    )
    def patch(self, request: AuthenticatedRequest, pharmacy_id: UUID) -> Response:
        pharmacy = _get_pharmacy_or_404(request, pharmacy_id)
        changes = validate_input(PharmacySerializer, request.data, is_partial=True)
        update_pharmacy(pharmacy=pharmacy, **changes)
        return Response(PharmacySerializer(_get_pharmacy_or_404(request, pharmacy_id)).data)

    @extend_schema(
        operation_id="remove_pharmacy",
        summary="Remove a pharmacy; past refill requests keep it",
        responses={204: None},
    )
    def delete(self, request: AuthenticatedRequest, pharmacy_id: UUID) -> Response:
        remove_pharmacy(pharmacy=_get_pharmacy_or_404(request, pharmacy_id))
        return Response(status=204)
