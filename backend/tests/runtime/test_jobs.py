from contextlib import suppress
from datetime import timedelta

import pytest
from sqlalchemy import select

from crewline.core.broker import JobPublisher
from crewline.core.clock import get_current_time
from crewline.core.errors import NotFoundError
from crewline.core.jobs import REPUBLISH_INTERVAL, Job, JobPayload, enqueue_job
from crewline.runtime.job_runner import publish_due_jobs, run_job
from crewline.runtime.task_router import TaskRouter
from tests.support.api import post_message
from tests.support.queries import count_rows


class ExampleJob(JobPayload):
    job_name = "example"

    value: int = 7


class WorkerKilled(BaseException):
    pass


class FakeWorker:
    """Runs ExampleJob, records each value and raises the queued errors."""

    def __init__(self, context):
        self.context = context
        self.values = []
        self.errors = []
        self.task_router = TaskRouter()
        self.task_router.handle_job(ExampleJob)(self.handle_job)

    async def handle_job(self, _context, job):
        self.values.append(job.value)
        if self.errors:
            raise self.errors.pop()

    async def run_job(self, job_id):
        await run_job(self.context, self.task_router, job_id)

    async def fail_job(self, job_id, error_type):
        self.errors.append(error_type())
        with pytest.raises(error_type):
            await self.run_job(job_id)


@pytest.fixture
def worker(context):
    return FakeWorker(context)


@pytest.fixture
def published_jobs(context, monkeypatch):
    jobs = []
    monkeypatch.setattr(context.job_publisher, "publish_jobs", jobs.extend)
    return jobs


async def create_job(context, run_at=None):
    async with context.begin_transaction() as session:
        enqueue_job(session, ExampleJob(), run_at=run_at)
        return await session.scalar(select(Job.id))


async def test_job_is_published_after_the_commit(context, published_jobs):
    job_id = await create_job(context)

    assert [job.id for job in published_jobs] == [job_id]


async def test_rolled_back_job_is_not_published(context, published_jobs):
    with suppress(ValueError):
        async with context.begin_transaction() as session:
            enqueue_job(session, ExampleJob())
            raise ValueError

    assert published_jobs == []


async def test_job_published_twice_runs_once(context, worker):
    job_id = await create_job(context)

    await worker.run_job(job_id)
    await worker.run_job(job_id)

    assert worker.values == [7]


async def test_job_that_the_broker_lost_is_published_again(context, published_jobs, clock):
    job_id = await create_job(context)
    clock.shift(REPUBLISH_INTERVAL)

    await publish_due_jobs(context)

    assert [job.id for job in published_jobs] == [job_id, job_id]


async def test_scheduled_job_does_not_run_early(context, worker):
    job_id = await create_job(context, run_at=get_current_time() + timedelta(hours=1))

    await worker.run_job(job_id)

    assert worker.values == []


async def test_failed_job_runs_again_after_a_delay(context, worker, clock):
    job_id = await create_job(context)
    await worker.fail_job(job_id, RuntimeError)
    clock.shift(timedelta(seconds=2))

    await worker.run_job(job_id)

    assert worker.values == [7, 7]


async def test_job_is_abandoned_after_30_attempts(context, worker, clock):
    job_id = await create_job(context)
    for _ in range(30):
        await worker.fail_job(job_id, RuntimeError)
        clock.shift(timedelta(hours=1))

    await worker.run_job(job_id)

    assert (len(worker.values), await count_rows(context, Job)) == (30, 0)


async def test_leased_job_is_not_claimed_again(context, worker):
    job_id = await create_job(context)
    await worker.fail_job(job_id, WorkerKilled)

    await worker.run_job(job_id)

    assert worker.values == [7]


async def test_job_of_a_killed_worker_runs_after_its_lease(context, worker, clock):
    job_id = await create_job(context)
    await worker.fail_job(job_id, WorkerKilled)
    clock.shift(timedelta(minutes=2))

    await worker.run_job(job_id)

    assert worker.values == [7, 7]


async def test_job_ends_when_its_subject_is_deleted(context, worker):
    job_id = await create_job(context)
    worker.errors.append(NotFoundError("deleted"))

    await worker.run_job(job_id)

    assert await count_rows(context, Job) == 0


async def test_request_succeeds_while_the_broker_is_down(
    context, agent_client, conversation_id, monkeypatch, tmp_path
):
    publisher = JobPublisher(f"redis+socket://{tmp_path}/missing.sock")
    monkeypatch.setattr(context, "job_publisher", publisher)

    response = await post_message(agent_client, conversation_id)
    publisher.close()

    assert response.status_code == 200
