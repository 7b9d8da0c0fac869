"""The providers of the development server."""

from crewline.core.settings import Settings
from crewline.providers.registry import Providers, create_providers


def create_dev_providers(settings: Settings) -> Providers:
    """Return the providers. The real WhatsApp client talks to the customer simulator."""
    return create_providers(settings)
