from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsClinician, IsPatient
from fernwell.audit.services import record_audit_event
from fernwell.core.pagination import HistoryPagination
from fernwell.core.pdf.responses import PDF_RESPONSES, build_pdf_response
from fernwell.notifications.live_updates import Topic
from fernwell.records import selectors
from fernwell.records.models import Document
from fernwell.records.serializers.documents import DocumentSerializer
from fernwell.records.services.read_state import mark_record_read


@extend_schema_view(
    get=extend_schema(operation_id="list_documents", summary="List the patient's documents")
)
class DocumentListView(ListAPIView):
    request: AuthenticatedRequest
    permission_classes = [IsPatient]
    serializer_class = DocumentSerializer
    pagination_class = HistoryPagination

    def get_queryset(self) -> QuerySet[Document]:
        return selectors.get_documents(user=self.request.user)


class DocumentView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_document",
        summary="Get a document's details",
        responses=DocumentSerializer,
    )
    def get(self, request: AuthenticatedRequest, document_id: UUID) -> Response:
        document = get_object_or_404(selectors.get_documents(user=request.user), id=document_id)
        return Response(DocumentSerializer(document).data)


class DocumentFileView(APIView):
    permission_classes = [IsPatient | IsClinician]

    @extend_schema(
        operation_id="download_document",
        summary="Download a document's PDF",
        responses=PDF_RESPONSES,
    )
    def get(self, request: AuthenticatedRequest, document_id: UUID) -> HttpResponse:
        documents = selectors.get_downloadable_documents(user=request.user)
        document = get_object_or_404(documents, id=document_id)
        if request.user.id != document.patient_id:
            record_audit_event(
                actor=request.user,
                action="document.read",
                patient_id=document.patient_id,
                target_id=document.id,
            )
        with document.file.open() as file:
            return build_pdf_response(content=file.read(), file_name="document.pdf")


class DocumentReadView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="mark_document_read",
        summary="Record that the patient opened a document",
        request=None,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, document_id: UUID) -> Response:
        document = get_object_or_404(selectors.get_documents(user=request.user), id=document_id)
        mark_record_read(record=document, topic=Topic.DOCUMENTS)
        return Response(status=204)
