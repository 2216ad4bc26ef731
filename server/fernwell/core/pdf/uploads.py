from django.core.files import File
from pypdf import PdfReader
from pypdf.errors import FileNotDecryptedError

from fernwell.core.errors import InvalidPdfError, PasswordProtectedPdfError, PdfTooLargeError
from fernwell.core.size_limits import MAX_PDF_BYTES


def count_pdf_pages(file: File) -> int:
    """Return the page count of an uploaded file, judged by its bytes and not by its name.

    Raises PdfTooLargeError, PasswordProtectedPdfError or InvalidPdfError.
    """
    if file.size > MAX_PDF_BYTES:
        raise PdfTooLargeError(f"file has {file.size} bytes; the limit is {MAX_PDF_BYTES}.")
    try:
        page_count = len(PdfReader(file).pages)
    except FileNotDecryptedError as error:
        raise PasswordProtectedPdfError("file cannot be opened without a password.") from error
    # pypdf reports malformed input with built-in exceptions as well as its own.
    except Exception as error:
        raise InvalidPdfError("file is not a readable PDF.") from error
    if page_count == 0:
        raise InvalidPdfError("file has no pages.")
    file.seek(0)
    return page_count
