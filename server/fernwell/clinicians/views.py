from uuid import UUID

from django.http import FileResponse
from django.shortcuts import get_object_or_404
from django.utils.cache import patch_cache_control
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.clinicians.models import Clinician
from fernwell.clinicians.selectors import get_payers
from fernwell.clinicians.serializers import PayerSerializer
from fernwell.core.images import build_photo_response
from fernwell.core.public_view import PublicView

PHOTO_MAX_AGE_SECONDS = 30 * 24 * 60 * 60


class PayerListView(APIView):
    @extend_schema(
        operation_id="list_payers",
        summary="List the insurers that the practice works with",
        responses=PayerSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(PayerSerializer(get_payers(), many=True).data)


class ClinicianPhotoView(PublicView):
    @extend_schema(
        operation_id="get_clinician_photo",
        summary="Download a clinician's public portrait",
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, clinician_id: UUID) -> FileResponse:
        response = build_photo_response(get_object_or_404(Clinician, id=clinician_id).photo)
        patch_cache_control(response, public=True, max_age=PHOTO_MAX_AGE_SECONDS)
        return response
