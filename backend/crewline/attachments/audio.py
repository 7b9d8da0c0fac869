"""Audio conversion. Only workers import this module, because PyAV is large."""

from dataclasses import dataclass
from fractions import Fraction
from io import BytesIO
from typing import IO

import av

AAC_CONTENT_TYPE = "audio/mp4"
SAMPLE_RATE = 24_000
BIT_RATE = 48_000


@dataclass(frozen=True)
class AacAudio:
    content: bytes
    duration_seconds: float


def convert_to_aac(source: IO[bytes], source_format: str) -> AacAudio | None:
    """Return source as mono AAC in MP4, which every phone plays, or None if it is not audio."""
    output_buffer = BytesIO()
    duration_seconds = 0.0
    source.seek(0)
    try:
        # A fixed source_format keeps FFmpeg from opening a playlist that refers to other files.
        with (
            av.open(source, "r", source_format) as container,
            av.open(output_buffer, "w", "mp4") as output,
        ):
            stream = output.add_stream("aac", rate=SAMPLE_RATE, layout="mono", bit_rate=BIT_RATE)
            for frame in container.decode(audio=0):
                # The muxer requires increasing timestamps, which a source need not have.
                frame.time_base = Fraction(1, frame.sample_rate)
                frame.pts = round(duration_seconds * frame.sample_rate)
                duration_seconds += frame.samples / frame.sample_rate
                output.mux(stream.encode(frame))
            output.mux(stream.encode(None))
    except (av.FFmpegError, IndexError):
        return None
    return AacAudio(output_buffer.getvalue(), round(duration_seconds, 1))
