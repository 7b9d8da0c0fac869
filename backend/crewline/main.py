"""Production entry point of the API: uvicorn crewline.main:app"""

from crewline.app_factory import create_app
from crewline.core.logging import configure_logging
from crewline.core.settings import load_settings
from crewline.providers.registry import create_providers

configure_logging()
settings = load_settings()
app = create_app(settings, create_providers(settings))
