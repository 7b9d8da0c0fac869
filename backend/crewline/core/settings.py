"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

BaseUrl = Annotated[
    str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    celery_broker_url: str = Field(repr=False)
    secret_key: SecretStr = Field(min_length=32)
    public_url: BaseUrl
    attachment_directory: Path

    whatsapp_app_id: str
    whatsapp_app_secret: SecretStr
    whatsapp_verify_token: SecretStr
    whatsapp_api_url: BaseUrl = "https://graph.facebook.com/v26.0"

    app_bundle_id: str = "app.crewline"
    push_relay_url: BaseUrl | None = None


def load_settings() -> Settings:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None
