"""Claims, runs and retries the jobs in the outbox."""

import asyncio
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update

from crewline.core.clock import get_current_time
from crewline.core.errors import NotFoundError
from crewline.core.jobs import REPUBLISH_INTERVAL, Job
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

LEASE_MARGIN = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_ATTEMPT_COUNT = 30
PUBLISH_BATCH_SIZE = 1000

logger = structlog.get_logger()
tasks = TaskRouter()


@tasks.run_every(timedelta(seconds=1))
async def publish_due_jobs(context: ServerContext) -> None:
    """Publish scheduled jobs, retries, expired leases and jobs that the broker lost."""
    now = get_current_time()
    due_job_ids = (
        select(Job.id)
        .where(Job.publish_at <= now)
        .order_by(Job.publish_at)
        .limit(PUBLISH_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with context.begin_transaction() as session:
        result = await session.scalars(
            update(Job)
            .where(Job.id.in_(due_job_ids))
            .values(publish_at=now + REPUBLISH_INTERVAL)
            .returning(Job)
        )
        jobs = result.all()
    context.job_publisher.publish_jobs(jobs)


async def run_job(context: ServerContext, task_router: TaskRouter, job_id: UUID) -> None:
    """Run and delete the job, unless it is finished, leased or not due."""
    job = await _claim_job(context, task_router, job_id)
    if job is None:
        return
    handler = task_router.job_handlers[job.name]
    try:
        async with asyncio.timeout(handler.payload_type.timeout.total_seconds()):
            await handler.function(context, handler.payload_type.model_validate(job.payload))
    except NotFoundError:
        logger.info("job_subject_deleted", job_name=job.name)
    except Exception:
        await _schedule_retry(context, job)
        raise
    async with context.begin_transaction() as session:
        await session.execute(delete(Job).filter_by(id=job_id))


async def _claim_job(context: ServerContext, task_router: TaskRouter, job_id: UUID) -> Job | None:
    now = get_current_time()
    async with context.begin_transaction() as session:
        job = await session.get(Job, job_id, with_for_update=True)
        if job is None or job.run_at > now:
            return None
        if job.attempt_count >= MAX_ATTEMPT_COUNT:
            logger.error("job_abandoned", job_name=job.name, attempt_count=job.attempt_count)
            await session.delete(job)
            return None
        timeout = task_router.job_handlers[job.name].payload_type.timeout
        job.run_at = job.publish_at = now + timeout + LEASE_MARGIN
        job.attempt_count += 1
    return job


async def _schedule_retry(context: ServerContext, job: Job) -> None:
    retry_at = get_current_time() + min(timedelta(seconds=2**job.attempt_count), MAX_RETRY_DELAY)
    async with context.begin_transaction() as session:
        await session.execute(
            update(Job).filter_by(id=job.id).values(run_at=retry_at, publish_at=retry_at)
        )
