import time
import wave
from io import BytesIO

import av
import pytest

from dev.simulator.voice_notes import encode_voice_note


@pytest.fixture
def upload_media(graph_client, number):
    async def upload_media(mime_type, data=b"content"):
        return await graph_client.post(
            f"/{number.id}/media",
            data={"messaging_product": "whatsapp", "type": mime_type},
            files={"file": ("file", data, mime_type)},
        )

    return upload_media


@pytest.fixture
async def download_url(simulator, graph_client, customer, number):
    message = await simulator.send_media(
        customer, number, "image", data=b"photo", mime_type="image/png"
    )
    return (await graph_client.get(f"/{message.media_id}")).json()["url"]


async def test_inbound_file_can_be_downloaded(graph_client, download_url):
    assert (await graph_client.get(download_url)).content == b"photo"


async def test_download_requires_the_token(graph_client, download_url):
    del graph_client.headers["Authorization"]

    assert (await graph_client.get(download_url)).status_code == 401


async def test_download_url_expires(graph_client, download_url, time_machine):
    time_machine.move_to(time.time() + 6 * 60)

    assert (await graph_client.get(download_url)).status_code == 404


async def test_uploaded_file_reaches_the_customer(simulator, customer, upload_media, post_message):
    media_id = (await upload_media("application/pdf")).json()["id"]

    await post_message("document", {"id": media_id, "filename": "Quote.pdf"})

    [message] = simulator.list_received_messages(customer)
    assert simulator.state.media[message.media_id].data == b"content"


async def test_heic_upload_is_refused(upload_media):
    assert (await upload_media("image/heic")).status_code == 400


async def test_image_above_5_megabytes_is_refused(upload_media):
    assert (await upload_media("image/png", bytes(5 * 1024 * 1024 + 1))).status_code == 400


def test_voice_note_is_mono_opus():
    wav_buffer = BytesIO()
    with wave.open(wav_buffer, "wb") as wav_file:
        wav_file.setparams((2, 2, 8000, 0, "NONE", ""))
        wav_file.writeframes(bytes(32000))

    with av.open(BytesIO(encode_voice_note(wav_buffer.getvalue()))) as container:
        [stream] = container.streams.audio
        assert (stream.codec_context.name, stream.codec_context.channels) == ("opus", 1)
