import asyncio
from collections.abc import Awaitable
from uuid import UUID

import structlog
from celery import Celery

from crewline.core.broker import RUN_JOB_TASK, create_celery
from crewline.core.logging import describe_error
from crewline.core.settings import Settings
from crewline.domains import load_metadata, load_task_router
from crewline.providers.registry import Providers
from crewline.runtime import job_runner
from crewline.runtime.context import ServerContext

RUN_PERIODIC_TASK = "run_periodic_task"
# After an outage, periodic tasks older than this are dropped instead of run in a burst.
PERIODIC_TASK_EXPIRY_SECONDS = 60

logger = structlog.get_logger()


def create_worker(settings: Settings, providers: Providers) -> Celery:
    load_metadata()
    task_router = load_task_router()
    periodic_tasks = {task.function.__name__: task for task in task_router.periodic_tasks}
    # Both open their event loop and connections on first use, which is after the fork.
    context = ServerContext(settings, providers)
    runner = asyncio.Runner()

    celery = create_celery(settings.celery_broker_url)
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        worker_redirect_stdouts=False,
        worker_enable_remote_control=False,
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            name: {
                "task": RUN_PERIODIC_TASK,
                "args": [name],
                "schedule": task.interval,
                "options": {"expires": PERIODIC_TASK_EXPIRY_SECONDS},
            }
            for name, task in periodic_tasks.items()
        },
    )

    @celery.task(name=RUN_JOB_TASK, shared=False)
    def run_job(job_id: str) -> None:
        runner.run(_run_task(job_runner.run_job(context, task_router, UUID(job_id)), job_id=job_id))

    @celery.task(name=RUN_PERIODIC_TASK, shared=False)
    def run_periodic_task(task_name: str) -> None:
        runner.run(_run_task(periodic_tasks[task_name].function(context), task_name=task_name))

    return celery


async def _run_task(task: Awaitable[None], **log_fields: str) -> None:
    with structlog.contextvars.bound_contextvars(**log_fields):
        try:
            await task
        except Exception as error:
            logger.error("task_failed", **describe_error(error))
        finally:
            # A leftover coroutine would otherwise resume during the next task.
            leftover_tasks = asyncio.all_tasks() - {asyncio.current_task()}
            for leftover_task in leftover_tasks:
                leftover_task.cancel()
            await asyncio.gather(*leftover_tasks, return_exceptions=True)
