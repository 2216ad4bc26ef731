from collections.abc import Sequence

from fernwell.core.pdf.builder import PdfBuilder


def add_table_section(
    pdf: PdfBuilder, *, heading: str, headers: Sequence[str], rows: Sequence[Sequence[str]]
) -> None:
    if rows:
        pdf.add_heading(heading)
        pdf.add_table(headers, rows)


def join_lines(*lines: str) -> str:
    return "\n".join(line for line in lines if line)
