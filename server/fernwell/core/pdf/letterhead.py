from reportlab.lib.colors import white
from reportlab.lib.pagesizes import LETTER
from reportlab.pdfgen.canvas import Canvas

from fernwell.core.pdf import typography

PAGE_WIDTH, PAGE_HEIGHT = LETTER
MARGIN = 60
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
CONTENT_TOP = PAGE_HEIGHT - 96
CONTENT_BOTTOM = 72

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


def draw_letterhead(canvas: Canvas, *, footer: str) -> None:
    canvas.saveState()
    draw_logo(canvas, x=MARGIN, y=PAGE_HEIGHT - 68)
    canvas.setFillColor(typography.PRIMARY_COLOR)
    canvas.setFont(typography.BOLD_FONT.fontName, 15)
    canvas.drawString(MARGIN + LOGO_SIZE + 8, PAGE_HEIGHT - 60, "Fernwell")
    draw_footer(canvas, text=footer)
    canvas.restoreState()


def draw_footer(canvas: Canvas, *, text: str) -> None:
    rule_y = CONTENT_BOTTOM - 14
    canvas.setStrokeColor(typography.RULE_COLOR)
    canvas.setLineWidth(0.5)
    canvas.line(MARGIN, rule_y, PAGE_WIDTH - MARGIN, rule_y)

    paragraph = typography.build_paragraph(text, typography.FOOTER)
    _, paragraph_height = paragraph.wrap(CONTENT_WIDTH - 40, rule_y)
    paragraph.drawOn(canvas, MARGIN, rule_y - 6 - paragraph_height)

    canvas.setFillColor(typography.FOOTER.textColor)
    canvas.setFont(typography.FOOTER.fontName, typography.FOOTER.fontSize)
    canvas.drawRightString(PAGE_WIDTH - MARGIN, rule_y - 14, str(canvas.getPageNumber()))


def draw_logo(canvas: Canvas, *, x: float, y: float) -> None:
    canvas.saveState()
    canvas.translate(x, y)
    canvas.scale(LOGO_SIZE / 100, LOGO_SIZE / 100)
    canvas.setFillColor(typography.PRIMARY_COLOR)
    canvas.roundRect(0, 0, 100, 100, 26, stroke=0, fill=1)
    canvas.setFillColor(white)
    canvas.roundRect(48, 15, 4, 51, 2, stroke=0, fill=1)
    for base_y, rotation, length in LOGO_LEAVES:
        draw_leaf(canvas, base_y=base_y, rotation=rotation, length=length)
    canvas.restoreState()


def draw_leaf(canvas: Canvas, *, base_y: int, rotation: int, length: int) -> None:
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
