"""Production entry point of the worker and beat: celery -A crewline.worker worker --beat"""

from crewline.core.logging import configure_logging
from crewline.core.settings import load_settings
from crewline.providers.registry import create_providers
from crewline.worker_factory import create_worker

configure_logging()
settings = load_settings()
app = create_worker(settings, create_providers(settings))
