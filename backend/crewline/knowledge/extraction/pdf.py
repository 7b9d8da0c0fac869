from pathlib import Path

import pdfplumber
from pdfminer.pdfdocument import PDFEncryptionError
from pdfplumber.page import Page
from pdfplumber.utils.exceptions import PdfminerException

from crewline.knowledge.extraction.errors import ExtractionError
from crewline.knowledge.extraction.tables import format_table
from crewline.knowledge.models import KnowledgeErrorCode

MAX_PAGE_COUNT = 2000


def extract_pdf_text(path: Path) -> str:
    try:
        with pdfplumber.open(path) as pdf:
            if len(pdf.pages) > MAX_PAGE_COUNT:
                raise ExtractionError(KnowledgeErrorCode.TOO_MUCH_CONTENT)
            return "\n\n".join(_extract_page_text(page) for page in pdf.pages)
    except PdfminerException as error:
        if isinstance(error.args[0], PDFEncryptionError):
            raise ExtractionError(KnowledgeErrorCode.PASSWORD_PROTECTED) from error
        raise


def _extract_page_text(page: Page) -> str:
    tables = page.find_tables()
    text_area = page
    for table in tables:
        text_area = text_area.outside_bbox(table.bbox, strict=False)
    parts = [text_area.extract_text(), *(format_table(table.extract()) for table in tables)]
    # Closing releases the page's cached layout, which keeps memory constant.
    page.close()
    return "\n\n".join(parts)
