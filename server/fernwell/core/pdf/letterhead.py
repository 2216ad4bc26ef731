from dataclasses import dataclass

from reportlab.lib.colors import white
from reportlab.lib.pagesizes import HALF_LETTER, LETTER
from reportlab.pdfgen.canvas import Canvas

from fernwell.core.pdf import typography


@dataclass(frozen=True)
class PageLayout:
    """Lengths are in points, and y is measured from the bottom of the page."""

    width: float
    height: float
    margin: float

    @property
    def content_width(self) -> float:
        return self.width - 2 * self.margin

    @property
    def content_top(self) -> float:
        return self.height - self.margin - 36

    @property
    def content_bottom(self) -> float:
        return self.margin + 20


PRINT_LAYOUT = PageLayout(*LETTER, margin=60)
# Legible at the width of a phone without zooming.
PHONE_LAYOUT = PageLayout(*HALF_LETTER, margin=32)

LOGO_SIZE = 26
# Each leaf of the logo on a 100-unit square: (y of its base, rotation in degrees, length).
LOGO_LEAVES = [
    (25, 62, 33),
    (25, -62, 33),
    (42, 56, 28),
    (42, -56, 28),
    (57, 50, 21),
    (57, -50, 21),
    (65, 0, 21),
]


def draw_letterhead(canvas: Canvas, *, layout: PageLayout, footer: str) -> None:
    canvas.saveState()
    logo_y = layout.content_top + 20
    _draw_logo(canvas, x=layout.margin, y=logo_y)
    canvas.setFillColor(typography.PRIMARY_COLOR)
    canvas.setFont(typography.BOLD_FONT.fontName, 15)
    canvas.drawString(layout.margin + LOGO_SIZE + 8, logo_y + 8, "Fernwell")
    _draw_footer(canvas, layout=layout, text=footer)
    canvas.restoreState()


def _draw_footer(canvas: Canvas, *, layout: PageLayout, text: str) -> None:
    rule_y = layout.content_bottom - 14
    right_x = layout.width - layout.margin
    canvas.setStrokeColor(typography.RULE_COLOR)
    canvas.setLineWidth(0.5)
    canvas.line(layout.margin, rule_y, right_x, rule_y)

    paragraph = typography.build_paragraph(text, typography.FOOTER)
    _, paragraph_height = paragraph.wrap(layout.content_width - 40, rule_y)
    paragraph.drawOn(canvas, layout.margin, rule_y - 6 - paragraph_height)

    canvas.setFillColor(typography.FOOTER.textColor)
    canvas.setFont(typography.FOOTER.fontName, typography.FOOTER.fontSize)
    canvas.drawRightString(right_x, rule_y - 14, str(canvas.getPageNumber()))


def _draw_logo(canvas: Canvas, *, x: float, y: float) -> None:
    canvas.saveState()
    canvas.translate(x, y)
    canvas.scale(LOGO_SIZE / 100, LOGO_SIZE / 100)
    canvas.setFillColor(typography.PRIMARY_COLOR)
    canvas.roundRect(0, 0, 100, 100, 26, stroke=0, fill=1)
    canvas.setFillColor(white)
    canvas.roundRect(48, 15, 4, 51, 2, stroke=0, fill=1)
    for base_y, rotation, length in LOGO_LEAVES:
        _draw_leaf(canvas, base_y=base_y, rotation=rotation, length=length)
    canvas.restoreState()


def _draw_leaf(canvas: Canvas, *, base_y: int, rotation: int, length: int) -> None:
    canvas.saveState()
    canvas.translate(50, base_y)
    canvas.rotate(rotation)
    canvas.scale(length, length)
    outline = canvas.beginPath()
    outline.moveTo(0, 0)
    outline.curveTo(0.38, 0.3, 0.26, 0.8, 0, 1)
    outline.curveTo(-0.26, 0.8, -0.38, 0.3, 0, 0)
    canvas.drawPath(outline, stroke=0, fill=1)
    canvas.restoreState()
