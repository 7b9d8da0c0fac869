"""Publishes job ids to Celery. The outbox, not the broker, guarantees that a job runs."""

import time
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import structlog
from celery import Celery
from kombu import Queue

from crewline.core.jobs import REPUBLISH_INTERVAL, Job, JobQueue

RUN_JOB_TASK = "run_job"
PUBLISH_TIMEOUT_SECONDS = 0.5

logger = structlog.get_logger()


def create_celery(broker_url: str) -> Celery:
    celery = Celery("crewline", broker=broker_url, set_as_current=False)
    celery.conf.update(
        task_queues=[Queue(queue.value, routing_key=queue.value) for queue in JobQueue],
        task_default_queue=JobQueue.DEFAULT.value,
        task_ignore_result=True,
        task_publish_retry=False,
    )
    return celery


class JobPublisher:
    """Publishes from a background thread, so that a slow broker never delays a request."""

    def __init__(self, broker_url: str) -> None:
        self._celery = create_celery(broker_url)
        self._celery.conf.broker_connection_timeout = PUBLISH_TIMEOUT_SECONDS
        if broker_url.startswith("redis"):
            self._celery.conf.broker_transport_options = {
                "socket_timeout": PUBLISH_TIMEOUT_SECONDS,
                "socket_connect_timeout": PUBLISH_TIMEOUT_SECONDS,
                "max_retries": 0,
            }
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job-publisher")

    def publish_jobs(self, jobs: Iterable[Job]) -> None:
        deadline = time.monotonic() + REPUBLISH_INTERVAL.total_seconds()
        for job in jobs:
            self._executor.submit(self._publish_job, job.id, job.queue, deadline)

    def close(self) -> None:
        self._executor.shutdown()
        self._celery.close()

    def _publish_job(self, job_id: UUID, queue: JobQueue, deadline: float) -> None:
        # After the deadline the scheduler publishes the job, which bounds this thread's backlog.
        if time.monotonic() > deadline:
            return
        try:
            self._celery.send_task(
                RUN_JOB_TASK, [str(job_id)], queue=queue.value, ignore_result=True
            )
        except Exception as error:
            logger.warning("job_publish_failed", job_id=str(job_id), error=type(error).__name__)
