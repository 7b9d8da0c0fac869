"""The database engine and queries that are the same for every table."""

from typing import TypeVar
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import URL, func, make_url, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from crewline.core.errors import NotFoundError
from crewline.core.models import Base

ModelT = TypeVar("ModelT", bound=Base)

CONNECTION_SETTINGS = {
    # Without a timeout, one organisation's held lock exhausts the pool for all organisations.
    "lock_timeout": "5s",
    # At the default of 4, the planner sorts a whole thread instead of reading its index in order.
    "random_page_cost": "1.1",
    "jit": "off",
}
POOL_SIZE = 10


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


def create_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=10,
        # Parameters hold message text and phone numbers, which must not reach the logs.
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={"server_settings": CONNECTION_SETTINGS},
    )


async def get_org_entity(
    session: AsyncSession,
    model: type[ModelT],
    *,
    org_id: UUID,
    entity_id: UUID,
    for_update: bool = False,
) -> ModelT:
    """Return the row of model with entity_id, or raise NotFoundError if org_id does not own it."""
    query = select(model).filter_by(id=entity_id, org_id=org_id)
    if for_update:
        query = query.with_for_update(key_share=True).execution_options(populate_existing=True)
    entity = await session.scalar(query)
    if entity is None:
        raise NotFoundError(f"{model.__name__} id={entity_id} not found in org_id={org_id}")
    return entity


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    """Block other transactions that use key until this one ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
