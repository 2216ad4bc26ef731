from io import BytesIO

from pypdf import PdfReader, PdfWriter


def extract_pdf_text(content):
    """Return the text of every page, with each run of whitespace as one space."""
    pages = PdfReader(BytesIO(content)).pages
    return " ".join(" ".join(page.extract_text() for page in pages).split())


def build_blank_pdf(*, page_count=1, password=None):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(width=612, height=792)
    if password is not None:
        writer.encrypt(password, owner_password="owner")
    output = BytesIO()
    writer.write(output)
    return output.getvalue()
