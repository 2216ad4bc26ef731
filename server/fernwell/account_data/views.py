from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.account_data.services import delete_own_account, export_record
from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsPatient
from fernwell.accounts.serializers.account import PasswordConfirmationSerializer
from fernwell.core.pdf.responses import PDF_RESPONSES, build_pdf_response
from fernwell.core.phone_numbers import format_phone
from fernwell.core.serializers import validate_input


class RecordExportView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="export_record",
        summary="Download the patient's whole record as one PDF",
        responses=PDF_RESPONSES,
    )
    def get(self, request: AuthenticatedRequest) -> HttpResponse:
        content = export_record(patient=request.user, actor=request.user)
        return build_pdf_response(content=content, file_name="fernwell-record.pdf")


class AccountDeletionView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="delete_account",
        summary="Delete the patient's account, retaining the clinical record",
        request=PasswordConfirmationSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        confirmation = validate_input(PasswordConfirmationSerializer, request.data)
        delete_own_account(patient=request.user, **confirmation)
        return Response(status=204)


@require_safe
def render_deletion_page(request: HttpRequest) -> HttpResponse:
    """Serve the public page about account deletion that a Google Play listing must link to."""
    context = {
        "practice_email": settings.PRACTICE_EMAIL,
        "practice_phone": settings.PRACTICE_PHONE,
        "formatted_phone": format_phone(settings.PRACTICE_PHONE),
    }
    with translation.override(translation.get_language_from_request(request)):
        return render(request, "account_data/deletion.html", context)
