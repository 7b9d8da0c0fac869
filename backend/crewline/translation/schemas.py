from pydantic import Field

from crewline.core.schemas import LanguageCode, RequestModel, ResponseModel
from crewline.messages.schemas import MessageText


class TranslationRequest(RequestModel):
    text: MessageText
    source_language: LanguageCode | None = Field(None, alias="from")
    target_language: LanguageCode = Field(alias="to")


class TranslationResponse(ResponseModel):
    text: str
    detected_lang: str
