"""The server-side processes, which development and the Playwright tests share."""

import sys

from crewline.core.settings import Settings
from dev.settings import (
    API_PORT,
    BACKEND_DIRECTORY,
    CARRIER_PORT,
    DATABASE_NAME,
    SIMULATOR_PORT,
    SMTP_PORT,
)
from dev.stack.processes import Service

SIMULATOR_STATE_PATH = BACKEND_DIRECTORY / ".data" / f"{DATABASE_NAME}_simulator.json"
EXPO_PROJECT_DIRECTORY = BACKEND_DIRECTORY.parent / "dev"
WEB_EXPORT_DIRECTORY = EXPO_PROJECT_DIRECTORY / "dist"
EXPO_EXECUTABLE = BACKEND_DIRECTORY.parent / "node_modules" / ".bin" / "expo"
# With these, Expo makes no request to its own services and needs no account.
EXPO_ENVIRONMENT = {"EXPO_OFFLINE": "1", "EXPO_NO_TELEMETRY": "1"}

UVICORN = [sys.executable, "-m", "uvicorn", "--log-level=warning", "--timeout-graceful-shutdown=2"]
CELERY = [sys.executable, "-m", "celery", "--quiet", "--app=dev.worker"]
FAKE_CARRIER_SERVICE = Service(
    "Call controller", [*UVICORN, f"--port={CARRIER_PORT}", "dev.carrier.main:app"], (CARRIER_PORT,)
)


def list_server_services(
    settings: Settings, *, api_options: list[str], call_service: Service = FAKE_CARRIER_SERVICE
) -> list[Service]:
    simulator_environment = {
        "SIMULATOR_API_URL": f"http://127.0.0.1:{API_PORT}",
        "SIMULATOR_APP_SECRET": settings.whatsapp_app_secret.get_secret_value(),
        "SIMULATOR_SMTP_PORT": str(SMTP_PORT),
        "SIMULATOR_STATE_PATH": str(SIMULATOR_STATE_PATH),
    }
    return [
        Service("API", [*UVICORN, f"--port={API_PORT}", *api_options, "dev.main:app"], (API_PORT,)),
        Service(
            "Simulator",
            [*UVICORN, f"--port={SIMULATOR_PORT}", "--factory", "dev.simulator.main:create_app"],
            (SIMULATOR_PORT, SMTP_PORT),
            simulator_environment,
        ),
        # Forking is unreliable on macOS, hence the solo pool.
        Service("Worker", [*CELERY, "worker", "--pool=solo"]),
        Service("Beat", [*CELERY, "beat"]),
        call_service,
    ]
