import unicodedata
from itertools import groupby
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = TTFont("Manrope-Medium", str(FONT_DIRECTORY / "Manrope-Medium.ttf"))
BOLD_FONT = TTFont("Manrope-Bold", str(FONT_DIRECTORY / "Manrope-Bold.ttf"))
# Standard CJK fonts, which the PDF viewer supplies. Each covers its encoding's character set.
CJK_FONT_BY_ENCODING = {
    "gbk": UnicodeCIDFont("STSong-Light"),
    "shift_jis": UnicodeCIDFont("HeiseiMin-W3"),
    "cp949": UnicodeCIDFont("HYGothic-Medium"),
}
for font in [REGULAR_FONT, BOLD_FONT, *CJK_FONT_BY_ENCODING.values()]:
    pdfmetrics.registerFont(font)

PRIMARY_COLOR = HexColor("#006B2C")
TEXT_COLOR = HexColor("#111827")
SECONDARY_TEXT_COLOR = HexColor("#5B6472")
RULE_COLOR = HexColor("#D5D8E2")

BODY = ParagraphStyle(
    "body",
    fontName=REGULAR_FONT.fontName,
    bulletFontName=REGULAR_FONT.fontName,
    fontSize=11,
    leading=17,
    textColor=TEXT_COLOR,
    spaceAfter=8,
    allowWidows=0,
)
BODY_LINE = ParagraphStyle("body line", BODY, spaceAfter=0)
BULLET = ParagraphStyle("bullet", BODY, leftIndent=16, bulletIndent=4, spaceAfter=4, bulletText="•")
CAPTION = ParagraphStyle("caption", BODY, fontSize=10, textColor=SECONDARY_TEXT_COLOR)
FOOTER = ParagraphStyle("footer", CAPTION, fontSize=8, leading=11)
SUBHEADING = ParagraphStyle(
    "subheading", BODY, fontName=BOLD_FONT.fontName, spaceBefore=10, spaceAfter=2
)
HEADING = ParagraphStyle(
    "heading",
    SUBHEADING,
    fontSize=14,
    leading=20,
    textColor=PRIMARY_COLOR,
    spaceBefore=16,
    spaceAfter=6,
)
TITLE = ParagraphStyle("title", SUBHEADING, fontSize=24, leading=30, spaceAfter=6)

# The font lacks these characters, which occur in Hawaiian names and in pasted text.
SUBSTITUTES = {
    "\N{MODIFIER LETTER TURNED COMMA}": "‘",
    "\N{MODIFIER LETTER APOSTROPHE}": "’",
    "\N{HYPHEN}": "-",
    "\N{PRIME}": "'",
    "\N{DOUBLE PRIME}": '"',
    "\N{WHITE BULLET}": "•",
    "\N{BLACK SMALL SQUARE}": "•",
    "\N{BLACK CIRCLE}": "•",
    # The parentheses keep "1⅓" from being read as "11/3".
    "⅓": "(1/3)",
    "⅔": "(2/3)",
    "⅛": "(1/8)",
}
INVISIBLE_CATEGORIES = {"Cc", "Cf", "Mn"}
FULL_WIDTH_CLASSES = {"W", "F"}


def build_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """Return text as a paragraph. Markup in text is printed literally; line breaks are kept."""
    # ReportLab does not position combining marks, so letters must be precomposed.
    lines = unicodedata.normalize("NFC", text).splitlines()
    return Paragraph("<br/>".join(map(_build_markup, lines)), style)


def _build_markup(line: str) -> str:
    fragments = []
    for cjk_font_name, characters in groupby(line, key=_find_cjk_font_name):
        if cjk_font_name:
            fragments.append(f'<font name="{cjk_font_name}">{"".join(characters)}</font>')
        else:
            fragments.append(escape("".join(map(_get_drawable_text, characters))))
    return "".join(fragments)


def _find_cjk_font_name(character: str) -> str | None:
    if unicodedata.east_asian_width(character) in FULL_WIDTH_CLASSES:
        for encoding, font in CJK_FONT_BY_ENCODING.items():
            if character.encode(encoding, errors="ignore"):
                return font.fontName
    return None


def _get_drawable_text(character: str) -> str:
    """Return character, or a substitute if the font has no glyph for it."""
    if character.isspace():
        return " "
    if unicodedata.category(character) in INVISIBLE_CATEGORIES:
        return ""
    if _has_glyph(character):
        return character
    base_letter = unicodedata.normalize("NFD", character)[0]
    if character.isalpha() and _has_glyph(base_letter):
        return base_letter
    return SUBSTITUTES.get(character) or f"[{_describe_character(character)}]"


def _describe_character(character: str) -> str:
    """Return the Unicode name of a symbol or emoji, and the code point of anything else."""
    is_symbol = unicodedata.category(character).startswith("S")
    return unicodedata.name(character).lower() if is_symbol else f"U+{ord(character):04X}"


def _has_glyph(character: str) -> bool:
    return ord(character) in REGULAR_FONT.face.charToGlyph
