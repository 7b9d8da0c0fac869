"""Configuration, read from environment variables."""

from base64 import urlsafe_b64encode
from pathlib import Path
from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator, BeforeValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

BaseUrl = Annotated[
    str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]
Sha256Fingerprints = Annotated[
    list[Annotated[str, Field(pattern=r"^[0-9A-F]{2}(:[0-9A-F]{2}){31}$")]],
    NoDecode,
    BeforeValidator(lambda text: text.upper().replace(",", " ").split()),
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

    platform_api_key: SecretStr | None = Field(None, min_length=16)
    smtp_url: str | None = Field(None, pattern=r"^smtps?://\S+$", repr=False)
    mail_sender: str | None = None

    app_bundle_id: str = "app.crewline"
    apple_team_id: str | None = None
    android_certificate_fingerprints: Sha256Fingerprints = Field([], validate_default=False)
    push_relay_url: BaseUrl | None = None

    language_model_url: BaseUrl | None = None
    language_model_name: str = "default"
    language_model_api_key: SecretStr | None = None

    transcription_url: BaseUrl | None = None
    transcription_model_name: str = "whisper-1"
    transcription_api_key: SecretStr | None = None

    janus_url: str | None = Field(None, pattern=r"^wss?://\S+$")
    janus_api_secret: SecretStr | None = None

    @property
    def public_host(self) -> str:
        return urlsplit(self.public_url).hostname or ""

    @property
    def app_url_prefix(self) -> str:
        return "crewline://"

    @property
    def passkey_origins(self) -> list[str]:
        """iOS reports the associated domain, and Android the app's signing certificate."""
        key_hashes = [
            urlsafe_b64encode(bytes.fromhex(fingerprint.replace(":", ""))).decode().rstrip("=")
            for fingerprint in self.android_certificate_fingerprints
        ]
        return [
            f"https://{self.public_host}",
            *(f"android:apk-key-hash:{item}" for item in key_hashes),
        ]


def load_settings() -> Settings:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None
