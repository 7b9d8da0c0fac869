from io import StringIO
from uuid import uuid4

import psycopg
import pytest
from alembic import command

from dev import database


@pytest.fixture
def migrated_database_name():
    name = f"crewline_test_{uuid4().hex[:12]}"
    database.create_database(name)
    database.migrate_database(name)
    yield name
    database.drop_database(name)


def test_migrations_match_the_models(migrated_database_name):
    config = database.create_alembic_config(migrated_database_name)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations" in config.stdout.getvalue()


def test_downgrade_removes_every_table(migrated_database_name):
    command.downgrade(database.create_alembic_config(migrated_database_name), "base")

    with psycopg.connect(database.build_database_url(migrated_database_name)) as connection:
        rows = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        assert rows.fetchall() == [("alembic_version",)]
