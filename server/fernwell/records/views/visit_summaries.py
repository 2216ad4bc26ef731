from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsPatient
from fernwell.core.pagination import HistoryPagination
from fernwell.core.pdf.responses import PDF_RESPONSES, build_pdf_response
from fernwell.notifications.live_updates import Topic
from fernwell.records import selectors
from fernwell.records.models import VisitNote
from fernwell.records.serializers.notes import VisitSummarySerializer
from fernwell.records.services.read_state import mark_record_read
from fernwell.records.summary_pdf import render_visit_summary


class VisitSummaryPagination(HistoryPagination):
    ordering = ("-visit_start", "-pk")


@extend_schema_view(
    get=extend_schema(
        operation_id="list_visit_summaries", summary="List the patient's signed visit notes"
    )
)
class VisitSummaryListView(ListAPIView):
    request: AuthenticatedRequest
    permission_classes = [IsPatient]
    serializer_class = VisitSummarySerializer
    pagination_class = VisitSummaryPagination

    def get_queryset(self) -> QuerySet[VisitNote]:
        return selectors.get_signed_notes(user=self.request.user)


class VisitSummaryView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_visit_summary",
        summary="Get the signed note of a visit, with its addenda",
        responses=VisitSummarySerializer,
    )
    def get(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        note = get_object_or_404(selectors.get_signed_notes(user=request.user), pk=appointment_id)
        return Response(VisitSummarySerializer(note).data)


class VisitSummaryFileView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="download_visit_summary",
        summary="Download a visit summary as a PDF",
        responses=PDF_RESPONSES,
    )
    def get(self, request: AuthenticatedRequest, appointment_id: UUID) -> HttpResponse:
        note = get_object_or_404(selectors.get_signed_notes(user=request.user), pk=appointment_id)
        content = render_visit_summary(note=note)
        return build_pdf_response(content=content, file_name="visit-summary.pdf")


class VisitSummaryReadView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="mark_visit_summary_read",
        summary="Record that the patient opened a visit summary",
        request=None,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        note = get_object_or_404(selectors.get_signed_notes(user=request.user), pk=appointment_id)
        mark_record_read(record=note, topic=Topic.NOTES)
        return Response(status=204)
