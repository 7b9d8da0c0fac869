from io import BytesIO

import httpx
import pytest

from crewline.providers.telephony.pcm import (
    decode_audio,
    generate_silence,
    generate_tone,
    has_sound,
)
from crewline.providers.transcriber import TranscriptionClient, TranscriptionError
from dev.fakes.fake_transcriber import SAMPLE_VOICEMAILS, VOICEMAIL_DIRECTORY
from dev.settings import create_dev_settings
from tests.support.api import list_items
from tests.support.calls import fetch_call, fetch_call_card, fetch_call_result
from tests.support.providers import replace_providers

SAMPLE = SAMPLE_VOICEMAILS["de"]
RECORDING = decode_audio(VOICEMAIL_DIRECTORY / "de.m4a", "mp4")

pytestmark = pytest.mark.usefixtures("closed_office")


@pytest.fixture
async def voicemail(calls):
    return await calls.end_call(await calls.start_inbound_call(), recording=RECORDING)


def set_transcription_server(context, handle_request):
    settings = create_dev_settings(transcription_url="http://speech.test/v1")
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(handle_request))
    replace_providers(context, transcriber=TranscriptionClient(http_client, settings))


async def test_recording_is_playable_before_any_job_runs(voicemail, agent_client):
    call = await fetch_call(agent_client, voicemail)

    response = await agent_client.get(call["recordingUrl"])

    assert (call["message"]["kind"], call["transcript"]) == ("voicemail", None)
    assert has_sound(decode_audio(BytesIO(response.content), "mp4"))


async def test_jobs_add_the_transcript_and_the_summary(voicemail, agent_client, run_jobs):
    await run_jobs()

    call = await fetch_call(agent_client, voicemail)
    assert (call["transcript"], call["summary"]) == (SAMPLE.transcript, SAMPLE.summary)


async def test_transcript_and_summary_are_translated(voicemail, agent_client, run_jobs):
    await run_jobs()

    message = (await fetch_call(agent_client, voicemail))["message"]
    assert message["translations"] == {"en": f"[en] {SAMPLE.transcript}"}
    assert message["call"]["summaryTranslations"] == {"en": f"[en] {SAMPLE.summary}"}


async def test_search_finds_the_transcript(voicemail, agent_client, run_jobs):
    await run_jobs()

    [result] = await list_items(agent_client, "/search", query="Heizung")
    assert result["conversationId"] == (await fetch_call(agent_client, voicemail))["conversationId"]


async def test_transcription_server_receives_wav(voicemail, context, run_jobs):
    requests = []

    def handle_request(request):
        requests.append(request)
        return httpx.Response(200, json={"text": "Hello"})

    set_transcription_server(context, handle_request)
    await run_jobs()

    assert [(item.url.path, b"WAVEfmt" in item.content) for item in requests] == [
        ("/v1/audio/transcriptions", True)
    ]


async def test_recording_stays_playable_when_transcription_fails(
    voicemail, context, agent_client, run_jobs
):
    set_transcription_server(context, lambda _: httpx.Response(500))

    with pytest.raises(TranscriptionError):
        await run_jobs()

    call = await fetch_call(agent_client, voicemail)
    assert call["message"]["call"]["transcriptStatus"] == "failed"
    assert (await agent_client.get(call["recordingUrl"])).is_success


async def test_no_transcript_is_pending_without_a_transcription_server(
    calls, context, agent_client
):
    replace_providers(context, transcriber=None)

    call = await calls.end_call(await calls.start_inbound_call(), recording=RECORDING)

    assert (await fetch_call_card(agent_client, call))["transcriptStatus"] is None


@pytest.mark.parametrize(
    "recording",
    [b"", generate_silence(5), generate_silence(2) + generate_tone(800, 0.1)],
    ids=["hang-up during the greeting", "silence", "click"],
)
async def test_recording_without_speech_is_a_missed_call(calls, agent_client, recording):
    call = await calls.end_call(await calls.start_inbound_call(), recording=recording)

    assert await fetch_call_result(agent_client, call) == ("missed", "no_answer")
