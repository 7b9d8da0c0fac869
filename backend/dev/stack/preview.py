"""The loopback server of the Playwright tests: the static web export and the fixture routes."""

from fastapi import FastAPI, Request
from fastapi.responses import FileResponse
from fastapi.staticfiles import StaticFiles

from crewline.domains import load_metadata
from crewline.runtime.context import ServerContext
from dev.providers import create_dev_providers
from dev.settings import create_dev_settings
from dev.stack import organisation_fixture, totp_fixture
from dev.stack.services import WEB_EXPORT_DIRECTORY

load_metadata()
settings = create_dev_settings()
app = FastAPI(openapi_url=None)
app.state.context = ServerContext(settings, create_dev_providers(settings))
app.include_router(organisation_fixture.router, prefix="/fixtures")
app.include_router(totp_fixture.router, prefix="/fixtures")
app.mount("/", StaticFiles(directory=WEB_EXPORT_DIRECTORY))


@app.exception_handler(404)
async def serve_app(request: Request, error: Exception) -> FileResponse:
    """Serve the single-page app for every path that is no file, such as a deep link."""
    return FileResponse(WEB_EXPORT_DIRECTORY / "index.html")
