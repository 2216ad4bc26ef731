from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes

PDF_CONTENT_TYPE = "application/pdf"
# The `responses` argument of extend_schema for a view that returns build_pdf_response().
PDF_RESPONSES = {(200, PDF_CONTENT_TYPE): OpenApiTypes.BINARY}


def build_pdf_response(*, content: bytes, file_name: str) -> HttpResponse:
    return HttpResponse(
        content,
        content_type=PDF_CONTENT_TYPE,
        headers={
            "Content-Disposition": content_disposition_header(True, file_name),
            # The app computes download progress from it.
            "Content-Length": len(content),
        },
    )
