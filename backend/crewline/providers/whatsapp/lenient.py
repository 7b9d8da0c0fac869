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

ValueT = TypeVar("ValueT")


def _remove_unstorable_characters(value: Any) -> Any:
    """Remove NUL and replace unpaired surrogates, since PostgreSQL stores neither."""
    if isinstance(value, str | int):
        return str(value).replace("\0", "").encode(errors="replace").decode()
    return value


def _replace_invalid_with_none(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError:
        return None


def _replace_non_list(value: Any) -> Any:
    return value if isinstance(value, list) else []


Lenient = Annotated[ValueT | None, WrapValidator(_replace_invalid_with_none)]
LenientList = Annotated[list[OnErrorOmit[ValueT]], BeforeValidator(_replace_non_list)]

StorableText = Annotated[str, BeforeValidator(_remove_unstorable_characters)]
Identifier = Annotated[
    str,
    StringConstraints(min_length=1, max_length=512),
    BeforeValidator(_remove_unstorable_characters),
]
Timestamp = Annotated[datetime, AwareDatetime]
