"""The providers of the development server."""

from dataclasses import replace

from crewline.core.settings import Settings
from crewline.providers.registry import Providers, create_providers
from dev.fakes.fake_call_gateway import FakeCallGateway
from dev.fakes.fake_language_model import FakeLanguageModel
from dev.fakes.fake_transcriber import FakeTranscriber
from dev.fakes.fake_translator import FakeTranslator
from dev.fakes.fake_web import create_fake_web_client


def create_dev_providers(settings: Settings) -> Providers:
    """Return the providers. The real WhatsApp client talks to the customer simulator."""
    return replace(
        create_providers(settings),
        public_web=create_fake_web_client(),
        language_model=FakeLanguageModel(),
        translator=FakeTranslator(),
        transcriber=FakeTranscriber(),
        connect_call_gateway=FakeCallGateway().connect,
    )
