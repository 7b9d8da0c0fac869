"""The simulator's ASGI application."""

from pathlib import Path

import httpx
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from fastapi.staticfiles import StaticFiles
from starlette.types import Lifespan

from dev.simulator import control, graph, printer
from dev.simulator.errors import GraphError
from dev.simulator.models import SimulatorState
from dev.simulator.simulator import Simulator
from dev.simulator.webhooks import WebhookQueue

PAGE_DIRECTORY = Path(__file__).parent / "page"


def create_simulator(
    *,
    app_secret: str,
    webhook_client: httpx.AsyncClient,
    state: SimulatorState | None = None,
    lifespan: Lifespan[FastAPI] | None = None,
) -> FastAPI:
    """Create the application; `app.state.simulator` is its Simulator.

    The base URL of `webhook_client` is the API's. No background task runs unless `lifespan`
    starts one, so in a test the status webhooks stay pending until `flush_webhooks`.
    """
    app = FastAPI(title="Crewline customer simulator", lifespan=lifespan, openapi_url=None)
    webhooks = WebhookQueue(app_secret=app_secret, client=webhook_client)
    app.state.simulator = Simulator(webhooks, state)
    app.include_router(graph.router)
    app.include_router(control.router)
    app.mount("/printer", printer.app)
    app.mount("/", StaticFiles(directory=PAGE_DIRECTORY, html=True))

    @app.exception_handler(GraphError)
    async def handle_graph_error(request: Request, error: GraphError) -> JSONResponse:
        return JSONResponse(error.build_body(), error.http_status)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        details = "; ".join(f"{item['loc']}: {item['msg']}" for item in error.errors())
        return await handle_graph_error(request, GraphError(100, details))

    return app
