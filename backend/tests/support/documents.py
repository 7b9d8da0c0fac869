"""Builds small documents in memory."""

from io import BytesIO

import docx
import openpyxl
from pypdf import PdfWriter
from pypdf.generic import DecodedStreamObject, DictionaryObject, NameObject


def save_to_bytes(save):
    buffer = BytesIO()
    save(buffer)
    return buffer.getvalue()


def build_pdf_dictionary(**entries):
    return DictionaryObject({NameObject(f"/{key}"): value for key, value in entries.items()})


def build_pdf(rows=(), password=None, page_count=1):
    """Build a PDF whose first page has rows as a table with borders."""
    writer = PdfWriter()
    page, *_ = [writer.add_blank_page(595, 842) for _ in range(page_count)]
    font = build_pdf_dictionary(Subtype=NameObject("/Type1"), BaseFont=NameObject("/Helvetica"))
    page[NameObject("/Resources")] = build_pdf_dictionary(Font=build_pdf_dictionary(F1=font))
    operators = []
    for row_index, row in enumerate(rows):
        for column_index, cell in enumerate(row):
            x, y = 50 + 200 * column_index, 700 - 30 * row_index
            operators.append(f"{x} {y} 200 30 re S BT /F1 12 Tf {x + 5} {y + 9} Td ({cell}) Tj ET")
    content = DecodedStreamObject()
    content.set_data("\n".join(operators).encode())
    page.replace_contents(content)
    if password:
        writer.encrypt(password, algorithm="AES-128")
    return save_to_bytes(writer.write)


def build_docx(rows):
    document = docx.Document()
    table = document.add_table(0, len(rows[0]))
    for row in rows:
        for cell, value in zip(table.add_row().cells, row, strict=True):
            cell.text = str(value)
    return save_to_bytes(document.save)


def build_xlsx(rows, hidden_rows=()):
    workbook = openpyxl.Workbook()
    hidden_sheet = workbook.create_sheet()
    hidden_sheet.sheet_state = "hidden"
    for sheet, sheet_rows in ((workbook.active, rows), (hidden_sheet, hidden_rows)):
        for row in sheet_rows:
            sheet.append(row)
    return save_to_bytes(workbook.save)
