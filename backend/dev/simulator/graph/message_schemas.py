"""Bodies of POST /{number_id}/messages, with Meta's length limits."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field

from dev.simulator.models import JsonObject, MediaType


class StrictModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class TextContent(StrictModel):
    body: str = Field(max_length=4096, pattern=r"\S")
    preview_url: bool = False


class MediaContent(StrictModel):
    """Media by uploaded id. The simulator fetches no `link`."""

    id: str


class AudioContent(MediaContent):
    voice: bool = False


class CaptionedContent(MediaContent):
    caption: str = Field("", max_length=1024)


class DocumentContent(CaptionedContent):
    filename: str | None = None


class TemplateLanguage(BaseModel):
    code: str


class TemplateComponent(StrictModel):
    type: str
    sub_type: str | None = None
    index: int | None = None
    parameters: list[JsonObject] = []


class TemplateContent(StrictModel):
    name: str
    language: TemplateLanguage
    components: list[TemplateComponent] = []


class ReplyContext(StrictModel):
    message_id: str


class SendRequest(StrictModel):
    messaging_product: Literal["whatsapp"]
    recipient_type: Literal["individual"] = "individual"
    to: str | None = None
    recipient: str | None = None
    type: Literal["text", "template"] | MediaType = "text"
    context: ReplyContext | None = None
    biz_opaque_callback_data: str | None = Field(None, max_length=512)
    text: TextContent | None = None
    template: TemplateContent | None = None
    image: CaptionedContent | None = None
    video: CaptionedContent | None = None
    audio: AudioContent | None = None
    document: DocumentContent | None = None
    sticker: MediaContent | None = None


class ReadReceiptRequest(StrictModel):
    messaging_product: Literal["whatsapp"]
    status: Literal["read"]
    message_id: str
    typing_indicator: JsonObject | None = None
