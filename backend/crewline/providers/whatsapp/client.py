"""HTTP transport of the Cloud API. Each resource has its own module of functions."""

from typing import Any, TypeVar

import httpx
from pydantic import AliasChoices, AliasPath, BaseModel, Field, ValidationError

from crewline.providers.whatsapp.errors import (
    WhatsAppConnectionError,
    WhatsAppRefusalError,
    WhatsAppUnknownOutcomeError,
)

ResultT = TypeVar("ResultT", bound=BaseModel)

REQUEST_TIMEOUT = httpx.Timeout(20, connect=5)


class SuccessResult(BaseModel):
    success: bool


class GraphError(BaseModel):
    code: int = Field(validation_alias=AliasPath("error", "code"))
    subcode: int | None = Field(None, validation_alias=AliasPath("error", "error_subcode"))
    reason: str = Field(
        "",
        validation_alias=AliasChoices(
            AliasPath("error", "error_user_msg"),
            AliasPath("error", "error_data", "details"),
            AliasPath("error", "message"),
        ),
    )


class WhatsAppClient:
    def __init__(self, http_client: httpx.AsyncClient, *, api_url: str) -> None:
        self.http_client = http_client
        self.api_url = api_url

    async def send_request(
        self,
        method: str,
        path: str,
        *,
        access_token: str,
        result_type: type[ResultT],
        headers: dict[str, str] | None = None,
        **request_options: Any,
    ) -> ResultT:
        """Return the parsed response, or raise a WhatsAppError. request_options go to httpx."""
        try:
            response = await self.http_client.request(
                method,
                f"{self.api_url}/{path}",
                headers={"Authorization": f"Bearer {access_token}", **(headers or {})},
                timeout=REQUEST_TIMEOUT,
                **request_options,
            )
            if response.is_success:
                return result_type.model_validate_json(response.content)
            refusal = GraphError.model_validate_json(response.content)
        except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
            raise WhatsAppConnectionError(f"{method} {path}: {type(error).__name__}") from error
        except (httpx.HTTPError, ValidationError) as error:
            raise WhatsAppUnknownOutcomeError(f"{method} {path}: {type(error).__name__}") from error
        raise WhatsAppRefusalError(
            code=refusal.code, subcode=refusal.subcode, reason=refusal.reason
        )
