"""Keyset pagination over (timestamp, id)."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, Any, NamedTuple, TypeVar
from uuid import UUID

from fastapi import Depends
from sqlalchemy import Select, bindparam, literal_column, tuple_
from sqlalchemy.orm import QueryableAttribute

from crewline.core.errors import ErrorCode, InvalidInputError
from crewline.core.schemas import ItemT

SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

CURSOR_TIME_FORMAT = "%Y%m%dT%H%M%S.%fZ"


class Cursor(NamedTuple):
    timestamp: datetime
    id: UUID


FIRST_PAGE_CURSOR = Cursor(datetime.max.replace(tzinfo=UTC), UUID(int=0))


def encode_cursor(cursor: Cursor) -> str:
    return f"{cursor.timestamp.astimezone(UTC):{CURSOR_TIME_FORMAT}}_{cursor.id}"


async def decode_cursor(cursor: str | None = None) -> Cursor | None:
    if cursor is None:
        return None
    timestamp, _, entity_id = cursor.partition("_")
    try:
        return Cursor(datetime.fromisoformat(timestamp), UUID(entity_id))
    except ValueError:
        detail = f"cursor={cursor!r} is not a nextCursor value"
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, detail) from None


PageCursor = Annotated[Cursor | None, Depends(decode_cursor)]


def build_page_query(
    query: SelectT,
    timestamp_column: QueryableAttribute[datetime],
    id_column: QueryableAttribute[UUID],
    page_size: int,
) -> SelectT:
    """Limit query to the newest rows before the cursor of get_cursor_parameters."""
    cursor = tuple_(
        bindparam("cursor_timestamp", type_=timestamp_column.type),
        bindparam("cursor_id", type_=id_column.type),
    )
    return (
        query.where(tuple_(timestamp_column, id_column) < cursor)
        .order_by(timestamp_column.desc(), id_column.desc())
        # With a literal limit, PostgreSQL can reuse the prepared statement's plan.
        .limit(literal_column(str(page_size + 1)))
    )


def get_cursor_parameters(cursor: Cursor | None) -> dict[str, object]:
    timestamp, entity_id = cursor or FIRST_PAGE_CURSOR
    return {"cursor_timestamp": timestamp, "cursor_id": entity_id}


def split_page(
    items: Sequence[ItemT], page_size: int, get_cursor: Callable[[ItemT], Cursor]
) -> tuple[list[ItemT], str | None]:
    """Split the result of a query with LIMIT page_size + 1 into a page and its next cursor."""
    page_items = list(items[:page_size])
    has_next_page = len(items) > page_size
    return page_items, encode_cursor(get_cursor(page_items[-1])) if has_next_page else None
