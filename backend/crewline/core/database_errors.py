"""Classifies the errors that a database call can raise."""

import asyncpg
from sqlalchemy import exc

# SQLAlchemy does not wrap the errors that occur while a connection is opened.
DATABASE_ERRORS = (
    exc.DBAPIError,
    exc.TimeoutError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    asyncpg.InternalClientError,
    OSError,
)
DATA_EXCEPTION_SQLSTATE_CLASS = "22"


def is_unstorable_value_error(error: BaseException) -> bool:
    """Return whether PostgreSQL refused a value, such as text with a NUL character."""
    sqlstate = getattr(getattr(error, "orig", None), "sqlstate", None) or ""
    return sqlstate.startswith(DATA_EXCEPTION_SQLSTATE_CLASS)


def is_database_unavailable(error: BaseException) -> bool:
    """Return whether the same transaction can succeed later."""
    is_caused_by_data = is_unstorable_value_error(error) or isinstance(error, exc.IntegrityError)
    return isinstance(error, DATABASE_ERRORS) and not is_caused_by_data
