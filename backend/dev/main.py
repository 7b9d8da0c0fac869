"""Development entry point of the API: uvicorn dev.main:app"""

from fastapi.middleware.cors import CORSMiddleware

from crewline.app_factory import create_app
from dev.logging import configure_dev_logging
from dev.providers import create_dev_providers
from dev.settings import create_dev_settings

configure_dev_logging()
settings = create_dev_settings()
app = create_app(settings, create_dev_providers(settings))
# The browser preview is served from another origin. Phones do not need this.
app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
