"""Creates development, test and benchmark databases on the server at DATABASE_URL."""

import os
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

# The default is the local socket, as the operating-system user.
SERVER_URL = os.getenv("DATABASE_URL") or "postgresql:///postgres"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def build_database_url(database_name: str) -> str:
    url = make_url(SERVER_URL).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def create_database(database_name: str) -> None:
    """Create the database unless it exists."""
    with _connect_to_server() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def drop_database(database_name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with _connect_to_server() as connection:
        connection.execute(statement.format(sql.Identifier(database_name)))


def create_alembic_config(database_name: str) -> Config:
    return Config(
        ALEMBIC_CONFIG_PATH, attributes={"database_url": build_database_url(database_name)}
    )


def migrate_database(database_name: str) -> None:
    """Apply all migrations. This starts its own event loop."""
    command.upgrade(create_alembic_config(database_name), "head")


def _connect_to_server() -> psycopg.Connection:
    maintenance_database = make_url(SERVER_URL).database or "postgres"
    return psycopg.connect(
        build_database_url(maintenance_database), autocommit=True, connect_timeout=5
    )
