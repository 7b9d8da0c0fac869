"""The set of providers that an entry point passes to the server."""

from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass

import httpx
from pydantic import SecretStr

from crewline.core.settings import Settings
from crewline.providers.language_model import ChatCompletionsClient, LanguageModel
from crewline.providers.mail import SmtpMailer
from crewline.providers.public_web import PublicWebClient
from crewline.providers.push.relay import PushRelay
from crewline.providers.telephony.gateway import CallGateway, GatewayConnector, SnapshotStore
from crewline.providers.transcriber import Transcriber, TranscriptionClient
from crewline.providers.translator import LanguageModelTranslator, Translator
from crewline.providers.whatsapp.client import WhatsAppClient


@dataclass(frozen=True, kw_only=True)
class Providers:
    whatsapp: WhatsAppClient
    public_web: PublicWebClient
    language_model: LanguageModel | None
    translator: Translator | None
    mailer: SmtpMailer | None
    push_relay: PushRelay | None
    transcriber: Transcriber | None = None
    connect_call_gateway: GatewayConnector | None = None


def create_janus_connector(url: str, api_secret: SecretStr | None) -> GatewayConnector:
    def connect_gateway(store: SnapshotStore) -> AbstractAsyncContextManager[CallGateway]:
        # Only the call controller connects, so other processes do not load aiortc.
        from crewline.providers.telephony.janus.connection import connect_janus

        return connect_janus(url, api_secret, store)

    return connect_gateway


def create_providers(settings: Settings) -> Providers:
    http_client = httpx.AsyncClient()
    mail_sender = settings.mail_sender or f"Crewline <no-reply@{settings.public_host}>"
    language_model = (
        ChatCompletionsClient(http_client, settings) if settings.language_model_url else None
    )
    return Providers(
        public_web=PublicWebClient(),
        language_model=language_model,
        connect_call_gateway=(
            create_janus_connector(settings.janus_url, settings.janus_api_secret)
            if settings.janus_url
            else None
        ),
        transcriber=TranscriptionClient(http_client, settings)
        if settings.transcription_url
        else None,
        translator=LanguageModelTranslator(language_model) if language_model else None,
        mailer=SmtpMailer(settings.smtp_url, sender=mail_sender) if settings.smtp_url else None,
        whatsapp=WhatsAppClient(http_client, api_url=settings.whatsapp_api_url),
        push_relay=(
            PushRelay(http_client, url=settings.push_relay_url) if settings.push_relay_url else None
        ),
    )
