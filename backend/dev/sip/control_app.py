"""Lets the call tests operate the customer's phone and restart the controller."""

import signal
import statistics
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, Literal
from uuid import UUID

from fastapi import Body, FastAPI

from crewline.attachments.file_store import get_file_path
from crewline.providers.telephony.pcm import PCM_SAMPLE_RATE, decode_audio
from dev.settings import create_dev_settings
from dev.sip.phone import start_sip_phone
from dev.sip.services import start_controller_process
from dev.sip.tones import measure_frequencies

# The controller only checks that this is set. The worker, which transcribes, has a fake.
settings = create_dev_settings(transcription_url="http://transcription.invalid/v1")


@asynccontextmanager
async def run_processes(app: FastAPI) -> AsyncIterator[None]:
    async with start_sip_phone() as app.state.phone:
        app.state.controller = await start_controller_process(settings)
        try:
            yield
        finally:
            app.state.controller.terminate()
            await app.state.controller.wait()


app = FastAPI(lifespan=run_processes, openapi_url=None)


@app.get("/phone")
async def get_phone_state() -> dict[str, object]:
    return {
        "events": app.state.phone.events,
        "frequencies": app.state.phone.measure_heard_frequencies(),
    }


@app.delete("/phone")
async def clear_phone_history() -> None:
    app.state.phone.clear_history()


@app.post("/phone/dial")
async def dial_number(number: Annotated[str, Body(embed=True)]) -> None:
    app.state.phone.dial_number(number)


@app.post("/phone/{command}")
async def send_phone_command(command: Literal["accept", "hangup"]) -> None:
    app.state.phone.send_command(command)


@app.post("/controller/restart")
async def restart_controller(
    signal_name: Annotated[Literal["SIGKILL", "SIGTERM"], Body(embed=True, alias="signal")],
) -> None:
    app.state.controller.send_signal(signal.Signals[signal_name])
    await app.state.controller.wait()
    app.state.controller = await start_controller_process(settings)


@app.get("/recordings/{attachment_id}/frequency")
def measure_recording_frequency(attachment_id: UUID) -> float:
    pcm = decode_audio(get_file_path(settings, attachment_id), "mp4")
    return statistics.median(measure_frequencies(pcm, PCM_SAMPLE_RATE))
