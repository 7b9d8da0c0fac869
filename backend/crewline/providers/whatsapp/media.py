"""Uploading and downloading the files of messages."""

from typing import IO

import httpx
from pydantic import BaseModel

from crewline.providers.whatsapp.client import REQUEST_TIMEOUT, WhatsAppClient
from crewline.providers.whatsapp.errors import WhatsAppError, WhatsAppUnknownOutcomeError
from crewline.providers.whatsapp.messages import MessageContent, NumberCredentials

MAX_DOWNLOAD_BYTE_COUNT = 100 * 1024 * 1024
MEDIA_HOST_SUFFIXES = (
    ".fbsbx.com",
    ".fbcdn.net",
    ".facebook.com",
    ".whatsapp.net",
    ".whatsapp.com",
)


class MediaRejectedError(WhatsAppError):
    """The file is on an untrusted host or too large, so another attempt cannot succeed."""


class UploadResult(BaseModel):
    id: str


class MediaLocation(BaseModel):
    url: str


def build_media_content(
    media_type: str, *, media_id: str, caption: str, filename: str
) -> MessageContent:
    media = {"id": media_id}
    if caption:
        media["caption"] = caption
    if media_type == "document":
        media["filename"] = filename
    return {"type": media_type, media_type: media}


async def upload_media(
    client: WhatsAppClient,
    credentials: NumberCredentials,
    file: IO[bytes],
    *,
    filename: str,
    content_type: str,
) -> str:
    """Return the id of the uploaded file, which is valid for 30 days."""
    result = await client.send_request(
        "POST",
        f"{credentials.phone_number_id}/media",
        access_token=credentials.access_token,
        result_type=UploadResult,
        data={"messaging_product": "whatsapp", "type": content_type},
        files={"file": (filename, file, content_type)},
    )
    return result.id


async def download_media(
    client: WhatsAppClient, credentials: NumberCredentials, *, media_id: str, output: IO[bytes]
) -> None:
    location = await client.send_request(
        "GET", media_id, access_token=credentials.access_token, result_type=MediaLocation
    )
    url = httpx.URL(location.url)
    if not is_trusted_media_url(url, api_url=httpx.URL(client.api_url)):
        raise MediaRejectedError(f"media_id={media_id} is on the untrusted host {url.host}")
    headers = {"Authorization": f"Bearer {credentials.access_token}"}
    try:
        async with client.http_client.stream(
            "GET", url, headers=headers, timeout=REQUEST_TIMEOUT
        ) as response:
            async for chunk in response.raise_for_status().aiter_bytes():
                output.write(chunk)
                if output.tell() > MAX_DOWNLOAD_BYTE_COUNT:
                    raise MediaRejectedError(f"media_id={media_id} exceeds the limit of 100 MB")
    except httpx.HTTPError as error:
        detail = f"download of media_id={media_id}: {type(error).__name__}"
        raise WhatsAppUnknownOutcomeError(detail) from error


def is_trusted_media_url(url: httpx.URL, *, api_url: httpx.URL) -> bool:
    """Return whether url may receive the number's access token."""
    is_api_origin = (url.scheme, url.netloc) == (api_url.scheme, api_url.netloc)
    return is_api_origin or (url.scheme == "https" and url.host.endswith(MEDIA_HOST_SUFFIXES))
