from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsClinician
from fernwell.core.pagination import HistoryPagination
from fernwell.core.pdf.responses import PDF_RESPONSES, build_pdf_response
from fernwell.core.serializers import validate_input
from fernwell.patients.chart_access import authorize_chart_read, get_patient_or_404
from fernwell.records import selectors
from fernwell.records.models import Document
from fernwell.records.serializers.documents import (
    ChartDocumentSerializer,
    DocumentUploadSerializer,
    EducationMaterialSerializer,
    EducationShareSerializer,
)
from fernwell.records.serializers.posted_records import (
    RetractionSerializer,
)
from fernwell.records.services.documents import share_education_material, upload_document
from fernwell.records.services.posted_records import retract_record


@extend_schema_view(
    get=extend_schema(
        operation_id="list_chart_documents", summary="List an assigned patient's documents"
    )
)
class ChartDocumentListView(ListAPIView):
    request: AuthenticatedRequest
    permission_classes = [IsClinician]
    parser_classes = [CamelCaseMultiPartParser]
    serializer_class = ChartDocumentSerializer
    pagination_class = HistoryPagination

    def get_queryset(self) -> QuerySet[Document]:
        patient = authorize_chart_read(
            actor=self.request.user, patient_id=self.kwargs["patient_id"], action="documents.read"
        )
        return selectors.get_documents(user=patient)

    @extend_schema(
        operation_id="upload_document",
        summary="Upload a PDF for an assigned patient",
        request=DocumentUploadSerializer,
        responses={201: ChartDocumentSerializer},
    )
    def post(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = get_patient_or_404(actor=request.user, patient_id=patient_id)
        upload = validate_input(DocumentUploadSerializer, request.data)
        document = upload_document(patient=patient, clinician=request.user.clinician, **upload)
        return Response(ChartDocumentSerializer(document).data, status=201)


class ChartEducationView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="list_education_materials",
        summary="List the practice's library, marking what an assigned patient already has",
        responses=EducationMaterialSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = authorize_chart_read(
            actor=request.user, patient_id=patient_id, action="education.read"
        )
        materials = selectors.get_shareable_materials(patient=patient)
        return Response(EducationMaterialSerializer(materials, many=True).data)

    @extend_schema(
        operation_id="share_education_material",
        summary="Share a PDF from the practice's library with an assigned patient",
        request=EducationShareSerializer,
        responses={201: ChartDocumentSerializer},
    )
    def post(self, request: AuthenticatedRequest, patient_id: UUID) -> Response:
        patient = get_patient_or_404(actor=request.user, patient_id=patient_id)
        material_id = validate_input(EducationShareSerializer, request.data)["material_id"]
        material = get_object_or_404(selectors.get_education_library(), id=material_id)
        document = share_education_material(
            patient=patient, clinician=request.user.clinician, material=material
        )
        return Response(ChartDocumentSerializer(document).data, status=201)


class EducationMaterialFileView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="download_education_material",
        summary="Download a PDF from the practice's library",
        responses=PDF_RESPONSES,
    )
    def get(self, request: AuthenticatedRequest, material_id: UUID) -> HttpResponse:
        material = get_object_or_404(selectors.get_education_library(), id=material_id)
        with material.file.open() as file:
            return build_pdf_response(content=file.read(), file_name="education.pdf")


class DocumentRetractionView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="retract_document",
        summary="Retract a document that was posted in error",
        request=RetractionSerializer,
        responses=ChartDocumentSerializer,
    )
    def post(self, request: AuthenticatedRequest, document_id: UUID) -> Response:
        document = get_object_or_404(selectors.get_documents(user=request.user), id=document_id)
        retraction = validate_input(RetractionSerializer, request.data)
        retract_record(record=document, actor=request.user, **retraction)
        return Response(ChartDocumentSerializer(document).data)
