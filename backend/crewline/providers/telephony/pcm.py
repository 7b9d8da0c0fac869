"""Mono 16-bit PCM. The API must not import this module, because PyAV is large."""

import math
import wave
from array import array
from io import BytesIO
from pathlib import Path
from typing import IO

import av

PCM_SAMPLE_RATE = 16_000
PCM_SAMPLE_WIDTH = 2
PCM_BYTES_PER_SECOND = PCM_SAMPLE_RATE * PCM_SAMPLE_WIDTH
TONE_AMPLITUDE = 8000
# A peak of -36 dBFS is above line noise and below quiet speech.
SOUND_PEAK_THRESHOLD = 500
SOUND_WINDOW_LENGTH = PCM_SAMPLE_RATE // 10
# The click of a receiver is shorter than this.
MIN_SOUND_WINDOW_COUNT = 5


class PcmBuffer:
    """Collects audio frames of any format."""

    def __init__(self) -> None:
        self.content = bytearray()
        self._resampler = av.AudioResampler("s16", "mono", PCM_SAMPLE_RATE)

    def append_frame(self, frame: av.AudioFrame) -> None:
        frame.pts = None
        for resampled in self._resampler.resample(frame):
            self.content += bytes(resampled.planes[0])[: resampled.samples * PCM_SAMPLE_WIDTH]


def get_pcm_seconds(pcm: bytes | bytearray) -> float:
    return len(pcm) / PCM_BYTES_PER_SECOND


def decode_audio(
    source: Path | IO[bytes], source_format: str, *, max_seconds: float = math.inf
) -> bytes:
    """Return the PCM of source, or no bytes if it is not audio. Decoding stops past max_seconds."""
    buffer = PcmBuffer()
    try:
        with av.open(source, "r", source_format) as container:
            for frame in container.decode(audio=0):
                buffer.append_frame(frame)
                if get_pcm_seconds(buffer.content) > max_seconds:
                    break
    except (av.FFmpegError, IndexError, ValueError):
        return b""
    return bytes(buffer.content)


def encode_wav(pcm: bytes) -> bytes:
    output = BytesIO()
    with wave.open(output, "wb") as file:
        file.setparams((1, PCM_SAMPLE_WIDTH, PCM_SAMPLE_RATE, 0, "NONE", ""))
        file.writeframes(pcm)
    return output.getvalue()


def generate_silence(seconds: float) -> bytes:
    return bytes(round(seconds * PCM_SAMPLE_RATE) * PCM_SAMPLE_WIDTH)


def generate_tone(frequency: float, seconds: float) -> bytes:
    step = math.tau * frequency / PCM_SAMPLE_RATE
    indexes = range(round(seconds * PCM_SAMPLE_RATE))
    return array(
        "h", (round(TONE_AMPLITUDE * math.sin(step * index)) for index in indexes)
    ).tobytes()


def has_sound(pcm: bytes) -> bool:
    samples = array("h", pcm)
    peaks = (
        max(samples[start : start + SOUND_WINDOW_LENGTH])
        for start in range(0, len(samples), SOUND_WINDOW_LENGTH)
    )
    return sum(peak >= SOUND_PEAK_THRESHOLD for peak in peaks) >= MIN_SOUND_WINDOW_COUNT
