from pydantic import BaseModel, Field

from crewline.core.schemas import RequestModel
from crewline.notifications.models import DeviceTokenKind, InterfaceLanguage
from crewline.providers.push.items import DevicePlatform


class DeviceTokenRequest(RequestModel):
    token: str = Field(pattern=r"^[!-~]+$", max_length=1024)
    kind: DeviceTokenKind
    platform: DevicePlatform
    language: InterfaceLanguage
    is_sandbox: bool = False


class NotificationText(BaseModel):
    """One text per interface language."""

    en: str
    nl: str

    def get_translation(self, language: InterfaceLanguage) -> str:
        return self.nl if language == InterfaceLanguage.NL else self.en
