import logging

import pytest

from crewline.core.logging import configure_logging


@pytest.fixture(autouse=True)
def library_loggers(monkeypatch, caplog):
    monkeypatch.setattr("structlog.configure", lambda **_: None)
    monkeypatch.setattr(logging.getLogger("uvicorn.access"), "disabled", False)
    for logger_name in ("uvicorn.error", "asyncio"):
        monkeypatch.setattr(logging.getLogger(logger_name), "filters", [])
    caplog.set_level(logging.INFO)
    configure_logging()


def test_unhandled_exception_is_logged_without_its_message(caplog):
    logging.getLogger("uvicorn.error").error("Exception", exc_info=ValueError("+31612345678"))

    assert "ValueError" in caplog.text
    assert "+31612345678" not in caplog.text


def test_request_url_is_not_logged(caplog):
    logging.getLogger("uvicorn.access").info("GET /search?query=Weber")

    assert caplog.text == ""
