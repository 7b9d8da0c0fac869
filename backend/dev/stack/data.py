"""Prepares the database and the files that the services need."""

import asyncio
import shutil
import sys

import psycopg
from alembic.util import CommandError
from sqlalchemy import make_url

from crewline.core.broker import create_celery
from crewline.core.settings import Settings
from dev.database import SERVER_URL, create_database, drop_database, migrate_database
from dev.seed.steps import seed_missing_data
from dev.settings import DATABASE_NAME
from dev.stack.services import SIMULATOR_STATE_PATH


def prepare_data(settings: Settings, *, should_reset: bool) -> None:
    """Create, migrate and seed the database, or exit with one line that says what to do."""
    try:
        if should_reset:
            drop_database(DATABASE_NAME)
            shutil.rmtree(settings.attachment_directory, ignore_errors=True)
        create_database(DATABASE_NAME)
        migrate_database(DATABASE_NAME)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(SERVER_URL)} ({reason}). "
            "Start it, or set DATABASE_URL to a running server and a role with CREATEDB."
        )
    except CommandError as error:
        sys.exit(f"Cannot migrate {DATABASE_NAME} ({error}). Run: npm run dev -- --reset")
    create_broker_queues(settings)
    asyncio.run(seed_missing_data(settings, SIMULATOR_STATE_PATH))


def create_broker_queues(settings: Settings) -> None:
    """Create the broker's tables and rows once; concurrently starting processes would race."""
    celery = create_celery(settings.celery_broker_url)
    with celery.connection_for_write() as connection:
        for queue in celery.conf.task_queues:
            queue.declare(channel=connection.default_channel)
