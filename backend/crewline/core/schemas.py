"""Base classes and field types of the API's JSON bodies."""

from typing import Annotated, Generic, TypeVar
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from crewline.core.errors import ErrorCode

ItemT = TypeVar("ItemT")

TIMEZONE_NAMES = available_timezones()


def validate_timezone_name(name: str) -> str:
    if name not in TIMEZONE_NAMES:
        raise ValueError(f"{name!r} is not an IANA timezone name")
    return name


LanguageCode = Annotated[str, StringConstraints(pattern=r"^[a-z]{2,3}$")]
DisplayName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]
TimezoneName = Annotated[str, AfterValidator(validate_timezone_name)]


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
