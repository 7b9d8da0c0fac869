"""One JSON object per log line. Never log a token, a message text or a phone number."""

import json
import logging
import traceback

import structlog


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ],
        cache_logger_on_first_use=True,
    )
    # httpx logs every URL at INFO, and media URLs contain credentials.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    # A request's URL can contain a search query or a link token.
    logging.getLogger("uvicorn.access").disabled = True
    for logger_name in ("uvicorn.error", "asyncio"):
        logging.getLogger(logger_name).addFilter(remove_exception_message)


def remove_exception_message(record: logging.LogRecord) -> bool:
    """Replace the exception of a library's log record with the fields of describe_error."""
    if record.exc_info and (error := record.exc_info[1]):
        record.msg = json.dumps({"event": "unhandled_exception", **describe_error(error)})
        record.args = record.exc_info = None
    return True


def describe_error(error: BaseException) -> dict[str, str]:
    """Return log fields for error without its message, which can quote personal data."""
    return {
        "error": type(error).__name__,
        "traceback": "".join(traceback.format_tb(error.__traceback__)),
    }
