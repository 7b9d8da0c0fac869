"""Speech to text by an OpenAI-compatible transcription server."""

from typing import Protocol

import httpx
from pydantic import BaseModel, ValidationError

from crewline.core.settings import Settings
from crewline.providers.api_keys import build_api_key_headers

TRANSCRIPTION_TIMEOUT = httpx.Timeout(300, connect=5)


class TranscriptionError(Exception):
    pass


class Transcriber(Protocol):
    async def transcribe_audio(self, wav_content: bytes) -> str:
        """Return the words in wav_content, which may be none, or raise TranscriptionError."""
        ...


class Transcription(BaseModel):
    text: str


class TranscriptionClient:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._url = f"{settings.transcription_url}/audio/transcriptions"
        self._model_name = settings.transcription_model_name
        self._headers = build_api_key_headers(settings.transcription_api_key)

    async def transcribe_audio(self, wav_content: bytes) -> str:
        try:
            response = await self._http_client.post(
                self._url,
                data={"model": self._model_name, "response_format": "json"},
                files={"file": ("voicemail.wav", wav_content, "audio/wav")},
                headers=self._headers,
                timeout=TRANSCRIPTION_TIMEOUT,
            )
            return Transcription.model_validate_json(response.raise_for_status().content).text
        except (httpx.HTTPError, ValidationError) as error:
            raise TranscriptionError(
                f"POST /audio/transcriptions: {type(error).__name__}"
            ) from error
