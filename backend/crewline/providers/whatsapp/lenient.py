"""Field types for webhook bodies, in which an invalid value must not invalidate its parent."""

from datetime import datetime
from typing import Annotated, Any, TypeVar

from pydantic import (
    AwareDatetime,
    BeforeValidator,
    OnErrorOmit,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from crewline.core.text import remove_unstorable_characters

ValueT = TypeVar("ValueT")


def _convert_to_storable_text(value: Any) -> Any:
    return remove_unstorable_characters(str(value)) if isinstance(value, str | int) else value


def _replace_invalid_with_none(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError:
        return None


def _replace_non_list(value: Any) -> Any:
    return value if isinstance(value, list) else []


Lenient = Annotated[ValueT | None, WrapValidator(_replace_invalid_with_none)]
LenientList = Annotated[list[OnErrorOmit[ValueT]], BeforeValidator(_replace_non_list)]

StorableText = Annotated[str, BeforeValidator(_convert_to_storable_text)]
Identifier = Annotated[
    str,
    StringConstraints(min_length=1, max_length=512),
    BeforeValidator(_convert_to_storable_text),
]
Timestamp = Annotated[datetime, AwareDatetime]
