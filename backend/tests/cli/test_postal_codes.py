import pytest

from tests.support.api import list_items
from tests.support.locations import build_geonames_line, list_address_labels


@pytest.fixture
def import_lines(run_command, tmp_path):
    def run_import(*lines, encoding="utf-8", newline="\n"):
        path = tmp_path / "NL.txt"
        path.write_text("\n".join(lines), encoding=encoding, newline=newline)
        return run_command("import-postal-codes", str(path))

    return run_import


async def test_import_replaces_only_the_countries_in_the_file(agent_client, import_lines):
    german_line = build_geonames_line("41334", "Nettetal", "DE", lat=51.3)
    await import_lines(build_geonames_line("5911", lat=51.1), german_line)

    await import_lines(build_geonames_line("5912"))

    labels = await list_address_labels(agent_client, "5911 5912 41334")
    assert labels == ["41334 Nettetal, DE", "5912 Venlo, NL"]


async def test_code_with_several_places_gets_their_mean(agent_client, import_lines):
    await import_lines(build_geonames_line("5911", lat=51), build_geonames_line("5911", lat=52))

    [match] = await list_items(agent_client, "/addresses", query="5911")

    assert match["lat"] == 51.5


async def test_file_saved_on_windows_is_imported(import_lines):
    result = await import_lines(
        build_geonames_line("5911"), "", encoding="utf-8-sig", newline="\r\n"
    )

    assert result.stdout == "Imported postal codes of NL: 1\n"


@pytest.mark.parametrize(
    "line",
    [
        build_geonames_line('"5911 AB"', '"Venlo"', '"NL"'),
        build_geonames_line("5911\N{NO-BREAK SPACE}AB"),
        build_geonames_line("5911 AB\0"),
        build_geonames_line("5911 AB") + "\t",
    ],
    ids=["quotes", "no-break space", "NUL", "trailing tab"],
)
async def test_line_exported_by_another_program_is_imported(agent_client, import_lines, line):
    await import_lines(line)

    assert await list_address_labels(agent_client, "5911ab") == ["5911 AB Venlo, NL"]


async def test_line_without_coordinates_is_reported(import_lines):
    result = await import_lines(
        build_geonames_line("5911"), build_geonames_line("5912", lat="", lng="")
    )

    assert "Skipped lines without coordinates: 1" in result.stdout


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("NL,5912,Venlo", "line 2: expected 12 tab-separated columns, found 1"),
        (build_geonames_line("5912", lat="51,37"), "line 2: lat='51,37'"),
        (build_geonames_line("5912", lng=181), "line 2: lng='181'"),
    ],
)
async def test_error_names_the_invalid_line(import_lines, line, expected_message):
    result = await import_lines(build_geonames_line("5911"), line)

    assert expected_message in result.stderr


async def test_file_in_another_encoding_is_refused(import_lines):
    result = await import_lines(build_geonames_line("5911"), encoding="utf-16")

    assert "is not UTF-8 text" in result.stderr


async def test_failed_import_keeps_the_stored_codes(agent_client, import_lines):
    await import_lines(build_geonames_line("5911"))

    await import_lines(build_geonames_line("5912"), "truncated")

    assert await list_address_labels(agent_client, "5911") == ["5911 Venlo, NL"]
