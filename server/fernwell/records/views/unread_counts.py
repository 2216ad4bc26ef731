from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsPatient
from fernwell.records import selectors
from fernwell.records.serializers.posted_records import (
    UnreadRecordCountsSerializer,
)


class UnreadRecordCountsView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="count_unread_records",
        summary="Count the visit summaries, results and documents that the patient has not opened",
        responses=UnreadRecordCountsSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        counts = selectors.count_unread_records(patient=request.user)
        return Response(UnreadRecordCountsSerializer(counts).data)
