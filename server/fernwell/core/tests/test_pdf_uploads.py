import pytest
from django.core.files.base import ContentFile

from fernwell.core.errors import InvalidPdfError, PasswordProtectedPdfError, PdfTooLargeError
from fernwell.core.pdf.uploads import count_pdf_pages
from fernwell.core.size_limits import MAX_PDF_BYTES
from fernwell.core.tests.pdfs import build_blank_pdf


def test_pages_are_counted():
    assert count_pdf_pages(ContentFile(build_blank_pdf(page_count=3))) == 3


@pytest.mark.parametrize(
    "content",
    [b"", b"plain text", b"\x89PNG\r\n", build_blank_pdf()[:150], build_blank_pdf(page_count=0)],
    ids=["empty", "text", "image", "truncated", "no pages"],
)
def test_unreadable_file_is_refused(content):
    with pytest.raises(InvalidPdfError):
        count_pdf_pages(ContentFile(content, name="result.pdf"))


def test_oversized_file_is_refused():
    with pytest.raises(PdfTooLargeError):
        count_pdf_pages(ContentFile(bytes(MAX_PDF_BYTES + 1)))


def test_pdf_that_needs_a_password_is_refused():
    with pytest.raises(PasswordProtectedPdfError):
        count_pdf_pages(ContentFile(build_blank_pdf(password="secret")))


def test_encrypted_pdf_that_opens_without_a_password_is_accepted():
    assert count_pdf_pages(ContentFile(build_blank_pdf(password=""))) == 1
