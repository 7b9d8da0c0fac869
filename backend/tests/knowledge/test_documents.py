import pytest

from tests.support.api import get_error
from tests.support.documents import build_docx, build_pdf, build_xlsx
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
    "scan.pdf": (build_pdf, "no_text"),
    "locked.pdf": (lambda: build_pdf(PRICE_ROWS, password="secret"), "password_protected"),
    "long.pdf": (lambda: build_pdf(page_count=2001), "too_much_content"),
    "damaged.pdf": (lambda: b"%PDF-1.7 damaged", "unreadable_file"),
    "damaged.docx": (lambda: b"damaged", "unreadable_file"),
    "locked.xlsx": (lambda: bytes.fromhex("d0cf11e0a1b11ae1"), "password_protected"),
    "legacy.csv": (lambda: "Heizkörper;€ 95".encode("cp1252"), "not_utf8"),
}


@pytest.mark.parametrize("filename", PRICE_LISTS)
async def test_price_row_keeps_its_column_headings(context, admin_client, run_jobs, filename):
    await upload_document(admin_client, filename, PRICE_LISTS[filename]())

    await run_jobs()

    assert "Item: Thermostat; Price: 189" in await list_indexed_lines(context)


async def test_first_row_with_values_is_not_used_as_headings(context, admin_client, run_jobs):
    await upload_document(admin_client, "prices.csv", b"Boiler,1640\nThermostat,189")

    await run_jobs()

    assert await list_indexed_lines(context) == ["Boiler; 1640", "Thermostat; 189"]


async def test_hidden_sheet_is_not_indexed(context, admin_client, run_jobs):
    content = build_xlsx([["Sales prices"]], hidden_rows=[["Purchase prices"]])
    await upload_document(admin_client, "prices.xlsx", content)

    await run_jobs()

    assert await list_indexed_lines(context) == ["Sales prices"]


@pytest.mark.parametrize("filename", INVALID_DOCUMENTS)
async def test_unusable_document_reports_its_reason(admin_client, run_jobs, filename):
    build_content, expected_code = INVALID_DOCUMENTS[filename]
    await upload_document(admin_client, filename, build_content())

    await run_jobs()

    assert await get_source_state(admin_client) == ("error", expected_code)


async def test_unsupported_format_is_refused(admin_client):
    response = await upload_document(admin_client, "slides.pptx", b"content")

    assert get_error(response) == (422, "unsupported_file_type")


async def test_document_above_25_megabytes_is_refused(admin_client):
    response = await upload_document(admin_client, "large.txt", b"a" * (25 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "body_too_large")
