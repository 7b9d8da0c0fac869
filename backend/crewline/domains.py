"""The domain packages, and the modules that each can contribute to the server."""

from importlib import import_module
from importlib.util import find_spec
from pkgutil import iter_modules
from types import ModuleType

from fastapi import APIRouter
from sqlalchemy import MetaData

import crewline
from crewline.core.models import Base
from crewline.runtime import job_runner
from crewline.runtime.task_router import TaskRouter

# FastAPI tries routes in order, so the packages with the most frequent requests come first.
FIRST_PACKAGES = ["webhooks", "messages", "conversations", "composer"]


def load_api_routers() -> list[APIRouter]:
    """Return the `router` of every crewline/<domain>/router.py."""
    return [module.router for module in _import_domain_modules("router")]


def load_task_router() -> TaskRouter:
    """Combine the `tasks` of every crewline/<domain>/tasks.py."""
    task_router = TaskRouter()
    for module in (job_runner, *_import_domain_modules("tasks")):
        task_router.include_router(module.tasks)
    return task_router


def load_metadata() -> MetaData:
    """Return the tables of every crewline/<domain>/models.py."""
    _import_domain_modules("models")
    return Base.metadata


def _import_domain_modules(module_name: str) -> list[ModuleType]:
    packages = [module.name for module in iter_modules(crewline.__path__) if module.ispkg]
    names = [
        f"crewline.{package}.{module_name}" for package in dict.fromkeys(FIRST_PACKAGES + packages)
    ]
    return [import_module(name) for name in names if find_spec(name)]
