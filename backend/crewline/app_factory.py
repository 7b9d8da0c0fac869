import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI

from crewline.core.error_handlers import register_error_handlers
from crewline.core.middleware import AccessLogMiddleware, BodyLimitMiddleware
from crewline.core.schemas import ErrorResponse
from crewline.core.settings import Settings
from crewline.domains import load_api_routers, load_metadata
from crewline.providers.registry import Providers
from crewline.realtime.hub import EventHub
from crewline.realtime.openapi import build_frame_schemas
from crewline.runtime.context import ServerContext


class CrewlineApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        components = document["components"]
        components["schemas"] = dict(
            sorted((build_frame_schemas() | components["schemas"]).items())
        )
        return document


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    hub_task = asyncio.create_task(app.state.event_hub.run_forever())
    yield
    hub_task.cancel()
    await asyncio.wait([hub_task])
    await app.state.context.close()


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    load_metadata()
    app = CrewlineApi(
        title="Crewline",
        version=version("crewline"),
        lifespan=manage_lifespan,
        # The documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    app.state.context = ServerContext(settings, providers)
    app.state.event_hub = EventHub(settings.database_url)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(AccessLogMiddleware)
    register_error_handlers(app)
    for router in load_api_routers():
        app.include_router(router)
    return app
