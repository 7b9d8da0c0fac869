from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.broker import JobPublisher
from crewline.core.database import create_engine
from crewline.core.events import insert_pending_events
from crewline.core.jobs import pop_immediate_jobs
from crewline.core.settings import Settings
from crewline.providers.registry import Providers


class ServerContext:
    """The settings, providers and connections of one API or worker process."""

    def __init__(self, settings: Settings, providers: Providers) -> None:
        self.settings = settings
        self.providers = providers
        self.engine = create_engine(settings.database_url)
        self.job_publisher = JobPublisher(settings.celery_broker_url)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits with its events and jobs, or rolls back on an error."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session:
            yield session
            await self.commit_transaction(session)

    async def commit_transaction(self, session: AsyncSession) -> None:
        """Commit and release the connection. The next use of session begins a new transaction.

        A route calls this before it calls a provider or does other slow work.
        """
        await session.flush()
        await insert_pending_events(session)
        await session.commit()
        self.job_publisher.publish_jobs(pop_immediate_jobs(session))

    async def close(self) -> None:
        self.job_publisher.close()
        await self.engine.dispose()
