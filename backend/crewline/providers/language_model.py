"""Structured answers from an OpenAI-compatible chat completions server."""

from typing import Any, Literal, Protocol, TypeVar

import httpx
from pydantic import AliasPath, BaseModel, Field, ValidationError

from crewline.core.settings import Settings
from crewline.providers.api_keys import build_api_key_headers

ResultT = TypeVar("ResultT", bound=BaseModel)

REQUEST_TIMEOUT = httpx.Timeout(45, connect=5)
MAX_OUTPUT_TOKEN_COUNT = 2048


class LanguageModelError(Exception):
    pass


class ModelUnavailableError(LanguageModelError):
    """The server did not answer in time, or answered with an error status."""


class InvalidModelOutputError(LanguageModelError):
    """The answer is truncated, is not JSON or does not match the schema."""


class LanguageModel(Protocol):
    async def generate_result(
        self, *, instructions: str, data: BaseModel, result_type: type[ResultT]
    ) -> ResultT:
        """Apply instructions to data. Text written by users or customers belongs only in data."""
        ...


class ChatCompletion(BaseModel):
    content: str = Field(validation_alias=AliasPath("choices", 0, "message", "content"))
    finish_reason: Literal["stop"] | None = Field(
        None, validation_alias=AliasPath("choices", 0, "finish_reason")
    )


class ChatCompletionsClient:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._url = f"{settings.language_model_url}/chat/completions"
        self._model_name = settings.language_model_name
        self._headers = build_api_key_headers(settings.language_model_api_key)

    async def generate_result(
        self, *, instructions: str, data: BaseModel, result_type: type[ResultT]
    ) -> ResultT:
        request_body: dict[str, Any] = {
            "model": self._model_name,
            "messages": [
                {"role": "system", "content": instructions},
                {"role": "user", "content": data.model_dump_json()},
            ],
            "temperature": 0,
            "max_tokens": MAX_OUTPUT_TOKEN_COUNT,
            "response_format": {
                "type": "json_schema",
                "json_schema": {
                    "name": result_type.__name__,
                    "schema": result_type.model_json_schema(),
                },
            },
        }
        try:
            response = await self._http_client.post(
                self._url, json=request_body, headers=self._headers, timeout=REQUEST_TIMEOUT
            )
            completion = ChatCompletion.model_validate_json(response.raise_for_status().content)
            return result_type.model_validate_json(completion.content)
        except httpx.HTTPError as error:
            raise ModelUnavailableError(
                f"POST /chat/completions: {type(error).__name__}"
            ) from error
        except ValidationError as error:
            raise InvalidModelOutputError(
                f"output is not a valid {result_type.__name__}"
            ) from error
