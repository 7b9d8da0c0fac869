from collections.abc import Callable
from pathlib import Path

from crewline.knowledge.document_formats import DocumentFormat
from crewline.knowledge.extraction.errors import ExtractionError
from crewline.knowledge.extraction.office import extract_docx_text, extract_xlsx_text
from crewline.knowledge.extraction.pdf import extract_pdf_text
from crewline.knowledge.extraction.tables import format_table, parse_csv
from crewline.knowledge.models import KnowledgeErrorCode


def _extract_plain_text(path: Path) -> str:
    return path.read_text(encoding="utf-8-sig")


def _extract_csv_text(path: Path) -> str:
    return format_table(parse_csv(_extract_plain_text(path)))


EXTRACTORS_BY_FORMAT: dict[DocumentFormat, Callable[[Path], str]] = {
    DocumentFormat.PDF: extract_pdf_text,
    DocumentFormat.DOCX: extract_docx_text,
    DocumentFormat.XLSX: extract_xlsx_text,
    DocumentFormat.CSV: _extract_csv_text,
    DocumentFormat.TSV: _extract_csv_text,
    DocumentFormat.TXT: _extract_plain_text,
    DocumentFormat.MD: _extract_plain_text,
}


def extract_document_text(path: Path, document_format: DocumentFormat) -> str:
    try:
        return EXTRACTORS_BY_FORMAT[document_format](path)
    except ExtractionError:
        raise
    except MemoryError as error:
        raise ExtractionError(KnowledgeErrorCode.TOO_MUCH_CONTENT) from error
    except UnicodeDecodeError as error:
        raise ExtractionError(KnowledgeErrorCode.NOT_UTF8) from error
    except Exception as error:
        # The parsers raise many unrelated exception types for a damaged file.
        raise ExtractionError(KnowledgeErrorCode.UNREADABLE_FILE) from error
