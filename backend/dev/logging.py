import logging

import structlog


def configure_dev_logging() -> None:
    """Print only warnings and errors, since the processes share Expo's terminal."""
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
