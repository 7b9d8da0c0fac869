"""Base classes and field types of the API's JSON bodies."""

from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from crewline.core.errors import ErrorCode

ItemT = TypeVar("ItemT")

LanguageCode = Annotated[str, StringConstraints(pattern=r"^[a-z]{2,3}$")]


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_alias=False,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class ErrorResponse(ResponseModel):
    code: ErrorCode
    detail: str
