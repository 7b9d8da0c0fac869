"""One JSON object per log line. Never log a token, a message text or a phone number."""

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


def describe_error(error: BaseException) -> dict[str, str]:
    """Return log fields for error without its message, which can quote personal data."""
    return {
        "error": type(error).__name__,
        "traceback": "".join(traceback.format_tb(error.__traceback__)),
    }
