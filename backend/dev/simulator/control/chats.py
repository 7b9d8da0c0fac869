"""What a customer can do in the chat with one business number."""

from typing import Annotated, Any

from fastapi import APIRouter, Form, UploadFile
from pydantic import AwareDatetime

from dev.simulator.control.lookups import PathCustomer, PathNumber
from dev.simulator.dependencies import RequestSimulator
from dev.simulator.models import ChatMessage, JsonObject, MediaType, SimulatorModel
from dev.simulator.voice_notes import VOICE_NOTE_MIME_TYPE, encode_voice_note

router = APIRouter(prefix="/customers/{customer_id}/chats/{number_id}")


class MessageRequest(SimulatorModel):
    type: str
    content: Any = None
    reply_to_id: str | None = None
    sent_at: AwareDatetime | None = None
    extra_fields: JsonObject | None = None


class MarketingPreferenceRequest(SimulatorModel):
    is_stopped: bool


@router.post("/messages")
async def send_message(
    body: MessageRequest, customer: PathCustomer, number: PathNumber, simulator: RequestSimulator
) -> ChatMessage:
    return await simulator.send_message(
        customer,
        number,
        body.type,
        body.content,
        reply_to_id=body.reply_to_id,
        sent_at=body.sent_at,
        extra_fields=body.extra_fields,
    )


@router.post("/media/{media_type}")
async def send_media(
    media_type: MediaType,
    file: UploadFile,
    customer: PathCustomer,
    number: PathNumber,
    simulator: RequestSimulator,
    caption: Annotated[str | None, Form()] = None,
) -> ChatMessage:
    return await simulator.send_media(
        customer,
        number,
        media_type,
        data=await file.read(),
        mime_type=file.content_type or "application/octet-stream",
        caption=caption,
        filename=file.filename if media_type == "document" else None,
    )


@router.post("/voice-notes")
async def send_voice_note(
    file: UploadFile, customer: PathCustomer, number: PathNumber, simulator: RequestSimulator
) -> ChatMessage:
    data = encode_voice_note(await file.read())
    return await simulator.send_media(
        customer, number, "audio", data=data, mime_type=VOICE_NOTE_MIME_TYPE, voice=True
    )


@router.put("/marketing-preference")
async def set_marketing_preference(
    body: MarketingPreferenceRequest,
    customer: PathCustomer,
    number: PathNumber,
    simulator: RequestSimulator,
) -> None:
    await simulator.set_marketing_preference(customer, number, is_stopped=body.is_stopped)
