from dataclasses import dataclass

from bs4 import BeautifulSoup

from crewline.knowledge.extraction.tables import format_table

NON_CONTENT_SELECTOR = "script, style, noscript, template, svg, nav, select, button"
BLOCK_SELECTOR = "title, h1, h2, h3, h4, h5, h6, p, div, li, dd, br, td, section, address"


@dataclass(frozen=True)
class HtmlPage:
    text: str
    links: list[str]


def parse_html_page(content: bytes, charset: str | None) -> HtmlPage:
    document = BeautifulSoup(content, "lxml", from_encoding=charset)
    links = [str(anchor["href"]) for anchor in document.select("a[href]")]
    for element in document.select(NON_CONTENT_SELECTOR):
        element.decompose()
    # A table that contains another table is page layout.
    for table in document.select("table:not(:has(table))"):
        rows = ([cell.get_text(" ") for cell in row.select("th, td")] for row in table.select("tr"))
        table_lines = format_table(rows).splitlines()
        table.clear()
        table.extend([document.new_tag("p", string=line) for line in table_lines])
    # HTML ignores line breaks in its source, so NUL marks the end of a block instead.
    for element in document.select(BLOCK_SELECTOR):
        element.append("\0")
    lines = (" ".join(block.split()) for block in document.get_text().split("\0"))
    return HtmlPage("\n".join(line for line in lines if line), links)
