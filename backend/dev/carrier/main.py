"""uvicorn dev.carrier.main:app. The simulator forwards /control/calls to it."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from crewline.calls.controller.process import run_controller
from crewline.domains import load_metadata
from crewline.runtime.context import ServerContext
from dev.carrier import control
from dev.fakes.fake_call_gateway import FakeCallGateway
from dev.logging import configure_dev_logging
from dev.providers import create_dev_providers
from dev.settings import create_dev_settings


@asynccontextmanager
async def run_call_controller(app: FastAPI) -> AsyncIterator[None]:
    task = asyncio.create_task(run_controller(app.state.context, app.state.gateway.connect))
    yield
    task.cancel()
    await asyncio.wait([task])


configure_dev_logging()
load_metadata()
settings = create_dev_settings()
app = FastAPI(lifespan=run_call_controller, openapi_url=None)
app.state.context = ServerContext(settings, create_dev_providers(settings))
app.state.gateway = FakeCallGateway()
app.include_router(control.router)
