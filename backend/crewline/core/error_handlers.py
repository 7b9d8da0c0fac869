"""Converts every exception into the API's {code, detail} body."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from crewline.core.database_errors import DATABASE_ERRORS, is_unstorable_value_error
from crewline.core.errors import DomainError, ErrorCode
from crewline.core.logging import describe_error

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}

logger = structlog.get_logger()


def register_error_handlers(app: FastAPI) -> None:
    handled_types = (DomainError, RequestValidationError, HTTPException, *DATABASE_ERRORS)
    for error_type in (*handled_types, Exception):
        app.add_exception_handler(error_type, _handle_error)


async def _handle_error(request: Request, error: Exception) -> JSONResponse:
    status, code, detail = _classify_error(error)
    if status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("request_failed", **describe_error(error))
    headers = error.headers if isinstance(error, HTTPException) else None
    return JSONResponse({"code": code, "detail": detail}, status, headers)


def _classify_error(error: Exception) -> tuple[int, ErrorCode, str]:
    if isinstance(error, DomainError):
        return error.status, error.code, error.detail
    if isinstance(error, RequestValidationError):
        problems = [f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors()]
        return HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.INVALID_REQUEST, "; ".join(problems)
    if isinstance(error, HTTPException):
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return error.status_code, code, error.detail
    if is_unstorable_value_error(error):
        detail = "a value is out of range or contains a NUL character"
        return HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.INVALID_REQUEST, detail
    if isinstance(error, exc.IntegrityError):
        return HTTPStatus.CONFLICT, ErrorCode.CONFLICT, "the request conflicts with stored data"
    if isinstance(error, DATABASE_ERRORS):
        detail = "the database or the file store is unavailable"
        return HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, detail
    return HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, "unexpected server error"
