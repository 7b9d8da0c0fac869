"""Runs the migrations on the database at DATABASE_URL."""

import asyncio
import os
from typing import Any, Literal

from alembic import context
from sqlalchemy import Connection, Enum
from sqlalchemy.ext.asyncio import create_async_engine

from crewline.core.database import build_engine_url
from crewline.core.models import PydanticJson
from crewline.domains import load_metadata


def render_item(item_kind: str, item: Any, _autogenerate_context: Any) -> str | Literal[False]:
    """Render application column types as SQL types, so that migrations import no model."""
    if item_kind == "type" and isinstance(item, PydanticJson):
        return "postgresql.JSONB()"
    if item_kind == "type" and isinstance(item, Enum):
        return f"sa.String({item.length})"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or os.getenv("DATABASE_URL")
    if not database_url:
        raise SystemExit("The environment variable DATABASE_URL is required.")
    engine = create_async_engine(build_engine_url(database_url))
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
