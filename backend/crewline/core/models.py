"""The declarative base and the column types that every domain uses."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import DateTime, Dialect, Enum, ForeignKey, MetaData, Text, TypeDecorator, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column

from crewline.core.clock import get_current_time

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
OrgId = Annotated[UUID, mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"))]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[UUID]: ARRAY(Uuid, dimensions=1),
        list[str]: ARRAY(Text, dimensions=1),
        dict[str, Any]: JSONB(none_as_null=True),
        # Enums are stored as their values in a text column, so a new member needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=64,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class PydanticJson(TypeDecorator[Any]):
    """A JSONB column that holds a value of value_type. Assign a new value to change it."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter = TypeAdapter[Any](value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        if value is None:
            return None
        return self._adapter.dump_python(value, mode="json", by_alias=False)

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.validate_python(value)
