"""Parses the GeoNames postal-code format.

Its tab-separated columns are the country, the postal code, the place name, six columns of
administrative areas, the latitude, the longitude and an optional accuracy. It has no header.
"""

import csv
from collections import defaultdict
from collections.abc import Iterable
from statistics import fmean
from typing import Annotated, NamedTuple

from pydantic import StringConstraints, TypeAdapter, ValidationError

from crewline.addresses.words import build_postal_key
from crewline.core.geography import Latitude, Longitude
from crewline.core.text import remove_unstorable_characters

REQUIRED_COLUMN_COUNT = 11
COLUMN_COUNT = 12


class GeoNamesFormatError(ValueError):
    pass


class PostalCodeRow(NamedTuple):
    key: str
    country: Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]
    code: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9]")]
    place_name: str
    lat: Latitude
    lng: Longitude


class GeoNamesFile(NamedTuple):
    rows: list[PostalCodeRow]
    # GeoNames lists some codes without coordinates.
    skipped_line_count: int


ROW_ADAPTER = TypeAdapter(PostalCodeRow)


def parse_geonames(lines: Iterable[str]) -> GeoNamesFile:
    """Return one row per code. A code with several places gets their mean and the first name."""
    rows_by_code: defaultdict[tuple[str, str], list[PostalCodeRow]] = defaultdict(list)
    skipped_line_count = 0
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        if row := _parse_line(line, line_number):
            rows_by_code[row.country, row.key].append(row)
        else:
            skipped_line_count += 1
    if not rows_by_code:
        raise GeoNamesFormatError("the file has no postal code with coordinates")
    return GeoNamesFile([_merge_places(rows) for rows in rows_by_code.values()], skipped_line_count)


def _merge_places(rows: list[PostalCodeRow]) -> PostalCodeRow:
    return rows[0]._replace(
        lat=fmean([row.lat for row in rows]), lng=fmean([row.lng for row in rows])
    )


def _split_columns(line: str, line_number: int) -> list[str]:
    try:
        cells = next(csv.reader([remove_unstorable_characters(line)], csv.excel_tab))
    except csv.Error as error:
        raise GeoNamesFormatError(f"line {line_number}: {error}") from None
    columns = [" ".join(cell.split()) for cell in cells]
    if len(columns) < REQUIRED_COLUMN_COUNT or any(columns[COLUMN_COUNT:]):
        raise GeoNamesFormatError(
            f"line {line_number}: expected {COLUMN_COUNT} tab-separated columns, "
            f"found {len(columns)}"
        )
    return columns


def _parse_line(line: str, line_number: int) -> PostalCodeRow | None:
    columns = _split_columns(line, line_number)
    country, code, place_name = columns[:3]
    lat, lng = columns[9:11]
    if not lat and not lng:
        return None
    values = {"country": country, "code": code, "place_name": place_name, "lat": lat, "lng": lng}
    try:
        return ROW_ADAPTER.validate_python(values | {"key": build_postal_key(code)})
    except ValidationError as error:
        problem = error.errors()[0]
        raise GeoNamesFormatError(
            f"line {line_number}: {problem['loc'][0]}={problem['input']!r}: {problem['msg']}"
        ) from None
