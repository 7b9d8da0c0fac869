"""The job outbox: background work is a row in the transaction that requires it."""

from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import Any, ClassVar

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.clock import get_current_time
from crewline.core.models import Base, PrimaryKey

# A published job that no worker has claimed after this interval is published again.
REPUBLISH_INTERVAL = timedelta(seconds=15)


class JobQueue(StrEnum):
    """Slow work has its own queues, so that it never delays a reply."""

    DEFAULT = auto()
    MEDIA = auto()
    INFERENCE = auto()
    BROADCASTS = auto()


class JobPayload(BaseModel):
    """The arguments of one kind of job. A job can run more than once."""

    # Stored in the outbox, so renaming it requires a migration.
    job_name: ClassVar[str]
    queue: ClassVar[JobQueue] = JobQueue.DEFAULT
    timeout: ClassVar[timedelta] = timedelta(seconds=60)


class Job(Base):
    __tablename__ = "jobs"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    queue: Mapped[JobQueue]
    payload: Mapped[dict[str, Any]]
    # No worker claims the job before run_at. A claim moves it to the end of the lease.
    run_at: Mapped[datetime]
    publish_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)


def enqueue_job(
    session: AsyncSession, payload: JobPayload, *, run_at: datetime | None = None
) -> None:
    """Add a job to the transaction. It runs after the commit, or at run_at if that is given."""
    now = get_current_time()
    job = Job(
        name=payload.job_name,
        queue=payload.queue,
        payload=payload.model_dump(mode="json"),
        run_at=run_at or now,
        publish_at=run_at or now + REPUBLISH_INTERVAL,
    )
    session.add(job)
    if run_at is None:
        session.info.setdefault("immediate_jobs", []).append(job)


def pop_immediate_jobs(session: AsyncSession) -> list[Job]:
    jobs: list[Job] = session.info.pop("immediate_jobs", [])
    return jobs
