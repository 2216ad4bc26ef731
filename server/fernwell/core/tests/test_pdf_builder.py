import unicodedata
from io import BytesIO

import pytest
from pypdf import PdfReader

from fernwell.core.pdf.builder import PdfBuilder
from fernwell.core.tests.pdfs import extract_pdf_text


def render_paragraph(text):
    pdf = PdfBuilder(title="Title")
    pdf.add_paragraph(text)
    return extract_pdf_text(pdf.render())


@pytest.mark.parametrize("normal_form", ["NFC", "NFD"])
@pytest.mark.parametrize("name", ["Siobhán D’Arcy-Núñez", "Nguyễn Thị Ánh"])
def test_name_with_diacritics_is_intact(name, normal_form):
    assert name in render_paragraph(unicodedata.normalize(normal_form, name))


@pytest.mark.parametrize("name", ["王小明", "張偉", "田中さくら", "マリー・タナカ", "김민준"])
def test_cjk_name_is_intact(name):
    assert f"Patient {name} & family" in render_paragraph(f"Patient {name} & family")


def test_cjk_note_without_spaces_wraps_over_pages():
    pdf = PdfBuilder(title="Title")
    pdf.add_paragraph("睡眠改善。" * 1000)

    content = pdf.render()

    assert len(PdfReader(BytesIO(content)).pages) > 1
    assert extract_pdf_text(content).count("睡") == 1000


@pytest.mark.parametrize("text", ["<0.1 & >5", "<b>unclosed", '<img src="missing.png"/>', "&amp;"])
def test_markup_is_printed_literally(text):
    assert text in render_paragraph(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Olúṣẹ́gun", "Olúsẹgun"),
        ("Ka\u02bbiulani", "Ka‘iulani"),
        ("\N{ARABIC LETTER MEEM}", "[U+0645]"),
        ("10:00\u202fAM", "10:00 AM"),
        ("zero\u200bwidth", "zerowidth"),
        ("5 ≮ 3", "5 [not less-than] 3"),
        ("1⅓ tablets", "1(1/3) tablets"),
        ("D’Arcy\u2010Núñez", "D’Arcy-Núñez"),
        ("Better 🙂", "Better [slightly smiling face]"),
    ],
)
def test_character_without_a_glyph_is_substituted(text, expected):
    assert expected in render_paragraph(text)


def test_long_paragraph_flows_over_pages():
    assert render_paragraph("word " * 5000).count("word") == 5000


def test_long_field_value_flows_over_pages():
    pdf = PdfBuilder(title="Title")
    pdf.add_fields([("Label", "line\n" * 200)])

    assert extract_pdf_text(pdf.render()).count("line") == 200


def test_long_table_cell_flows_over_pages():
    pdf = PdfBuilder(title="Title")
    pdf.add_table(["Test", "Comment"], [["TSH", "line\n" * 200]])

    assert extract_pdf_text(pdf.render()).count("line") == 200


def test_field_without_a_value_is_omitted():
    pdf = PdfBuilder(title="Title")
    pdf.add_fields([("Group number", "")])

    assert "Group number" not in extract_pdf_text(pdf.render())


def test_footer_is_on_every_page():
    pdf = PdfBuilder(title="Title", footer="Maya Reyes")
    pdf.add_paragraph("line\n" * 60)

    pages = PdfReader(BytesIO(pdf.render())).pages

    assert ["Maya Reyes" in page.extract_text() for page in pages] == [True, True]
