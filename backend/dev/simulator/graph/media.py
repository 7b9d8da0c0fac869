"""Media upload and download, with Meta's formats and size limits."""

import hashlib
import time
from typing import Annotated, Literal

from fastapi import APIRouter, Form, Request, Response, UploadFile

from dev.simulator.dependencies import RequestSimulator
from dev.simulator.errors import GraphError
from dev.simulator.graph.access import AuthorisedNumber, TokenAccountIds
from dev.simulator.models import JsonObject, Media, PhoneNumber
from dev.simulator.simulator import Simulator

MEGABYTE = 1024 * 1024
URL_LIFETIME_SECONDS = 5 * 60
OFFICE_PREFIX = "application/vnd.openxmlformats-officedocument"
MAX_SIZES = {
    "image": 5 * MEGABYTE,
    "video": 16 * MEGABYTE,
    "audio": 16 * MEGABYTE,
    "document": 100 * MEGABYTE,
    "sticker": 500 * 1024,
}
MEDIA_TYPES = {
    "image/jpeg": "image",
    "image/png": "image",
    "image/webp": "sticker",
    "video/mp4": "video",
    "video/3gpp": "video",
    "audio/aac": "audio",
    "audio/amr": "audio",
    "audio/mpeg": "audio",
    "audio/mp4": "audio",
    "audio/ogg": "audio",
    "text/plain": "document",
    "application/pdf": "document",
    "application/msword": "document",
    "application/vnd.ms-excel": "document",
    "application/vnd.ms-powerpoint": "document",
    f"{OFFICE_PREFIX}.wordprocessingml.document": "document",
    f"{OFFICE_PREFIX}.spreadsheetml.sheet": "document",
    f"{OFFICE_PREFIX}.presentationml.presentation": "document",
}

router = APIRouter()


def find_media_type(mime_type: str) -> str | None:
    return MEDIA_TYPES.get(mime_type.partition(";")[0])


def is_valid_media(media: Media, message_type: str) -> bool:
    """Any uploaded file can be sent as a document; other types need a matching format."""
    return message_type in ("document", find_media_type(media.mime_type))


def get_uploaded_media(simulator: Simulator, number: PhoneNumber, media_id: str) -> Media:
    media = simulator.state.media.get(media_id)
    if media is None or media.account_id != number.account_id:
        raise GraphError(131009, f"id={media_id} is not a valid media id")
    return media


def serialise_media(request: Request, media: Media) -> JsonObject:
    url = request.url_for("download_media", media_id=media.id)
    return {
        "messaging_product": "whatsapp",
        "id": media.id,
        "url": str(url.include_query_params(expires=int(time.time()) + URL_LIFETIME_SECONDS)),
        "mime_type": media.mime_type,
        "sha256": hashlib.sha256(media.data).hexdigest(),
        "file_size": len(media.data),
    }


@router.post("/{number_id}/media")
async def upload_media(
    file: UploadFile,
    messaging_product: Annotated[Literal["whatsapp"], Form()],
    number: AuthorisedNumber,
    simulator: RequestSimulator,
) -> JsonObject:
    mime_type = file.content_type or ""
    media_type = find_media_type(mime_type)
    if media_type is None:
        raise GraphError(100, f"file has the unsupported content type {mime_type!r}")
    data = await file.read()
    if not 0 < len(data) <= MAX_SIZES[media_type]:
        raise GraphError(100, f"file has {len(data)} bytes; expected 1 to {MAX_SIZES[media_type]}")
    return {"id": simulator.add_media(number, data, mime_type).id}


@router.get("/{media_id}/download")
async def download_media(
    media_id: str, expires: int, simulator: RequestSimulator, account_ids: TokenAccountIds
) -> Response:
    media = simulator.state.media.get(media_id)
    if media is None or media.account_id not in account_ids or expires < time.time():
        return Response(status_code=404)
    return Response(media.data, media_type=media.mime_type)
