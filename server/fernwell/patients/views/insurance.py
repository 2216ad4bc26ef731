from django.http import FileResponse
from django.shortcuts import get_object_or_404
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.core.images import build_photo_response
from fernwell.core.serializers import validate_input
from fernwell.patients.models import Insurance
from fernwell.patients.permissions import IsPatientWithProfile
from fernwell.patients.serializers.insurance import (
    CardPhotoSerializer,
    InsuranceInputSerializer,
    InsuranceSerializer,
)
from fernwell.patients.services.insurance import CardSide, save_insurance, set_card_photo


class InsuranceView(APIView):
    permission_classes = [IsPatientWithProfile]

    @extend_schema(
        operation_id="get_insurance",
        summary="Get the patient's insurance; 204 until it is saved",
        responses={200: InsuranceSerializer, 204: None},
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        insurance = Insurance.objects.filter(patient=request.user).first()
        return Response(InsuranceSerializer(insurance).data) if insurance else Response(status=204)

    @extend_schema(
        operation_id="save_insurance",
        summary="Save the patient's insurance for staff to verify",
        request=InsuranceInputSerializer,
        responses=InsuranceSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        details = validate_input(InsuranceInputSerializer, request.data)
        return Response(InsuranceSerializer(save_insurance(patient=request.user, **details)).data)


class CardPhotoView(APIView):
    side: CardSide
    permission_classes = [IsPatientWithProfile]
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(
        summary="Download this side of the patient's insurance card",
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: AuthenticatedRequest) -> FileResponse:
        insurance = get_object_or_404(Insurance, patient=request.user)
        return build_photo_response(getattr(insurance, self.side))

    @extend_schema(
        summary="Upload this side of the patient's insurance card",
        request=CardPhotoSerializer,
        responses=InsuranceSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        insurance = get_object_or_404(Insurance, patient=request.user)
        upload = validate_input(CardPhotoSerializer, request.data)["file"]
        insurance = set_card_photo(insurance=insurance, side=self.side, upload=upload)
        return Response(InsuranceSerializer(insurance).data)

    @extend_schema(
        summary="Remove this side of the patient's insurance card",
        responses={200: InsuranceSerializer},
    )
    def delete(self, request: AuthenticatedRequest) -> Response:
        insurance = get_object_or_404(Insurance, patient=request.user)
        insurance = set_card_photo(insurance=insurance, side=self.side, upload=None)
        return Response(InsuranceSerializer(insurance).data)


@extend_schema_view(
    get=extend_schema(operation_id="get_card_front"),
    put=extend_schema(operation_id="upload_card_front"),
    delete=extend_schema(operation_id="remove_card_front"),
)
class CardFrontView(CardPhotoView):
    side = "card_front"


@extend_schema_view(
    get=extend_schema(operation_id="get_card_back"),
    put=extend_schema(operation_id="upload_card_back"),
    delete=extend_schema(operation_id="remove_card_back"),
)
class CardBackView(CardPhotoView):
    side = "card_back"
