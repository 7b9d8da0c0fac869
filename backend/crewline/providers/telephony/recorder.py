"""A WebRTC peer that plays a greeting and records what follows it."""

import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from fractions import Fraction

import av
from aiortc import MediaStreamTrack, RTCConfiguration, RTCPeerConnection, RTCSessionDescription
from aiortc.mediastreams import MediaStreamError

from crewline.providers.telephony.pcm import (
    PCM_BYTES_PER_SECOND,
    PCM_SAMPLE_RATE,
    PCM_SAMPLE_WIDTH,
    PcmBuffer,
)

MAX_RECORDING_SECONDS = 180
FRAME_SAMPLE_COUNT = PCM_SAMPLE_RATE // 50
FRAME_BYTE_COUNT = FRAME_SAMPLE_COUNT * PCM_SAMPLE_WIDTH


class PcmTrack(MediaStreamTrack):
    """Plays pcm in real time, followed by silence."""

    kind = "audio"

    def __init__(self, pcm: bytes) -> None:
        super().__init__()
        self._pcm = pcm
        self._offset = 0
        self._start_time: float | None = None

    @property
    def has_finished(self) -> bool:
        return self._offset >= len(self._pcm)

    async def recv(self) -> av.AudioFrame:
        self._start_time = self._start_time or time.monotonic()
        await asyncio.sleep(
            self._start_time + self._offset / PCM_BYTES_PER_SECOND - time.monotonic()
        )
        content = self._pcm[self._offset : self._offset + FRAME_BYTE_COUNT]
        frame = av.AudioFrame("s16", "mono", FRAME_SAMPLE_COUNT)
        frame.planes[0].update(content.ljust(FRAME_BYTE_COUNT, b"\0"))
        frame.sample_rate = PCM_SAMPLE_RATE
        frame.time_base = Fraction(1, PCM_SAMPLE_RATE)
        frame.pts = self._offset // PCM_SAMPLE_WIDTH
        self._offset += FRAME_BYTE_COUNT
        return frame


@asynccontextmanager
async def answer_offer(
    sdp: str, track: MediaStreamTrack
) -> AsyncIterator[tuple[str, MediaStreamTrack]]:
    """Send track to the peer that offered sdp. Yield the SDP answer and the remote track."""
    # Without an empty list, aiortc contacts a public STUN server.
    peer = RTCPeerConnection(RTCConfiguration(iceServers=[]))
    try:
        await peer.setRemoteDescription(RTCSessionDescription(sdp, "offer"))
        peer.addTrack(track)
        await peer.setLocalDescription(await peer.createAnswer())
        assert peer.localDescription is not None
        yield (
            peer.localDescription.sdp,
            next(item.receiver.track for item in peer.getTransceivers() if item.kind == "audio"),
        )
    finally:
        await peer.close()


async def record_after_greeting(
    remote_track: MediaStreamTrack,
    greeting_track: PcmTrack,
    has_ended: asyncio.Event,
    *,
    greeting_seconds: float,
) -> bytes:
    """Return the PCM of remote_track from the end of greeting_track until has_ended is set."""
    buffer = PcmBuffer()

    async def collect_frames() -> None:
        with suppress(MediaStreamError):
            while True:
                frame = await remote_track.recv()
                if greeting_track.has_finished and isinstance(frame, av.AudioFrame):
                    buffer.append_frame(frame)

    collector = asyncio.create_task(collect_frames())
    try:
        with suppress(TimeoutError):
            await asyncio.wait_for(has_ended.wait(), greeting_seconds + MAX_RECORDING_SECONDS)
    finally:
        collector.cancel()
    return bytes(buffer.content)
