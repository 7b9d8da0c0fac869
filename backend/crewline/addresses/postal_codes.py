"""Reads and replaces the postal-code table."""

from collections.abc import Callable, Sequence

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.addresses.geonames import PostalCodeRow
from crewline.addresses.models import PostalCode
from crewline.addresses.schemas import AddressMatch, AddressSource
from crewline.addresses.words import list_candidate_keys

INSERT_BATCH_SIZE = 5000


async def find_postal_codes(session: AsyncSession, words: list[str]) -> list[AddressMatch]:
    """Return the most specific codes in words. A code whose place is also in words comes first."""
    has_place_name = (
        func.strpos(" ".join(words), func.normalize_search_text(PostalCode.place_name)) > 0
    )
    query = (
        select(PostalCode)
        .where(PostalCode.key.in_(list_candidate_keys(words)))
        .order_by(has_place_name.desc(), func.length(PostalCode.key).desc(), PostalCode.country)
    )
    postal_codes = (await session.scalars(query)).all()
    key_prefixes = {item.key[:length] for item in postal_codes for length in range(len(item.key))}
    return [
        AddressMatch(
            source=AddressSource.POSTAL_CODE,
            label=f"{item.code} {item.place_name}, {item.country}",
            lat=item.lat,
            lng=item.lng,
            is_approximate=True,
        )
        for item in postal_codes
        if item.key not in key_prefixes
    ]


async def replace_postal_codes(
    session: AsyncSession, rows: Sequence[PostalCodeRow], report_progress: Callable[[int], None]
) -> None:
    """Replace all codes of the countries in rows. report_progress gets each batch's row count."""
    countries = {row.country for row in rows}
    await session.execute(delete(PostalCode).where(PostalCode.country.in_(countries)))
    for start_index in range(0, len(rows), INSERT_BATCH_SIZE):
        batch = rows[start_index : start_index + INSERT_BATCH_SIZE]
        await session.execute(insert(PostalCode), [row._asdict() for row in batch])
        report_progress(len(batch))
