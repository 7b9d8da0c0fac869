import openpyxl
import pytest

from crewline.knowledge.document_formats import DocumentFormat
from crewline.knowledge.extraction.documents import extract_document_text
from crewline.knowledge.extraction.errors import ExtractionError
from tests.support.api import get_error
from tests.support.documents import build_docx, build_pdf, build_xlsx, save_to_bytes
from tests.support.knowledge import get_source_state, list_indexed_lines, upload_document

PRICE_ROWS = [["Item", "Price"], ["Boiler", 1640], ["Thermostat", 189]]
PRICE_LISTS = {
    "prices.pdf": lambda: build_pdf(PRICE_ROWS),
    "prices.docx": lambda: build_docx(PRICE_ROWS),
    "prices.xlsx": lambda: build_xlsx([["Price list 2027"], [], *PRICE_ROWS]),
    "prices.csv": lambda: b"Item,Price\nBoiler,1640\nThermostat,189",
    "EXCEL.CSV": lambda: (
        "\ufeffPrices;\r\n;\r\nItem;Price\r\nKit, flue;9,50\r\nThermostat;189\r\n".encode()
    ),
    "grouped.csv": lambda: (
        b"Product,Sales,\nItem,Price,Unit\nKit,9,each\nThermostat,189,\nCap,1,each"
    ),
    "prices.tsv": lambda: b"Item\tPrice\nThermostat\t189\n",
}
INVALID_DOCUMENTS = {
    "locked.pdf": (lambda: build_pdf(PRICE_ROWS, password="secret"), "password_protected"),
    "long.pdf": (lambda: build_pdf(page_count=2001), "too_much_content"),
    "damaged.pdf": (lambda: b"%PDF-1.7 damaged", "unreadable_file"),
    "damaged.docx": (lambda: b"damaged", "unreadable_file"),
    "locked.xlsx": (lambda: bytes.fromhex("d0cf11e0a1b11ae1"), "password_protected"),
    "legacy.csv": (lambda: "Heizkörper;€ 95".encode("cp1252"), "not_utf8"),
}


@pytest.fixture
def extract_lines(tmp_path):
    def write_and_extract(filename, content):
        path = tmp_path / filename
        path.write_bytes(content)
        return extract_document_text(path, DocumentFormat[path.suffix[1:].upper()]).splitlines()

    return write_and_extract


@pytest.mark.parametrize("filename", PRICE_LISTS)
def test_price_row_keeps_its_column_headings(extract_lines, filename):
    assert "Item: Thermostat; Price: 189" in extract_lines(filename, PRICE_LISTS[filename]())


def test_first_row_with_values_is_not_used_as_headings(extract_lines):
    lines = extract_lines("prices.csv", b"Boiler,1640\nThermostat,189")

    assert lines == ["Boiler; 1640", "Thermostat; 189"]


def test_hidden_sheet_is_not_read(extract_lines):
    content = build_xlsx([["Sales prices"]], hidden_rows=[["Purchase prices"]])

    assert extract_lines("prices.xlsx", content) == ["Sales prices"]


@pytest.mark.parametrize("filename", INVALID_DOCUMENTS)
def test_unusable_document_has_its_own_error_code(extract_lines, filename):
    build_content, expected_code = INVALID_DOCUMENTS[filename]

    with pytest.raises(ExtractionError, match=expected_code):
        extract_lines(filename, build_content())


def test_pdf_of_2000_pages_is_read(extract_lines):
    content = build_pdf(PRICE_ROWS, page_count=2000)

    assert "Item: Thermostat; Price: 189" in extract_lines("long.pdf", content)


async def test_uploaded_document_is_indexed(context, admin_client, run_jobs):
    await upload_document(admin_client, "PRICES.CSV", "Item,Price\nHeizkörper,€95".encode())

    await run_jobs()

    assert "Item: Heizkörper; Price: €95" in await list_indexed_lines(context)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [(build_pdf(), "no_text"), (b"damaged", "unreadable_file")],
    ids=["scan", "damaged"],
)
async def test_unusable_document_reports_its_reason(admin_client, run_jobs, content, expected_code):
    await upload_document(admin_client, "manual.pdf", content)

    await run_jobs()

    assert await get_source_state(admin_client) == ("error", expected_code)


async def test_sheet_that_uses_its_last_cell_is_indexed(admin_client, run_jobs):
    workbook = openpyxl.Workbook()
    workbook.active["A1"] = workbook.active["XFD1048576"] = "Prices"
    await upload_document(admin_client, "prices.xlsx", save_to_bytes(workbook.save))

    await run_jobs()

    assert await get_source_state(admin_client) == ("ready", None)


async def test_extraction_that_times_out_is_reported(admin_client, run_jobs, monkeypatch):
    monkeypatch.setattr("crewline.knowledge.extraction.isolation.EXTRACTION_TIMEOUT_SECONDS", 0.01)
    await upload_document(admin_client, "prices.txt", b"Prices")

    await run_jobs()

    assert await get_source_state(admin_client) == ("error", "too_much_content")


async def test_unsupported_format_is_refused(admin_client):
    response = await upload_document(admin_client, "slides.pptx", b"content")

    assert get_error(response) == (422, "unsupported_file_type")
