import asyncio
from datetime import timedelta
from io import BytesIO
from unittest.mock import patch

import av
import httpx
import pytest

from crewline.providers.whatsapp.errors import WhatsAppError
from crewline.providers.whatsapp.media import is_trusted_media_url
from dev.seed.media_files import synthesize_knocking_sound
from dev.simulator.voice_notes import VOICE_NOTE_MIME_TYPE, encode_voice_note
from tests.support.api import list_conversation_ids, list_messages, post_message
from tests.support.attachments import JPEG_BYTES
from tests.support.queries import list_event_data


@pytest.fixture
def send_media(simulator, customer, whatsapp_number):
    async def send_customer_media(kind="image", data=JPEG_BYTES, mime_type="image/jpeg", **fields):
        await simulator.send_media(
            customer, whatsapp_number, kind, data=data, mime_type=mime_type, **fields
        )

    return send_customer_media


async def list_thread(client):
    [conversation_id] = await list_conversation_ids(client)
    return await list_messages(client, conversation_id)


async def get_attachment(client):
    return (await list_thread(client))[-1]["attachment"]


async def download_attachment(client):
    return await client.get(f"/attachments/{(await get_attachment(client))['id']}")


def simulate_outage(context):
    http_client = context.providers.whatsapp.http_client
    return patch.object(http_client, "request", side_effect=httpx.ConnectError("refused"))


async def test_message_is_shown_before_its_file_is_downloaded(send_media, agent_client):
    await send_media(caption="The gauge")

    [message] = await list_thread(agent_client)
    assert (message["body"], message["attachment"]["status"]) == ("The gauge", "pending")


@pytest.mark.parametrize(
    ("kind", "mime_type"),
    [
        ("image", "image/jpeg"),
        ("video", "video/mp4"),
        ("audio", "audio/mpeg"),
        ("document", "application/pdf"),
        ("sticker", "image/webp"),
    ],
)
async def test_file_is_served_after_the_download(
    send_media, agent_client, run_jobs, kind, mime_type
):
    await send_media(kind, b"content", mime_type)

    await run_jobs()

    response = await download_attachment(agent_client)
    assert (response.headers["Content-Type"], response.content) == (mime_type, b"content")


async def test_event_announces_the_downloaded_file(context, send_media, run_jobs):
    await send_media()

    await run_jobs()

    [message] = await list_event_data(context, "message.updated")
    assert message["attachment"]["status"] == "ready"


async def test_concurrent_album_is_one_conversation(send_media, agent_client, run_jobs):
    await asyncio.gather(*(send_media() for _ in range(3)))
    await run_jobs()

    statuses = [message["attachment"]["status"] for message in await list_thread(agent_client)]
    assert statuses == ["ready"] * 3


async def test_conversation_is_not_locked_during_a_download(
    context, conversation_id, send_media, agent_client, run_jobs
):
    responses = []

    async def post_note_during_download(request):
        if request.url.path.endswith("/download"):
            responses.append(await post_message(agent_client, conversation_id, kind="note"))

    context.providers.whatsapp.http_client.event_hooks["request"] = [post_note_during_download]
    await send_media()
    await run_jobs()

    assert [response.status_code for response in responses] == [200]


async def test_voice_note_is_served_as_aac(send_media, agent_client, run_jobs):
    voice_note = encode_voice_note(synthesize_knocking_sound(duration_seconds=1))
    await send_media("audio", voice_note, VOICE_NOTE_MIME_TYPE, voice=True)

    await run_jobs()

    with av.open(BytesIO((await download_attachment(agent_client)).content)) as container:
        assert container.streams.audio[0].codec_context.name == "aac"
        assert container.duration / av.time_base == pytest.approx(1, abs=0.2)


async def test_corrupt_voice_note_is_kept_unconverted(send_media, agent_client, run_jobs):
    await send_media("audio", b"not audio", VOICE_NOTE_MIME_TYPE, voice=True)

    await run_jobs()

    assert (await download_attachment(agent_client)).content == b"not audio"


@pytest.mark.parametrize("mime_type", ["text/html", "image/svg+xml"])
async def test_active_content_is_served_as_an_inert_download(
    send_media, agent_client, run_jobs, mime_type
):
    await send_media("document", b"<p>Hello</p>", mime_type, filename="../page.html")
    await run_jobs()

    headers = (await download_attachment(agent_client)).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"] == 'attachment; filename="page.html"'
    assert headers["X-Content-Type-Options"] == "nosniff"


async def test_download_is_repeated_after_an_outage(
    context, send_media, agent_client, run_jobs, clock
):
    await send_media()
    with simulate_outage(context), pytest.raises(WhatsAppError):
        await run_jobs()

    clock.shift(timedelta(seconds=5))
    await run_jobs()

    assert (await get_attachment(agent_client))["status"] == "ready"


async def test_download_fails_after_an_outage_of_twelve_hours(
    context, send_media, agent_client, run_jobs, clock
):
    await send_media()

    clock.shift(timedelta(hours=13))
    with simulate_outage(context):
        await run_jobs()

    assert (await get_attachment(agent_client))["status"] == "failed"


async def test_failed_download_can_be_retried(
    send_media, agent_client, simulator, whatsapp_account, run_jobs
):
    await send_media()
    simulator.revoke_token(whatsapp_account)
    await run_jobs()
    whatsapp_account.is_token_revoked = False
    [message] = await list_thread(agent_client)
    assert message["attachment"]["status"] == "failed"

    await agent_client.post(f"/messages/{message['id']}/attachment/retry")
    await run_jobs()

    assert (await get_attachment(agent_client))["status"] == "ready"


@pytest.mark.parametrize(
    ("url", "is_trusted"),
    [
        ("https://lookaside.fbsbx.com/file", True),
        ("https://graph.example/v26.0/file", True),
        ("http://lookaside.fbsbx.com/file", False),
        ("https://lookaside.fbsbx.com.example/file", False),
        ("https://graph.example:8443/file", False),
    ],
)
def test_access_token_is_sent_only_to_trusted_hosts(url, is_trusted):
    api_url = httpx.URL("https://graph.example/v26.0")

    assert is_trusted_media_url(httpx.URL(url), api_url=api_url) == is_trusted


async def test_media_id_is_resolved_without_a_phone_number_id(context, send_media, run_jobs):
    http_client = context.providers.whatsapp.http_client
    await send_media()

    with patch.object(http_client, "send", wraps=http_client.send) as send:
        await run_jobs()

    [first_request] = send.call_args_list[0].args
    assert first_request.url.query == b""
