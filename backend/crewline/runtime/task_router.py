from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, TypeVar

from crewline.core.jobs import JobPayload
from crewline.runtime.context import ServerContext

PayloadT = TypeVar("PayloadT", bound=JobPayload)
JobFunction = Callable[[ServerContext, PayloadT], Awaitable[None]]
PeriodicFunction = Callable[[ServerContext], Awaitable[None]]


@dataclass(frozen=True)
class JobHandler:
    payload_type: type[JobPayload]
    function: JobFunction[Any]


@dataclass(frozen=True)
class PeriodicTask:
    interval: timedelta
    function: PeriodicFunction


class TaskRouter:
    """Collects a domain's background functions, as APIRouter collects its routes."""

    def __init__(self) -> None:
        self.job_handlers: dict[str, JobHandler] = {}
        self.periodic_tasks: list[PeriodicTask] = []

    def handle_job(
        self, payload_type: type[PayloadT]
    ) -> Callable[[JobFunction[PayloadT]], JobFunction[PayloadT]]:
        """Register an idempotent function for payload_type.

        NotFoundError ends the job, since its subject was deleted. Any other error retries it.
        """

        def register_function(function: JobFunction[PayloadT]) -> JobFunction[PayloadT]:
            self.job_handlers[payload_type.job_name] = JobHandler(payload_type, function)
            return function

        return register_function

    def run_every(self, interval: timedelta) -> Callable[[PeriodicFunction], PeriodicFunction]:
        """Register a short function that Celery beat starts once per interval."""

        def register_function(function: PeriodicFunction) -> PeriodicFunction:
            self.periodic_tasks.append(PeriodicTask(interval, function))
            return function

        return register_function

    def include_router(self, router: "TaskRouter") -> None:
        self.job_handlers.update(router.job_handlers)
        self.periodic_tasks.extend(router.periodic_tasks)
