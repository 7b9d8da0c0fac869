"""Development entry point of the worker and beat: celery -A dev.worker"""

from kombu.transport.sqlalchemy import Transport

from crewline.worker_factory import create_worker
from dev.logging import configure_dev_logging
from dev.providers import create_dev_providers
from dev.settings import create_dev_settings

# The broker is a PostgreSQL table, which is polled once a second by default.
Transport.polling_interval = 0.1

configure_dev_logging()
settings = create_dev_settings()
app = create_worker(settings, create_dev_providers(settings))
