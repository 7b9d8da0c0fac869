"""Reads lists as plain rows, which costs less than half of loading ORM entities."""

from collections.abc import Mapping
from itertools import chain
from typing import Any

from pydantic import BaseModel
from sqlalchemy import JSON, ColumnElement, Enum, Executable, func, literal_column, type_coerce
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.types import NullType

from crewline.core.models import Base, PydanticJson


def get_response_columns(
    model: type[Base], response_type: type[BaseModel]
) -> list[ColumnElement[Any]]:
    """Return the columns of model that response_type has a field for."""
    columns = [column for column in model.__table__.c if column.name in response_type.model_fields]
    # response_type converts enums and JSON itself, so SQLAlchemy need not do it for each value.
    return [
        type_coerce(column, NullType).label(column.name)
        if isinstance(column.type, Enum | PydanticJson)
        else column
        for column in columns
    ]


def build_json_object(model: type[Base], response_type: type[BaseModel]) -> ColumnElement[Any]:
    """Return the response columns of model as one JSON value, for a nested response field."""
    pairs: list[tuple[ColumnElement[Any], ColumnElement[Any]]] = [
        (literal_column(f"'{column.name}'"), column)
        for column in get_response_columns(model, response_type)
    ]
    return func.json_build_object(*chain.from_iterable(pairs), type_=JSON)


async def fetch_rows(
    session: AsyncSession, query: Executable, parameters: Mapping[str, object] | None = None
) -> list[dict[str, Any]]:
    """Return the rows of query by column name. Pending ORM changes are not flushed first."""
    connection = await session.connection()
    result = await connection.execute(query, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
