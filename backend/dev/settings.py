"""Fixed development settings. Only DATABASE_URL is read from the environment."""

import os
from pathlib import Path
from typing import Any

from pydantic import SecretStr

from crewline.core.settings import Settings
from dev.database import build_database_url

BACKEND_DIRECTORY = Path(__file__).parent.parent
# The end-to-end tests set these two variables to run the same entry points beside `npm run dev`.
DATABASE_NAME = os.getenv("CREWLINE_DEV_DATABASE_NAME", "crewline_dev")
PORT_OFFSET = int(os.getenv("CREWLINE_DEV_PORT_OFFSET", "0"))
API_PORT = 8000 + PORT_OFFSET
SIMULATOR_PORT = 8001 + PORT_OFFSET
CARRIER_PORT = 8002 + PORT_OFFSET
SMTP_PORT = 8025 + PORT_OFFSET
PREVIEW_PORT = 8081 + PORT_OFFSET
PREVIEW_URL = f"http://localhost:{PREVIEW_PORT}"

# The SIP account of every seeded number. The call tests set the domain to their own carrier.
SIP_DOMAIN = os.getenv("CREWLINE_DEV_SIP_DOMAIN", "sip.carrier.example")
SIP_PASSWORD = "development-sip-password"


class DevelopmentSettings(Settings):
    @classmethod
    def settings_customise_sources(cls, *args: Any, **sources: Any) -> tuple[Any, ...]:
        """Ignore the environment, so that development never reaches a real provider."""
        return (sources["init_settings"],)

    @property
    def app_url_prefix(self) -> str:
        return f"{PREVIEW_URL}/"

    @property
    def passkey_origins(self) -> list[str]:
        return [*super().passkey_origins, PREVIEW_URL]


def create_dev_settings(database_name: str = DATABASE_NAME, **overrides: Any) -> Settings:
    database_url = build_database_url(database_name)
    values: dict[str, Any] = {
        "database_url": database_url,
        "celery_broker_url": database_url.replace("postgresql", "sqla+postgresql+psycopg", 1),
        "secret_key": "development-only-secret-key-0123456789",
        "public_url": f"http://localhost:{API_PORT}",
        "attachment_directory": BACKEND_DIRECTORY / ".data" / database_name,
        "smtp_url": f"smtp://127.0.0.1:{SMTP_PORT}",
        "whatsapp_app_id": "100000000000001",
        "whatsapp_app_secret": "development-app-secret",
        "whatsapp_verify_token": "development-verify-token",
        "whatsapp_api_url": f"http://127.0.0.1:{SIMULATOR_PORT}/v26.0",
    }
    return DevelopmentSettings(**(values | overrides))


def build_environment_variables(settings: Settings) -> dict[str, str]:
    """Return the variables from which a production entry point loads settings."""
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings.model_dump(exclude_unset=True).items()
    }
