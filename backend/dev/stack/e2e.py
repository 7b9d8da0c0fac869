"""The stack that playwright.config.ts starts: a fresh database and the static web export."""

import os
import subprocess
import sys

from dev.settings import PREVIEW_PORT, create_dev_settings
from dev.stack.data import prepare_data
from dev.stack.processes import Service, Supervisor, require_free_ports
from dev.stack.services import (
    EXPO_ENVIRONMENT,
    EXPO_EXECUTABLE,
    EXPO_PROJECT_DIRECTORY,
    FAKE_CARRIER_SERVICE,
    UVICORN,
    WEB_EXPORT_DIRECTORY,
    list_server_services,
)

PREVIEW_SERVICE = Service(
    "Preview", [*UVICORN, f"--port={PREVIEW_PORT}", "dev.stack.preview:app"], (PREVIEW_PORT,)
)


def export_web_app(api_url: str) -> None:
    if os.getenv("REUSE_WEB_EXPORT") and (WEB_EXPORT_DIRECTORY / "index.html").exists():
        return
    subprocess.run(
        [EXPO_EXECUTABLE, "export", "--platform=web", "--no-minify"],
        cwd=EXPO_PROJECT_DIRECTORY,
        env=os.environ | EXPO_ENVIRONMENT | {"EXPO_PUBLIC_API_URL": api_url},
        check=True,
    )


def run_test_stack(call_service: Service) -> None:
    if "CREWLINE_DEV_DATABASE_NAME" not in os.environ:
        sys.exit("Set CREWLINE_DEV_DATABASE_NAME: this command replaces that database.")
    settings = create_dev_settings()
    services = [
        *list_server_services(settings, api_options=[], call_service=call_service),
        PREVIEW_SERVICE,
    ]
    require_free_ports(services)
    with Supervisor() as supervisor:
        prepare_data(settings, should_reset=True)
        export_web_app(settings.public_url)
        supervisor.start_services(services)
        # Playwright waits for this line.
        print("The test stack is ready.", flush=True)
        supervisor.wait_until_stopped()


if __name__ == "__main__":
    run_test_stack(FAKE_CARRIER_SERVICE)
