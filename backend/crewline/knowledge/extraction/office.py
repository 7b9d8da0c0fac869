"""Word and Excel documents."""

from pathlib import Path
from typing import Any, BinaryIO, cast
from zipfile import ZipFile

import docx
import openpyxl
from docx.table import Table

from crewline.core.middleware import MEGABYTE
from crewline.knowledge.extraction.errors import ExtractionError
from crewline.knowledge.extraction.tables import format_table
from crewline.knowledge.models import KnowledgeErrorCode

MAX_UNCOMPRESSED_SIZE = 100 * MEGABYTE
# Office wraps a document that has a password in an OLE container instead of a ZIP archive.
OLE_SIGNATURE = bytes.fromhex("d0cf11e0a1b11ae1")


def extract_docx_text(path: Path) -> str:
    with path.open("rb") as file:
        _check_archive(file)
        document = docx.Document(file)
    return "\n\n".join(
        format_table([cell.text for cell in row.cells] for row in block.rows)
        if isinstance(block, Table)
        else block.text
        for block in document.iter_inner_content()
    )


def extract_xlsx_text(path: Path) -> str:
    with path.open("rb") as file:
        _check_archive(file)
        workbook = openpyxl.load_workbook(file, read_only=True, data_only=True)
        tables = []
        # A hidden sheet can hold purchase prices that customers must not be told.
        for sheet in workbook.worksheets:
            if sheet.sheet_state == "visible":
                # One formatted cell in a far corner would otherwise pad every row to 16,384 cells.
                cast(Any, sheet).reset_dimensions()
                rows = ([_get_cell_value(cell) for cell in row] for row in sheet.iter_rows())
                tables.append(format_table(rows))
    return "\n\n".join(tables)


def _get_cell_value(cell: Any) -> object:
    is_percentage = isinstance(cell.value, int | float) and "%" in cell.number_format
    return f"{cell.value * 100:.12g}%" if is_percentage else cell.value


def _check_archive(file: BinaryIO) -> None:
    if file.read(len(OLE_SIGNATURE)) == OLE_SIGNATURE:
        raise ExtractionError(KnowledgeErrorCode.PASSWORD_PROTECTED)
    with ZipFile(file) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_SIZE:
            raise ExtractionError(KnowledgeErrorCode.TOO_MUCH_CONTENT)
