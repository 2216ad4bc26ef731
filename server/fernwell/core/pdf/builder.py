from collections.abc import Iterable, Sequence
from io import BytesIO

from django.utils.translation import get_language
from reportlab.platypus import (
    BaseDocTemplate,
    CondPageBreak,
    Flowable,
    Frame,
    LongTable,
    PageTemplate,
    Paragraph,
    Spacer,
    TableStyle,
)

from fernwell.core.pdf import typography
from fernwell.core.pdf.letterhead import PRINT_LAYOUT, PageLayout, draw_letterhead
from fernwell.core.pdf.typography import build_paragraph

FIELD_LABEL_WIDTH = 140
# A heading moves to the next page unless this much height remains for it and its first lines.
MIN_SECTION_HEIGHT = 80
TABLE_STYLE = TableStyle(
    [
        ("FONTNAME", (0, 0), (-1, -1), typography.BODY.fontName),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("TOPPADDING", (0, 0), (-1, -1), 5),
        ("LINEBELOW", (0, 0), (-1, -1), 0.5, typography.RULE_COLOR),
    ]
)


class PdfBuilder:
    """Builds a PDF on Fernwell's letterhead from plain text of any length.

    footer is repeated on every page, beside the page number.
    """

    def __init__(
        self, *, title: str, subtitle: str = "", footer: str = "", layout: PageLayout = PRINT_LAYOUT
    ) -> None:
        self.title = title
        self.footer = footer
        self.layout = layout
        self.flowables: list[Flowable] = [build_paragraph(title, typography.TITLE)]
        if subtitle:
            self.add_caption(subtitle)

    def add_heading(self, text: str) -> None:
        self.flowables.append(CondPageBreak(MIN_SECTION_HEIGHT))
        self.flowables.append(build_paragraph(text, typography.HEADING))

    def add_subheading(self, text: str) -> None:
        self.flowables.append(CondPageBreak(MIN_SECTION_HEIGHT))
        self.flowables.append(build_paragraph(text, typography.SUBHEADING))

    def add_paragraph(self, text: str) -> None:
        # One flowable per line: splitting a paragraph of many lines over pages is quadratic.
        *lines, last_line = text.split("\n")
        for line in lines:
            self.flowables.append(
                build_paragraph(line, typography.BODY_LINE)
                if line.strip()
                else Spacer(0, typography.BODY.spaceAfter)
            )
        self.flowables.append(build_paragraph(last_line, typography.BODY))

    def add_caption(self, text: str) -> None:
        self.flowables.append(build_paragraph(text, typography.CAPTION))

    def add_bullets(self, items: Iterable[str]) -> None:
        self.flowables.extend(build_paragraph(item, typography.BULLET) for item in items)

    def add_fields(self, fields: Iterable[tuple[str, str]]) -> None:
        """Add one row for each (label, value) pair whose value is not empty."""
        rows = [
            [build_paragraph(label, typography.CAPTION), build_paragraph(value, typography.BODY)]
            for label, value in fields
            if value
        ]
        if rows:
            column_widths = [FIELD_LABEL_WIDTH, self.layout.content_width - FIELD_LABEL_WIDTH]
            self.flowables.append(_build_table(rows, column_widths, header_row_count=0))

    def add_table(self, headers: Sequence[str], rows: Iterable[Sequence[str]]) -> None:
        """Add a table of equal columns. headers is repeated on every page."""
        cells = [[build_paragraph(header, typography.CAPTION) for header in headers]]
        cells.extend([build_paragraph(value, typography.BODY) for value in row] for row in rows)
        column_widths = [self.layout.content_width / len(headers)] * len(headers)
        self.flowables.append(_build_table(cells, column_widths, header_row_count=1))

    def render(self) -> bytes:
        output = BytesIO()
        page_template = PageTemplate(
            frames=[_build_content_frame(self.layout)],
            onPage=lambda canvas, _: draw_letterhead(
                canvas, layout=self.layout, footer=self.footer
            ),
        )
        document = BaseDocTemplate(
            output,
            pagesize=(self.layout.width, self.layout.height),
            pageTemplates=[page_template],
            title=self.title,
            author="Fernwell",
            lang=get_language(),
            initialFontName=typography.BODY.fontName,
        )
        # build() empties the list that it is given.
        document.build(list(self.flowables))
        return output.getvalue()


def _build_content_frame(layout: PageLayout) -> Frame:
    return Frame(
        layout.margin,
        layout.content_bottom,
        layout.content_width,
        layout.content_top - layout.content_bottom,
        leftPadding=0,
        rightPadding=0,
        topPadding=0,
        bottomPadding=0,
    )


def _build_table(
    cells: list[list[Paragraph]], column_widths: list[float], *, header_row_count: int
) -> LongTable:
    return LongTable(
        cells,
        colWidths=column_widths,
        repeatRows=header_row_count,
        # Without splitInRow, a cell taller than one page raises LayoutError.
        splitInRow=1,
        style=TABLE_STYLE,
        spaceAfter=8,
    )
