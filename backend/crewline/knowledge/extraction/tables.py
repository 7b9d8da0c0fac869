"""Writes each table row as one line with its column headings, so any passage can stand alone."""

import csv
from collections import Counter
from collections.abc import Iterable, Sequence

# In order of preference: with ";" as the delimiter, a comma is the decimal separator.
CSV_DELIMITERS = "\t;|,"


def format_table(table: Iterable[Sequence[object]]) -> str:
    formatted_rows = ([_format_cell(cell) for cell in row] for row in table)
    rows = [row for row in formatted_rows if any(row)]
    heading_index = _find_heading_index(rows)
    return "\n".join(
        _format_row(row, rows[heading_index] if index > heading_index else [])
        for index, row in enumerate(rows)
    )


def parse_csv(text: str) -> list[list[str]]:
    """Parse with the delimiter that gives the most rows the same number of cells."""
    lines = text.splitlines(keepends=True)
    tables = (list(csv.reader(lines, delimiter=delimiter)) for delimiter in CSV_DELIMITERS)
    return max(tables, key=_count_regular_rows)


def _find_heading_index(rows: list[list[str]]) -> int:
    """Return the last row of words up to the first full row, or len(rows) if there is none."""
    full_cell_count = _get_mode([_count_filled_cells(row) for row in rows])
    heading_index = len(rows)
    for index, row in enumerate(rows):
        cell_count = _count_filled_cells(row)
        if cell_count > 1 and all(cell[0].isalpha() for cell in row if cell):
            heading_index = index
        if cell_count >= max(full_cell_count, 2):
            break
    return heading_index


def _format_row(row: list[str], headings: list[str]) -> str:
    if _count_filled_cells(row) == 1:
        return "".join(row)
    padded_headings = headings + [""] * len(row)
    return "; ".join(
        f"{heading}: {cell}" if heading else cell
        for heading, cell in zip(padded_headings, row, strict=False)
        if cell
    )


def _format_cell(cell: object) -> str:
    # 12 significant digits remove the binary rounding error of a spreadsheet formula.
    text = f"{cell:.12g}" if isinstance(cell, float) else str(cell)
    return "" if cell is None else " ".join(text.split())


def _count_filled_cells(row: list[str]) -> int:
    return sum(map(bool, row))


def _count_regular_rows(rows: list[list[str]]) -> int:
    cell_counts = [len(row) for row in rows if len(row) > 1]
    return cell_counts.count(_get_mode(cell_counts))


def _get_mode(values: list[int]) -> int:
    return Counter(values).most_common(1)[0][0] if values else 0
